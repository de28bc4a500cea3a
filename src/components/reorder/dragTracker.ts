import { clamp } from '@/src/features/pronunciation/signal/statistics';

/** The list scrolls while the dragged row is within this distance of an edge. */
const EDGE_ZONE_HEIGHT = 40;
const MAX_SCROLL_STEP = 24;

export interface Drag {
  fromIndex: number;
  toIndex: number;
  /** The height of the dragged row. */
  rowHeight: number;
}

/** `y` is relative to the list's content. */
export interface RowLayout {
  y: number;
  height: number;
}

interface ListGeometry {
  rowCount: number;
  viewportHeight: number;
  getRowLayout(index: number): RowLayout;
}

/** Returns the row at `contentY`, or the nearest one. The search begins at `startIndex`. */
function findRowIndex(
  { rowCount, getRowLayout }: ListGeometry,
  contentY: number,
  startIndex: number,
): number {
  let index = startIndex;
  while (index > 0 && contentY < getRowLayout(index).y) index--;
  while (index < rowCount - 1 && contentY >= getRowLayout(index + 1).y) index++;
  return index;
}

/** Follows one drag in a list of rows of any height. A pointer's `y` is relative to the viewport. */
export function createDragTracker() {
  let scrollOffset = 0;
  let fromIndex = 0;
  let pointerOffset = 0;
  let rowTop = 0;
  let rowHeight = 0;

  return {
    setScrollOffset(offset: number): void {
      scrollOffset = offset;
    },

    startDrag(y: number, geometry: ListGeometry): void {
      fromIndex = findRowIndex(geometry, y + scrollOffset, 0);
      const rowLayout = geometry.getRowLayout(fromIndex);
      rowTop = rowLayout.y - scrollOffset;
      rowHeight = rowLayout.height;
      pointerOffset = y - rowTop;
    },

    /** Returns the new top of the dragged row. */
    moveRow(y: number): number {
      rowTop = y - pointerOffset;
      return rowTop;
    },

    /** Returns null when the gesture did not begin on a row. */
    getDrag(geometry: ListGeometry): Drag | null {
      if (pointerOffset < 0 || pointerOffset >= rowHeight) return null;
      const rowCenter = scrollOffset + rowTop + rowHeight / 2;
      return { fromIndex, toIndex: findRowIndex(geometry, rowCenter, fromIndex), rowHeight };
    },

    /** Returns the offset for the next frame, or null when the list should stay still. */
    getEdgeScrollOffset({ rowCount, viewportHeight, getRowLayout }: ListGeometry): number | null {
      const lastRow = getRowLayout(rowCount - 1);
      const topOverlap = Math.min(rowTop - EDGE_ZONE_HEIGHT, 0);
      const bottomOverlap = Math.max(rowTop + rowHeight + EDGE_ZONE_HEIGHT - viewportHeight, 0);
      const step = clamp((topOverlap + bottomOverlap) / 4, -MAX_SCROLL_STEP, MAX_SCROLL_STEP);
      const offset = clamp(
        scrollOffset + step,
        0,
        Math.max(lastRow.y + lastRow.height - viewportHeight, 0),
      );
      return offset === scrollOffset ? null : offset;
    },
  };
}

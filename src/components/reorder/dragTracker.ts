import { clamp } from '@/src/features/pronunciation/signal/statistics';

/** The list scrolls while the dragged row is within this distance of an edge. */
const EDGE_ZONE_HEIGHT = 40;
const MAX_SCROLL_STEP = 24;

export interface Drag {
  fromIndex: number;
  toIndex: number;
}

interface ListGeometry {
  rowCount: number;
  rowHeight: number;
  viewportHeight: number;
}

/** Follows one drag in a list of equal rows. Every `y` is relative to the viewport. */
export function createDragTracker() {
  let scrollOffset = 0;
  let fromIndex = 0;
  let pointerOffset = 0;
  let rowTop = 0;

  return {
    setScrollOffset(offset: number): void {
      scrollOffset = offset;
    },

    startDrag(y: number, { rowHeight }: ListGeometry): void {
      fromIndex = Math.floor((y + scrollOffset) / rowHeight);
      rowTop = fromIndex * rowHeight - scrollOffset;
      pointerOffset = y - rowTop;
    },

    /** Returns the new top of the dragged row. */
    moveRow(y: number): number {
      rowTop = y - pointerOffset;
      return rowTop;
    },

    /** Returns null when the gesture did not begin on a row. */
    getDrag({ rowCount, rowHeight }: ListGeometry): Drag | null {
      if (fromIndex < 0 || fromIndex >= rowCount) return null;
      return {
        fromIndex,
        toIndex: clamp(Math.round((rowTop + scrollOffset) / rowHeight), 0, rowCount - 1),
      };
    },

    /** Returns the offset for the next frame, or null when the list should stay still. */
    getEdgeScrollOffset({ rowCount, rowHeight, viewportHeight }: ListGeometry): number | null {
      const topOverlap = Math.min(rowTop - EDGE_ZONE_HEIGHT, 0);
      const bottomOverlap = Math.max(rowTop + rowHeight + EDGE_ZONE_HEIGHT - viewportHeight, 0);
      const step = clamp((topOverlap + bottomOverlap) / 4, -MAX_SCROLL_STEP, MAX_SCROLL_STEP);
      const offset = clamp(
        scrollOffset + step,
        0,
        Math.max(rowCount * rowHeight - viewportHeight, 0),
      );
      return offset === scrollOffset ? null : offset;
    },
  };
}

import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useDevice } from '@/src/device/device';

import { createDragTracker, type Drag, type RowLayout } from './dragTracker';

export const DRAG_HANDLE_WIDTH = 48;
export const MIN_DRAG_DISTANCE = 3;
const SCROLL_INTERVAL_MS = 16;

interface DragReorderOptions {
  rowCount: number;
  getRowLayout(index: number): RowLayout;
  scrollToOffset(offset: number): void;
  onMove(fromIndex: number, toIndex: number): void;
}

/**
 * One gesture covers the whole column of handles. A gesture on each row would end when its row
 * scrolls out of view and is recycled.
 */
export function useDragReorder({
  rowCount,
  getRowLayout,
  scrollToOffset,
  onMove,
}: DragReorderOptions) {
  const { playHaptic } = useDevice();
  const [drag, setDrag] = useState<Drag | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [tracker] = useState(createDragTracker);
  const rowTop = useSharedValue(0);
  const geometry = { rowCount, viewportHeight, getRowLayout };

  function updateDrag(): void {
    const nextDrag = tracker.getDrag(geometry);
    setDrag((current) => (current?.toIndex === nextDrag?.toIndex ? current : nextDrag));
  }

  const scrollAtEdge = useEffectEvent(() => {
    const offset = tracker.getEdgeScrollOffset(geometry);
    if (offset === null) return;
    tracker.setScrollOffset(offset);
    scrollToOffset(offset);
    updateDrag();
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    playHaptic('selection');
    const timer = setInterval(scrollAtEdge, SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging, playHaptic]);

  const gesture = Gesture.Pan()
    .withTestId('reorder')
    .runOnJS(true)
    .hitSlop({ right: 0, width: DRAG_HANDLE_WIDTH })
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ y }) => tracker.startDrag(y, geometry))
    .onUpdate(({ y }) => {
      rowTop.set(tracker.moveRow(y));
      updateDrag();
    })
    .onEnd((_event, isCompleted) => {
      const finalDrag = tracker.getDrag(geometry);
      if (isCompleted && finalDrag) onMove(finalDrag.fromIndex, finalDrag.toIndex);
    })
    .onFinalize(() => setDrag(null));

  return { gesture, drag, rowTop, setScrollOffset: tracker.setScrollOffset, setViewportHeight };
}

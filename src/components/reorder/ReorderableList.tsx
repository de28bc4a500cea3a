import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { shadows } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import type { Drag } from './dragTracker';
import { useDragReorder } from './useDragReorder';
import { VirtualList } from '../VirtualList';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** The row has to end in a `DragHandle`. */
  renderRow(item: Item): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
}

const EMPTY_LAYOUT = { y: 0, height: 0 };

/** Returns the distance that the row at `index` moves to make room for the dragged one. */
function getRowShift(index: number, drag: Drag | null): number {
  if (!drag) return 0;
  if (index > drag.fromIndex && index <= drag.toIndex) return -drag.rowHeight;
  return index < drag.fromIndex && index >= drag.toIndex ? drag.rowHeight : 0;
}

export function ReorderableList<Item>({
  items,
  getKey,
  renderRow,
  onMove,
}: ReorderableListProps<Item>) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Item>>(null);
  const { gesture, drag, rowTop, setScrollOffset, setViewportHeight } = useDragReorder({
    rowCount: items.length,
    getRowLayout: (index) => listRef.current?.getLayout(index) ?? EMPTY_LAYOUT,
    scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
    onMove,
  });
  const draggedRowPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: rowTop.get() }],
  }));
  const draggedItem = drag ? items[drag.fromIndex] : undefined;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        style={styles.viewport}
      >
        <VirtualList
          ref={listRef}
          data={items}
          keyExtractor={getKey}
          onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
          renderItem={({ item, index }) => (
            <Animated.View
              style={{
                opacity: index === drag?.fromIndex ? 0 : 1,
                transform: [{ translateY: getRowShift(index, drag) }],
                transitionProperty: 'transform',
                transitionDuration: drag && !isMotionReduced ? 150 : 0,
              }}
            >
              {renderRow(item)}
            </Animated.View>
          )}
        />
        {draggedItem !== undefined && (
          <Animated.View aria-hidden style={[styles.draggedRow, draggedRowPosition]}>
            {renderRow(draggedItem)}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  draggedRow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.card,
    boxShadow: shadows.accent,
    pointerEvents: 'none',
  },
}));

import { useRef } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet } from 'react-native';

import { FlatPressable } from '../FlatPressable';
import { Icon } from '../Icon';
import { DRAG_HANDLE_WIDTH, MIN_DRAG_DISTANCE } from './useDragReorder';

/** A tap opens the row's options, which move it without dragging. */
export function DragHandle({ rowName, onPress }: { rowName: string; onPress(): void }) {
  const pointerDownYRef = useRef<number | null>(null);

  /** A browser also reports the end of a mouse drag as a press. */
  function handlePress({ nativeEvent: { pageY } }: GestureResponderEvent) {
    const wasDragged = Math.abs(pageY - (pointerDownYRef.current ?? pageY)) > MIN_DRAG_DISTANCE;
    pointerDownYRef.current = null;
    if (!wasDragged) onPress();
  }

  return (
    <FlatPressable
      aria-label={`Move ${rowName}`}
      onPointerDown={({ nativeEvent }) => (pointerDownYRef.current = nativeEvent.pageY)}
      onPress={handlePress}
      style={styles.handle}
    >
      <Icon name="reorder-three" size={24} color="caption" />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: DRAG_HANDLE_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    // Keeps a touch browser from scrolling instead of dragging.
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
});

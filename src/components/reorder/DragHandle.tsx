import { Platform, StyleSheet } from 'react-native';

import { DRAG_HANDLE_WIDTH } from './useDragReorder';
import { FlatPressable } from '../FlatPressable';
import { Icon } from '../Icon';

/** A tap opens the row's options, which move it without dragging. */
export function DragHandle({ rowName, onPress }: { rowName: string; onPress(): void }) {
  return (
    <FlatPressable aria-label={`Move ${rowName}`} onPress={onPress} style={styles.handle}>
      <Icon name="reorder-three" size={24} color="caption" />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  // `touchAction` keeps a touch browser from scrolling instead of dragging.
  handle: {
    width: DRAG_HANDLE_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    ...Platform.select({ web: { touchAction: 'none' } }),
  },
});

import { StyleSheet } from 'react-native';

import { FlatPressable } from '@/src/components/FlatPressable';
import { Icon } from '@/src/components/Icon';
import { DRAG_HANDLE_WIDTH } from '@/src/components/reorder/useDragReorder';

/** Replaces the `DragHandle` of a row that cannot be dragged. */
export function RowOptionsButton({ rowName, onPress }: { rowName: string; onPress(): void }) {
  return (
    <FlatPressable aria-label={`Options for ${rowName}`} onPress={onPress} style={styles.button}>
      <Icon name="ellipsis-horizontal" color="caption" />
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: DRAG_HANDLE_WIDTH, alignSelf: 'stretch', alignItems: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RaisedPressable } from './RaisedPressable';

interface Action {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** What can be done with a set of entries. The first action is the main one. */
export function ActionTiles({ actions }: { actions: Action[] }) {
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      {actions.map(({ label, icon, onPress }, index) => {
        const color = index === 0 ? 'onAccent' : 'text';
        return (
          <RaisedPressable key={label} isAccent={index === 0} onPress={onPress} style={styles.tile}>
            <Icon name={icon} color={color} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.25}>
              {label}
            </AppText>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '25%',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});

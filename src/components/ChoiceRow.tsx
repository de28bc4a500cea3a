import { StyleSheet, View } from 'react-native';

import { layout } from '@/src/theme/layout';
import { radii, spacing } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  detail: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function ChoiceRow({ role, label, detail, isChecked, isDisabled, onPress }: ChoiceRowProps) {
  return (
    <FlatPressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        size={26}
        color={isChecked && !isDisabled ? 'accent' : 'controlBorder'}
      />
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="hint" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, borderRadius: radii.small },
});

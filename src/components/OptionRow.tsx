import { StyleSheet, View } from 'react-native';

import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { RaisedPressable } from './RaisedPressable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** What a screen reader says, when `label` is abbreviated. */
  spokenLabel?: string;
}

interface OptionRowProps<Value> {
  label: string;
  /** Uses smaller type and leaves `label` to screen readers. */
  isCompact?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function OptionRow<Value>({
  label,
  isCompact,
  options,
  value,
  onChange,
}: OptionRowProps<Value>) {
  return (
    <View style={layout.stack}>
      {!isCompact && <AppText variant="strong">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <RaisedPressable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.spokenLabel}
              isAccent={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <AppText
                variant={isCompact ? 'label' : 'button'}
                color={isSelected ? 'onAccent' : 'text'}
                isCentered
              >
                {option.label}
              </AppText>
            </RaisedPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  option: { flexGrow: 1, padding: spacing.sm },
});

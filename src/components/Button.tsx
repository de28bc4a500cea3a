import { ActivityIndicator, StyleSheet } from 'react-native';

import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RaisedPressable, type RaisedPressableProps } from './RaisedPressable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', destructive: 'error' } as const;

interface ButtonProps extends RaisedPressableProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof LABEL_COLORS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'secondary',
  isBusy,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const colors = useColors();
  const color = LABEL_COLORS[kind];
  return (
    <RaisedPressable
      isAccent={kind === 'primary'}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      // Android names an unlabelled view "busy", and keeps that name afterwards.
      aria-label={isBusy === undefined ? undefined : label}
      style={[styles.button, style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText variant="button" color={color} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

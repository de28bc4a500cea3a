import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESS_TIMING_PROPS } from '@/src/device/pressProps';
import { DISABLED_OPACITY, radii, shadows, sizes, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

export interface RaisedPressableProps extends Omit<PressableProps, 'style' | 'children'> {
  shape?: 'button' | 'tile';
  isAccent?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The raised surface under every button and tile. It sinks while pressed. */
export function RaisedPressable({
  shape = 'button',
  isAccent,
  // Android leaves a view disabled when the prop goes from true to undefined.
  disabled = false,
  style,
  ...pressableProps
}: RaisedPressableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.surface,
        styles[shape],
        isAccent && styles.accent,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...PRESS_TIMING_PROPS}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    minHeight: sizes.control,
    minWidth: sizes.control,
    maxWidth: '100%',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.tile,
  },
  button: { borderRadius: radii.button, alignItems: 'center', justifyContent: 'center' },
  tile: { borderRadius: radii.tile, padding: spacing.md },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent, boxShadow: shadows.accent },
  pressed: { transform: [{ translateY: 1.5 }], boxShadow: shadows.pressed, opacity: 0.9 },
  disabled: { opacity: DISABLED_OPACITY },
}));

import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESS_TIMING_PROPS } from '@/src/device/pressProps';
import { sizes } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

interface FlatPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A row or an inline control that is not raised. It tints while pressed. */
export function FlatPressable({ disabled = false, style, ...pressableProps }: FlatPressableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...PRESS_TIMING_PROPS}
      {...pressableProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: sizes.control, minWidth: sizes.control, justifyContent: 'center' },
  pressed: { backgroundColor: colors.accentFill },
}));

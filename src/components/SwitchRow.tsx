import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { layout } from '@/src/theme/layout';
import { radii, sizes } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 180 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="hint" color="secondaryText">
          {hint}
        </AppText>
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: sizes.control },
  track: {
    width: 44,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, borderRadius: radii.round, backgroundColor: colors.onAccent },
}));

import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { sizes } from '@/src/theme/metrics';
import { useTextColorStyles } from '@/src/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Icons are decorative: the control around one carries the label. The font is loaded at launch, so
 * one `Text` does the work of the three nested components of `<Ionicons>`.
 */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  const colorStyles = useTextColorStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, colorStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});

import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/src/theme/colors';
import { sizes } from '@/src/theme/metrics';
import { useColors } from '@/src/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative: the control around one carries the label. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

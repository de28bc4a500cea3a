import { View } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { radii } from '@/src/theme/metrics';
import { createStylesHook, useColors } from '@/src/theme/useColors';

interface ProgressBarProps {
  label: string;
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round },
}));

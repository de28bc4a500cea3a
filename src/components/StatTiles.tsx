import { View } from 'react-native';

import type { ColorName } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';

interface Statistic {
  label: string;
  value: string;
  color?: ColorName;
}

export function StatTiles({ statistics }: { statistics: Statistic[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <AppText variant="statistic" color={color}>
            {value}
          </AppText>
          <AppText variant="hint" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    padding: spacing.control,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));

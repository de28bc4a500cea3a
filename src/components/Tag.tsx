import { View } from 'react-native';

import { radii, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';

export function Tag({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.small,
    backgroundColor: colors.accentFill,
  },
}));

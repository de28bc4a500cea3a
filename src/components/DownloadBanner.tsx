import { View } from 'react-native';

import { useUpgrade } from '@/src/features/upgrade/useUpgrade';
import { spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { PackProgress } from './PackProgress';

export function DownloadBanner() {
  const styles = useStyles();
  const packState = useUpgrade((state) => state.pack.state);
  if (packState === 'absent' || packState === 'installed') return null;
  return (
    <View testID="download-banner" style={styles.banner}>
      <PackProgress />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

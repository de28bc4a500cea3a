import { View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';

export function Card({ title, style, children, ...viewProps }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));

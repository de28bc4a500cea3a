import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/metrics';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={58} />
      <AppText variant="heading" role="heading" aria-level={2} isCentered>
        {title}
      </AppText>
      <AppText variant="small" color="secondaryText" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.control, paddingVertical: spacing.md },
  actions: { alignSelf: 'stretch', gap: spacing.control, marginTop: spacing.sm },
});

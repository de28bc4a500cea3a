import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

import { AppText, type AppTextProps } from './AppText';

export function Overline(textProps: AppTextProps) {
  return <AppText variant="overline" color="caption" {...textProps} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={layout.stack}>
      <Overline role="heading" aria-level={2} style={styles.sectionTitle}>
        {title}
      </Overline>
      {children}
    </View>
  );
}

/** The heading of a section in a full-width virtualised list. */
export function ListSectionHeader({ title }: { title: string }) {
  return (
    <Overline role="heading" aria-level={2} style={styles.listSectionHeader}>
      {title}
    </Overline>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.xs },
  listSectionHeader: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
});

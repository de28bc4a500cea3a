import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { spacing } from '@/src/theme/metrics';

export function ListCaption({ text }: { text: string }) {
  return (
    <AppText variant="hint" color="caption" maxFontSizeMultiplier={1.25} style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});

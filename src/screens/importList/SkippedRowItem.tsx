import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import type { Entry } from '@/src/features/dictionary/entry';
import type { SkippedRow, SkipReason } from '@/src/features/lists/transfer/importResults';
import { useFormatReading } from '@/src/features/settings/useFormatReading';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

const SKIP_EXPLANATIONS: Record<SkipReason, string> = {
  heading: 'A title or column names',
  noHeadword: 'No Chinese characters',
  unknownWord: 'Not in the dictionary',
  unknownReading: 'In the dictionary, but not with this Pinyin',
  attachedLetters: 'In the dictionary, but not with these letters',
  ambiguousWord: 'Shares its row with another word, and may be a note on it',
  duplicate: 'Already in this list',
};

interface SkippedRowItemProps {
  row: SkippedRow;
  onAcceptEntry: (entry: Entry) => void;
}

export function SkippedRowItem({ row, onAcceptEntry }: SkippedRowItemProps) {
  const formatReading = useFormatReading();
  return (
    <View style={styles.row}>
      <AppText numberOfLines={1}>{row.text.slice(0, 80)}</AppText>
      <AppText variant="small" color="error">
        Row {row.rowNumber}: {SKIP_EXPLANATIONS[row.reason]}
      </AppText>
      {row.suggestedEntries && (
        <View style={[layout.wrappingRow, styles.suggestions]}>
          {row.suggestedEntries.map((entry) => (
            <Button
              key={entry.id}
              label={
                row.reason === 'unknownReading'
                  ? `Use ${formatReading(entry.reading)}`
                  : `Add ${entry.hanzi} ${formatReading(entry.reading)}`
              }
              onPress={() => onAcceptEntry(entry)}
              style={styles.suggestion}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  suggestions: { paddingVertical: spacing.sm },
  suggestion: { maxWidth: '100%' },
});

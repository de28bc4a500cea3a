import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EntryRow } from '@/src/components/EntryRow';
import { formatNumber } from '@/src/components/formatCount';
import { Notice } from '@/src/components/Notice';
import { ListSectionHeader } from '@/src/components/Section';
import { StatTiles } from '@/src/components/StatTiles';
import { VirtualList } from '@/src/components/VirtualList';
import type { Entry } from '@/src/features/dictionary/entry';
import {
  findFurtherWords,
  type ImportPreview,
  type SkippedRow,
  type Suggestions,
} from '@/src/features/lists/transfer/importResults';
import { spacing } from '@/src/theme/metrics';

import { SkippedRowItem } from './SkippedRowItem';

interface ImportPreviewListProps {
  preview: ImportPreview;
  onAcceptEntries: (suggestions: Suggestions) => void;
}

function explainEmptyImport(skippedRows: SkippedRow[]): string {
  const reasons = new Set(skippedRows.map((row) => row.reason));
  if (reasons.has('unknownReading')) {
    return "The Pinyin doesn't match the dictionary's. Choose a reading below.";
  }
  if (reasons.has('attachedLetters')) {
    return 'The dictionary has no words with Latin letters. Add the characters alone below.';
  }
  if (reasons.has('ambiguousWord')) {
    return 'No row starts with a word from the dictionary. Add the other words below.';
  }
  if (reasons.has('unknownWord')) {
    return 'None of these words is in the dictionary. Check the characters.';
  }
  if (reasons.has('heading') && !reasons.has('noHeadword')) {
    return 'Only headings were found. Add the words below them.';
  }
  return 'No words were found. Each row needs Chinese characters.';
}

export function ImportPreviewList({ preview, onAcceptEntries }: ImportPreviewListProps) {
  const { lists, skippedRows } = preview;
  const furtherWords = findFurtherWords(preview);
  const entries = lists.flatMap((list) => list.entries);
  const lockedCount = entries.filter((entry) => entry.isLocked).length;
  const items = [
    ...(skippedRows.length > 0 ? ['Skipped', ...skippedRows] : []),
    ...lists.flatMap((list) => [`New list: ${list.name}`, ...list.entries]),
  ];

  function renderItem({ item }: { item: string | SkippedRow | Entry }) {
    if (typeof item === 'string') return <ListSectionHeader title={item} />;
    if ('id' in item) return <EntryRow entry={item} />;
    return (
      <SkippedRowItem
        row={item}
        onAcceptEntry={(entry) => onAcceptEntries(new Map([[item, entry]]))}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      getItemType={(item) =>
        typeof item === 'object' && 'reason' in item ? 'skipped' : typeof item
      }
      renderItem={renderItem}
      ListHeaderComponent={
        <Card style={styles.summary}>
          <StatTiles
            statistics={[
              {
                label: 'Found',
                value: formatNumber(entries.length - lockedCount),
                color: 'success',
              },
              ...(lockedCount > 0 ? [{ label: 'Locked', value: formatNumber(lockedCount) }] : []),
              { label: 'Skipped', value: formatNumber(skippedRows.length), color: 'error' },
            ]}
          />
          {entries.length === 0 && (
            <Notice kind="error" message={explainEmptyImport(skippedRows)} />
          )}
          {furtherWords.size > 1 && (
            <>
              <AppText variant="small" color="secondaryText">
                Some words share a row with another, so they may be notes on it.
              </AppText>
              <Button
                label={`Add these ${formatNumber(furtherWords.size)} words too`}
                onPress={() => onAcceptEntries(furtherWords)}
              />
            </>
          )}
          {lockedCount > 0 && (
            <AppText variant="small" color="secondaryText">
              Locked entries are saved too. They open with the full edition.
            </AppText>
          )}
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});

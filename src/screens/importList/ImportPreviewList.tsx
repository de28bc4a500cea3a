import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { EntryRow } from '@/src/components/EntryRow';
import { formatNumber } from '@/src/components/formatCount';
import { Notice } from '@/src/components/Notice';
import { ListSectionHeader } from '@/src/components/Section';
import { StatTiles } from '@/src/components/StatTiles';
import { VirtualList } from '@/src/components/VirtualList';
import type { Entry } from '@/src/features/dictionary/entry';
import type {
  ImportPreview,
  SkippedRow,
  SkipReason,
} from '@/src/features/lists/transfer/previewImport';
import { spacing } from '@/src/theme/metrics';

const SKIP_EXPLANATIONS: Record<SkipReason, string> = {
  heading: 'A title or column names',
  noHeadword: 'No Chinese characters',
  unknownWord: 'Not in the dictionary',
  unknownReading: 'In the dictionary, but not with this Pinyin',
  duplicate: 'Already in this list',
};

function renderItem({ item }: { item: string | SkippedRow | Entry }) {
  if (typeof item === 'string') return <ListSectionHeader title={item} />;
  if ('id' in item) return <EntryRow entry={item} />;
  return (
    <View style={styles.skippedRow}>
      <AppText numberOfLines={1}>{item.text.slice(0, 80)}</AppText>
      <AppText variant="small" color="error">
        Row {item.rowNumber}: {SKIP_EXPLANATIONS[item.reason]}
      </AppText>
    </View>
  );
}

export function ImportPreviewList({ preview: { lists, skippedRows } }: { preview: ImportPreview }) {
  const entries = lists.flatMap((list) => list.entries);
  const lockedCount = entries.filter((entry) => entry.isLocked).length;
  const items = [
    ...(skippedRows.length > 0 ? ['Skipped', ...skippedRows] : []),
    ...lists.flatMap((list) => [`New list: ${list.name}`, ...list.entries]),
  ];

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
            <Notice
              kind="error"
              message="No words were found. Each row needs Chinese characters."
            />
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
  skippedRow: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});

import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/src/components/EmptyState';
import { formatEntryCount, formatNumber } from '@/src/components/formatCount';
import { KeyboardSpacer } from '@/src/components/KeyboardSpacer';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { VirtualList } from '@/src/components/VirtualList';
import type { Entry } from '@/src/features/dictionary/entry';
import type { FilterResult } from '@/src/features/lists/useListFilter';
import type { MatchMarks } from '@/src/features/search/markMatch';
import type { SearchRow } from '@/src/features/search/searchOutcome';
import { layout } from '@/src/theme/layout';

import { ListCaption } from './ListCaption';

interface FilteredEntriesProps {
  result: FilterResult;
  totalCount: number;
  renderRow(entry: Entry, marks: MatchMarks): ReactElement;
}

/** Has no drag gesture, because the index of a filtered row is not its index in the list. */
export function FilteredEntries({ result, totalCount, renderRow }: FilteredEntriesProps) {
  const { query, rows, getMarks } = result;
  const listRef = useRef<FlashListRef<SearchRow>>(null);
  const countText = `${formatNumber(rows.length)} of ${formatEntryCount(totalCount)}`;
  useAnnouncement(countText);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      {rows.length > 0 && <ListCaption text={countText} />}
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.entry.id}
        renderItem={({ item: row }) => renderRow(row.entry, getMarks(row))}
        ListEmptyComponent={NoMatches}
        ListFooterComponent={KeyboardSpacer}
        automaticallyAdjustKeyboardInsets
      />
    </>
  );
}

function NoMatches() {
  return (
    <View style={layout.screenContent}>
      <EmptyState
        icon="search"
        title="No matches in this list"
        message="Try characters, Pinyin or English."
      />
    </View>
  );
}

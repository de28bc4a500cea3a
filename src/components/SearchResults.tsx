import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

import { markMatch } from '@/src/features/search/markMatch';
import { searchEntries } from '@/src/features/search/searchEntries';
import {
  MAX_QUERY_LENGTH,
  type SearchDirection,
  type SearchRow,
} from '@/src/features/search/searchOutcome';
import { useSearchSource } from '@/src/features/search/useSearchSource';

import { EmptyState } from './EmptyState';
import { EntryRow } from './EntryRow';
import { ScrollingContent } from './ScrollingContent';
import { ListSectionHeader } from './Section';
import { VirtualList } from './VirtualList';

const RESULT_HEADINGS = { split: 'Word by word', close: 'Close matches' };

const EMPTY_STATES = {
  noMatches: {
    icon: 'search',
    title: 'No matches',
    message: 'Try Pinyin or English, or check the spelling.',
  },
  noPhrases: {
    icon: 'search',
    title: 'No matches',
    message: 'No phrase has that. Single words are in the Search tab.',
  },
  tooLong: {
    icon: 'cut-outline',
    title: 'That search is too long',
    message: `Use ${MAX_QUERY_LENGTH} characters or fewer.`,
  },
} as const;

interface SearchResultsProps {
  query: string;
  direction: SearchDirection;
  phrasesOnly?: boolean;
  /** Shown while the query is empty. */
  children: ReactNode;
}

/** Results are derived from the query while rendering, so old ones cannot replace newer ones. */
export function SearchResults({ query, direction, phrasesOnly, children }: SearchResultsProps) {
  const source = useSearchSource();
  const listRef = useRef<FlashListRef<SearchRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, direction]);

  if (!source) return children;
  const outcome = searchEntries(source, query, direction, { phrasesOnly });
  if (outcome.kind === 'empty') return children;
  if (outcome.kind === 'noMatches' || outcome.kind === 'tooLong') {
    return (
      <ScrollingContent>
        <EmptyState
          {...EMPTY_STATES[
            phrasesOnly && outcome.kind === 'noMatches' ? 'noPhrases' : outcome.kind
          ]}
        />
      </ScrollingContent>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={outcome.rows}
      ListHeaderComponent={
        outcome.kind === 'matches' ? null : (
          <ListSectionHeader title={RESULT_HEADINGS[outcome.kind]} />
        )
      }
      renderItem={({ item: row }) => (
        <EntryRow
          entry={row.entry}
          marks={markMatch(source.index, row)}
          arrangement={phrasesOnly ? 'englishFirst' : 'chineseFirst'}
        />
      )}
    />
  );
}

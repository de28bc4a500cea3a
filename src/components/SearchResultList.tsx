import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { Entry } from '@/src/features/dictionary/entry';
import { markMatch } from '@/src/features/search/markMatch';
import { searchEntries, type SearchSource } from '@/src/features/search/searchEntries';
import {
  MAX_QUERY_LENGTH,
  type SearchDirection,
  type SearchOutcome,
  type SearchRow,
} from '@/src/features/search/searchOutcome';
import { layout } from '@/src/theme/layout';

import { EmptyState } from './EmptyState';
import { PooledEntryList } from './PooledEntryList';
import { ListSectionHeader } from './Section';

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

const DIRECTION_HINTS: Record<SearchDirection, string> = {
  auto: '',
  'zh-en': ' Only Chinese is being searched: choose Auto for both.',
  'en-zh': ' Only English is being searched: choose Auto for both.',
};

export interface SearchResultListProps {
  /** Undefined while the index loads. */
  source: SearchSource | undefined;
  query: string;
  direction: SearchDirection;
  phrasesOnly?: boolean;
  /** Shown, with `blankEntries` below it, while the query is blank. */
  blankHeader?: ReactElement;
  blankEntries?: readonly Entry[];
}

type ListRow = SearchRow | { entry: Entry };

/** Results are derived from the query while rendering, so old ones cannot replace newer ones. */
export function SearchResultList({
  source,
  query,
  direction,
  phrasesOnly,
  blankHeader,
  blankEntries = [],
}: SearchResultListProps) {
  const listRef = useRef<FlashListRef<ListRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, direction]);

  const outcome: SearchOutcome = source
    ? searchEntries(source, query, direction, { phrasesOnly })
    : { kind: 'empty' };
  const matchedRows = 'rows' in outcome ? outcome.rows : [];

  return (
    <PooledEntryList<ListRow>
      ref={listRef}
      rows={outcome.kind === 'empty' ? blankEntries.map((entry) => ({ entry })) : matchedRows}
      header={
        outcome.kind === 'empty' ? (
          blankHeader
        ) : (
          <OutcomeHeader kind={outcome.kind} direction={direction} phrasesOnly={phrasesOnly} />
        )
      }
      getRowProps={(row) => ({
        entry: row.entry,
        marks: source && 'term' in row ? markMatch(source.index, row) : undefined,
        arrangement: phrasesOnly ? 'englishFirst' : 'chineseFirst',
      })}
    />
  );
}

function OutcomeHeader({
  kind,
  direction,
  phrasesOnly,
}: {
  kind: Exclude<SearchOutcome['kind'], 'empty'>;
  direction: SearchDirection;
  phrasesOnly?: boolean;
}) {
  if (kind === 'matches') return null;
  if (kind === 'split' || kind === 'close') {
    return <ListSectionHeader title={RESULT_HEADINGS[kind]} />;
  }
  const state = EMPTY_STATES[phrasesOnly && kind === 'noMatches' ? 'noPhrases' : kind];
  const hint = kind === 'noMatches' ? DIRECTION_HINTS[direction] : '';
  return (
    <View style={layout.screenContent}>
      <EmptyState {...state} message={state.message + hint} />
    </View>
  );
}

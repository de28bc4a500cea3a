import { useDeferredValue, useMemo, useState } from 'react';

import { markMatch, type MatchMarks } from '@/src/features/search/markMatch';
import { isBlank } from '@/src/features/search/normalizeText';
import type { SearchRow } from '@/src/features/search/searchOutcome';
import { useSearchSource } from '@/src/features/search/useSearchSource';

import { filterList, indexListEntries } from './filterList';

const MAX_ENTRY_COUNT_WITHOUT_FILTER = 30;

export interface FilterResult {
  query: string;
  rows: SearchRow[];
  getMarks(row: SearchRow): MatchMarks;
}

export function useListFilter(entryIds: readonly string[]) {
  const source = useSearchSource();
  const [query, setQuery] = useState('');
  const [isIndexRequested, setIsIndexRequested] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const needsIndex = useDeferredValue(isIndexRequested || query !== '');

  // Memoized apart from `result`, so that a new query does not index the list again.
  const indexedEntries = useMemo(
    () => (source && needsIndex ? indexListEntries(source, entryIds) : []),
    [source, needsIndex, entryIds],
  );

  const result: FilterResult | undefined =
    source && !isBlank(deferredQuery)
      ? {
          query: deferredQuery,
          rows: filterList(source.index, indexedEntries, deferredQuery),
          getMarks: (row) => markMatch(source.index, row),
        }
      : undefined;

  return {
    /** Stays true while there is a query, even if removals shorten the list. */
    isAvailable: entryIds.length > MAX_ENTRY_COUNT_WITHOUT_FILTER || query !== '',
    query,
    setQuery,
    /** Indexes the list ahead of the first keystroke. */
    prepareIndex: () => setIsIndexRequested(true),
    /** Undefined while the query is blank or the search index loads. */
    result,
  };
}

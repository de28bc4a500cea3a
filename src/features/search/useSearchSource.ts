import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Dictionary } from '@/src/features/dictionary/dictionary';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';

import type { SearchSource } from './searchEntries';
import { loadSearchIndex } from './searchIndex';

export function createSearchSourceQuery({ manifest, reader, entries }: Dictionary) {
  return queryOptions({
    queryKey: ['searchSource', manifest.id, manifest.version],
    queryFn: async (): Promise<SearchSource> => ({ index: await loadSearchIndex(reader), entries }),
    structuralSharing: false,
  });
}

/** Returns undefined while the active pack's index loads. */
export function useSearchSource(): SearchSource | undefined {
  return useQuery(createSearchSourceQuery(useDictionary())).data;
}

import { useQuery } from '@tanstack/react-query';

import { loadEntryDetails } from './dictionary';
import { useDictionary } from './dictionaryStore';
import type { UnlockedEntry } from './entry';
import type { EntryDetails } from './entryDetails';

/** Returns undefined while the details load. A damaged pack throws to the error boundary. */
export function useEntryDetails(
  entry: UnlockedEntry,
  { isEnabled = true } = {},
): EntryDetails | undefined {
  const dictionary = useDictionary();
  const { id, version } = dictionary.manifest;
  return useQuery({
    queryKey: ['entryDetails', id, version, entry.id],
    queryFn: () => loadEntryDetails(dictionary, entry),
    enabled: isEnabled,
    gcTime: 0,
  }).data;
}

import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { useListEntryIds } from '@/src/features/lists/useListEntries';
import { useLists } from '@/src/features/lists/useLists';
import { getCategoryRows } from '@/src/features/phrasebook/phraseBook';

import { getSourceName, type StudySource } from './studySource';

interface SourceChoice {
  source: StudySource;
  name: string;
  entryCount: number;
}

/** Returns the sources that have entries, the default first, or none while loading. */
export function useSourceChoices(): SourceChoice[] {
  const dictionary = useDictionary();
  const lists = useLists();
  const listEntryIds = useListEntryIds();
  if (!lists || !listEntryIds) return [];

  const { catalog, entries } = dictionary;
  const entryCounts: [StudySource, number][] = [
    ['all-lists', entries.filterUnlockedIds(listEntryIds).length],
    [
      'phrase-book',
      entries.getUnlockedIdsOfRows(catalog.categories.flatMap(getCategoryRows)).length,
    ],
    ...lists.map((list): [StudySource, number] => [`list:${list.id}`, list.entryCount]),
  ];
  return entryCounts
    .filter(([, entryCount]) => entryCount > 0)
    .map(([source, entryCount]) => ({
      source,
      name: getSourceName(dictionary, lists, source),
      entryCount,
    }));
}

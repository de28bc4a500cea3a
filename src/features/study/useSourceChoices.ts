import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { StudyList } from '@/src/features/lists/listStorage';
import { useListEntryIds } from '@/src/features/lists/useListEntries';
import { useLists } from '@/src/features/lists/useLists';
import { getUnlockedPhraseIds } from '@/src/features/phrasebook/phraseBook';

import { getSourceName, type StudySource } from './studySource';

interface SourceChoice {
  source: StudySource;
  name: string;
  entryCount: number;
}

/** Returns the sources that have entries, the default first, or none while loading. */
export function useSourceChoices(selectedSource: string): SourceChoice[] {
  const dictionary = useDictionary();
  const lists = useLists();
  const listEntryIds = useListEntryIds();
  const selectedList = lists?.find((list) => selectedSource === `list:${list.id}`);
  const selectedListEntryIds = useListEntryIds(selectedList?.id);
  if (!lists || !listEntryIds) return [];

  const { entries } = dictionary;
  // Only the selected list is read in full, to leave out its locked entries.
  const countEntries = (list: StudyList) =>
    list === selectedList && selectedListEntryIds
      ? entries.filterUnlockedIds(selectedListEntryIds).length
      : list.entryCount;
  const entryCounts: [StudySource, number][] = [
    ['all-lists', entries.filterUnlockedIds(listEntryIds).length],
    ['phrase-book', getUnlockedPhraseIds(dictionary).length],
    ...lists.map((list): [StudySource, number] => [`list:${list.id}`, countEntries(list)]),
  ];
  return entryCounts
    .filter(([source, entryCount]) => entryCount > 0 || source === `list:${selectedList?.id}`)
    .map(([source, entryCount]) => ({
      source,
      name: getSourceName(dictionary, lists, source),
      entryCount,
    }));
}

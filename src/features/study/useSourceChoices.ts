import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { useEntryIdsByList } from '@/src/features/lists/useListEntries';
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
  const entryIdsByList = useEntryIdsByList();
  if (!lists || !entryIdsByList) return [];

  const countUnlocked = (entryIds: string[] = []) =>
    dictionary.entries.filterUnlockedIds(entryIds).length;
  const entryCounts: [StudySource, number][] = [
    ['all-lists', countUnlocked([...new Set(Object.values(entryIdsByList).flat())])],
    ['phrase-book', getUnlockedPhraseIds(dictionary).length],
    ...lists.map(({ id }): [StudySource, number] => [
      `list:${id}`,
      countUnlocked(entryIdsByList[id]),
    ]),
  ];
  // A selected list stays a choice when it is empty.
  return entryCounts
    .filter(
      ([source, entryCount]) =>
        entryCount > 0 || (source === selectedSource && source !== 'all-lists'),
    )
    .map(([source, entryCount]) => ({
      source,
      name: getSourceName(dictionary, lists, source),
      entryCount,
    }));
}

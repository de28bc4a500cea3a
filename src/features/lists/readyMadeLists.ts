import type { Dictionary } from '@/src/features/dictionary/dictionary';
import { getCategoryRows } from '@/src/features/phrasebook/phraseBook';

import type { NewList } from './listStorage';

export interface ReadyMadeList extends NewList {
  /** The list's size in the full edition. `entryIds` holds only the unlocked entries. */
  totalCount: number;
}

export interface ReadyMadeGroup {
  title: string;
  lists: ReadyMadeList[];
}

function createReadyMadeList(
  { entries }: Dictionary,
  readyMadeId: string,
  name: string,
  rows: number[],
): ReadyMadeList {
  return {
    readyMadeId,
    name,
    entryIds: entries.getUnlockedIdsOfRows(rows),
    totalCount: rows.length,
  };
}

/** The new HSK has one word list for its levels 7 to 9. */
export function formatHskLevel(standard: 2 | 3, level: number): string {
  return `${standard === 3 ? 'New HSK' : 'HSK'} ${level === 7 ? '7–9' : level}`;
}

export function createReadyMadeGroups(dictionary: Dictionary): ReadyMadeGroup[] {
  const { firstWordRows, hskLevels, categories } = dictionary.catalog;
  const createHskLists = (standard: 2 | 3) =>
    hskLevels
      .filter((hskLevel) => hskLevel.standard === standard)
      .map(({ level, rows }) =>
        createReadyMadeList(
          dictionary,
          `hsk${standard}:${level}`,
          formatHskLevel(standard, level),
          rows,
        ),
      );

  return [
    {
      title: 'Start here',
      lists: [createReadyMadeList(dictionary, 'first-words', 'First words', firstWordRows)],
    },
    { title: 'HSK 2.0', lists: createHskLists(2) },
    { title: 'HSK 3.0', lists: createHskLists(3) },
    {
      title: 'Phrases',
      lists: categories.map((category) =>
        createReadyMadeList(
          dictionary,
          `category:${category.id}`,
          category.name,
          getCategoryRows(category),
        ),
      ),
    },
  ];
}

export function getReadyMadeEntryIds(
  dictionary: Dictionary,
  readyMadeId: string,
): readonly string[] {
  const lists = createReadyMadeGroups(dictionary).flatMap((group) => group.lists);
  return lists.find((list) => list.readyMadeId === readyMadeId)?.entryIds ?? [];
}

/** A list that lacks less than this of its full edition entries was pruned on purpose. */
const MIN_MISSING_SHARE = 0.8;

/** Returns what a ready-made list that was added in the free edition lacks after the upgrade. */
export function findNewlyUnlockedIds(
  dictionary: Dictionary,
  readyMadeEntryIds: readonly string[],
  listEntryIds: readonly string[],
): string[] {
  const heldIds = new Set(listEntryIds);
  const fullTierIds = readyMadeEntryIds.filter((id) => dictionary.entries.isFullTier(id));
  const missingIds = fullTierIds.filter((id) => !heldIds.has(id));
  return missingIds.length > MIN_MISSING_SHARE * fullTierIds.length ? missingIds : [];
}

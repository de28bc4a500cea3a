import type { Queryable } from '@/src/device/database/database';
import type { Dictionary } from '@/src/features/dictionary/dictionary';
import type { EntryTable } from '@/src/features/dictionary/entryTable';
import { readCards } from '@/src/features/flashcards/cardStorage';
import type { LeitnerCard } from '@/src/features/flashcards/leitner';
import { readListEntryIds, type StudyList } from '@/src/features/lists/listStorage';
import { findCategory, getCategoryRows } from '@/src/features/phrasebook/phraseBook';
import { readQuizResult } from '@/src/features/quiz/quizResultStorage';

/**
 * Names a set of entries. Quiz results store it. `review` is every scheduled card plus every
 * entry of a list, and `missed:` takes the id of a quiz result.
 */
export type StudySource =
  | 'review'
  | 'all-lists'
  | 'phrase-book'
  | `list:${string}`
  | `category:${string}`
  | `missed:${string}`;

export function getReviewEntryIds(
  entries: EntryTable,
  cards: readonly LeitnerCard[],
  listEntryIds: readonly string[],
): string[] {
  return entries.filterUnlockedIds([
    ...new Set([...listEntryIds, ...cards.map((card) => card.entryId)]),
  ]);
}

/** Returns the source's unlocked entries, in its own order. */
export async function readSourceEntryIds(
  database: Queryable,
  dictionary: Dictionary,
  source: StudySource,
): Promise<string[]> {
  const { entries, catalog } = dictionary;
  const [kind, id = ''] = source.split(':');
  switch (kind) {
    case 'review':
      return getReviewEntryIds(
        entries,
        await readCards(database),
        await readListEntryIds(database),
      );
    case 'all-lists':
      return entries.filterUnlockedIds(await readListEntryIds(database));
    case 'list':
      return entries.filterUnlockedIds(await readListEntryIds(database, id));
    case 'missed':
      return entries.filterUnlockedIds((await readQuizResult(database, id))?.missedEntryIds ?? []);
    default: {
      const categories = catalog.categories.filter(
        (category) => kind === 'phrase-book' || category.id === id,
      );
      return entries.getUnlockedIdsOfRows(categories.flatMap(getCategoryRows));
    }
  }
}

export function getSourceName(
  dictionary: Dictionary,
  lists: readonly StudyList[],
  source: StudySource,
): string {
  const [kind, id = ''] = source.split(':');
  switch (kind) {
    case 'review':
      return 'Review';
    case 'all-lists':
      return 'All lists';
    case 'list':
      return lists.find((list) => list.id === id)?.name ?? 'Deleted list';
    case 'missed':
      return 'Missed questions';
    default:
      return findCategory(dictionary, id)?.name ?? 'Phrase book';
  }
}

import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { useUserDataQuery } from '@/src/features/storage/useUserData';

import { readCards } from './cardStorage';
import type { LeitnerCard } from './leitner';

/** Returns the stored cards whose entries are unlocked, or undefined while loading. */
export function useCards(): LeitnerCard[] | undefined {
  const unlockedIds = useDictionary().entries.getUnlockedIds();
  const cards = useUserDataQuery(['cards'], readCards);
  return cards?.filter((card) => unlockedIds.has(card.entryId));
}

import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';

import type { PlayerStore } from './playerStore';

export const PlayerContext = createContext<StoreApi<PlayerStore> | null>(null);

export function usePlayer<Selected>(selector: (state: PlayerStore) => Selected): Selected {
  const store = use(PlayerContext);
  if (!store) throw new Error('usePlayer was called outside PlayerContext');
  return useStore(store, selector);
}

export function usePlayerEntry(): UnlockedEntry | undefined {
  const entryId = usePlayer(({ player }) => player?.order[player.entryIndex]);
  return useDictionary().entries.findUnlockedById(entryId ?? '');
}

import { z } from 'zod';

import { createPreferenceStore } from '@/src/features/storage/createPreferenceStore';

import type { Playlist } from './playerMachine';

/** Maps a list's id to the id of its current entry. */
const positionStore = createPreferenceStore(
  'playerPositions',
  z.record(z.string(), z.string().optional().catch(undefined)),
);

export const loadPlayerPositions = positionStore.load;

/** Returns the entry at which a study list was left unfinished, also in an earlier launch. */
export function getPlayerPosition({ listId }: Playlist): string | undefined {
  return listId && positionStore.useStore.getState()[listId];
}

export function savePlayerPosition(playlist: Playlist, entryId: string | undefined): void {
  if (playlist.listId === undefined || entryId === getPlayerPosition(playlist)) return;
  positionStore.update({ [playlist.listId]: entryId });
}

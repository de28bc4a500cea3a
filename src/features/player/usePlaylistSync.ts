import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Queryable } from '@/src/device/database/database';
import { useDevice } from '@/src/device/device';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { readListEntryIds, readLists } from '@/src/features/lists/listStorage';

import type { Playlist } from './playerMachine';
import { usePlayer } from './usePlayer';

/** A deleted list gives an empty playlist. */
async function readPlaylist(database: Queryable, listId: string): Promise<Playlist> {
  const list = (await readLists(database)).find(({ id }) => id === listId);
  return { listId, title: list?.name ?? '', entryIds: await readListEntryIds(database, listId) };
}

/** Passes each edit of the list that is playing on to the player. */
export function usePlaylistSync(): void {
  const { database } = useDevice();
  const { entries } = useDictionary();
  const listId = usePlayer(({ player }) => player?.playlist.listId);
  const updatePlaylist = usePlayer((state) => state.updatePlaylist);
  const { data: playlist } = useQuery({
    queryKey: ['lists', 'playlist', listId],
    queryFn: listId === undefined ? skipToken : () => readPlaylist(database, listId),
    gcTime: 0,
  });

  useEffect(() => {
    if (!playlist) return;
    updatePlaylist({ ...playlist, entryIds: entries.filterUnlockedIds(playlist.entryIds) });
  }, [playlist, entries, updatePlaylist]);
}

import { useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/src/device/device';
import { useUserDataMutation, useUserDataQuery } from '@/src/features/storage/useUserData';

import {
  deleteList,
  insertList,
  type NewList,
  readLists,
  renameList,
  reorderLists,
  type StudyList,
} from './listStorage';

export function useLists() {
  return useUserDataQuery(['lists', 'summaries'], readLists);
}

/** Returns undefined while loading, and null when the list does not exist. */
export function useList(listId: string) {
  return useUserDataQuery(
    ['lists', 'summary', listId],
    async (database) => (await readLists(database)).find(({ id }) => id === listId) ?? null,
  );
}

/** Creates all the lists or none, and returns their ids. */
export function useCreateLists() {
  const { createUuid } = useDevice();
  return useUserDataMutation('lists', async (transaction, newLists: NewList[], now) => {
    const lists = newLists.map((list) => ({ ...list, id: createUuid() }));
    for (const list of lists) await insertList(transaction, list, now);
    return lists.map((list) => list.id);
  });
}

export function useRenameList() {
  return useUserDataMutation('lists', renameList);
}

export function useDeleteList() {
  return useUserDataMutation('lists', deleteList);
}

/** Shows the new order at once. A failed write brings the stored order back. */
export function useReorderLists(): (lists: StudyList[]) => void {
  const queryClient = useQueryClient();
  const { mutate } = useUserDataMutation('lists', reorderLists);
  return (lists) => {
    queryClient.setQueryData(['lists', 'summaries'], lists);
    mutate(lists.map((list) => list.id));
  };
}

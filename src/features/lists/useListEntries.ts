import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useUserDataMutation, useUserDataQuery } from '@/src/features/storage/useUserData';
import { hideToast, showToast, useToastStore } from '@/src/features/toast/toastStore';

import {
  addListEntries,
  readEntryIdsByList,
  readListEntryIds,
  readListIdsContaining,
  removeListEntries,
  reorderListEntries,
  restoreListItems,
} from './listStorage';

export function useListEntryIds(listId: string) {
  return useUserDataQuery(['lists', 'entries', listId], (database) =>
    readListEntryIds(database, listId),
  );
}

export function useEntryIdsByList() {
  return useUserDataQuery(['lists', 'entriesByList'], readEntryIdsByList);
}

export function useListIdsContaining(entryIds: readonly string[]) {
  return useUserDataQuery(['lists', 'containing', ...entryIds], (database) =>
    readListIdsContaining(database, entryIds),
  );
}

export function useAddListEntries() {
  return useUserDataMutation('lists', addListEntries);
}

/** Shows the new order at once. A failed write brings the stored order back. */
export function useReorderListEntries(listId: string): (entryIds: string[]) => void {
  const queryClient = useQueryClient();
  const { mutate } = useUserDataMutation('lists', reorderListEntries);
  return (entryIds) => {
    queryClient.setQueryData(['lists', 'entries', listId], entryIds);
    mutate({ listId, entryIds });
  };
}

function hideActionToastOnBlur(): () => void {
  return () => {
    if (useToastStore.getState().toast?.action) hideToast();
  };
}

/** Removes entries and shows `message` with an Undo button. */
export function useRemoveListEntries(): (
  listId: string,
  entryIds: readonly string[],
  message: string,
) => void {
  const { mutate: removeEntries } = useUserDataMutation('lists', removeListEntries);
  const { mutate: restoreItems } = useUserDataMutation('lists', restoreListItems);
  // On another screen, Undo would read as undoing something else.
  useFocusEffect(hideActionToastOnBlur);
  return (listId, entryIds, message) =>
    removeEntries(
      { listId, entryIds },
      {
        onSuccess: (items) =>
          showToast(message, { label: 'Undo', onPress: () => restoreItems(items) }),
      },
    );
}

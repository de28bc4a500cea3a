import { useNavigation } from '@react-navigation/native';

import type { ReadyMadeList } from '@/src/features/lists/readyMadeLists';
import { useAddListEntries, useEntryIdsByList } from '@/src/features/lists/useListEntries';
import { useCreateLists, useLists } from '@/src/features/lists/useLists';

import { formatUnlockedCount } from './formatCount';
import { NavigationTile } from './NavigationTile';

/** Adds the list in one tap. Once added it opens it, or first adds the entries that it lacks. */
export function ReadyMadeListTile({ list }: { list: ReadyMadeList }) {
  const navigation = useNavigation();
  const { name, entryIds, totalCount } = list;
  const addedList = useLists()?.find((candidate) => candidate.readyMadeId === list.readyMadeId);
  const createLists = useCreateLists();
  const addEntries = useAddListEntries();
  const entryIdsByList = useEntryIdsByList();
  const isLoading = !entryIdsByList || createLists.isPending;
  const existingEntryIds = new Set(addedList && entryIdsByList?.[addedList.id]);
  const isComplete =
    addedList !== undefined && (isLoading || entryIds.every((id) => existingEntryIds.has(id)));
  const size = formatUnlockedCount(entryIds.length, totalCount);
  const pendingDetail = addedList ? `Add the missing entries to “${addedList.name}”` : size;

  function handlePress() {
    if (!addedList) createLists.mutate([list]);
    else if (isComplete) navigation.navigate('ListDetail', { listId: addedList.id });
    else addEntries.mutate({ listId: addedList.id, entryIds });
  }

  return (
    <NavigationTile
      icon={isComplete ? 'checkmark' : 'bookmark-outline'}
      title={name}
      detail={isComplete ? 'In your lists' : pendingDetail}
      trailingIcon={isComplete ? 'chevron-forward' : 'add'}
      disabled={entryIds.length === 0 || createLists.isPending}
      onPress={handlePress}
    />
  );
}

import { useState } from 'react';

import type { StudyList } from '@/src/features/lists/listStorage';
import {
  useAddListEntries,
  useListIdsContaining,
  useRemoveListEntries,
} from '@/src/features/lists/useListEntries';
import { useLists } from '@/src/features/lists/useLists';

import { AppText } from './AppText';
import { Button } from './Button';
import { ChoiceRow } from './ChoiceRow';
import { formatEntryCount } from './formatCount';
import { NewListDialog } from './NewListDialog';
import { Sheet } from './Sheet';

interface AddToListSheetProps {
  entryIds: readonly string[];
  suggestedName?: string;
  /** Lets a checked list be unchecked, which removes `entryIds` from it. */
  allowsRemoval?: boolean;
  onClose(): void;
}

export function AddToListSheet({
  entryIds,
  suggestedName,
  allowsRemoval,
  onClose,
}: AddToListSheetProps) {
  const lists = useLists();
  const checkedListIds = useListIdsContaining(entryIds) ?? [];
  const { mutate: addEntries } = useAddListEntries();
  const removeEntries = useRemoveListEntries();
  const [isCreatingList, setIsCreatingList] = useState(false);

  function toggleList(list: StudyList) {
    if (checkedListIds.includes(list.id))
      removeEntries(list.id, entryIds, `Removed from ${list.name}`);
    else addEntries({ listId: list.id, entryIds });
  }

  return (
    <Sheet
      title={
        entryIds.length === 1 ? 'Add to list' : `Add ${formatEntryCount(entryIds.length)} to list`
      }
      onClose={onClose}
      dialog={
        isCreatingList && (
          <NewListDialog
            entryIds={entryIds}
            suggestedName={suggestedName}
            onClose={() => setIsCreatingList(false)}
          />
        )
      }
      footer={
        <Button
          label="New list"
          icon="add"
          kind={lists?.length ? 'secondary' : 'primary'}
          onPress={() => setIsCreatingList(true)}
        />
      }
    >
      {lists?.length === 0 && (
        <AppText color="secondaryText">
          Lists collect words to play, study and quiz. Start your first one.
        </AppText>
      )}
      {lists?.map((list) => (
        <ChoiceRow
          key={list.id}
          role="checkbox"
          label={list.name}
          detail={formatEntryCount(list.entryCount)}
          isChecked={checkedListIds.includes(list.id)}
          isDisabled={!allowsRemoval && checkedListIds.includes(list.id)}
          onPress={() => toggleList(list)}
        />
      ))}
    </Sheet>
  );
}

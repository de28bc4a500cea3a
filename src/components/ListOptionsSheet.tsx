import { type ReactNode, useState } from 'react';

import type { StudyList } from '@/src/features/lists/listStorage';
import { useExportList } from '@/src/features/lists/transfer/useExportList';
import { useDeleteList, useRenameList } from '@/src/features/lists/useLists';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ListNameDialog } from './ListNameDialog';
import { Sheet } from './Sheet';

interface ListOptionsSheetProps {
  list: StudyList;
  onClose(): void;
  /** Further actions, shown first. */
  children?: ReactNode;
}

export function ListOptionsSheet({ list, onClose, children }: ListOptionsSheetProps) {
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const renameList = useRenameList();
  const deleteList = useDeleteList();
  const exportList = useExportList(list);

  const dialogs = {
    rename: (
      <ListNameDialog
        title="Rename list"
        confirmLabel="Save"
        initialName={list.name}
        isSaving={renameList.isPending}
        onSave={(name) => renameList.mutate({ listId: list.id, name }, { onSuccess: onClose })}
        onCancel={() => setDialog(null)}
      />
    ),
    delete: (
      <Dialog
        title="Delete this list?"
        message={`“${list.name}” will be deleted. Your flashcard progress on its words is kept.`}
        confirmLabel="Delete"
        isDestructive
        isBusy={deleteList.isPending}
        onConfirm={() => deleteList.mutate(list.id)}
        onCancel={() => setDialog(null)}
      />
    ),
  };

  return (
    <Sheet title={list.name} dialog={dialog && dialogs[dialog]} onClose={onClose}>
      {children}
      <Button label="Rename" icon="pencil-outline" onPress={() => setDialog('rename')} />
      <Button
        label="Export for Pleco"
        icon="share-outline"
        disabled={list.entryCount === 0}
        onPress={() => exportList('pleco')}
      />
      <Button
        label="Export for Anki"
        icon="share-outline"
        disabled={list.entryCount === 0}
        onPress={() => exportList('anki')}
      />
      <Button
        label="Delete list"
        icon="trash-outline"
        kind="destructive"
        onPress={() => setDialog('delete')}
      />
    </Sheet>
  );
}

import { useCreateLists } from '@/src/features/lists/useLists';

import { ListNameDialog } from './ListNameDialog';

interface NewListDialogProps {
  entryIds?: readonly string[];
  suggestedName?: string;
  onClose(): void;
}

export function NewListDialog({ entryIds = [], suggestedName, onClose }: NewListDialogProps) {
  const { mutate: createLists, isPending } = useCreateLists();
  return (
    <ListNameDialog
      title="New list"
      confirmLabel="Create"
      initialName={suggestedName}
      isSaving={isPending}
      onSave={(name) => createLists([{ name, entryIds }], { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

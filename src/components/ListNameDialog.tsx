import { useState } from 'react';

import { listNameSchema } from '@/src/features/lists/listName';
import { useColors } from '@/src/theme/useColors';

import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface ListNameDialogProps {
  title: string;
  confirmLabel: string;
  initialName?: string;
  isSaving: boolean;
  onSave(name: string): void;
  onCancel(): void;
}

export function ListNameDialog({
  initialName = '',
  isSaving,
  onSave,
  ...dialogProps
}: ListNameDialogProps) {
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();
  const colors = useColors();
  // React Native writes `defaultValue` into the field again whenever the text colour changes.
  const [themeSnapshot, setThemeSnapshot] = useState({ colors, text });
  if (themeSnapshot.colors !== colors) setThemeSnapshot({ colors, text });

  function saveName() {
    const result = listNameSchema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (result.success && !isSaving) onSave(result.data);
  }

  return (
    <Dialog
      isBusy={isSaving}
      isDismissible={text === initialName}
      onConfirm={saveName}
      {...dialogProps}
    >
      <TextField
        label="List name"
        placeholder="List name"
        defaultValue={themeSnapshot.text}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { formatEntryCount } from '@/src/components/formatCount';
import { KeyboardSpacer } from '@/src/components/KeyboardSpacer';
import { LeaveConfirmation } from '@/src/components/LeaveConfirmation';
import { NavigationTile } from '@/src/components/NavigationTile';
import { Notice } from '@/src/components/Notice';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import { TextField } from '@/src/components/TextField';
import { useImportPreview } from '@/src/features/lists/transfer/useImportPreview';
import { useCreateLists } from '@/src/features/lists/useLists';
import { layout } from '@/src/theme/layout';

import { ImportPreviewList } from './ImportPreviewList';
import type { ScreenProps } from '../routes';

export function ImportListScreen({ navigation }: ScreenProps<'ImportList'>) {
  const [text, setText] = useState('');
  const { state, previewText, previewFile, acceptEntries, discardPreview } = useImportPreview();
  const { mutate: createLists, isPending: isSaving, data: savedListIds } = useCreateLists();
  const isSaved = savedListIds !== undefined;
  const preview = state.phase === 'previewing' ? state.preview : undefined;
  const newLists =
    preview?.lists.map(({ name, entries }) => ({
      name,
      entryIds: entries.map((entry) => entry.id),
    })) ?? [];
  const entryCount = newLists.flatMap((list) => list.entryIds).length;

  useEffect(() => {
    const [listId, ...otherListIds] = savedListIds ?? [];
    if (otherListIds.length > 0) navigation.popTo('Tabs', { screen: 'Lists' });
    else if (listId) navigation.replace('ListDetail', { listId });
  }, [savedListIds, navigation]);

  return (
    <StackScreen
      title="Import words"
      footer={
        preview && (
          <View style={layout.wrappingRow}>
            <Button label="Change" onPress={discardPreview} />
            <Button
              label={`Save ${formatEntryCount(entryCount)}`}
              kind="primary"
              disabled={entryCount === 0}
              isBusy={isSaving || isSaved}
              onPress={() => createLists(newLists)}
              style={layout.grow}
            />
          </View>
        )
      }
    >
      {preview && <ImportPreviewList preview={preview} onAcceptEntries={acceptEntries} />}
      {/* The form stays mounted behind the preview, so that the field keeps its text. */}
      <ScrollingContent style={preview && layout.hidden}>
        {state.phase === 'editing' && state.error !== undefined && (
          <Notice kind="error" message={state.error} />
        )}
        <Card title="Paste words">
          <TextField
            label="Words to import"
            placeholder={'One word a line, with or without Pinyin'}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={setText}
            style={styles.field}
          />
          <Button
            label="Preview"
            kind="primary"
            disabled={text.trim() === ''}
            isBusy={state.phase === 'reading'}
            onPress={() => previewText(text)}
          />
        </Card>
        <NavigationTile
          icon="document-text-outline"
          title="Choose a file"
          detail="Pleco or Anki text export, or CSV"
          disabled={state.phase === 'reading'}
          onPress={previewFile}
        />
        <AppText variant="hint" color="caption" isCentered>
          Simplified or traditional characters, up to 5 MB and 20,000 rows. Nothing is saved until
          you have seen the preview.
        </AppText>
        <KeyboardSpacer />
      </ScrollingContent>
      <LeaveConfirmation
        isEnabled={(text.trim() !== '' || preview !== undefined) && !isSaved}
        title="Discard this import?"
        message="These words haven't been saved to a list yet."
        leaveLabel="Discard"
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  field: { height: 120, textAlignVertical: 'top' },
});

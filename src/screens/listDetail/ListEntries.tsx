import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { EntryRow } from '@/src/components/EntryRow';
import { formatEntryCount } from '@/src/components/formatCount';
import { DragHandle } from '@/src/components/reorder/DragHandle';
import { MoveButtons } from '@/src/components/reorder/MoveButtons';
import { ReorderableList } from '@/src/components/reorder/ReorderableList';
import { Sheet } from '@/src/components/Sheet';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { Entry } from '@/src/features/dictionary/entry';
import { moveItem } from '@/src/features/lists/moveItem';
import { useRemoveListEntries, useReorderListEntries } from '@/src/features/lists/useListEntries';
import { spacing } from '@/src/theme/metrics';

import { SwipeToRemove } from './SwipeToRemove';

interface ListEntriesProps {
  listId: string;
  entryIds: string[];
  onPlayFrom(entryId: string): void;
  /** Shown while the list is empty. */
  children: ReactNode;
}

export function ListEntries({ listId, entryIds, onPlayFrom, children }: ListEntriesProps) {
  const { entries } = useDictionary();
  const reorderEntries = useReorderListEntries(listId);
  const removeEntries = useRemoveListEntries();
  const [optionsEntry, setOptionsEntry] = useState<Entry>();
  if (entryIds.length === 0) return children;

  const moveEntry = (fromIndex: number, toIndex: number) =>
    reorderEntries(moveItem(entryIds, fromIndex, toIndex));

  function removeEntry(entry: Entry) {
    setOptionsEntry(undefined);
    removeEntries(listId, [entry.id], `Removed ${entry.hanzi}`);
  }

  function playFromEntry(entry: Entry) {
    setOptionsEntry(undefined);
    onPlayFrom(entry.id);
  }

  function renderRow(entryId: string) {
    const entry = entries.findByIdOrPlaceholder(entryId);
    return (
      <SwipeToRemove itemKey={entryId} onRemove={() => removeEntry(entry)}>
        {(isSwiping) => (
          <EntryRow
            entry={entry}
            isDisabled={isSwiping}
            trailing={<DragHandle rowName={entry.hanzi} onPress={() => setOptionsEntry(entry)} />}
          />
        )}
      </SwipeToRemove>
    );
  }

  return (
    <>
      <AppText variant="hint" color="caption" maxFontSizeMultiplier={1.25} style={styles.hint}>
        {formatEntryCount(entryIds.length)} · drag to reorder, swipe to remove
      </AppText>
      <ReorderableList
        items={entryIds}
        getKey={(entryId) => entryId}
        renderRow={renderRow}
        onMove={moveEntry}
      />
      {optionsEntry && (
        <Sheet title={optionsEntry.hanzi} onClose={() => setOptionsEntry(undefined)}>
          <MoveButtons
            index={entryIds.indexOf(optionsEntry.id)}
            rowCount={entryIds.length}
            onMove={moveEntry}
          />
          {!optionsEntry.isLocked && (
            <Button
              label="Play from here"
              icon="play-outline"
              onPress={() => playFromEntry(optionsEntry)}
            />
          )}
          <Button
            label="Remove from list"
            icon="trash-outline"
            kind="destructive"
            onPress={() => removeEntry(optionsEntry)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});

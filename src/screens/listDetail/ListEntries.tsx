import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/src/components/Button';
import { EntryRow } from '@/src/components/EntryRow';
import { DragHandle } from '@/src/components/reorder/DragHandle';
import { MoveButtons } from '@/src/components/reorder/MoveButtons';
import { ReorderableList } from '@/src/components/reorder/ReorderableList';
import { Sheet } from '@/src/components/Sheet';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { Entry } from '@/src/features/dictionary/entry';
import { moveItem } from '@/src/features/lists/moveItem';
import { useRemoveListEntries, useReorderListEntries } from '@/src/features/lists/useListEntries';
import type { FilterResult } from '@/src/features/lists/useListFilter';
import type { MatchMarks } from '@/src/features/search/markMatch';

import { FilteredEntries } from './FilteredEntries';
import { RowOptionsButton } from './RowOptionsButton';
import { SwipeToRemove } from './SwipeToRemove';

interface ListEntriesProps {
  listId: string;
  /** The whole list, even while it is filtered. Moves apply to this order. */
  entryIds: string[];
  filterResult: FilterResult | undefined;
  onPlayFrom(entryId: string): void;
  /** Shown while the list is empty. */
  children: ReactNode;
}

export function ListEntries({
  listId,
  entryIds,
  filterResult,
  onPlayFrom,
  children,
}: ListEntriesProps) {
  const { entries } = useDictionary();
  const reorderEntries = useReorderListEntries(listId);
  const removeEntries = useRemoveListEntries();
  const [optionsEntry, setOptionsEntry] = useState<Entry>();
  if (entryIds.length === 0) return children;

  const moveEntry = (fromIndex: number, toIndex: number) =>
    reorderEntries(moveItem(entryIds, fromIndex, toIndex));

  function openOptions(entry: Entry) {
    Keyboard.dismiss();
    setOptionsEntry(entry);
  }

  function removeEntry(entry: Entry) {
    // The keyboard would cover the Undo toast.
    Keyboard.dismiss();
    setOptionsEntry(undefined);
    removeEntries(listId, [entry.id], `Removed ${entry.hanzi}`);
  }

  function playFromEntry(entry: Entry) {
    setOptionsEntry(undefined);
    onPlayFrom(entry.id);
  }

  function renderRow(entry: Entry, marks?: MatchMarks) {
    const TrailingButton = filterResult ? RowOptionsButton : DragHandle;
    return (
      <SwipeToRemove itemKey={entry.id} onRemove={() => removeEntry(entry)}>
        {(isSwiping) => (
          <EntryRow
            entry={entry}
            marks={marks}
            isDisabled={isSwiping}
            trailing={<TrailingButton rowName={entry.hanzi} onPress={() => openOptions(entry)} />}
          />
        )}
      </SwipeToRemove>
    );
  }

  return (
    <>
      {filterResult ? (
        <FilteredEntries result={filterResult} totalCount={entryIds.length} renderRow={renderRow} />
      ) : (
        <ReorderableList
          items={entryIds}
          getKey={(entryId) => entryId}
          renderRow={(entryId) => renderRow(entries.findByIdOrPlaceholder(entryId))}
          onMove={moveEntry}
        />
      )}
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

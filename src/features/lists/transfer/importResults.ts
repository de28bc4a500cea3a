import type { Entry } from '@/src/features/dictionary/entry';

import { truncateListName } from '../listName';

export const DEFAULT_IMPORT_NAME = 'Imported words';

export type SkipReason =
  | 'heading'
  | 'noHeadword'
  | 'unknownWord'
  | 'unknownReading'
  | 'attachedLetters'
  | 'ambiguousWord'
  | 'duplicate';

interface RowLocation {
  rowNumber: number;
  listName: string;
}

export interface SkippedRow extends RowLocation {
  text: string;
  reason: SkipReason;
  /** The entries with the characters of `text`, if the user can choose one instead. */
  suggestedEntries?: Entry[];
}

export type RowResult = SkippedRow | (RowLocation & { entry: Entry });

export interface ImportPreview {
  /** In file order. `lists` and `skippedRows` are derived from it. */
  results: RowResult[];
  /** Entries may be locked: they are saved too, and unlock with the full edition. */
  lists: { name: string; entries: Entry[] }[];
  skippedRows: SkippedRow[];
}

/** Groups `results` into lists, and skips each entry that its list already has. */
export function createPreview(results: RowResult[]): ImportPreview {
  const entriesByListName = new Map<string, Set<Entry>>();
  const skippedRows: SkippedRow[] = [];
  for (const result of results) {
    if ('reason' in result) {
      skippedRows.push(result);
      continue;
    }
    const { rowNumber, listName, entry } = result;
    const listEntries = entriesByListName.get(listName) ?? new Set();
    if (listEntries.has(entry)) {
      skippedRows.push({ rowNumber, listName, text: entry.hanzi, reason: 'duplicate' });
    }
    entriesByListName.set(listName, listEntries.add(entry));
  }

  const lists = Array.from(entriesByListName, ([name, entries]) => ({
    name: truncateListName(name) || DEFAULT_IMPORT_NAME,
    entries: [...entries],
  }));
  return { results, lists, skippedRows };
}

/** Returns a preview that has `entry` at the position of the skipped `row`. */
export function acceptSuggestion(
  preview: ImportPreview,
  row: SkippedRow,
  entry: Entry,
): ImportPreview {
  const { rowNumber, listName } = row;
  return createPreview(
    preview.results.map((result) => (result === row ? { rowNumber, listName, entry } : result)),
  );
}

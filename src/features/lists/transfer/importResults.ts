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

/** The entry that is to replace each skipped row. */
export type Suggestions = ReadonlyMap<RowResult, Entry>;

/** Returns the words that share a row with another and have only one possible reading. */
export function findFurtherWords({ skippedRows }: ImportPreview): Suggestions {
  const suggestions = new Map<RowResult, Entry>();
  for (const row of skippedRows) {
    const [entry, otherEntry] = row.suggestedEntries ?? [];
    if (row.reason === 'ambiguousWord' && entry && !otherEntry) suggestions.set(row, entry);
  }
  return suggestions;
}

/** Returns a preview that has each suggested entry at the position of its skipped row. */
export function acceptSuggestions(preview: ImportPreview, suggestions: Suggestions): ImportPreview {
  return createPreview(
    preview.results.map((result) => {
      const entry = suggestions.get(result);
      return entry ? { rowNumber: result.rowNumber, listName: result.listName, entry } : result;
    }),
  );
}

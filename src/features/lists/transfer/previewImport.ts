import { runTaskInSlices, type Task } from '@/src/device/task';
import type { Entry } from '@/src/features/dictionary/entry';
import type { SearchSource } from '@/src/features/search/searchEntries';

import { checkImportText } from './importLimits';
import { matchHeadword } from './matchHeadword';
import { readHeadwords } from './readHeadwords';
import { readTable, type TableRow } from './readTable';
import { truncateListName } from '../listName';
import { countHeadingRows } from './countHeadingRows';

export type SkipReason = 'heading' | 'noHeadword' | 'unknownWord' | 'unknownReading' | 'duplicate';

export interface SkippedRow {
  rowNumber: number;
  text: string;
  reason: SkipReason;
}

export interface ImportPreview {
  /** Entries may be locked: they are saved too, and unlock with the full edition. */
  lists: { name: string; entries: Entry[] }[];
  skippedRows: SkippedRow[];
}

const DEFAULT_IMPORT_NAME = 'Imported words';

function* matchRows(
  source: SearchSource,
  rows: TableRow[],
  defaultName: string,
): Task<ImportPreview> {
  const entriesByListName = new Map<string, Set<Entry>>();
  const skippedRows: SkippedRow[] = [];
  const headingRowCount = countHeadingRows(rows);

  for (const [rowIndex, { rowNumber, cells, listName = defaultName }] of rows.entries()) {
    const isHeading = rowIndex < headingRowCount;
    const words = isHeading ? [] : readHeadwords(cells);
    if (words.length === 0) {
      skippedRows.push({
        rowNumber,
        text: cells.join(' '),
        reason: isHeading ? 'heading' : 'noHeadword',
      });
    }

    const listEntries = entriesByListName.get(listName) ?? new Set();
    // A row may give one word in both scripts, which is not a duplicate.
    const rowEntries = new Set<Entry>();
    for (const candidates of words) {
      for (const match of matchHeadword(source, candidates)) {
        if ('reason' in match) skippedRows.push({ rowNumber, ...match });
        else rowEntries.add(match.entry);
      }
      yield;
    }
    for (const entry of rowEntries) {
      if (listEntries.has(entry))
        skippedRows.push({ rowNumber, text: entry.hanzi, reason: 'duplicate' });
      entriesByListName.set(listName, listEntries.add(entry));
    }
  }

  const lists = Array.from(entriesByListName, ([name, entries]) => ({
    name: truncateListName(name) || DEFAULT_IMPORT_NAME,
    entries: [...entries],
  }));
  return { lists, skippedRows };
}

/** Stores nothing. Rejects with `ImportRefusedError` when the text is past a limit. */
export async function previewImport(
  source: SearchSource,
  text: string,
  defaultName = DEFAULT_IMPORT_NAME,
): Promise<ImportPreview> {
  checkImportText(text);
  return runTaskInSlices(matchRows(source, readTable(text), defaultName));
}

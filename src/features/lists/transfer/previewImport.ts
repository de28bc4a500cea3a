import { runTaskInSlices, type Task } from '@/src/device/task';
import type { Entry } from '@/src/features/dictionary/entry';
import type { SearchSource } from '@/src/features/search/searchEntries';

import { findHeadingRows, removeLessonLabels } from './headings';
import { checkImportText } from './importLimits';
import {
  createPreview,
  DEFAULT_IMPORT_NAME,
  type ImportPreview,
  type RowResult,
} from './importResults';
import { matchHeadword } from './matchHeadword';
import { readHeadwords } from './readHeadwords';
import { readTable, type TableRow } from './readTable';
import { splitNumberedItems } from './splitNumberedItems';

function* matchRows(
  source: SearchSource,
  rows: TableRow[],
  defaultName: string,
): Task<RowResult[]> {
  const results: RowResult[] = [];
  const headingRows = findHeadingRows(rows);

  for (const row of rows) {
    const { rowNumber, cells, listName = defaultName } = row;
    const isHeading = headingRows.has(row);
    const words = isHeading
      ? []
      : splitNumberedItems(removeLessonLabels(cells)).flatMap(readHeadwords);
    if (words.length === 0) {
      const reason = isHeading ? 'heading' : 'noHeadword';
      results.push({ rowNumber, listName, text: cells.join(' '), reason });
    }

    // A row may give one word in both scripts, which is not a duplicate.
    const rowEntries = new Set<Entry>();
    for (const candidates of words) {
      for (const match of matchHeadword(source, candidates)) {
        if ('reason' in match) {
          results.push({ rowNumber, listName, ...match });
        } else if (!rowEntries.has(match.entry)) {
          rowEntries.add(match.entry);
          results.push({ rowNumber, listName, entry: match.entry });
        }
      }
      yield;
    }
  }
  return results;
}

/** Stores nothing. Rejects with `ImportRefusedError` when the text is past a limit. */
export async function previewImport(
  source: SearchSource,
  text: string,
  defaultName = DEFAULT_IMPORT_NAME,
): Promise<ImportPreview> {
  checkImportText(text);
  return createPreview(await runTaskInSlices(matchRows(source, readTable(text), defaultName)));
}

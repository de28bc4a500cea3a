import { runTaskInSlices, type Task } from '@/src/device/task';
import type { Entry } from '@/src/features/dictionary/entry';
import type { SearchSource } from '@/src/features/search/searchEntries';

import { hasEnglish } from './englishTexts';
import { findAmbiguousWords } from './findAmbiguousWords';
import { findRowWords, type ScannedRow } from './findRowWords';
import { countSingleWordColumns, findHeadingRows, removeLessonLabels } from './headings';
import { checkImportText } from './importLimits';
import {
  createPreview,
  DEFAULT_IMPORT_NAME,
  type ImportPreview,
  type RowResult,
} from './importResults';
import { matchHeadword, type HeadwordMatch } from './matchHeadword';
import { hasTonedPinyin } from './pinyinTexts';
import { readHeadwords } from './readHeadwords';
import { readTable, type TableRow } from './readTable';
import { removeTags } from './removeTags';
import { splitNumberedItems } from './splitNumberedItems';
import { splitRepeatedItems } from './splitRepeatedItems';

/** A row, or one numbered item of it. A heading has no cells. */
interface Item extends ScannedRow {
  row: TableRow;
}

function* scanRows(
  source: SearchSource,
  rows: TableRow[],
  headingRows: Set<TableRow>,
): Task<Item[]> {
  const items: Item[] = [];
  const namedColumnCount = countSingleWordColumns(headingRows);
  for (const row of rows) {
    const rowCells = headingRows.has(row) ? [] : removeLessonLabels(row.cells);
    for (const cells of splitNumberedItems(rowCells)) {
      const { line, words: allWords } = findRowWords(source, cells);
      // Named columns and Anki fields all describe one word.
      const words =
        row.cells.length <= namedColumnCount || row.isAnkiNote
          ? allWords.filter((word) => word.columnIndex === allWords[0]?.columnIndex)
          : allWords;
      items.push({ row, cells, line, words });
      yield;
    }
  }
  return removeTags(items);
}

function suggestMatch(match: HeadwordMatch): HeadwordMatch {
  if ('reason' in match) return match;
  return { text: match.entry.hanzi, reason: 'ambiguousWord', suggestedEntries: [match.entry] };
}

function* matchItem(source: SearchSource, item: Item): Task<HeadwordMatch[]> {
  const cellGroups = splitRepeatedItems(source, item);
  // With its own Pinyin or English, a synonym or a radical looks like a page's second column.
  const areFurtherWordsAmbiguous =
    cellGroups.length > 1 && (hasTonedPinyin(item.line) || hasEnglish(item.line));
  const matches: HeadwordMatch[] = [];
  // An item may give one word in both scripts, which is not a duplicate.
  const entries = new Set<Entry>();
  for (const [groupIndex, cells] of cellGroups.entries()) {
    const isAmbiguous = groupIndex > 0 && areFurtherWordsAmbiguous;
    for (const candidates of readHeadwords(cells)) {
      for (const match of matchHeadword(source, candidates)) {
        if ('entry' in match && entries.has(match.entry)) continue;
        if ('entry' in match) entries.add(match.entry);
        matches.push(isAmbiguous ? suggestMatch(match) : match);
      }
      yield;
    }
  }
  return cellGroups.length > 1
    ? matches
    : [...matches, ...findAmbiguousWords(source, item, matches)];
}

function* matchRows(
  source: SearchSource,
  rows: TableRow[],
  defaultName: string,
): Task<RowResult[]> {
  const results: RowResult[] = [];
  const headingRows = findHeadingRows(rows);
  for (const item of yield* scanRows(source, rows, headingRows)) {
    const { rowNumber, cells, listName = defaultName } = item.row;
    const matches = yield* matchItem(source, item);
    if (matches.length === 0) {
      const reason = headingRows.has(item.row) ? 'heading' : 'noHeadword';
      results.push({ rowNumber, listName, text: cells.join(' '), reason });
    }
    for (const match of matches) {
      results.push({ rowNumber, listName, ...('entry' in match ? { entry: match.entry } : match) });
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

import Papa from 'papaparse';

import { isHeadwordCell } from './readHeadwords';

export interface TableRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** The non-empty cells. */
  cells: string[];
  /** The Pleco category or Anki deck that the row belongs to. */
  listName: string | undefined;
  isAnkiNote: boolean;
}

const DELIMITERS = ['\t', ',', ';', '|', '，', '；', ':'];
const DELIMITER_SAMPLE_ROW_COUNT = 200;
const PLECO_CATEGORY_PREFIX = '//';
const ANKI_HEADER_PATTERN = /^#([a-z ]+):(.*)$/;
const ANKI_METADATA_HEADERS = ['guid column', 'notetype column', 'deck column', 'tags column'];
/** The back of an Anki card often holds the Pinyin and the meaning on separate lines. */
const LINE_BREAK_PATTERN = /<br ?\/?>|<\/?div>|\n/;
const ANKI_MARKUP_PATTERN = /<[^<>]*>|\[sound:[^[\]]*\]|&nbsp;/g;

/** Pleco does not escape quotation marks, so one in a definition would swallow the rows after it. */
function parseRows(text: string, delimiter: string, preview = 0): string[][] {
  if (delimiter !== '\t' || text.includes('#separator:')) {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview });
    if (!errors.some((error) => error.type === 'Quotes')) return data;
  }
  const transform = (cell: string) => cell.replace(/^"(.*)"$/, '$1');
  return Papa.parse<string[]>(text, { delimiter, preview, fastMode: true, transform }).data;
}

/** Definitions are full of commas and semicolons, so the delimiter is the one that isolates headwords. */
function selectDelimiter(text: string): string {
  const headwordRowCounts = DELIMITERS.map(
    (delimiter) =>
      parseRows(text, delimiter, DELIMITER_SAMPLE_ROW_COUNT).filter((cells) =>
        cells.map(cleanCell).some(isHeadwordCell),
      ).length,
  );
  return DELIMITERS[headwordRowCounts.indexOf(Math.max(...headwordRowCounts))] ?? '\t';
}

function cleanCell(cell: string): string {
  return cell
    .replace(ANKI_MARKUP_PATTERN, '')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** Reads Pleco flashcard text, an Anki text export, a CSV or one word a line. */
export function readTable(rawText: string): TableRow[] {
  const text = rawText.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text);
  const ankiHeaders = new Map<string, string>();
  const rows: TableRow[] = [];
  let category: string | undefined;

  parseRows(text, delimiter).forEach((rawCells, rowIndex) => {
    const line = rawCells.filter(cleanCell).join(delimiter).trim();
    const [, headerName, headerValue = ''] = ANKI_HEADER_PATTERN.exec(line) ?? [];
    if (headerName) {
      ankiHeaders.set(headerName, headerValue);
    } else if (line.startsWith(PLECO_CATEGORY_PREFIX)) {
      category = line.slice(PLECO_CATEGORY_PREFIX.length);
    } else if (line !== '') {
      const metadataColumns = ANKI_METADATA_HEADERS.map((name) => Number(ankiHeaders.get(name)));
      const cells = rawCells
        .filter((_, index) => !metadataColumns.includes(index + 1))
        .flatMap((cell) => cell.split(LINE_BREAK_PATTERN));
      const deck = rawCells[Number(ankiHeaders.get('deck column')) - 1] ?? ankiHeaders.get('deck');
      rows.push({
        rowNumber: rowIndex + 1,
        cells: cells.map(cleanCell).filter(Boolean),
        listName: category ?? deck,
        isAnkiNote: ankiHeaders.has('separator'),
      });
    }
  });
  return rows;
}

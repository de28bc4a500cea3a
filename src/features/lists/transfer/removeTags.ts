import type { RowWord, ScannedRow } from './findRowWords';

/** A column with at most this many distinct values per distinct headword holds tags. */
const MAX_TAG_RATIO = 0.7;

/** `wordIndex` separates columns that are delimited by spaces, and so share a cell. */
function getColumnKey({ columnIndex }: RowWord, wordIndex: number): string {
  return `${columnIndex}:${wordIndex}`;
}

/** Removes from `words` each column whose values repeat, as 水果 does beside 苹果 and 香蕉. */
export function removeTags<Row extends ScannedRow>(rows: Row[]): Row[] {
  const columns = new Map<string, { values: Set<string>; headwords: Set<string | undefined> }>();
  for (const { words } of rows) {
    words.forEach((word, wordIndex) => {
      const key = getColumnKey(word, wordIndex);
      const column = columns.get(key) ?? { values: new Set(), headwords: new Set() };
      column.values.add(word.hanzi);
      column.headwords.add(words[0]?.hanzi);
      columns.set(key, column);
    });
  }

  function isTag(word: RowWord, wordIndex: number): boolean {
    const column = columns.get(getColumnKey(word, wordIndex));
    return column !== undefined && column.values.size <= column.headwords.size * MAX_TAG_RATIO;
  }
  return rows.map((row) => ({
    ...row,
    words: row.words.filter((word, index) => !isTag(word, index)),
  }));
}

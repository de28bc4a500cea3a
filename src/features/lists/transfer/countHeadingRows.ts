import type { TableRow } from './readTable';

// Chinese titles and column labels are dictionary words too, so they are recognised by name.
const TITLE_PATTERN = /^\P{Script=Han}*(我的)?(生词|词汇|单词|词语)[表本]?\P{L}*$/u;
const COLUMN_LABEL_PATTERN =
  /^(汉字|中文|汉语|简体字?|繁体字?|词|词语|词汇|单词|生词|拼音|英文|英语|意思|释义|翻译|词性|例句|序号|备注|hanzi|chinese|pinyin|english|meaning|definition)$/i;
const TONE_PATTERN = /[a-z](\p{M}|[1-5])/u;

/** "意思, yìsi, meaning" is a word and not a header, as its toned Pinyin shows. */
function isColumnLabelRow({ cells }: TableRow): boolean {
  const labelCount = cells.filter((cell) => COLUMN_LABEL_PATTERN.test(cell)).length;
  return labelCount >= 2 && !TONE_PATTERN.test(cells.join().normalize('NFD'));
}

const MAX_TITLE_ROW_COUNT = 4;

/** Counts the title rows and the row of column labels at the top of a table. */
export function countHeadingRows(rows: readonly TableRow[]): number {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const firstTableRow = topRows.find(({ cells }) => cells.length > 1);
  if (firstTableRow && isColumnLabelRow(firstTableRow)) return rows.indexOf(firstTableRow) + 1;
  return rows.length > 1 && TITLE_PATTERN.test(rows[0]?.cells.join() ?? '') ? 1 : 0;
}

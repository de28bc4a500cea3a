import { hasTonedPinyin } from './pinyinTexts';
import type { TableRow } from './readTable';

// Chinese titles and column labels are dictionary words too, so they are recognised by name.
const TITLE_PATTERN = /^\P{Script=Han}*(我的)?(生词|词汇|单词|词语)[表本]?\P{L}*$/u;
const COLUMN_LABEL_PATTERN =
  /^(汉字|中文|汉语|简体字?|繁体字?|词|词语|词汇|单词|生词|拼音|英文|英语|意思|释义|翻译|词性|例句|序号|备注|hanzi|chinese|pinyin|english|meaning|definition)$/i;
const HEADWORD_LABEL_PATTERN =
  /^(汉字|中文|汉语|简体字?|词|词语|词汇|单词|生词|hanzi|chinese|simplified|character|word)\P{L}*$/iu;
/** Matches 第1课, 第十二课, 第1天 and "生词 第1课", but not the ordinary words 第一天 and 第一次. */
const LESSON_LABEL_PATTERN =
  /^\P{Script=Han}*(?:\p{Script=Han}{2,12}[\s\d]{1,4})?第\s*(?:[\d０-９〇零一二三四五六七八九十百]+\s*(?:[课課章册冊讲講]|[单單]元|部分)|[\d０-９–-]+\s*\p{Script=Han})/u;
const HANZI_PATTERN = /\p{Script=Han}/u;

const MAX_TITLE_ROW_COUNT = 4;

/** "意思, yìsi, meaning" is a word and not a header, as its toned Pinyin shows. */
function isColumnLabelRow({ cells }: TableRow): boolean {
  const labelCount = cells.filter((cell) => COLUMN_LABEL_PATTERN.test(cell)).length;
  return labelCount >= 2 && !hasTonedPinyin(cells.join());
}

/** Returns 0 without a header, or if it has several headword columns: 汉字, 拼音, 汉字, 拼音. */
export function countSingleWordColumns(headingRows: ReadonlySet<TableRow>): number {
  const labels = [...headingRows].find(isColumnLabelRow)?.cells ?? [];
  return labels.filter((label) => HEADWORD_LABEL_PATTERN.test(label)).length === 1
    ? labels.length
    : 0;
}

/** Counts the title rows and the row of column labels at the top of a table. */
function countTopHeadingRows(rows: readonly TableRow[]): number {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const firstTableRow = topRows.find(({ cells }) => cells.length > 1);
  if (firstTableRow && isColumnLabelRow(firstTableRow)) return rows.indexOf(firstTableRow) + 1;
  return rows.length > 1 && TITLE_PATTERN.test(rows[0]?.cells.join() ?? '') ? 1 : 0;
}

function hasLessonLabel(cell: string): boolean {
  return cell.includes('第') && LESSON_LABEL_PATTERN.test(cell);
}

/** Text after a label is the lesson's title, unless it is the whole row and has toned Pinyin. */
export function removeLessonLabels(cells: readonly string[]): string[] {
  return cells.flatMap((cell) => {
    if (!hasLessonLabel(cell)) return cell;
    const textAfter = cell.replace(LESSON_LABEL_PATTERN, '');
    return cells.length === 1 && hasTonedPinyin(textAfter) ? textAfter : [];
  });
}

function isLessonHeading({ cells }: TableRow): boolean {
  if (!cells.some(hasLessonLabel)) return false;
  const otherText = removeLessonLabels(cells).join();
  return !HANZI_PATTERN.test(otherText) || TITLE_PATTERN.test(otherText);
}

/** Finds the headings at the top, and each lesson heading with the title or column labels below it. */
export function findHeadingRows(rows: readonly TableRow[]): Set<TableRow> {
  const headingRows = new Set(rows.slice(0, countTopHeadingRows(rows)));
  let isInLessonHeading = false;
  for (const row of rows) {
    isInLessonHeading &&= TITLE_PATTERN.test(row.cells.join()) || isColumnLabelRow(row);
    isInLessonHeading ||= isLessonHeading(row);
    if (isInLessonHeading) headingRows.add(row);
  }
  return headingRows;
}

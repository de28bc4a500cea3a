import { hasTonedPinyin } from './pinyinTexts';

const FIRST_NUMBER_PATTERN = /^[(（]?(\d{1,5})([.．、)）]?)\s*\p{Script=Han}/u;
/** A number that is not a tone digit, its punctuation, and the Chinese character after it, if any. */
const NUMBER_PATTERN = /(?<![\p{Script=Latin}\p{M}\d])(\d{1,5})([.．、)）]?)\s*(\p{Script=Han})?/gu;
const WORD_AND_PINYIN_PATTERN = /^\d+\s+(?:\p{Script=Han}{1,4}\s+){1,2}(\S+)/u;
const ENCLOSED_NUMBER_PATTERN = /[①-⒛㉑-㉟㊱-㊿][.．、]?/g;
/** 一、 or （一） before a word that is not a numeral, unlike 一、二 and 十、百. */
const CHINESE_NUMBER_PATTERN =
  /(?<!\S)[(（]?[一二三四五六七八九十]{1,3}[.．、)）]\s*(?![零一二两三四五六七八九十百千万亿半]+(?!\p{Script=Han}))(?=\p{Script=Han})/gu;
/** A single numeral may be an optional character, （一）点儿, or start a word list: 一、一起、一样. */
const NUMERAL_AS_WORD_PATTERN = /^(?:[(（]|(?:\p{Script=Han}+、\s*){2})/u;
const MAX_ITEM_START_LENGTH = 40;

/** Rewrites ①, ⑴ and ⒈ as " 1）". The space keeps the digit from being read as a tone. */
function expandEnclosedNumbers(cell: string): string {
  return cell
    .replace(
      ENCLOSED_NUMBER_PATTERN,
      (number) => ` ${number.normalize('NFKC').replace(/\D/g, '')}）`,
    )
    .trim();
}

/** Rewrites "一、苹果 二、香蕉" as "1）苹果 2）香蕉", if `cells` start with such an item number. */
function replaceChineseNumbers(cells: string[]): string[] {
  const line = cells.join('\t');
  const matches = [...line.matchAll(CHINESE_NUMBER_PATTERN)];
  if (matches[0]?.index !== 0) return cells;
  if (matches.length === 1 && NUMERAL_AS_WORD_PATTERN.test(line)) return cells;
  const [, ...items] = line.split(CHINESE_NUMBER_PATTERN);
  return items
    .map((item, index) => `${index + 1}）${item}`)
    .join('')
    .split('\t');
}

/** Cuts the tab-separated `line` at `startIndexes`, and returns the cells of each part. */
export function splitLine(line: string, startIndexes: number[]): string[][] {
  return startIndexes.map((startIndex, index) =>
    line
      .slice(startIndex, startIndexes[index + 1])
      .trim()
      .split('\t'),
  );
}

function startsWithWordAndPinyin(text: string): boolean {
  return hasTonedPinyin(WORD_AND_PINYIN_PATTERN.exec(text)?.[1] ?? '');
}

/**
 * Splits a numbered row from a page with several columns, "1. 长 zhǎng 2. 细节 xìjié", into the cells
 * of each item. Numbers that count from 1 inside an item are its senses or examples.
 */
export function splitNumberedItems(rawCells: string[]): string[][] {
  const cells = replaceChineseNumbers(rawCells).map(expandEnclosedNumbers);
  const line = cells.join('\t');
  const [firstMatch, firstNumber, itemPunctuation] = FIRST_NUMBER_PATTERN.exec(line) ?? [];
  if (firstMatch === undefined) return [cells];

  const startIndexes = [0];
  let itemNumber = Number(firstNumber);
  let senseNumber = 0;
  for (const match of line.matchAll(NUMBER_PATTERN)) {
    const [, digits, punctuation, hanzi] = match;
    if (match.index < firstMatch.length || punctuation !== itemPunctuation) continue;
    const number = Number(digits);
    // A number without punctuation may also be a level or a stroke count.
    const isItemNumber = punctuation
      ? number > itemNumber
      : number === itemNumber + 1 &&
        startsWithWordAndPinyin(line.slice(match.index, match.index + MAX_ITEM_START_LENGTH));
    if (number === 1 || number === senseNumber + 1) {
      senseNumber = number;
    } else if (hanzi && isItemNumber) {
      startIndexes.push(match.index);
      itemNumber = number;
      senseNumber = 0;
    }
  }
  return splitLine(line, startIndexes);
}

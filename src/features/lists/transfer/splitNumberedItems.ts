import { hasTonedPinyin } from './pinyinTexts';

const FIRST_NUMBER_PATTERN = /^[(（]?(\d{1,5})([.．、)）]?)\s*\p{Script=Han}/u;
/** A number that is not a tone digit, its punctuation, and the Chinese character after it, if any. */
const NUMBER_PATTERN = /(?<![\p{Script=Latin}\p{M}\d])(\d{1,5})([.．、)）]?)\s*(\p{Script=Han})?/gu;
const WORD_AND_PINYIN_PATTERN = /^\d+\s+(?:\p{Script=Han}{1,4}\s+){1,2}(\S+)/u;
const ENCLOSED_NUMBER_PATTERN = /[①-⒛㉑-㉟㊱-㊿][.．、]?/g;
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
  const cells = rawCells.map(expandEnclosedNumbers);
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

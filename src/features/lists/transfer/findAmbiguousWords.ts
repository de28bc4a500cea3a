import type { SearchSource } from '@/src/features/search/searchEntries';

import { hasEnglish } from './englishTexts';
import { listGaps, type RowWord, type ScannedRow } from './findRowWords';
import { hasMatchingPinyin, type HeadwordMatch } from './matchHeadword';
import { hasTonedPinyin } from './pinyinTexts';
import { MAX_COLUMN_COUNT } from './readHeadwords';

const MEASURE_WORD_PATTERN = /^[个個本张張只隻条條件位辆輛把块塊双雙台棵颗顆支座间間]$/;
const MIN_WORD_LIST_LENGTH = 3;

/** Reports the words of an unsplit `row` that `matches` lacks and that may be headwords too. */
export function findAmbiguousWords(
  source: SearchSource,
  row: ScannedRow,
  matches: HeadwordMatch[],
): HeadwordMatch[] {
  const { cells, words } = row;
  if (words.length < 2) return [];
  const gaps = listGaps(row);
  const matchedTexts = new Set(
    matches.map((match) => ('entry' in match ? match.entry.hanzi : match.text)),
  );
  const isWordList =
    words.length >= MIN_WORD_LIST_LENGTH &&
    !hasTonedPinyin(row.line) &&
    !gaps.slice(1, -1).some(hasEnglish);

  function isMatched({ hanzi, entries }: RowWord['parts'][number]): boolean {
    return matchedTexts.has(hanzi) || entries.some((entry) => matchedTexts.has(entry.hanzi));
  }
  const headword = words.find((word) => word.parts.some(isMatched));

  /** Outside the headword's cell, a word must start its cell and have its own Pinyin or English. */
  function isPossibleHeadword(word: RowWord, index: number): boolean {
    if (isWordList || word.columnIndex === headword?.columnIndex) return true;
    // A breakdown of the headword: 学生, 学 study, 生 born.
    if (headword?.hanzi.includes(word.hanzi)) return false;
    const [textBefore = '', textAfter = ''] = gaps.slice(index, index + 2);
    if (index > 0 && !/\t\P{L}*$/u.test(textBefore)) return false;
    // The first word has no layout before it to repeat, so it is compared with the second.
    const neighborText = index > 0 ? textBefore : (gaps[2] ?? '');
    const otherTexts = cells.slice(0, MAX_COLUMN_COUNT);
    return (
      (hasEnglish(neighborText) && hasEnglish(textAfter)) ||
      (hasTonedPinyin(neighborText) && hasTonedPinyin(textAfter)) ||
      hasMatchingPinyin(source, { hanzi: word.hanzi, otherTexts })
    );
  }

  function isMeasureWord({ hanzi }: RowWord, index: number): boolean {
    return MEASURE_WORD_PATTERN.test(hanzi) && !hasEnglish(gaps[index + 1] ?? '');
  }

  return words
    .filter((word, index) => !isMeasureWord(word, index) && isPossibleHeadword(word, index))
    .flatMap((word) => word.parts)
    .filter((part) => !isMatched(part))
    .map(({ hanzi: text, entries }) =>
      entries.length > 0
        ? { text, reason: 'ambiguousWord', suggestedEntries: entries }
        : { text, reason: 'unknownWord' },
    );
}

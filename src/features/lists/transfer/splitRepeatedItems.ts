import type { SearchSource } from '@/src/features/search/searchEntries';

import { hasEnglish, isMeaningOfEntry } from './englishTexts';
import {
  isFollowedByPinyin,
  listGaps,
  SENTENCE_END_PATTERN,
  type ScannedRow,
} from './findRowWords';
import { hasTonedPinyin } from './pinyinTexts';
import { splitLine } from './splitNumberedItems';

/** What follows may be a definition: 高兴：快乐. */
const DEFINITION_SEPARATOR_PATTERN = /[:：=＝–—-]/;
/** The end of the text before a collocation, a component or a related word. */
const RELATION_PATTERN =
  /(?:[~～+＋=＝≈≠↔→:：]|[[【][近反同][\]】]|\b(?:synonym|antonym|radical|similar to|used with|than|unlike|vs\.?)) *$/i;
const LATIN_IN_CELL_PATTERN = /^[^\t]*\p{Script=Latin}/u;

/** In a repeated layout, each inner gap has the kinds of text that the two outer gaps have together. */
function hasRepeatedLayout(gaps: string[]): boolean {
  const outerText = `${gaps.at(-1)} ${gaps[0]}`;
  const isPinyinExpected = hasTonedPinyin(outerText);
  const isEnglishExpected = hasEnglish(outerText);
  return gaps
    .slice(1, -1)
    .every(
      (gap) => hasTonedPinyin(gap) === isPinyinExpected && hasEnglish(gap) === isEnglishExpected,
    );
}

/** Rules out a definition or an example word that happens to repeat the first word's layout. */
function hasOnlyHeadwords(
  source: SearchSource,
  { line, words }: ScannedRow,
  gaps: string[],
): boolean {
  const [firstWord, ...furtherWords] = words;
  if (!firstWord) return false;
  const [textBeforeFirst = '', textAfterFirst = ''] = gaps;
  return furtherWords.every((word, index) => {
    const [textBefore = '', textAfter = ''] = gaps.slice(index + 1, index + 3);
    if (RELATION_PATTERN.test(textBefore) && !RELATION_PATTERN.test(textBeforeFirst)) return false;
    const isInFirstCell = word.columnIndex === firstWord.columnIndex;
    if (!hasTonedPinyin(textBefore) && !hasEnglish(textBefore)) {
      return isInFirstCell && !DEFINITION_SEPARATOR_PATTERN.test(textBefore);
    }
    const isComponent = word.hanzi !== firstWord.hanzi && firstWord.hanzi.includes(word.hanzi);
    const isExample =
      SENTENCE_END_PATTERN.test(word.hanzi) && !SENTENCE_END_PATTERN.test(firstWord.hanzi);
    if (isComponent || isExample) return false;
    const isCompound = word.hanzi !== firstWord.hanzi && word.hanzi.includes(firstWord.hanzi);
    const isInsideDefinition =
      LATIN_IN_CELL_PATTERN.test(textAfter) &&
      (/\p{L}[^\p{L}\t]*$/u.test(textBefore) || !LATIN_IN_CELL_PATTERN.test(textAfterFirst));
    if (!isInFirstCell && (isCompound || isInsideDefinition)) return false;
    if (hasTonedPinyin(textBefore)) return true;
    if (isFollowedByPinyin(source, line, firstWord)) return isFollowedByPinyin(source, line, word);
    const meaning = hasEnglish(textAfter) ? textAfter : textBefore;
    const entries = word.parts.flatMap((part) => part.entries);
    return isInFirstCell || entries.some((entry) => isMeaningOfEntry(entry, meaning));
  });
}

/** Splits a row whose words all have one layout, "苹果 apple 香蕉 banana", into the cells of each. */
export function splitRepeatedItems(source: SearchSource, row: ScannedRow): string[][] {
  const { cells, line, words } = row;
  if (words.length < 2) return [cells];
  const gaps = listGaps(row);
  if (!hasRepeatedLayout(gaps) || !hasOnlyHeadwords(source, row, gaps)) return [cells];

  const isPinyinFirst = hasTonedPinyin(gaps[0] ?? '');
  const startIndexes = isPinyinFirst
    ? words.slice(0, -1).map((word) => word.endIndex)
    : words.slice(1).map((word) => word.startIndex);
  return splitLine(line, [0, ...startIndexes]);
}

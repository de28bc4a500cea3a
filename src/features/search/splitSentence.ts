import { joinSymbols, type TypedSymbol } from '@/src/pinyin/typedPinyin';

import { findExactChinese, parseChinese } from './findChinese';
import { getCommonnessRank, getGrade } from './posting';
import type { SearchIndex } from './searchIndex';
import { MAX_ROW_COUNT } from './searchOutcome';
import { type Match, removeDuplicates } from './sortMatches';

interface Split {
  cost: number;
  words: Match[];
}

/** Longer headwords are sentences themselves. */
const MAX_WORD_HANZI_COUNT = 5;
const MAX_WORD_LETTER_COUNT = 20;
/** More than any word costs, so that a character is skipped only when no entry holds it. */
const UNKNOWN_HANZI_COST = 20;
/** The pack builder caps the frequency of a rare reading, which ranks it after this many entries. */
const MAX_COMMON_READING_RANK = 15_000;
/** The interjections m, n, ng and o and the suffix r would let most typos pass as Pinyin. */
const MARGINAL_SYLLABLE_PATTERN = /^(?:[^aeiou]+|o)$/;
const HALF_TYPED_INITIAL_PATTERN = / (?:[zcs]h|[b-df-hj-np-tw-z])$/;
const RUN_PATTERN = /\p{Script=Han}+|[a-z][^\p{Script=Han}]*/gu;

/**
 * The negative log probability of a word. By Zipf's law, the word of rank n makes up about
 * 1 / (10 n) of running text.
 */
function getWordCost({ posting }: Match): number {
  return Math.log(10 * (getCommonnessRank(posting) + 1)) + getGrade(posting);
}

/** The negative log probability of `words` as running text. */
export function getSplitCost(words: readonly Match[]): number {
  return words.reduce((sum, word) => sum + getWordCost(word), 0);
}

function findLikeliestWord(index: SearchIndex, symbols: TypedSymbol[]): Match | undefined {
  if (!symbols[0]?.isHanzi && MARGINAL_SYLLABLE_PATTERN.test(joinSymbols(symbols))) {
    return undefined;
  }
  const matches = findExactChinese(index, symbols);
  return matches.sort((first, second) => getWordCost(first) - getWordCost(second))[0];
}

/** Finds the likeliest words of a run of characters or of Pinyin, by dynamic programming. */
function splitRun(index: SearchIndex, symbols: TypedSymbol[]): Match[] {
  /** The cheapest split of the symbols before each index. */
  const bestSplits = new Map<number, Split>([[0, { cost: 0, words: [] }]]);
  const offerSplit = (end: number, split: Split) => {
    if (split.cost < (bestSplits.get(end)?.cost ?? Infinity)) bestSplits.set(end, split);
  };
  symbols.forEach(({ isHanzi }, start) => {
    const split = bestSplits.get(start);
    if (!split) return;
    const { cost, words } = split;
    if (isHanzi) offerSplit(start + 1, { cost: cost + UNKNOWN_HANZI_COST, words });
    const maxLength = isHanzi ? MAX_WORD_HANZI_COUNT : MAX_WORD_LETTER_COUNT;
    for (let end = start + 1; end <= Math.min(symbols.length, start + maxLength); end++) {
      const word = findLikeliestWord(index, symbols.slice(start, end));
      if (word) offerSplit(end, { cost: cost + getWordCost(word), words: [...words, word] });
    }
  });
  return bestSplits.get(symbols.length)?.words ?? [];
}

/** Finds the other common readings of a word typed as one character: huán for 还 hái. */
function findOtherReadings(index: SearchIndex, word: Match): Match[] {
  const symbols = word.term.language === 'zh' ? word.term.symbols : [];
  if (symbols.length !== 1 || !symbols[0]?.isHanzi) return [];
  return findExactChinese(index, symbols).filter(
    ({ posting }) =>
      posting !== word.posting &&
      getGrade(posting) === getGrade(word.posting) &&
      getCommonnessRank(posting) < MAX_COMMON_READING_RANK,
  );
}

/** Lists each word's other readings after it, as far as they fit without displacing a word. */
function addOtherReadings(index: SearchIndex, words: readonly Match[]): Match[] {
  const matches: Match[] = [];
  let spareRowCount = MAX_ROW_COUNT - words.length;
  for (const word of words) {
    const otherReadings = findOtherReadings(index, word).slice(0, spareRowCount);
    spareRowCount -= otherReadings.length;
    matches.push(word, ...otherReadings);
  }
  return removeDuplicates(matches);
}

/** Splits normalized `text` into dictionary words. Letters that are not Pinyin give no words. */
export function splitSentence(index: SearchIndex, text: string): Match[] {
  const runs = text.replace(HALF_TYPED_INITIAL_PATTERN, '').match(RUN_PATTERN) ?? [];
  const words = runs.flatMap((run) => splitRun(index, parseChinese(index, run)));
  return addOtherReadings(index, removeDuplicates(words));
}

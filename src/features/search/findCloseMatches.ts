import { joinSymbols, parseTypedPinyin, type TypedSymbol } from '@/src/pinyin/typedPinyin';

import { findExactChinese } from './findChinese';
import { findEnglish, isIndexedWord } from './findEnglish';
import { getContentWords, isFillerWord, parseEnglish } from './parseEnglish';
import type { SearchIndex } from './searchIndex';
import { ALPHABET } from './sortedTables';
import { collectMatches, type Match, sortMatches } from './sortMatches';

/** One edit turns a shorter text into too many unrelated words. */
const MIN_TYPO_LENGTH = 4;
const MAX_TYPO_LENGTH = 24;
/** "Thankyou" has two words, and "howareyou" three. */
const MAX_UNSPACED_WORD_COUNT = 3;
/** For a split that no entry confirms. Shorter words occur inside others by accident. */
const MIN_PAIRED_WORD_LENGTH = 4;

/** Sounds that southern speakers merge (zh/z, n/l, in/ing) or that learners mishear (q/ch). */
const CONFUSED_SOUNDS: readonly [RegExp, string][] = [
  [/zh/g, 'z'],
  [/ch/g, 'c'],
  [/sh/g, 's'],
  [/z(?!h)|j/g, 'zh'],
  [/c(?!h)|q/g, 'ch'],
  [/s(?!h)|x/g, 'sh'],
  [/zh/g, 'j'],
  [/ch/g, 'q'],
  [/sh/g, 'x'],
  [/ng/g, 'n'],
  [/n(?!g)/g, 'ng'],
  [/[nr]/g, 'l'],
  [/l/g, 'n'],
];

function listSoundSlips(letters: string): string[] {
  return CONFUSED_SOUNDS.flatMap(([pattern, replacement]) =>
    Array.from(
      letters.matchAll(pattern),
      ({ 0: sound, index }) =>
        letters.slice(0, index) + replacement + letters.slice(index + sound.length),
    ),
  );
}

function isCorrectableLength(text: string): boolean {
  return text.length >= MIN_TYPO_LENGTH && text.length <= MAX_TYPO_LENGTH;
}

/** Lists every text that is one deletion, transposition, substitution or insertion from `text`. */
function listTypos(text: string): string[] {
  if (!isCorrectableLength(text)) return [];
  const typos = new Set<string>();
  for (let index = 0; index <= text.length; index++) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    typos.add(head + tail.slice(1));
    typos.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      typos.add(head + letter + tail.slice(1));
      typos.add(head + letter + tail);
    }
  }
  return Array.from(typos);
}

function findSpellings(index: SearchIndex, spellings: string[]): Match[] {
  const keys = spellings.filter((key) => index.tables.headwords.findExact(key).length > 0);
  return sortMatches(keys.flatMap((key) => findExactChinese(index, parseTypedPinyin(key))));
}

/** Chinese keyboards accept the first letter of each syllable: dbq for 对不起. */
export function findByInitials(index: SearchIndex, symbols: readonly TypedSymbol[]): Match[] {
  const postings = index.tables.initials.findExact(joinSymbols(symbols));
  return collectMatches([{ postings, term: { language: 'zh', symbols }, isWholeWord: true }]);
}

/** Finds the words that differ from the typed Pinyin in tones, or else in one confused sound. */
export function findBySimilarSound(index: SearchIndex, symbols: readonly TypedSymbol[]): Match[] {
  const letters = joinSymbols(symbols);
  const otherTones = findSpellings(index, [letters]);
  return otherTones.length > 0 ? otherTones : findSpellings(index, listSoundSlips(letters));
}

export function findByPinyinTypo(index: SearchIndex, symbols: readonly TypedSymbol[]): Match[] {
  return findSpellings(index, listTypos(joinSymbols(symbols)));
}

/** Lists each way to cut `text` into at most `maxWordCount` words that satisfy `isWord`. */
function listWordSplits(
  text: string,
  isWord: (word: string) => boolean,
  maxWordCount: number,
): string[] {
  const splits = isWord(text) ? [text] : [];
  if (maxWordCount === 1) return splits;
  for (let length = 1; length < text.length; length++) {
    const head = text.slice(0, length);
    if (!isWord(head)) continue;
    const tails = listWordSplits(text.slice(length), isWord, maxWordCount - 1);
    splits.push(...tails.map((tail) => `${head} ${tail}`));
  }
  return splits;
}

/** Lists the indexed words that differ from `word` by one typo or by omitted spaces. */
function listCorrections(index: SearchIndex, word: string): string[][] {
  if (!isCorrectableLength(word)) return [];
  const typos = listTypos(word).filter((typo) => isIndexedWord(index, typo));
  const isWord = (text: string) =>
    parseEnglish(index, text).every((part) => isFillerWord(part) || isIndexedWord(index, part));
  const splits = listWordSplits(word, isWord, MAX_UNSPACED_WORD_COUNT)
    .map((split) => parseEnglish(index, split))
    // Filler words are not looked up, so "the if" would otherwise outrank "thief" for "theif".
    .filter((words) => typos.length === 0 || getContentWords(words).length > 1);
  return [...typos.map((typo) => [typo]), ...splits];
}

/** Returns the content word of `words` that no sense holds, if there is exactly one. */
function findMisspelledWord(index: SearchIndex, words: readonly string[]): string | undefined {
  const unknownWords = getContentWords(words).filter(
    (word) => !isFillerWord(word) && !isIndexedWord(index.unrestrictedIndex ?? index, word),
  );
  return unknownWords.length === 1 ? unknownWords[0] : undefined;
}

function findWholeWordMatches(index: SearchIndex, wordings: readonly string[][]): Match[] {
  const matches = wordings.flatMap((wording) => findEnglish(index, wording));
  return sortMatches(matches.filter((match) => match.isWholeWord));
}

/** Finds the entries that hold all of `words` once their one misspelled word is corrected. */
export function findByEnglishTypo(index: SearchIndex, words: readonly string[]): Match[] {
  const misspelledWord = findMisspelledWord(index, words);
  if (!misspelledWord) return [];
  const wordings = listCorrections(index, misspelledWord).map((correction) =>
    words.flatMap((word) => (word === misspelledWord ? correction : [word])),
  );
  return findWholeWordMatches(index, wordings);
}

function isLikelyWordPair(words: readonly string[]): boolean {
  return words.length === 2 && words.every((word) => word.length >= MIN_PAIRED_WORD_LENGTH);
}

/** Replaces the one misspelled word of `words` by the correction that has the best match. */
export function correctSpelling(index: SearchIndex, words: readonly string[]): readonly string[] {
  const misspelledWord = findMisspelledWord(index, words);
  if (!misspelledWord) return words;
  const isHalfTyped =
    misspelledWord === words.at(-1) && index.tables.words.findByPrefix(misspelledWord).length > 0;
  if (isHalfTyped) return words;
  const corrections = listCorrections(index, misspelledWord);
  const term = findWholeWordMatches(index, corrections)[0]?.term;
  const correction = term?.language === 'en' ? term.words : corrections.find(isLikelyWordPair);
  return words.flatMap((word) => (word === misspelledWord && correction ? correction : [word]));
}

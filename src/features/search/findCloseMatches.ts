import { joinSymbols, parseTypedPinyin, type TypedSymbol } from '@/src/pinyin/typedPinyin';

import { findExactChinese } from './findChinese';
import { findEnglish } from './findEnglish';
import type { SearchIndex } from './searchIndex';
import { ALPHABET } from './sortedTables';
import { collectMatches, type Match, sortMatches } from './sortMatches';

/** One edit turns a shorter text into too many unrelated words. */
const MIN_TYPO_LENGTH = 4;
const MAX_TYPO_LENGTH = 24;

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

/** Lists every text that is one deletion, transposition, substitution or insertion from `text`. */
function listTypos(text: string): string[] {
  if (text.length < MIN_TYPO_LENGTH || text.length > MAX_TYPO_LENGTH) return [];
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

/** Corrects the one word of `words` that no sense holds. */
export function findByEnglishTypo(index: SearchIndex, words: readonly string[]): Match[] {
  const isKnown = (word: string) =>
    [word, ...index.findBaseForms(word)].some(
      (form) => index.tables.words.findExact(form).length > 0,
    );
  const [unknownWord, ...otherUnknownWords] = words.filter((word) => !isKnown(word));
  if (!unknownWord || otherUnknownWords.length > 0) return [];
  const matches = listTypos(unknownWord)
    .filter(isKnown)
    .map((correction) => words.map((word) => (word === unknownWord ? correction : word)))
    .flatMap((correctedWords) => findEnglish(index, correctedWords));
  return sortMatches(matches.filter((match) => match.isWholeWord));
}

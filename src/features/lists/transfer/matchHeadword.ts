import type { Entry } from '@/src/features/dictionary/entry';
import { findEntriesByHeadword, isReadingOfEntry } from '@/src/features/search/findHeadword';
import { normalizeText } from '@/src/features/search/normalizeText';
import type { SearchSource } from '@/src/features/search/searchEntries';
import { extractHanzi } from '@/src/pinyin/reading';
import { formatReading } from '@/src/pinyin/spelling';
import { hasTone, joinSymbols, parseTypedPinyin } from '@/src/pinyin/typedPinyin';

import { isMeaningOfEntry } from './englishTexts';
import { checkRowCount } from './importLimits';
import type { HeadwordCandidate } from './readHeadwords';

export type HeadwordMatch =
  | { entry: Entry; hasMatchingPinyin?: true }
  | { text: string; reason: 'unknownWord' }
  | {
      text: string;
      reason: 'unknownReading' | 'attachedLetters' | 'ambiguousWord';
      suggestedEntries: Entry[];
    };

/** No headword or reading is longer, so longer texts are not worth matching. */
const MAX_TEXT_LENGTH = 120;
const MAX_WORD_SYLLABLE_COUNT = 6;
/** Characters, or a level tag such as A1. */
const NOT_PINYIN_PATTERN = /\p{Script=Han}|^[A-Z]\d$/u;
const ATTACHED_LETTERS_PATTERN = /^\p{Script=Latin}+|\p{Script=Latin}+$/gu;
const SYLLABLE_SHAPE = '(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?[aeiouv]{1,3}(?:ng|n|r)?';

/** Returns the toneless letters of `text` if it is toned Pinyin of `syllableCount` syllables. */
function readTonedPinyin(text: string, syllableCount: number): string | undefined {
  const symbols = parseTypedPinyin(normalizeText(text));
  if (syllableCount > MAX_WORD_SYLLABLE_COUNT || !symbols.some(hasTone)) return undefined;
  return new RegExp(`^(?:${SYLLABLE_SHAPE}){${syllableCount}}$`).exec(joinSymbols(symbols))?.[0];
}

function stripSeparators(pinyin: string): string {
  return pinyin
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Search takes an unmarked syllable for any tone and u for ü, which would merge two readings. */
function isExactSpelling({ reading }: Entry, pinyin: string): boolean {
  const spelling = stripSeparators(pinyin);
  return (
    spelling === stripSeparators(reading) ||
    spelling === stripSeparators(formatReading(reading, 'marks'))
  );
}

function matchReading(
  source: SearchSource,
  entries: [Entry, ...Entry[]],
  { hanzi, otherTexts }: HeadwordCandidate,
): HeadwordMatch {
  const texts = otherTexts.filter(
    (text) => text.length <= MAX_TEXT_LENGTH && !NOT_PINYIN_PATTERN.test(text),
  );
  const findByReading = (pinyin: string) =>
    entries.find((entry) => isExactSpelling(entry, pinyin)) ??
    entries.find((entry) => isReadingOfEntry(source, entry, pinyin));
  for (const text of texts) {
    const entry = findByReading(text);
    if (entry) return { entry, hasMatchingPinyin: true };
  }

  const syllableCount = extractHanzi(hanzi).length;
  const letters = texts.map((text) => readTonedPinyin(text, syllableCount)).find(Boolean);
  if (letters === undefined) return { entry: entries[0] };
  // Dictionaries disagree on the tones of some words (知道 zhīdao, zhīdào). For one character,
  // another tone is another word.
  const entry = syllableCount > 1 ? findByReading(letters) : undefined;
  return entry ? { entry } : { text: hanzi, reason: 'unknownReading', suggestedEntries: entries };
}

/** The search index is needed only for traditional characters, punctuation and several readings. */
export function findEntries(source: SearchSource, hanzi: string): Entry[] {
  if (hanzi.length > MAX_TEXT_LENGTH) return [];
  const entries = source.entries.findByHanzi(hanzi);
  return entries.length === 1 ? entries : findEntriesByHeadword(source, hanzi);
}

/** The letters are a translation in 电视TV, but part of the word in 维生素C and T恤. */
function matchWithoutLetters(
  source: SearchSource,
  { hanzi: text, otherTexts }: HeadwordCandidate,
): HeadwordMatch {
  const hanzi = text.replace(ATTACHED_LETTERS_PATTERN, '');
  const entries = hanzi === text ? [] : findEntries(source, hanzi);
  const entry = entries.find((candidate) => isMeaningOfEntry(candidate, text));
  if (entry) return matchReading(source, [entry], { hanzi, otherTexts });
  return entries.length > 0 && hanzi.length > 1
    ? { text, reason: 'attachedLetters', suggestedEntries: entries }
    : { text, reason: 'unknownWord' };
}

function matchCandidate(source: SearchSource, candidate: HeadwordCandidate): HeadwordMatch[] {
  const [commonestEntry, ...otherEntries] = findEntries(source, candidate.hanzi);
  if (commonestEntry) return [matchReading(source, [commonestEntry, ...otherEntries], candidate)];
  const words = candidate.hanzi.split(/[\s，,、…]+/).filter(Boolean);
  checkRowCount(words.length);
  if (words.length < 2) return [matchWithoutLetters(source, candidate)];
  // The row's Pinyin applies only if `words` are one word in both scripts: 长 長 zhǎng.
  const isOneWord = new Set(words.map((hanzi) => findEntries(source, hanzi)[0]?.hanzi)).size === 1;
  const otherTexts = isOneWord ? candidate.otherTexts : [];
  return words.flatMap((hanzi) => matchCandidate(source, { hanzi, otherTexts }));
}

export function hasMatchingPinyin(source: SearchSource, candidate: HeadwordCandidate): boolean {
  return matchCandidate(source, candidate).some((match) => 'hasMatchingPinyin' in match);
}

/**
 * Matches on characters and reading. Without Pinyin, the commonest reading is meant. A row may have
 * Chinese in several columns; the headword is the one that its Pinyin spells, or else the first.
 */
export function matchHeadword(
  source: SearchSource,
  candidates: HeadwordCandidate[],
): HeadwordMatch[] {
  const results = candidates.map((candidate) => matchCandidate(source, candidate));
  return (
    results.find((matches) => matches.some((match) => 'hasMatchingPinyin' in match)) ??
    results[0] ??
    []
  );
}

import type { Entry } from '@/src/features/dictionary/entry';
import { findEntriesByHeadword, isReadingOfEntry } from '@/src/features/search/findHeadword';
import { normalizeText } from '@/src/features/search/normalizeText';
import type { SearchSource } from '@/src/features/search/searchEntries';
import { extractHanzi } from '@/src/pinyin/reading';
import { formatReading } from '@/src/pinyin/spelling';
import { hasTone, joinSymbols, parseTypedPinyin } from '@/src/pinyin/typedPinyin';

import { checkRowCount } from './importLimits';
import type { HeadwordCandidate } from './readHeadwords';

export type HeadwordMatch =
  { entry: Entry } | { text: string; reason: 'unknownWord' | 'unknownReading' };

/** No headword or reading is longer, so longer texts are not worth matching. */
const MAX_TEXT_LENGTH = 120;
const MAX_WORD_SYLLABLE_COUNT = 6;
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
  return [reading, formatReading(reading, 'marks')]
    .map(stripSeparators)
    .includes(stripSeparators(pinyin));
}

function selectReading(
  source: SearchSource,
  entries: Entry[],
  { hanzi, otherTexts }: HeadwordCandidate,
): Entry | undefined {
  const texts = otherTexts.filter(
    (text) => text.length <= MAX_TEXT_LENGTH && extractHanzi(text).length === 0,
  );
  const findByReading = (pinyin: string) =>
    entries.find((entry) => isExactSpelling(entry, pinyin)) ??
    entries.find((entry) => isReadingOfEntry(source, entry, pinyin));
  for (const text of texts) {
    const entry = findByReading(text);
    if (entry) return entry;
  }

  const syllableCount = extractHanzi(hanzi).length;
  const letters = texts.map((text) => readTonedPinyin(text, syllableCount)).find(Boolean);
  if (letters === undefined) return entries[0];
  // Dictionaries disagree on the tones of some words (知道 zhīdao, zhīdào). For one character,
  // another tone is another word.
  return syllableCount > 1 ? findByReading(letters) : undefined;
}

/** Matches on characters and reading. Without Pinyin, the commonest reading is meant. */
export function matchHeadword(source: SearchSource, candidate: HeadwordCandidate): HeadwordMatch[] {
  const text = candidate.hanzi.trim();
  const entries = text.length > MAX_TEXT_LENGTH ? [] : findEntriesByHeadword(source, text);
  if (entries.length > 0) {
    const entry = selectReading(source, entries, candidate);
    return [entry ? { entry } : { text, reason: 'unknownReading' }];
  }
  const words = text.split(/[\s，,、]+/).filter(Boolean);
  checkRowCount(words.length);
  if (words.length < 2) return [{ text, reason: 'unknownWord' }];
  return words.flatMap((hanzi) => matchHeadword(source, { hanzi, otherTexts: [] }));
}

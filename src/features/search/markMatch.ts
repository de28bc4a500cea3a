import { extractHanzi } from '@/src/pinyin/reading';
import type { TypedSymbol } from '@/src/pinyin/typedPinyin';

import type { Lexicon } from './lexicon';
import { createMatchPattern } from './matchText';
import { normalizeText } from './normalizeText';
import { MIN_COMPOUND_HEAD_LENGTH, parseEnglish } from './parseEnglish';
import type { SearchRow } from './searchOutcome';

/** From `start` up to but not including `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

/** What to highlight in a row. A locked English match and a match by initials have no marks. */
export interface MatchMarks {
  /** String indexes in `entry.hanzi`. Present when the query holds characters. */
  hanzi?: IndexRange;
  /** Indexes in `parseReading(entry.reading)`. Present when the query holds Pinyin. */
  syllables?: IndexRange;
  /** The best matching sense of `entry.senses`, and string indexes in it. */
  sense?: { index: number; ranges: IndexRange[] };
}

interface SenseWord {
  text: string;
  start: number;
  /** The word as the index spells it, its base forms, and the word joined to each neighbor. */
  forms: string[];
}

const WHOLE_WORD_SCORE = 2;
const SENSE_WORD_PATTERN = /[\p{L}\p{N}]+(?:['’]\p{L}+)?/gu;
const HANZI_PATTERN = /\p{Script=Han}/gu;

function markChinese({ entry, matchText }: SearchRow, symbols: readonly TypedSymbol[]): MatchMarks {
  const match = createMatchPattern(symbols, 'substring').exec(matchText);
  if (!match) return {};
  const spellingStart = matchText.lastIndexOf(' ', match.index) + 1;
  const start = extractHanzi(matchText.slice(spellingStart, match.index)).length;
  const end = start + extractHanzi(match[0]).length;

  const marks: MatchMarks = {};
  if (symbols.some((symbol) => !symbol.isHanzi)) marks.syllables = { start, end };
  const characters = Array.from(entry.hanzi.matchAll(HANZI_PATTERN));
  const first = characters[start];
  const last = characters[end - 1];
  if (first && last && symbols.some((symbol) => symbol.isHanzi)) {
    marks.hanzi = { start: first.index, end: last.index + last[0].length };
  }
  return marks;
}

function listForms(lexicon: Lexicon, word: string): string[] {
  return [word, ...lexicon.findBaseForms(word)];
}

function splitSense(lexicon: Lexicon, sense: string): SenseWord[] {
  const tokens = Array.from(sense.matchAll(SENSE_WORD_PATTERN), ({ 0: text, index }) => ({
    text: text.toLowerCase(),
    start: index,
  }));
  return tokens.map(({ text, start }, index) => {
    const words = parseEnglish(lexicon, normalizeText(text));
    const closedSpellings = [
      (tokens[index - 1]?.text ?? '') + text,
      text + (tokens[index + 1]?.text ?? ''),
    ];
    const forms = [...words.flatMap((word) => listForms(lexicon, word)), ...closedSpellings];
    return { text, start, forms };
  });
}

/** Finds a half-typed word at the start of a sense word, or the head of a compound at its end. */
function findPartialRanges(senseWords: SenseWord[], queryWord: string): IndexRange[] {
  return senseWords.flatMap(({ text, start }) => {
    if (text.startsWith(queryWord)) return [{ start, end: start + queryWord.length }];
    const end = start + text.length;
    return text.endsWith(queryWord) && queryWord.length >= MIN_COMPOUND_HEAD_LENGTH
      ? [{ start: end - queryWord.length, end }]
      : [];
  });
}

/** Each of `queryWords` adds `WHOLE_WORD_SCORE` if `sense` holds it whole, and 1 for a part. */
function markSense(lexicon: Lexicon, sense: string, queryWords: readonly string[]) {
  const senseWords = splitSense(lexicon, sense);
  const ranges: IndexRange[] = [];
  let score = 0;
  for (const queryWord of queryWords) {
    const queryForms = [...listForms(lexicon, queryWord), queryWords.join('')];
    const wholeRanges = senseWords
      .filter(({ forms }) => forms.some((form) => queryForms.includes(form)))
      .map(({ text, start }) => ({ start, end: start + text.length }));
    const wordRanges =
      wholeRanges.length > 0 ? wholeRanges : findPartialRanges(senseWords, queryWord).slice(0, 1);
    score += wholeRanges.length > 0 ? WHOLE_WORD_SCORE : wordRanges.length;
    const isNew = ({ start, end }: IndexRange) =>
      ranges.every((range) => range.end <= start || range.start >= end);
    ranges.push(...wordRanges.filter(isNew));
  }
  return { score, ranges: ranges.sort((first, second) => first.start - second.start) };
}

function markEnglish(lexicon: Lexicon, senses: string[], words: readonly string[]): MatchMarks {
  const maxScore = WHOLE_WORD_SCORE * words.length;
  let bestScore = 0;
  let marks: MatchMarks = {};
  for (const [index, sense] of senses.entries()) {
    const { score, ranges } = markSense(lexicon, sense, words);
    if (score > bestScore) {
      bestScore = score;
      marks = { sense: { index, ranges } };
    }
    if (score === maxScore) break;
  }
  return marks;
}

/** Finds what to highlight in `row`. It parses the row's senses, so call it for visible rows. */
export function markMatch(index: Lexicon, row: SearchRow): MatchMarks {
  const { entry, term } = row;
  if (term.language === 'zh') return markChinese(row, term.symbols);
  return entry.isLocked ? {} : markEnglish(index, entry.senses, term.words);
}

import { extractHanzi } from '@/src/pinyin/reading';
import type { TypedSymbol } from '@/src/pinyin/typedPinyin';

import type { Lexicon } from './lexicon';
import { createMatchPattern } from './matchText';
import { normalizeText } from './normalizeText';
import { parseEnglish } from './parseEnglish';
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

/** `score` counts 2 for each of `queryWords` that `sense` holds whole, and 1 for a prefix. */
function markSense(lexicon: Lexicon, sense: string, queryWords: readonly string[]) {
  const listForms = (word: string) => [word, ...lexicon.findBaseForms(word)];
  const tokens = Array.from(sense.matchAll(SENSE_WORD_PATTERN), ({ 0: text, index }) => ({
    range: { start: index, end: index + text.length },
    forms: parseEnglish(lexicon, normalizeText(text)).flatMap(listForms),
  }));
  const rangesByStart = new Map<number, IndexRange>();
  let score = 0;
  queryWords.forEach((word, wordIndex) => {
    const queryForms = [...listForms(word), queryWords.join('')];
    const wholeTokens = tokens.filter(({ forms }) =>
      forms.some((form) => queryForms.includes(form)),
    );
    for (const { range } of wholeTokens) rangesByStart.set(range.start, range);
    if (wholeTokens.length > 0) score += 2;
    if (wholeTokens.length > 0 || wordIndex < queryWords.length - 1) return;

    const prefixToken = tokens.find(({ forms }) => forms.some((form) => form.startsWith(word)));
    if (!prefixToken) return;
    const { start, end } = prefixToken.range;
    if (!rangesByStart.has(start)) {
      rangesByStart.set(start, { start, end: Math.min(end, start + word.length) });
    }
    score += 1;
  });
  const ranges = Array.from(rangesByStart.values());
  return { score, ranges: ranges.sort((first, second) => first.start - second.start) };
}

function markEnglish(lexicon: Lexicon, senses: string[], words: readonly string[]): MatchMarks {
  const best = senses
    .map((sense, index) => ({ index, ...markSense(lexicon, sense, words) }))
    .reduce((leader, candidate) => (candidate.score > leader.score ? candidate : leader));
  return best.score > 0 ? { sense: { index: best.index, ranges: best.ranges } } : {};
}

/** Finds what to highlight in `row`. It parses the row's senses, so call it for visible rows. */
export function markMatch(index: Lexicon, row: SearchRow): MatchMarks {
  const { entry, term } = row;
  if (term.language === 'zh') return markChinese(row, term.symbols);
  return entry.isLocked ? {} : markEnglish(index, entry.senses, term.words);
}

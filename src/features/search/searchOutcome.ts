import type { Entry } from '@/src/features/dictionary/entry';
import type { TypedSymbol } from '@/src/pinyin/typedPinyin';

export const MAX_QUERY_LENGTH = 200;
export const MAX_ROW_COUNT = 50;

export const SEARCH_DIRECTIONS = ['auto', 'zh-en', 'en-zh'] as const;

export type SearchDirection = (typeof SEARCH_DIRECTIONS)[number];

/** The reading of the query, or of a part or a correction of it, that an entry matched. */
export type SearchTerm =
  | { language: 'zh'; symbols: readonly TypedSymbol[] }
  | { language: 'en'; words: readonly string[] };

/** Pass a row to `markMatch` for the ranges to highlight. */
export interface SearchRow {
  entry: Entry;
  term: SearchTerm;
  matchText: string;
}

/**
 * - `matches`: entries that match the query as typed, best first.
 * - `split`: the words of a sentence or of a run of Pinyin, in their order.
 * - `close`: entries that match the query as initials, after correcting one slip, or in keywords.
 */
export type ResultKind = 'matches' | 'split' | 'close';

export type SearchOutcome =
  | { kind: 'empty' }
  | { kind: 'tooLong' }
  | { kind: 'noMatches' }
  /** `rows` holds 1 to `MAX_ROW_COUNT` distinct entries. */
  | { kind: ResultKind; rows: SearchRow[] };

import { hasTone, joinSymbols, parseTypedPinyin, type TypedSymbol } from '@/src/pinyin/typedPinyin';

import type { Lexicon } from './lexicon';
import { createMatchPattern, type MatchExtent } from './matchText';
import { getCommonnessRank } from './posting';
import type { SearchIndex } from './searchIndex';
import { type Candidates, collectMatches, type Match } from './sortMatches';

/** The index gives an entry's other spellings grade 1, so the extents are two grades apart. */
const EXTENT_PENALTIES: Record<MatchExtent, number> = {
  literal: 0,
  exact: 2,
  prefix: 4,
  substring: 6,
};
const ADDED_ERHUA_PENALTY = 8;

/** Parses normalized `text` as Chinese, with traditional characters simplified. */
export function parseChinese(lexicon: Lexicon, text: string): TypedSymbol[] {
  return parseTypedPinyin(text).map((symbol) =>
    symbol.isHanzi ? { ...symbol, character: lexicon.getStandardForm(symbol.character) } : symbol,
  );
}

function findPostings({ tables }: SearchIndex, key: string, extent: MatchExtent): Uint32Array {
  if (extent === 'substring') return tables.suffixes.findByPrefix(key);
  if (extent === 'prefix') return tables.headwords.findByPrefix(key);
  return tables.headwords.findExact(key);
}

function findPostingsContaining(index: SearchIndex, hanzi: string): Uint32Array {
  return Uint32Array.from([
    ...findPostings(index, hanzi, 'prefix'),
    ...findPostings(index, hanzi, 'substring'),
  ]).sort();
}

/** True when `symbol` says something that index keys leave out. */
function narrowsKey(symbol: TypedSymbol, extent: MatchExtent): boolean {
  if (symbol.isHanzi) return false;
  if (hasTone(symbol) || symbol.character === 'ü') return true;
  return extent === 'literal' ? Boolean(symbol.breakAfter) : symbol.breakAfter === 'apostrophe';
}

function findCandidates(
  index: SearchIndex,
  symbols: readonly TypedSymbol[],
  extent: MatchExtent,
): Candidates {
  // No key mixes characters with Pinyin, so a mixed query is looked up by one of its characters.
  const firstHanzi = symbols.find((symbol) => symbol.isHanzi);
  const isMixed = firstHanzi !== undefined && symbols.some((symbol) => !symbol.isHanzi);
  const candidates: Candidates = {
    postings: isMixed
      ? findPostingsContaining(index, firstHanzi.character)
      : findPostings(index, joinSymbols(symbols), extent),
    term: { language: 'zh', symbols },
    isWholeWord: extent === 'literal' || extent === 'exact',
    penalty: EXTENT_PENALTIES[extent],
  };
  if (candidates.postings.length === 0) return candidates;
  if (!isMixed && !symbols.some((symbol) => narrowsKey(symbol, extent))) return candidates;
  const pattern = createMatchPattern(symbols, extent);
  return {
    ...candidates,
    isAccepted: (posting) => pattern.test(index.matchTexts[getCommonnessRank(posting)] ?? ''),
  };
}

function* findTiers(index: SearchIndex, symbols: readonly TypedSymbol[]): Generator<Candidates> {
  yield findCandidates(index, symbols, 'literal');
  yield findCandidates(index, symbols, 'exact');
  yield findCandidates(index, symbols, 'prefix');
  yield findCandidates(index, symbols, 'substring');
  // Northern speakers add the suffix 儿 to many words that are listed without it: 门口儿 ménkǒur.
  if (/.儿$|[aeioung]r$/.test(joinSymbols(symbols))) {
    const stem = findCandidates(index, symbols.slice(0, -1), 'exact');
    yield { ...stem, isWholeWord: false, penalty: ADDED_ERHUA_PENALTY };
  }
}

/** Finds entries by characters, Pinyin or both: exact matches, then prefixes, then substrings. */
export function findChinese(index: SearchIndex, symbols: readonly TypedSymbol[]): Match[] {
  return symbols.length === 0 ? [] : collectMatches(findTiers(index, symbols));
}

/** Finds only the entries whose whole headword or reading is `symbols`. */
export function findExactChinese(index: SearchIndex, symbols: readonly TypedSymbol[]): Match[] {
  const literal = findCandidates(index, symbols, 'literal');
  if (literal.postings.length === 0) return [];
  return collectMatches([literal, findCandidates(index, symbols, 'exact')]);
}

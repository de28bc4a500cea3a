import type { Entry } from '@/src/features/dictionary/entry';

import { findExactChinese, parseChinese } from './findChinese';
import { normalizeText } from './normalizeText';
import { getGrade } from './posting';
import { getMatchedEntry, type SearchSource } from './searchEntries';
import type { Match } from './sortMatches';

function keepBestGrade(matches: Match[]): Match[] {
  const bestGrade = Math.min(...matches.map(({ posting }) => getGrade(posting)));
  return matches.filter(({ posting }) => getGrade(posting) === bestGrade);
}

/**
 * Returns the entries whose headword is `text` in simplified or traditional characters, commonest
 * reading first. Spaces and punctuation are ignored.
 */
export function findEntriesByHeadword(source: SearchSource, text: string): Entry[] {
  const symbols = parseChinese(source.index, normalizeText(text));
  if (symbols.some((symbol) => !symbol.isHanzi)) return [];
  const matches = keepBestGrade(findExactChinese(source.index, symbols));
  return matches.map((match) => getMatchedEntry(source, match));
}

/**
 * Tests whether `pinyin`, typed in any way that search accepts, is the whole reading of `entry`.
 * It is not when another reading of the headword fits better: dōngxī is not 东西 dōngxi.
 */
export function isReadingOfEntry(source: SearchSource, entry: Entry, pinyin: string): boolean {
  const symbols = parseChinese(source.index, normalizeText(pinyin));
  if (symbols.some((symbol) => symbol.isHanzi)) return false;
  const readings = findExactChinese(source.index, symbols).filter(
    (match) => getMatchedEntry(source, match).hanzi === entry.hanzi,
  );
  return keepBestGrade(readings).some((match) => getMatchedEntry(source, match).id === entry.id);
}

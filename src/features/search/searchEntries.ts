import type { Entry } from '@/src/features/dictionary/entry';
import type { EntryTable } from '@/src/features/dictionary/entryTable';

import { findMatches } from './findMatches';
import { isBlank } from './normalizeText';
import { getCommonnessRank, getMatchRank } from './posting';
import { restrictToPhrases, type SearchIndex } from './searchIndex';
import { MAX_QUERY_LENGTH, type SearchDirection, type SearchOutcome } from './searchOutcome';
import type { Match } from './sortMatches';

export interface SearchSource {
  index: SearchIndex;
  entries: EntryTable;
}

export interface SearchOptions {
  phrasesOnly?: boolean;
}

export function getMatchedEntry({ index, entries }: SearchSource, { posting }: Match): Entry {
  return entries.getByRow(index.rowIndexes[getCommonnessRank(posting)] ?? -1);
}

/** Matches of equal rank in one language trade positions, so that the unlocked ones lead. */
function sortUnlockedFirst(source: SearchSource, matches: Match[]): Match[] {
  const isLocked = (match: Match) => getMatchedEntry(source, match).isLocked;
  const getGroupKey = ({ term, isWholeWord, posting }: Match) =>
    `${term.language} ${isWholeWord} ${getMatchRank(posting)}`;
  const groups = new Map<string, Match[]>();
  for (const match of [
    ...matches.filter((match) => !isLocked(match)),
    ...matches.filter(isLocked),
  ]) {
    const key = getGroupKey(match);
    groups.set(key, [...(groups.get(key) ?? []), match]);
  }
  return matches.map((match) => groups.get(getGroupKey(match))?.shift() ?? match);
}

export function searchEntries(
  source: SearchSource,
  query: string,
  direction: SearchDirection,
  { phrasesOnly = false }: SearchOptions = {},
): SearchOutcome {
  if (Array.from(query.trim().normalize('NFC')).length > MAX_QUERY_LENGTH) {
    return { kind: 'tooLong' };
  }
  if (isBlank(query)) return { kind: 'empty' };

  const index = phrasesOnly ? restrictToPhrases(source.index) : source.index;
  const { kind, matches } = findMatches(index, query, direction);
  if (matches.length === 0) return { kind: 'noMatches' };

  const sortedMatches = kind === 'split' ? matches : sortUnlockedFirst(source, matches);
  const rows = sortedMatches.map((match) => ({
    entry: getMatchedEntry(source, match),
    term: match.term,
    matchText: index.matchTexts[getCommonnessRank(match.posting)] ?? '',
  }));
  return { kind, rows };
}

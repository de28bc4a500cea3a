import type { Entry } from '@/src/features/dictionary/entry';
import type { EntryTable } from '@/src/features/dictionary/entryTable';

import { findMatches } from './findMatches';
import { isBlank } from './normalizeText';
import { getCommonnessRank, type Posting } from './posting';
import { promoteUnlocked } from './promoteUnlocked';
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

function getRowIndex(index: SearchIndex, posting: Posting): number {
  return index.rowIndexes[getCommonnessRank(posting)] ?? -1;
}

export function getMatchedEntry(
  { index, entries }: SearchSource,
  { posting }: Pick<Match, 'posting'>,
): Entry {
  return entries.getByRow(getRowIndex(index, posting));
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

  const isUnlocked = (posting: Posting) =>
    source.entries.isRowUnlocked(getRowIndex(source.index, posting));
  const sortedMatches =
    kind === 'split' ? matches : promoteUnlocked(index, matches, { isUnlocked, phrasesOnly });
  const rows = sortedMatches.map((match) => ({
    entry: getMatchedEntry(source, match),
    term: match.term,
    matchText: index.matchTexts[getCommonnessRank(match.posting)] ?? '',
  }));
  return { kind, rows };
}

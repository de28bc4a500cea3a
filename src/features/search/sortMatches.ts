import { addPenalty, getCommonnessRank, type Posting } from './posting';
import { MAX_ROW_COUNT, type SearchTerm } from './searchOutcome';

export interface Match {
  posting: Posting;
  term: SearchTerm;
  /** False when the term is only the start or the inside of a word. */
  isWholeWord: boolean;
  /** For a match by keywords, the total weight of those that the entry holds. */
  keywordWeight?: number;
}

/** The result of one index lookup. */
export interface Candidates extends Pick<Match, 'term' | 'isWholeWord'> {
  /** Sorted best first. */
  postings: Uint32Array;
  /** Added to the grade of each posting. */
  penalty?: number;
  isAccepted?: (posting: Posting) => boolean;
}

/**
 * Lists the entries of `tiers` in order, each once. It stops reading at `MAX_ROW_COUNT` matches,
 * so a generator's later lookups run only when they are needed.
 */
export function collectMatches(tiers: Iterable<Candidates>): Match[] {
  const matches: Match[] = [];
  const seenRanks = new Set<number>();
  for (const { postings, term, isWholeWord, penalty = 0, isAccepted } of tiers) {
    for (const posting of postings) {
      const rank = getCommonnessRank(posting);
      if (seenRanks.has(rank) || isAccepted?.(posting) === false) continue;
      seenRanks.add(rank);
      matches.push({ posting: addPenalty(posting, penalty), term, isWholeWord });
      if (matches.length === MAX_ROW_COUNT) return matches;
    }
  }
  return matches;
}

/** Keeps the first match of each entry, up to `MAX_ROW_COUNT`. */
export function removeDuplicates(matches: readonly Match[]): Match[] {
  const matchesByRank = new Map<number, Match>();
  for (const match of matches) {
    const rank = getCommonnessRank(match.posting);
    if (!matchesByRank.has(rank)) matchesByRank.set(rank, match);
    if (matchesByRank.size === MAX_ROW_COUNT) break;
  }
  return Array.from(matchesByRank.values());
}

/** Ranks the matches of several terms together, each entry by its best match. */
export function sortMatches(matches: readonly Match[]): Match[] {
  return removeDuplicates([...matches].sort((first, second) => first.posting - second.posting));
}

/**
 * A posting says that an entry matches a key, and how well. Its fields are packed into one integer
 * in order of importance, so sorting postings as numbers ranks them:
 *
 *   grade (7 bits) | headword length (4 bits) | commonness rank (19 bits) | phrase flag (1 bit)
 */
export type Posting = number;

export interface PostingFields {
  /** How far the match is from a perfect one, which has grade 0. */
  grade: number;
  headwordLength: number;
  /** 0 for the commonest entry. No two entries share a rank, so it also identifies the entry. */
  commonnessRank: number;
  isPhrase: boolean;
}

const GRADE_SHIFT = 24;
const LENGTH_SHIFT = 20;
const RANK_SHIFT = 1;
const MAX_HEADWORD_LENGTH = 0xf;

export const MAX_COMMONNESS_RANK = 0x7ffff;
/** The highest grade in the index. It leaves room for the penalties that a query adds. */
const MAX_INDEXED_GRADE = 63;
/** An English match above this grade is a minor sense or a rare word. */
export const MAX_EVERYDAY_GRADE = 22;

export function encodePosting(fields: PostingFields): Posting {
  return (
    (Math.min(fields.grade, MAX_INDEXED_GRADE) << GRADE_SHIFT) |
    (Math.min(fields.headwordLength, MAX_HEADWORD_LENGTH) << LENGTH_SHIFT) |
    (fields.commonnessRank << RANK_SHIFT) |
    Number(fields.isPhrase)
  );
}

export function getGrade(posting: Posting): number {
  return posting >> GRADE_SHIFT;
}

export function addPenalty(posting: Posting, penalty: number): Posting {
  return posting + (penalty << GRADE_SHIFT);
}

/** Grade and headword length together. Only commonness orders postings of equal match rank. */
export function getMatchRank(posting: Posting): number {
  return posting >> LENGTH_SHIFT;
}

export function getCommonnessRank(posting: Posting): number {
  return (posting >> RANK_SHIFT) & MAX_COMMONNESS_RANK;
}

export function isPhrasePosting(posting: Posting): boolean {
  return (posting & 1) === 1;
}

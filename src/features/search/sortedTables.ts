import { findLowerBound } from '@/src/features/dictionary/findLowerBound';

/** Finds postings by key. Both methods return them sorted, which is best first. */
export interface KeyTable {
  findExact(key: string): Uint32Array;
  findByPrefix(prefix: string): Uint32Array;
}

/** Finds the values stored under a key. */
export type AliasTable = (key: string) => string[] | undefined;

export const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');

/** Sorts after every character of a key. */
const LAST_CODE_UNIT = '\uffff';
export const NO_POSTINGS = new Uint32Array(0);

/** The sorted postings of `sortedKeys[i]` run from `offsets[i]` to `offsets[i + 1]`. */
export function createKeyTable(
  sortedKeys: readonly string[],
  offsets: Uint32Array,
  postings: Uint32Array,
): KeyTable {
  function sortPrefixPostings(prefix: string): Uint32Array {
    const startIndex = findLowerBound(sortedKeys, prefix);
    const endIndex = findLowerBound(sortedKeys, prefix + LAST_CODE_UNIT);
    if (startIndex === endIndex) return NO_POSTINGS;
    return postings.slice(offsets[startIndex], offsets[endIndex]).sort();
  }

  // Every typed word starts as one letter with thousands of postings, so those are sorted once.
  const postingsByLetter = new Map(ALPHABET.map((letter) => [letter, sortPrefixPostings(letter)]));

  return {
    findExact(key) {
      const keyIndex = findLowerBound(sortedKeys, key);
      if (sortedKeys[keyIndex] !== key) return NO_POSTINGS;
      return postings.subarray(offsets[keyIndex], offsets[keyIndex + 1]);
    },
    findByPrefix: (prefix) => postingsByLetter.get(prefix) ?? sortPrefixPostings(prefix),
  };
}

/** Each of `sortedLines` is a key and its values, separated by tabs. */
export function createAliasTable(sortedLines: readonly string[]): AliasTable {
  return (key) => {
    const prefix = `${key}\t`;
    const line = sortedLines[findLowerBound(sortedLines, prefix)];
    return line?.startsWith(prefix) ? line.split('\t').slice(1) : undefined;
  };
}

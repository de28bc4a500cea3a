import { toPlainPinyin } from '@/src/pinyin/spelling';

import type { CompiledEntry } from './compiledDictionary';
import { groupBy } from './groupBy';
import { getRowId } from './tables/loadTables';
import type { WordKey } from './tables/rowSchemas';

/** The readings of each headword, commonest first. */
export type WordIndex = ReadonlyMap<string, readonly CompiledEntry[]>;

export function compareByFrequency(first: CompiledEntry, second: CompiledEntry): number {
  return second.frequency - first.frequency;
}

export function createWordIndex(words: readonly CompiledEntry[]): WordIndex {
  return groupBy([...words].sort(compareByFrequency), (word) => word.hanzi);
}

/**
 * Finds the entry for a word as it occurs inside a longer text. A syllable may lose its tone there
 * (友 in péngyou), so the commonest entry with the same letters is the fallback.
 */
export function findWord(index: WordIndex, word: WordKey): CompiledEntry | undefined {
  const entries = index.get(word.hanzi) ?? [];
  const id = getRowId(word);
  return (
    entries.find((entry) => entry.id === id) ??
    entries.find((entry) => getRowId(entry) === id) ??
    entries.find((entry) => toPlainPinyin(entry.reading) === toPlainPinyin(word.reading))
  );
}

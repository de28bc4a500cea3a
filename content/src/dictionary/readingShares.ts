import type { CompiledEntry } from './compiledDictionary';
import { groupBy } from './groupBy';
import { getRowId, indexRowsById } from './tables/loadTables';
import type { ReadingShareRow, WordKey } from './tables/rowSchemas';

export type ReadingShare = CompiledEntry['readingShare'];

/** In Zipf units: a common reading has about a fifth of the headword's occurrences. */
const COMMON_READING_PENALTY = 0.7;
const RARE_READING_PENALTY = 2;
const MAX_RARE_READING_FREQUENCY = 2.5;

/**
 * Returns the share of each of `words` by entry id. A reading that `shareRows` omits is rare, except
 * that the first reading of a headword without a `main` row is the main one.
 */
export function assignReadingShares(
  words: readonly WordKey[],
  shareRows: readonly ReadingShareRow[],
): Map<string, ReadingShare> {
  for (const [hanzi, rows] of groupBy(shareRows, (row) => row.hanzi)) {
    const mainCount = rows.filter((row) => row.share === 'main').length;
    if (mainCount !== 1) {
      throw new Error(
        `${hanzi}: expected 1 main reading in reading-shares.tsv, found ${mainCount}`,
      );
    }
  }
  const rowsById = indexRowsById('reading-shares.tsv', shareRows);
  const shares = new Map<string, ReadingShare>();
  for (const readings of groupBy(words, (word) => word.hanzi).values()) {
    const ids = readings.map(getRowId);
    const mainId = ids.find((id) => rowsById.get(id)?.share === 'main') ?? ids[0];
    for (const id of ids) {
      shares.set(id, id === mainId ? 'main' : (rowsById.get(id)?.share ?? 'rare'));
    }
  }
  return shares;
}

/** Derives a reading's Zipf frequency from that of its characters. */
export function computeReadingFrequency(headwordFrequency: number, share: ReadingShare): number {
  const frequencies = {
    main: headwordFrequency,
    common: headwordFrequency - COMMON_READING_PENALTY,
    rare: Math.min(headwordFrequency - RARE_READING_PENALTY, MAX_RARE_READING_FREQUENCY),
  };
  return Math.max(0, Number(frequencies[share].toFixed(2)));
}

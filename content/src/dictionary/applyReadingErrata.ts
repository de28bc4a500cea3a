import type { CompiledEntry } from './compiledDictionary';
import { type ContentTables, indexRowsById } from './tables/loadTables';

/** Corrects the readings of released entries. Their ids stay, because user data refers to them. */
export function applyReadingErrata(
  entries: readonly CompiledEntry[],
  rows: ContentTables['readingErrata'],
): CompiledEntry[] {
  const rowsById = indexRowsById('reading-errata.tsv', rows);
  return entries.map((entry) => {
    const row = rowsById.get(entry.id);
    if (!row) return entry;
    return {
      ...entry,
      reading: row.corrected_reading ?? entry.reading,
      details: { ...entry.details, taiwanReading: row.taiwan_reading },
    };
  });
}

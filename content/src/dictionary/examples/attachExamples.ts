import { createEntryId } from '@/src/features/dictionary/entry';

import type { CompiledEntry } from '../compiledDictionary';
import { groupBy } from '../groupBy';
import { formatSentence, parseSentence } from '../sentence';
import type { ExampleRow } from '../tables/rowSchemas';

export function attachExamples(entries: readonly CompiledEntry[], rows: readonly ExampleRow[]): CompiledEntry[] {
  const rowsById = groupBy(rows, (row) => createEntryId(row.word, row.word_reading));
  return entries.map((entry) => {
    const examples = (rowsById.get(entry.id) ?? []).map((row) => ({
      ...formatSentence(parseSentence(row)),
      english: row.english,
    }));
    return { ...entry, details: { ...entry.details, examples } };
  });
}

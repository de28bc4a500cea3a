import { createEntryId } from '@/src/features/dictionary/entry';
import type { Example } from '@/src/features/dictionary/entryDetails';

import type { CompiledEntry } from '../compiledDictionary';
import { groupBy } from '../groupBy';
import { formatSentence, parseSentence } from '../sentence';
import { type CandidateSentence, selectSentences } from './selectSentences';
import type { ExampleRow } from '../tables/rowSchemas';

function convertRow(row: ExampleRow): Example {
  return { ...formatSentence(parseSentence(row)), english: row.english };
}

/** Gives each entry its examples from `rows` or, when it has none there, from `sentencesById`. */
export function attachExamples(
  entries: readonly CompiledEntry[],
  rows: readonly ExampleRow[],
  sentencesById: ReadonlyMap<string, readonly CandidateSentence[]>,
): CompiledEntry[] {
  const rowsById = groupBy(rows, (row) => createEntryId(row.word, row.word_reading));
  const entryIds = new Set(entries.map((entry) => entry.id));
  const unknownIds = [...rowsById.keys()].filter((id) => !entryIds.has(id));
  if (unknownIds.length > 0) {
    throw new Error(
      `${unknownIds.join(', ')}: listed in an example table, but no such word exists`,
    );
  }
  return entries.map((entry) => {
    const examples =
      rowsById.get(entry.id)?.map(convertRow) ??
      selectSentences(entry, sentencesById.get(entry.id) ?? []);
    return { ...entry, details: { ...entry.details, examples } };
  });
}

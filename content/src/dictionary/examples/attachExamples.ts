import { createEntryId } from '@/src/features/dictionary/entry';
import type { Example } from '@/src/features/dictionary/entryDetails';

import type { CompiledEntry } from '../compiledDictionary';
import { groupBy } from '../groupBy';
import { formatSentence, parseSentence } from '../sentence';
import type { CandidateSentence } from './sentenceCandidates';
import { type ContentTables, getRowId, indexRowsById } from '../tables/loadTables';
import type { ExampleRow } from '../tables/rowSchemas';

function convertRow(row: ExampleRow): Example {
  return { ...formatSentence(parseSentence(row)), english: row.english };
}

/** Gives each entry its written examples or, when it has none, its approved Tatoeba sentences. */
export function attachExamples(
  entries: readonly CompiledEntry[],
  tables: ContentTables,
  sentencesByWord: ReadonlyMap<string, readonly CandidateSentence[]>,
): CompiledEntry[] {
  const rowsById = groupBy([...tables.examples, ...tables.supplementaryExamples], (row) =>
    createEntryId(row.word, row.word_reading),
  );
  const approvalsById = indexRowsById('approved-sentences.tsv', tables.approvedSentences);
  const entryIds = new Set(entries.map((entry) => entry.id));
  const unknownIds = [...rowsById.keys(), ...approvalsById.keys()].filter(
    (id) => !entryIds.has(id),
  );
  if (unknownIds.length > 0) {
    throw new Error(
      `${unknownIds.join(', ')}: listed in an example table, but no such word exists`,
    );
  }
  const findApprovedExamples = (entry: CompiledEntry) =>
    (approvalsById.get(entry.id)?.sentence_ids ?? []).flatMap(
      (id) =>
        sentencesByWord.get(getRowId(entry))?.find(({ sentenceId }) => sentenceId === id)
          ?.example ?? [],
    );
  return entries.map((entry) => {
    const examples = rowsById.get(entry.id)?.map(convertRow) ?? findApprovedExamples(entry);
    return { ...entry, details: { ...entry.details, examples } };
  });
}

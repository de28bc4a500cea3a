import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createEntryId } from '@/src/features/dictionary/entry';
import type { z } from 'zod';

import { readTable } from './readTable';
import {
  categoryRowSchema,
  componentGlossRowSchema,
  creditRowSchema,
  definedWordRowSchema,
  exampleRowSchema,
  approvedSentenceRowSchema,
  headwordRowSchema,
  hskReadingRowSchema,
  measureWordRowSchema,
  phraseRowSchema,
  readingCorrectionRowSchema,
  readingErratumRowSchema,
  readingShareRowSchema,
  reviewRowSchema,
  senseCorrectionRowSchema,
  usageNoteRowSchema,
  type WordKey,
  wordKeySchema,
  wordTileRowSchema,
} from './rowSchemas';
import { TABLES_DIRECTORY } from '../../sources/contentPaths';

export type ContentTables = ReturnType<typeof loadTables>;

export function loadTables() {
  const readRows = <Row>(fileName: string, schema: z.ZodType<Row>) =>
    readTable(path.join(TABLES_DIRECTORY, fileName), schema);
  return {
    headwords: readRows('headwords.tsv', headwordRowSchema),
    hskReadings: readRows('hsk-readings.tsv', hskReadingRowSchema),
    wordSpacings: readRows('word-spacing.tsv', wordKeySchema),
    extraWords: readRows('extra-words.tsv', definedWordRowSchema),
    supplementaryWords: readRows('supplementary-words.tsv', definedWordRowSchema),
    publisherWords: readRows('publisher-words.tsv', definedWordRowSchema),
    freeWords: readRows('free-words.tsv', wordKeySchema),
    readingShares: readRows('reading-shares.tsv', readingShareRowSchema),
    reviews: readdirSync(path.join(TABLES_DIRECTORY, 'word-reviews'))
      .filter((fileName) => fileName.endsWith('.tsv'))
      .sort()
      .flatMap((fileName) => readRows(`word-reviews/${fileName}`, reviewRowSchema)),
    readingCorrections: readRows('reading-corrections.tsv', readingCorrectionRowSchema),
    readingErrata: readRows('reading-errata.tsv', readingErratumRowSchema),
    senseCorrections: readRows('sense-corrections.tsv', senseCorrectionRowSchema),
    usageNotes: readRows('usage-notes.tsv', usageNoteRowSchema),
    wordTiles: readRows('word-tiles.tsv', wordTileRowSchema),
    measureWords: readRows('measure-words.tsv', measureWordRowSchema),
    measureWordGlosses: readRows('measure-word-glosses.tsv', componentGlossRowSchema),
    componentGlosses: readRows('component-glosses.tsv', componentGlossRowSchema),
    examples: readRows('examples.tsv', exampleRowSchema),
    supplementaryExamples: readRows('supplementary-examples.tsv', exampleRowSchema),
    approvedSentences: readRows('approved-sentences.tsv', approvedSentenceRowSchema),
    categories: readRows('phrase-categories.tsv', categoryRowSchema).map((category) => ({
      ...category,
      phrases: readRows(`phrases/${category.id}.tsv`, phraseRowSchema),
    })),
    credits: readRows('credits.tsv', creditRowSchema),
  };
}

export function getRowId({ hanzi, reading }: WordKey): string {
  return createEntryId(hanzi, reading);
}

/** Indexes `rows` by entry id. Throws when `tableName` lists an id twice. */
export function indexRowsById<Row extends WordKey>(
  tableName: string,
  rows: readonly Row[],
): Map<string, Row> {
  const rowsById = new Map<string, Row>();
  for (const row of rows) {
    const id = getRowId(row);
    if (rowsById.has(id)) throw new Error(`${id}: repeated id in ${tableName}`);
    rowsById.set(id, row);
  }
  return rowsById;
}

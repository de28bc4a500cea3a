import { compareEntryIds } from '@/src/features/dictionary/entryTable';

import { applyReadingErrata } from './applyReadingErrata';
import { buildCatalog } from './buildCatalog';
import { correctReadings } from './cedict/correctReadings';
import { type Cedict, loadCedict } from './cedict/loadCedict';
import type { CompiledDictionary, CompiledEntry } from './compiledDictionary';
import { compilePhrases } from './compilePhrases';
import { compileWords } from './compileWords';
import { loadGlyphCoverage } from '../fonts/glyphCoverage';
import { attachExamples } from './examples/attachExamples';
import { readTatoeba, type SentencePair } from './examples/readTatoeba';
import { indexSentences } from './examples/sentenceCandidates';
import { createSentenceLexicon } from './examples/sentenceLexicon';
import { linkEntries } from './linkEntries';
import { type ContentTables, getRowId, loadTables } from './tables/loadTables';
import { findCatalogErrors, findEntryErrors, findFreeCountErrors } from './validateEntries';
import { createWordIndex } from './wordIndex';

/** Returns the entries in row order, without validating them. */
export function compileEntries(
  tables: ContentTables,
  sourceCedict: Cedict,
  sentencePairs: readonly SentencePair[] = [],
): CompiledEntry[] {
  const cedict = correctReadings(sourceCedict, tables.readingCorrections);
  const words = compileWords(tables, cedict);
  const wordIndex = createWordIndex(words);
  const phrases = applyReadingErrata(
    compilePhrases(tables.categories, wordIndex),
    tables.readingErrata,
  );
  const phraseIds = new Set(phrases.map((phrase) => phrase.id));
  const entries = [...words.filter((word) => !phraseIds.has(word.id)), ...phrases];
  const entryIds = new Set(entries.map((entry) => entry.id));
  const unknownIds = tables.readingErrata.map(getRowId).filter((id) => !entryIds.has(id));
  if (unknownIds.length > 0) {
    throw new Error(
      `${unknownIds.join(', ')}: listed in reading-errata.tsv, but no such entry exists`,
    );
  }
  const approvedIds = new Set(tables.approvedSentences.flatMap((row) => row.sentence_ids));
  const includedPairs = sentencePairs.filter(({ id }) => approvedIds.has(id));
  return attachExamples(
    linkEntries(entries, wordIndex, tables),
    tables,
    indexSentences(includedPairs, createSentenceLexicon(wordIndex, cedict)),
  ).sort(compareEntryIds);
}

/**
 * Compiles the text of every entry, and throws when a validation fails. With a null
 * `sourcesDirectory` the entries are the same, but have no Tatoeba examples.
 */
export async function compileDictionary({
  sourcesDirectory,
}: {
  sourcesDirectory: string | null;
}): Promise<CompiledDictionary> {
  const tables = loadTables();
  const hasGlyph = loadGlyphCoverage();
  const sentencePairs = sourcesDirectory === null ? [] : readTatoeba(sourcesDirectory);
  const entries = compileEntries(tables, await loadCedict(), sentencePairs);
  const catalog = buildCatalog(entries, tables);
  const errors = [
    ...findCatalogErrors(catalog, hasGlyph),
    ...findEntryErrors(entries, hasGlyph),
    ...findFreeCountErrors(entries),
  ];
  if (errors.length > 0) throw new Error(`Invalid dictionary content:\n${errors.join('\n')}`);
  return { entries, catalog };
}

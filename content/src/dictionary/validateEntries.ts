import { extractHanzi, parseReading } from '@/src/pinyin/reading';

import { isTraditional } from './characterSets';
import type { CompiledDictionary, CompiledEntry } from './compiledDictionary';
import { groupBy } from './groupBy';
import type { GlyphCoverage } from '../fonts/glyphCoverage';
import type { WordKey } from './tables/rowSchemas';

const FREE_WORD_COUNT = 180;
const FREE_PHRASE_COUNT = 120;

/** Returns every pair of characters and reading that the entry displays. */
function listChineseTexts(entry: CompiledEntry): WordKey[] {
  const { examples, components, measureWords, taiwanReading } = entry.details;
  const taiwanTexts = taiwanReading ? [{ hanzi: entry.hanzi, reading: taiwanReading }] : [];
  return [entry, ...taiwanTexts, ...examples, ...components, ...measureWords];
}

/** Returns all text that the entry displays, except readings, whose letters are a fixed set. */
export function getDisplayedText(entry: CompiledEntry): string {
  const { examples, components, measureWords, usageNote } = entry.details;
  const texts = [
    ...listChineseTexts(entry).map(({ hanzi }) => hanzi),
    ...entry.senses,
    ...examples.flatMap((example) => [example.english, example.credit]),
    ...[...components, ...measureWords].map((component) => component.gloss),
    usageNote,
  ];
  return texts.join('');
}

/** Returns the characters of `text` that must not be displayed, each with the reason. */
function findInvalidCharacters(text: string, hasGlyph: GlyphCoverage) {
  return [...new Set(text)].flatMap((character) => {
    if (isTraditional(character))
      return { character, message: `traditional character ${character}` };
    if (hasGlyph(character)) return [];
    return { character, message: `no glyph for "${character}"; run npm run content:fonts` };
  });
}

function findSyllableCountErrors(entry: CompiledEntry): string[] {
  return listChineseTexts(entry)
    .filter(({ hanzi, reading }) => extractHanzi(hanzi).length !== parseReading(reading).length)
    .map(({ hanzi, reading }) => `the syllable count of "${reading}" does not fit ${hanzi}`);
}

function findDanglingLinks({ details }: CompiledEntry, ids: ReadonlySet<string>): string[] {
  return [
    ...[...details.components, ...details.measureWords].map((component) => component.entryId),
    ...details.compoundIds,
    ...details.phraseIds,
    ...details.replyIds,
    details.counterpartId,
  ]
    .filter((id) => id !== undefined && !ids.has(id))
    .map((id) => `dangling link to ${id}`);
}

/** Returns one message per fault. Each message starts with the entry's id. */
export function findEntryErrors(
  entries: readonly CompiledEntry[],
  hasGlyph: GlyphCoverage,
): string[] {
  const entriesById = groupBy(entries, (entry) => entry.id);
  const ids = new Set(entriesById.keys());
  const invalidCharacters = findInvalidCharacters(entries.map(getDisplayedText).join(''), hasGlyph);
  return entries.flatMap((entry) =>
    [
      ...(entriesById.get(entry.id)?.[0] === entry ? [] : ['repeated id']),
      ...invalidCharacters
        .filter(({ character }) => getDisplayedText(entry).includes(character))
        .map(({ message }) => message),
      ...findSyllableCountErrors(entry),
      ...findDanglingLinks(entry, ids),
    ].map((message) => `${entry.id}: ${message}`),
  );
}

export function findCatalogErrors(
  catalog: CompiledDictionary['catalog'],
  hasGlyph: GlyphCoverage,
): string[] {
  return findInvalidCharacters(JSON.stringify(catalog), hasGlyph).map(
    ({ message }) => `catalog: ${message}`,
  );
}

export function findFreeCountErrors(entries: readonly CompiledEntry[]): string[] {
  const freeEntries = entries.filter((entry) => entry.tier === 'free');
  const phraseCount = freeEntries.filter((entry) => entry.isPhrase).length;
  const wordCount = freeEntries.length - phraseCount;
  if (wordCount === FREE_WORD_COUNT && phraseCount === FREE_PHRASE_COUNT) return [];
  return [
    `Expected ${FREE_WORD_COUNT} free words and ${FREE_PHRASE_COUNT} free phrases, found ${wordCount} and ${phraseCount}`,
  ];
}

import { extractHanzi, isHanzi, parseReading } from '@/src/pinyin/reading';
import { formatReading } from '@/src/pinyin/spelling';

import type { GlyphCoverage } from '../fonts/glyphCoverage';
import { isTraditional } from './characterSets';
import type { CompiledEntry } from './compiledDictionary';
import { groupBy } from './groupBy';
import type { WordKey } from './tables/rowSchemas';

const FREE_WORD_COUNT = 180;
const FREE_PHRASE_COUNT = 120;

/** Returns every pair of characters and reading that the entry displays. */
function listChineseTexts(entry: CompiledEntry): WordKey[] {
  const { examples, components, measureWords, taiwanReading } = entry.details;
  const taiwanTexts = taiwanReading ? [{ hanzi: entry.hanzi, reading: taiwanReading }] : [];
  return [entry, ...taiwanTexts, ...examples, ...components, ...measureWords];
}

/** Returns the distinct characters that the entry displays, in any script. */
export function listDisplayedCharacters(entry: CompiledEntry): string[] {
  const { examples, components, measureWords, usageNote } = entry.details;
  const texts = [
    ...listChineseTexts(entry).map(({ hanzi, reading }) => hanzi + formatReading(reading, 'marks')),
    ...entry.senses,
    ...examples.flatMap((example) => [example.english, example.credit]),
    ...[...components, ...measureWords].map((component) => component.gloss),
    usageNote,
  ];
  return [...new Set(texts.join(''))];
}

function findCharacterErrors(entry: CompiledEntry, hasGlyph: GlyphCoverage): string[] {
  return listDisplayedCharacters(entry).flatMap((character) => {
    if (isHanzi(character) && isTraditional(character)) return `traditional character ${character}`;
    return hasGlyph(character) ? [] : `no glyph for "${character}"; run npm run content:fonts`;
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
export function findEntryErrors(entries: readonly CompiledEntry[], hasGlyph: GlyphCoverage): string[] {
  const entriesById = groupBy(entries, (entry) => entry.id);
  const ids = new Set(entriesById.keys());
  return entries.flatMap((entry) =>
    [
      ...(entriesById.get(entry.id)?.[0] === entry ? [] : ['repeated id']),
      ...findCharacterErrors(entry, hasGlyph),
      ...findSyllableCountErrors(entry),
      ...findDanglingLinks(entry, ids),
    ].map((message) => `${entry.id}: ${message}`),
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

import { extractHanzi, parseReading } from '@/src/pinyin/reading';

import type { CompiledEntry } from './compiledDictionary';
import { createCharacterTiles, linkMeasureWords } from './components';
import { groupBy } from './groupBy';
import { type ContentTables, indexRowsById } from './tables/loadTables';
import { compareByFrequency, findWord, type WordIndex } from './wordIndex';

const MAX_COMPOUND_COUNT = 12;
const MAX_PHRASE_COUNT = 8;

/** Returns the ids of the shorter words that `word` contains in the same reading. */
function findContainedWordIds(word: CompiledEntry, wordIndex: WordIndex): string[] {
  const characters = extractHanzi(word.hanzi);
  const syllables = parseReading(word.reading).map(({ letters, tone }) => `${letters}${tone}`);
  const ids: string[] = [];
  for (let start = 0; start < characters.length; start++) {
    for (let end = start + 1; end <= characters.length; end++) {
      const hanzi = characters.slice(start, end).join('');
      if (hanzi === word.hanzi || !wordIndex.has(hanzi)) continue;
      const part = findWord(wordIndex, { hanzi, reading: syllables.slice(start, end).join('') });
      if (part) ids.push(part.id);
    }
  }
  return ids;
}

/** Returns a lookup from the id of a part to the ids of its first `limit` containers. */
function createContainerLookup(
  containers: readonly CompiledEntry[],
  getPartIds: (container: CompiledEntry) => string[],
  limit: number,
): (partId: string) => string[] {
  const links = containers.flatMap((container) =>
    Array.from(new Set(getPartIds(container)), (partId) => ({ partId, containerId: container.id })),
  );
  const linksByPartId = groupBy(links, (link) => link.partId);
  return (partId) =>
    (linksByPartId.get(partId) ?? []).slice(0, limit).map((link) => link.containerId);
}

function compareFreeThenShortest(first: CompiledEntry, second: CompiledEntry): number {
  return (
    Number(second.tier === 'free') - Number(first.tier === 'free') ||
    first.hanzi.length - second.hanzi.length
  );
}

/** Adds character tiles, measure word links, compounds and the phrases that use each word. */
export function linkEntries(
  entries: readonly CompiledEntry[],
  wordIndex: WordIndex,
  tables: ContentTables,
): CompiledEntry[] {
  const getCompoundIds = createContainerLookup(
    [...wordIndex.values()]
      .flat()
      .filter((word) => word.readingShare !== 'rare')
      .sort(compareByFrequency),
    (word) => findContainedWordIds(word, wordIndex),
    MAX_COMPOUND_COUNT,
  );
  const getPhraseIds = createContainerLookup(
    entries.filter((entry) => entry.isPhrase).sort(compareFreeThenShortest),
    (phrase) => phrase.details.components.flatMap((component) => component.entryId ?? []),
    MAX_PHRASE_COUNT,
  );
  const characterTiles = createCharacterTiles(
    entries.filter((entry) => entry.details.components.length === 0),
    wordIndex,
    tables,
  );
  const measureWordGlosses = indexRowsById('measure-word-glosses.tsv', tables.measureWordGlosses);
  return entries.map((entry) => ({
    ...entry,
    details: {
      ...entry.details,
      components: characterTiles.get(entry.id) ?? entry.details.components,
      measureWords: linkMeasureWords(entry, wordIndex, measureWordGlosses),
      compoundIds: getCompoundIds(entry.id),
      phraseIds: getPhraseIds(entry.id),
    },
  }));
}

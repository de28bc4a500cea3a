import {
  DamagedPackError,
  PACK_FILES,
  type PackReader,
} from '@/src/features/dictionary/packFormat';

import { createLexicon, type Lexicon } from './lexicon';
import { isPhrasePosting } from './posting';
import { createKeyTable, type KeyTable } from './sortedTables';

/**
 * - `headwords`: the characters and the toneless Pinyin of each entry.
 * - `suffixes`: the same from each later character on, so a prefix lookup finds substrings.
 * - `initials`: the first letter of each syllable.
 * - `glosses`: each English verb and each gloss of several words; see `createGlossKey`.
 * - `words`: each English word of the senses.
 */
export const KEY_TABLE_NAMES = ['headwords', 'suffixes', 'initials', 'glosses', 'words'] as const;

export type KeyTableName = (typeof KEY_TABLE_NAMES)[number];

/** Separates the sections of the keys file. docs/search.md describes both files. */
export const SECTION_SEPARATOR = '\f';

export interface SearchIndex extends Lexicon {
  tables: Record<KeyTableName, KeyTable>;
  /** In a view from `restrictToPhrases`, the index of the whole dictionary. */
  unrestrictedIndex?: SearchIndex;
  /** Each entry's row in the entry table, by commonness rank. */
  rowIndexes: Uint32Array;
  /** Each entry's characters, syllables and tones, by commonness rank; see `matchText.ts`. */
  matchTexts: readonly string[];
}

/** Calls `createValue` for each key table, in file order. */
export function mapKeyTables<T>(createValue: (name: KeyTableName) => T): Record<KeyTableName, T> {
  const pairs = KEY_TABLE_NAMES.map((name) => [name, createValue(name)]);
  return Object.fromEntries(pairs) as Record<KeyTableName, T>;
}

export function decodeSearchIndex(keys: string, postings: Uint8Array): SearchIndex {
  const sections = keys.split(SECTION_SEPARATOR);
  // The copy starts its own buffer, which gives the alignment that Uint32Array requires.
  const integers = new Uint32Array(new Uint8Array(postings).buffer, 0, postings.length >>> 2);
  let position = 0;

  function readLines(): string[] {
    const section = sections.shift();
    if (section === undefined) throw new DamagedPackError(PACK_FILES.searchKeys);
    return section === '' ? [] : section.split('\n');
  }

  function readIntegers(count: number): Uint32Array {
    position += count;
    return integers.subarray(position - count, position);
  }

  const matchTexts = readLines();
  const index = {
    matchTexts,
    rowIndexes: readIntegers(matchTexts.length),
    ...createLexicon(readLines(), readLines()),
    tables: mapKeyTables(() => {
      const sortedKeys = readLines();
      const offsets = readIntegers(sortedKeys.length + 1);
      return createKeyTable(sortedKeys, offsets, readIntegers(offsets[sortedKeys.length] ?? 0));
    }),
  };
  if (position !== integers.length) throw new DamagedPackError(PACK_FILES.searchPostings);
  return index;
}

export async function loadSearchIndex(reader: PackReader): Promise<SearchIndex> {
  const [keys, postings] = await Promise.all([
    reader.readText(PACK_FILES.searchKeys),
    reader.readBytes(PACK_FILES.searchPostings),
  ]);
  return decodeSearchIndex(keys, postings);
}

/** Returns a view of `index` that holds only the phrase book. */
export function restrictToPhrases(index: SearchIndex): SearchIndex {
  const tables = mapKeyTables<KeyTable>((name) => ({
    findExact: (key) => index.tables[name].findExact(key).filter(isPhrasePosting),
    findByPrefix: (prefix) => index.tables[name].findByPrefix(prefix).filter(isPhrasePosting),
  }));
  return { ...index, tables, unrestrictedIndex: index };
}

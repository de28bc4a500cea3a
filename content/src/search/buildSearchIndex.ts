import {
  KEY_TABLE_NAMES,
  type KeyTableName,
  SECTION_SEPARATOR,
} from '@/src/features/search/searchIndex';

import { collectIndexContent, type IndexContent, type IndexedEntry } from './collectIndexContent';
import type { CompiledEntry } from '../dictionary/compiledDictionary';
import { groupBy } from '../dictionary/groupBy';

/** The contents of `PACK_FILES.searchKeys` and `PACK_FILES.searchPostings`. */
export interface SearchIndexFiles {
  keys: string;
  postings: Uint8Array;
}

function buildKeyTable(entries: readonly IndexedEntry[], name: KeyTableName) {
  const pairsByKey = groupBy(
    entries.flatMap((entry) => entry.postings[name]),
    ([key]) => key,
  );
  const sortedKeys = [...pairsByKey.keys()].sort();
  const postingLists = sortedKeys.map((key) =>
    (pairsByKey.get(key) ?? [])
      .map(([, posting]) => posting)
      .sort((first, second) => first - second),
  );
  let offset = 0;
  const endOffsets = postingLists.map((postings) => (offset += postings.length));
  return { sortedKeys, integers: [0, ...endOffsets, ...postingLists.flat()] };
}

/** Lays `content` out in the order that `decodeSearchIndex` reads it. */
export function encodeSearchIndex(content: IndexContent): SearchIndexFiles {
  const tables = KEY_TABLE_NAMES.map((name) => buildKeyTable(content.entries, name));
  const sections = [
    content.entries.map((entry) => entry.matchText),
    content.standardFormLines,
    content.irregularFormLines,
    ...tables.map((table) => table.sortedKeys),
  ];
  const rowIndexes = content.entries.map((entry) => entry.rowIndex);
  const integers = rowIndexes.concat(...tables.map((table) => table.integers));
  return {
    keys: sections.map((lines) => lines.join('\n')).join(SECTION_SEPARATOR),
    postings: new Uint8Array(Uint32Array.from(integers).buffer),
  };
}

/** `entries` must be in the order of the entry table. */
export function buildSearchIndex(entries: readonly CompiledEntry[]): SearchIndexFiles {
  return encodeSearchIndex(collectIndexContent(entries));
}

import { createLexicon } from '@/src/features/search/lexicon';
import { formatMatchText } from '@/src/features/search/matchText';
import { encodePosting, MAX_COMMONNESS_RANK, type Posting } from '@/src/features/search/posting';
import { type KeyTableName, mapKeyTables } from '@/src/features/search/searchIndex';
import { extractHanzi } from '@/src/pinyin/reading';

import { buildWordForms } from './buildWordForms';
import { collectCitationTones, listChineseKeys, listSpellings } from './chineseKeys';
import { getCommonness } from './commonness';
import { listEnglishKeys } from './englishKeys';
import type { IndexKey } from './indexKey';
import { measureTranslationShares } from './translationShares';
import type { CompiledEntry } from '../dictionary/compiledDictionary';
import { memoize } from '../dictionary/memoize';

export interface IndexedEntry {
  rowIndex: number;
  matchText: string;
  /** The entry's distinct keys in each table, each with its posting. */
  postings: Record<KeyTableName, [key: string, posting: Posting][]>;
}

/** Everything that the index holds, before it is laid out as sorted tables. */
export interface IndexContent {
  /** Sorted by commonness rank. */
  entries: IndexedEntry[];
  standardFormLines: string[];
  irregularFormLines: string[];
}

function createPostings(
  entry: CompiledEntry,
  commonnessRank: number,
  keys: IndexKey[],
): IndexedEntry['postings'] {
  const { isPhrase } = entry;
  const headwordLength = extractHanzi(entry.hanzi).length;
  const tables = mapKeyTables(() => new Map<string, Posting>());
  for (const { table, key, grade } of keys) {
    const posting = encodePosting({ grade, headwordLength, commonnessRank, isPhrase });
    tables[table].set(key, Math.min(posting, tables[table].get(key) ?? Infinity));
  }
  return mapKeyTables((name) => [...tables[name]]);
}

export function collectIndexContent(entries: readonly CompiledEntry[]): IndexContent {
  if (entries.length > MAX_COMMONNESS_RANK) {
    throw new RangeError(`entries.length ${entries.length} exceeds ${MAX_COMMONNESS_RANK}`);
  }
  const rankedRows = entries
    .map((entry, rowIndex) => ({ entry, rowIndex, commonness: getCommonness(entry) }))
    .sort((first, second) => second.commonness - first.commonness);
  const rankedEntries = rankedRows.map(({ entry }) => entry);
  const { standardFormLines, irregularFormLines, britishSpellings } = buildWordForms(rankedEntries);
  const { getStandardForm, findBaseForms } = createLexicon(standardFormLines, irregularFormLines);
  const lexicon = {
    getStandardForm: memoize(getStandardForm),
    findBaseForms: memoize(findBaseForms),
  };
  const getTranslationShare = measureTranslationShares(entries, lexicon);
  const citationTones = collectCitationTones(rankedEntries);
  const indexedEntries = rankedRows.map(({ entry, rowIndex }, commonnessRank) => {
    const spellings = listSpellings(entry, lexicon, citationTones);
    const keys = [
      ...listChineseKeys(entry, spellings),
      ...listEnglishKeys(entry, { lexicon, britishSpellings, getTranslationShare }),
    ];
    const postings = createPostings(entry, commonnessRank, keys);
    return { rowIndex, matchText: formatMatchText(spellings), postings };
  });
  return { standardFormLines, irregularFormLines, entries: indexedEntries };
}

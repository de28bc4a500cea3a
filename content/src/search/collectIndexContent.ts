import { createLexicon, removeRegularEnding } from '@/src/features/search/lexicon';
import { formatMatchText } from '@/src/features/search/matchText';
import { normalizeText } from '@/src/features/search/normalizeText';
import { parseEnglish } from '@/src/features/search/parseEnglish';
import { encodePosting, MAX_COMMONNESS_RANK, type Posting } from '@/src/features/search/posting';
import { type KeyTableName, mapKeyTables } from '@/src/features/search/searchIndex';
import { extractHanzi } from '@/src/pinyin/reading';

import { buildAmericanSpellings } from './britishEnglish';
import { collectCitationTones, listChineseKeys, listSpellings } from './chineseKeys';
import { getCommonness } from './commonness';
import { buildBaseForms } from './englishBaseForms';
import { listEnglishKeys } from './englishKeys';
import type { IndexKey } from './indexKey';
import { buildSimplifiedCharacters } from './simplifiedCharacters';
import { measureTranslationShares } from './translationShares';
import type { CompiledEntry } from '../dictionary/compiledDictionary';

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

const EMPTY_LEXICON = createLexicon([], []);

function formatAliasLines(aliases: Iterable<[string, string | string[]]>): string[] {
  return Array.from(aliases, (alias) => alias.flat().join('\t')).sort();
}

function buildAliasLines(entries: readonly CompiledEntry[]): Omit<IndexContent, 'entries'> {
  const senseWords = new Set(
    entries.flatMap(({ senses }) => parseEnglish(EMPTY_LEXICON, normalizeText(senses.join(' ')))),
  );
  const senseSpellings = buildAmericanSpellings(senseWords);
  const vocabulary = new Set([...senseWords].map((word) => senseSpellings.get(word) ?? word));
  const baseForms = buildBaseForms(vocabulary);
  return {
    standardFormLines: formatAliasLines([
      ...buildSimplifiedCharacters(entries),
      ...buildAmericanSpellings(new Set([...senseWords, ...baseForms.keys()])),
    ]),
    irregularFormLines: formatAliasLines(
      [...baseForms].filter(([form, bases]) => bases.join() !== removeRegularEnding(form)),
    ),
  };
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
  const aliasLines = buildAliasLines(rankedEntries);
  const lexicon = createLexicon(aliasLines.standardFormLines, aliasLines.irregularFormLines);
  const getTranslationShare = measureTranslationShares(entries, lexicon);
  const citationTones = collectCitationTones(rankedEntries);
  const indexedEntries = rankedRows.map(({ entry, rowIndex }, commonnessRank) => {
    const spellings = listSpellings(entry, lexicon, citationTones);
    const keys = [
      ...listChineseKeys(spellings),
      ...listEnglishKeys(entry, lexicon, getTranslationShare),
    ];
    const postings = createPostings(entry, commonnessRank, keys);
    return { rowIndex, matchText: formatMatchText(spellings), postings };
  });
  return { ...aliasLines, entries: indexedEntries };
}

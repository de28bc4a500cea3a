import type { Entry } from '@/src/features/dictionary/entry';
import { findChinese, parseChinese } from '@/src/features/search/findChinese';
import { findWordPostings } from '@/src/features/search/findEnglish';
import { createMatchPattern, formatMatchText } from '@/src/features/search/matchText';
import { normalizeText } from '@/src/features/search/normalizeText';
import { getContentWords, parseEnglish } from '@/src/features/search/parseEnglish';
import { getCommonnessRank } from '@/src/features/search/posting';
import type { SearchSource } from '@/src/features/search/searchEntries';
import type { SearchIndex } from '@/src/features/search/searchIndex';
import { MAX_QUERY_LENGTH, type SearchRow } from '@/src/features/search/searchOutcome';
import { extractHanzi, parseReading } from '@/src/pinyin/reading';
import { hasTone } from '@/src/pinyin/typedPinyin';

interface IndexedEntry {
  entry: Entry;
  matchText: string;
  commonnessRank: number;
}

/** The commonness rank of an entry that the pack lacks. No posting has it. */
const ABSENT_RANK = -1;

function indexPlaceholder(entry: Entry): IndexedEntry {
  const characters = extractHanzi(entry.hanzi);
  const syllables = parseReading(entry.reading).map(({ letters, tone }, index) => ({
    hanzi: characters[index] ?? '',
    letters,
    tones: [tone],
  }));
  return { entry, matchText: formatMatchText([syllables]), commonnessRank: ABSENT_RANK };
}

/** Locates `entryIds` in the search index. It decodes each entry, so reuse the result across queries. */
export function indexListEntries(
  { index, entries }: SearchSource,
  entryIds: readonly string[],
): IndexedEntry[] {
  const ranksByRow = new Uint32Array(entries.rowCount);
  index.rowIndexes.forEach((rowIndex, rank) => (ranksByRow[rowIndex] = rank));

  return entryIds.map((entryId) => {
    const entry = entries.findById(entryId);
    if (!entry) return indexPlaceholder(entries.findByIdOrPlaceholder(entryId));
    const commonnessRank = ranksByRow[entries.getRowIndex(entry)] ?? ABSENT_RANK;
    return { entry, matchText: index.matchTexts[commonnessRank] ?? '', commonnessRank };
  });
}

function collectRanks(...postingLists: Uint32Array[]): Set<number> {
  const ranks = new Set<number>();
  for (const postings of postingLists) {
    postings.forEach((posting) => ranks.add(getCommonnessRank(posting)));
  }
  return ranks;
}

/**
 * Returns a predicate on commonness ranks. The entry's senses must hold each of `words`, whole or as
 * a prefix, or their closed spelling: "e-mail" matches "email".
 */
function createEnglishPredicate(
  index: SearchIndex,
  words: readonly string[],
): (rank: number) => boolean {
  if (words.length === 0) return () => false;
  const compoundRanks = collectRanks(findWordPostings(index, words.join('')));
  const ranksByWord = words.map((word) =>
    collectRanks(findWordPostings(index, word), index.tables.words.findByPrefix(word)),
  );
  return (rank) => compoundRanks.has(rank) || ranksByWord.every((ranks) => ranks.has(rank));
}

/** Returns the matches of `query` in list order. Unlike `searchEntries`, it has no row limit. */
export function filterList(
  index: SearchIndex,
  indexedEntries: readonly IndexedEntry[],
  query: string,
): SearchRow[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const text = normalizeText(query);
  const symbols = parseChinese(index, text);
  const chinesePattern = symbols.length > 0 ? createMatchPattern(symbols, 'substring') : undefined;
  // A tone mark excludes English only if the query is a reading: lóng is one, café is not.
  const isTonedPinyin = symbols.some(hasTone) && findChinese(index, symbols).length > 0;
  const words = isTonedPinyin ? [] : getContentWords(parseEnglish(index, text));
  const matchesEnglish = createEnglishPredicate(index, words);

  const rows: SearchRow[] = [];
  for (const { entry, matchText, commonnessRank } of indexedEntries) {
    if (chinesePattern?.test(matchText)) {
      rows.push({ entry, matchText, term: { language: 'zh', symbols } });
    } else if (matchesEnglish(commonnessRank)) {
      rows.push({ entry, matchText, term: { language: 'en', words } });
    }
  }
  return rows;
}

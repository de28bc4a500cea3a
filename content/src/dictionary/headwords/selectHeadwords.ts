import { extractHanzi, isHanzi } from '@/src/pinyin/reading';
import { toPlainPinyin } from '@/src/pinyin/spelling';

import { correctReadings } from '../cedict/correctReadings';
import type { Cedict } from '../cedict/loadCedict';
import { GB2312_HANZI, hasOnlyStandardHanzi, isTraditional } from '../characterSets';
import { groupBy } from '../groupBy';
import { segmentText } from '../segmentText';
import { parseSentence } from '../sentence';
import type { WordLists } from './readWordLists';
import { type CandidateReading, type ReadingContext, selectReadings } from './selectReadings';
import { addWordSpacing } from './wordSpacing';
import { type ContentTables, getRowId, indexRowsById } from '../tables/loadTables';
import type { HeadwordRow, WordKey } from '../tables/rowSchemas';

/** The number of distinct headwords that keeps the full pack under 75 MB. */
const HEADWORD_BUDGET = 17_855;
const COMMONEST_WORD_COUNT = 2500;
const HSK_ADVANCED_LEVEL = 7;

/** In Zipf units: a word of the HSK band 7-9 is preferred to an equally frequent other word. */
const HSK_ADVANCED_BONUS = 0.4;

/** The frequency list leans to news, so a word gains this per doubling of its count in Tatoeba. */
const EVERYDAY_USE_BONUS = 0.4;

/** The frequency list predates words such as 扫码, so extra words get at least this frequency. */
const MIN_EXTRA_WORD_FREQUENCY = 3;

/** In Zipf units: an expression such as 什么时候 is about a tenth as frequent as its rarest word. */
const EXPRESSION_PENALTY = 1;
const MAX_EXPRESSION_FREQUENCY = 4.8;

function isSimplifiedWord(text: string): boolean {
  return Array.from(text).every((character) => isHanzi(character) && !isTraditional(character));
}

function listRequiredWords(tables: ContentTables, lists: WordLists, cedict: Cedict): string[] {
  const sentences = [
    ...tables.categories.flatMap(({ phrases }) => phrases),
    ...tables.examples,
    ...tables.supplementaryExamples,
  ];
  const tableWords = [...tables.freeWords, ...tables.reviews, ...sentences.flatMap(parseSentence)];
  const isDictionaryWord = (hanzi: string) => cedict.has(hanzi) && isSimplifiedWord(hanzi);
  return [
    ...GB2312_HANZI,
    ...lists.recordedWords,
    ...[...lists.hskWords]
      .filter(([, { hsk2, hsk3 }]) => hsk2 !== undefined || hsk3 !== HSK_ADVANCED_LEVEL)
      .map(([hanzi]) => hanzi),
    ...[...lists.frequencies.keys()].filter(isDictionaryWord).slice(0, COMMONEST_WORD_COUNT),
    ...tableWords.map((word) => word.hanzi),
    // A phrase that is also a dictionary word gets that word's senses.
    ...sentences.map((row) => extractHanzi(row.hanzi).join('')),
  ].filter(isDictionaryWord);
}

function createFrequencyLookup(lists: WordLists, cedict: Cedict) {
  return (hanzi: string) => (cedict.has(hanzi) ? (lists.frequencies.get(hanzi) ?? 0) : undefined);
}

/** The frequency list holds single words, so the frequency of a spaced expression is estimated. */
function estimateFrequency({ hanzi, reading }: WordKey, lists: WordLists): number {
  const getFrequency = (word: string) => lists.frequencies.get(word);
  const listedFrequency = getFrequency(hanzi);
  if (listedFrequency !== undefined || !reading.includes(' ')) return listedFrequency ?? 0;
  const words = segmentText(hanzi, getFrequency) ?? [hanzi];
  const estimate = Math.min(...words.map((word) => getFrequency(word) ?? 0)) - EXPRESSION_PENALTY;
  return Number(Math.min(estimate, MAX_EXPRESSION_FREQUENCY).toFixed(2));
}

/** Adds the commonest everyday words to `words` until it reaches the budget. */
function fillBudget(words: Set<string>, lists: WordLists, context: ReadingContext): void {
  const getFrequency = createFrequencyLookup(lists, context.cedict);
  const everydayUses = groupBy(
    lists.everydayClauses.flatMap((clause) => segmentText(clause, getFrequency) ?? []),
    (hanzi) => hanzi,
  );
  const getPriority = (hanzi: string) =>
    (lists.frequencies.get(hanzi) ?? 0) +
    EVERYDAY_USE_BONUS * Math.log2(1 + (everydayUses.get(hanzi)?.length ?? 0)) +
    (lists.hskWords.has(hanzi) ? HSK_ADVANCED_BONUS : 0);
  const candidates = [...lists.frequencies.keys()]
    .filter(
      (hanzi) =>
        context.cedict.has(hanzi) && isSimplifiedWord(hanzi) && hasOnlyStandardHanzi(hanzi),
    )
    .sort((first, second) => getPriority(second) - getPriority(first));
  for (const hanzi of candidates) {
    if (words.size >= HEADWORD_BUDGET) return;
    const sense = selectReadings(hanzi, context)[0]?.leadingSense;
    const isPlaceName =
      sense?.kind === 'name' && /^[A-Z]\w+( [A-Z]\w+)?($|, capital of)/.test(sense.text);
    if (sense?.kind === 'everyday' || isPlaceName) words.add(hanzi);
  }
}

/**
 * Returns the rows of headwords.tsv, sorted by characters with the main reading first. Its current
 * rows are kept, because users' lists and cards refer to them.
 */
export function selectHeadwords(
  tables: ContentTables,
  lists: WordLists,
  sourceCedict: Cedict,
): HeadwordRow[] {
  const cedict = correctReadings(sourceCedict, tables.readingCorrections);
  const definedWords = [
    ...tables.extraWords,
    ...tables.supplementaryWords,
    ...tables.publisherWords,
  ];
  const context: ReadingContext = {
    cedict,
    lists,
    sharesById: new Map(tables.readingShares.map((row) => [getRowId(row), row.share])),
    requiredIds: new Set(
      [...tables.headwords, ...tables.reviews, ...tables.freeWords].map(getRowId),
    ),
  };
  const definedWordsByHanzi = groupBy(definedWords, (word) => word.hanzi);
  const requiredWords = [
    ...listRequiredWords(tables, lists, cedict),
    ...definedWordsByHanzi.keys(),
    ...tables.headwords.map((row) => row.hanzi),
  ];
  const words = new Set([...requiredWords, ...requiredWords.join('')]);
  fillBudget(words, lists, context);

  const spacings = indexRowsById('word-spacing.tsv', tables.wordSpacings);
  const hskReadings = groupBy(tables.hskReadings, (row) => row.hanzi);
  const extraWords = new Set(tables.extraWords.map((word) => word.hanzi));
  const getFrequency = createFrequencyLookup(lists, cedict);

  const phrases = tables.categories.flatMap((category) => category.phrases);
  const statedRows = groupBy([...definedWords, ...phrases], (row) =>
    extractHanzi(row.hanzi).join(''),
  );

  // A reading in a word or phrase table replaces those of CC-CEDICT that differ only in tones.
  const isReplaced = (hanzi: string, { id, reading }: CandidateReading) =>
    hanzi.length > 1 &&
    !context.requiredIds.has(id) &&
    (statedRows.get(hanzi) ?? []).some(
      (row) => getRowId(row) !== id && toPlainPinyin(row.reading) === toPlainPinyin(reading),
    );

  const listReadings = (hanzi: string): WordKey[] => {
    const tableRows = definedWordsByHanzi.get(hanzi) ?? [];
    const cedictReadings = selectReadings(hanzi, context)
      .filter((candidate) => !isReplaced(hanzi, candidate))
      .map(({ id, reading, leadingSense }) => ({
        hanzi,
        reading:
          spacings.get(id)?.reading ??
          addWordSpacing({ hanzi, reading }, leadingSense, getFrequency),
      }));
    return [
      ...new Map([...cedictReadings, ...tableRows].map((row) => [getRowId(row), row])).values(),
    ];
  };

  return [...words].sort().flatMap((hanzi) =>
    listReadings(hanzi).map((word, index): HeadwordRow => {
      // The HSK list has no readings. Its data belongs to the main one, unless a table says otherwise.
      const hskWord = index === 0 ? lists.hskWords.get(hanzi) : undefined;
      const levels = hskReadings.has(hanzi)
        ? hskReadings.get(hanzi)?.find((row) => getRowId(row) === getRowId(word))
        : hskWord;
      const minFrequency = extraWords.has(hanzi) ? MIN_EXTRA_WORD_FREQUENCY : 0;
      return {
        hanzi,
        reading: word.reading,
        hsk2: levels?.hsk2,
        hsk3: levels?.hsk3,
        source_pos: hskWord?.tags ?? [],
        frequency: Math.max(estimateFrequency(word, lists), minFrequency),
      };
    }),
  );
}

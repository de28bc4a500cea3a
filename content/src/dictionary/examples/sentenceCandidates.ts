import type { Example } from '@/src/features/dictionary/entryDetails';

import { isProperName } from '../cedict/loadCedict';
import type { CompiledEntry } from '../compiledDictionary';
import { groupBy } from '../groupBy';
import { annotateSentence } from './annotateSentence';
import { isSuitableSentence } from './isSuitableSentence';
import type { SentencePair } from './readTatoeba';
import { extractSenseStems, extractStems } from '../senses/glosses';
import { formatSentence, type SentenceWord } from '../sentence';
import type { SentenceLexicon } from './sentenceLexicon';
import { getRowId } from '../tables/loadTables';

export interface CandidateSentence {
  sentenceId: string;
  example: Example;
  englishStems: ReadonlySet<string>;
  /** Lower is better. */
  cost: number;
}

const MAX_CANDIDATE_COUNT = 7;
const IDEAL_CHARACTER_COUNT = 8;
const COMMON_WORD_FREQUENCY = 4.5;
const MAX_SIMILARITY = 0.5;

const COSTS = {
  perCharacterFromIdeal: 0.25,
  /** Tom, Mary and other names that are not everyday vocabulary. */
  personalName: 3,
  otherSenseTranslated: 2,
  noSenseTranslated: 4,
};

function computeCost(words: readonly SentenceWord[], lexicon: SentenceLexicon): number {
  const characterCount = words.reduce((count, word) => count + word.hanzi.length, 0);
  const wordCosts = words.map(({ hanzi, reading }) => {
    const word = lexicon(hanzi);
    const isPersonalName = /汤姆|玛丽/.test(hanzi) || (isProperName(reading) && !word?.isEntry);
    if (isPersonalName) return COSTS.personalName;
    return Math.max(0, COMMON_WORD_FREQUENCY - (word?.frequency ?? COMMON_WORD_FREQUENCY));
  });
  const lengthCost = Math.abs(characterCount - IDEAL_CHARACTER_COUNT) * COSTS.perCharacterFromIdeal;
  return wordCosts.reduce((sum, cost) => sum + cost, lengthCost);
}

/** Returns the usable sentences by the `getRowId` of each word that they contain. */
export function indexSentences(
  pairs: readonly SentencePair[],
  lexicon: SentenceLexicon,
): Map<string, CandidateSentence[]> {
  // A few thousand words make up all sentences, so each id is derived once.
  const idsByWord = new Map<string, string>();
  const getWordId = (word: SentenceWord) => {
    const key = word.hanzi + word.reading;
    const id = idsByWord.get(key) ?? getRowId(word);
    idsByWord.set(key, id);
    return id;
  };
  const occurrences = pairs.filter(isSuitableSentence).flatMap((pair) => {
    const words = annotateSentence(pair, lexicon);
    if (!words) return [];
    const example = { ...formatSentence(words), english: pair.english, credit: pair.credit };
    const englishStems = new Set(extractStems(pair.english));
    const cost = computeCost(words, lexicon);
    return Array.from(new Set(words.map(getWordId)), (id) => ({
      id,
      sentenceId: pair.id,
      example,
      englishStems,
      cost,
    }));
  });
  return groupBy(occurrences, (occurrence) => occurrence.id);
}

/** The share of the smaller set that is also in the larger one. */
function computeOverlap(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  const sharedCount = [...first].filter((item) => second.has(item)).length;
  return sharedCount / Math.max(1, Math.min(first.size, second.size));
}

function areNearDuplicates(first: Example, second: Example, headword: string): boolean {
  const getOtherCharacters = ({ hanzi }: Example) =>
    new Set(hanzi.replace(headword, '').slice(0, -1));
  return (
    first.english === second.english ||
    first.hanzi === second.hanzi ||
    computeOverlap(getOtherCharacters(first), getOtherCharacters(second)) > MAX_SIMILARITY
  );
}

/** Returns the best dissimilar candidates, preferring those that show the first sense. */
export function rankSentences(
  entry: CompiledEntry,
  candidates: readonly CandidateSentence[],
): CandidateSentence[] {
  const firstSenseStems = extractSenseStems([entry.senses[0]]);
  const senseStems = extractSenseStems(entry.senses);
  const getCost = ({ cost, englishStems }: CandidateSentence) => {
    if (firstSenseStems.some((stem) => englishStems.has(stem))) return cost;
    if (senseStems.some((stem) => englishStems.has(stem))) return cost + COSTS.otherSenseTranslated;
    return cost + COSTS.noSenseTranslated;
  };

  const bestCandidates: CandidateSentence[] = [];
  for (const candidate of candidates.toSorted(
    (first, second) => getCost(first) - getCost(second),
  )) {
    if (bestCandidates.length === MAX_CANDIDATE_COUNT) break;
    const isDuplicate = bestCandidates.some(({ example }) =>
      areNearDuplicates(candidate.example, example, entry.hanzi),
    );
    if (!isDuplicate) bestCandidates.push(candidate);
  }
  return bestCandidates;
}

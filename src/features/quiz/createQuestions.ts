import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import type { EntryTable } from '@/src/features/dictionary/entryTable';
import { iterateShuffled, type Random, shuffleItems } from '@/src/features/study/shuffle';

import { areConfusable } from './fairness';
import type { QuestionType } from './quizOptions';

const CHOICE_COUNT = 4;
/** Wrong choices are the closest matches within a random batch of this size. */
const CANDIDATE_BATCH_SIZE = 24;

export interface Question {
  answer: UnlockedEntry;
  /** The answer and three wrong choices, in display order. */
  choices: UnlockedEntry[];
}

interface QuestionContext {
  entries: EntryTable;
  questionType: QuestionType;
  random: Random;
}

function* iterateEntries(entryIds: readonly string[], { entries, random }: QuestionContext) {
  for (const entryId of iterateShuffled(entryIds, random)) {
    const entry = entries.findUnlockedById(entryId);
    if (entry) yield entry;
  }
}

/** A choice of another length or part of speech can be ruled out without knowing the word. */
function measureDissimilarity(answer: UnlockedEntry, candidate: UnlockedEntry): number {
  const hasSamePos = answer.pos.split(',')[0] === candidate.pos.split(',')[0];
  return Math.abs(answer.hanzi.length - candidate.hanzi.length) + (hasSamePos ? 0 : 2);
}

/** Yields the entries of the answer's kind, the most similar of each batch first. */
function* iterateCandidates(
  answer: UnlockedEntry,
  entryIds: readonly string[],
  context: QuestionContext,
) {
  const batch: UnlockedEntry[] = [];
  const drainBatch = () =>
    batch
      .splice(0)
      .sort(
        (first, second) =>
          measureDissimilarity(answer, first) - measureDissimilarity(answer, second),
      );

  for (const entry of iterateEntries(entryIds, context)) {
    if (entry.isPhrase === answer.isPhrase) batch.push(entry);
    if (batch.length === CANDIDATE_BATCH_SIZE) yield* drainBatch();
  }
  yield* drainBatch();
}

/** Takes choices from each pool in turn until there are enough. */
function selectChoices(
  answer: UnlockedEntry,
  pools: (readonly string[])[],
  context: QuestionContext,
): UnlockedEntry[] {
  const choices = [answer];
  for (const pool of pools) {
    for (const candidate of iterateCandidates(answer, pool, context)) {
      if (choices.some((choice) => areConfusable(choice, candidate, context.questionType)))
        continue;
      choices.push(candidate);
      if (choices.length === CHOICE_COUNT) return choices;
    }
  }
  return choices;
}

/** Returns at most `questionCount` questions, each about a different entry of the source. */
export function createQuestions(
  sourceIds: readonly string[],
  questionCount: number,
  context: QuestionContext,
): Question[] {
  const unlockedIds = [...context.entries.getUnlockedIds()];
  const pools = sourceIds.length < CHOICE_COUNT ? [unlockedIds] : [sourceIds, unlockedIds];
  const questions: Question[] = [];
  for (const answer of iterateEntries(sourceIds, context)) {
    if (questions.length === questionCount) break;
    questions.push({
      answer,
      choices: shuffleItems(selectChoices(answer, pools, context), context.random),
    });
  }
  return questions;
}

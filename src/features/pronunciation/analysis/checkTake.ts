import type { Task } from '@/src/device/task';

import { extractCountFeatures } from './countFeatures';
import { predictProbabilities } from './network';
import type { SegmentedTake } from './segmentedTake';
import { alignSyllableCounts } from './segmentSyllables';
import { extractSpeechFeatures } from './speechFeatures';
import { getEntryLength, type ToneModel } from './toneModel';
import { MAX_JUDGED_SYLLABLES } from './verdict';

/**
 * A `probable` take is judged unless a tone differs (see `decideVerdicts`). A `doubtful` take
 * is drawn but not judged, and the learner is told of no problem.
 */
export type TakeCheck = 'certain' | 'probable' | 'doubtful' | 'syllableCount' | 'nonSpeech';

/** The lowest probability of each `TakeCheck`. A take below `doubtful` is refused. */
const COUNT_THRESHOLDS = {
  // High, because an extra syllable can merge with its neighbour inside a word.
  longer: { doubtful: 0.55, probable: 0.7, certain: 0.97 },
  oneSyllable: { doubtful: 0.4, probable: 0.55, certain: 0.95 },
  // Low, because a third tone with a glottal break resembles two syllables.
  loneThirdTone: { doubtful: 0.1, probable: 0.2, certain: 0.8 },
};
const SPEECH_THRESHOLDS = { doubtful: 0.4, probable: 0.6, certain: 0.9 };

interface TakeEvidence {
  kind: keyof typeof COUNT_THRESHOLDS;
  /** The probability that the take has the entry's number of syllables. */
  countProbability: number;
  speechProbability: number;
}

/** Fluent phrases run syllables together and get no verdicts, so only a gross error counts. */
const MIN_PHRASE_COUNT_RATIO = 0.55;
const MAX_PHRASE_COUNT_RATIO = 1.4;

function* hasWrongPhraseLength({ phoneScores, spellings }: SegmentedTake): Task<boolean> {
  const maxCount = Math.ceil(spellings.length * MAX_PHRASE_COUNT_RATIO);
  const { countScores } = yield* alignSyllableCounts(phoneScores, maxCount + 1);
  const heardCount = countScores.indexOf(Math.max(...countScores));
  return heardCount > maxCount || heardCount < spellings.length * MIN_PHRASE_COUNT_RATIO;
}

function decideTakeCheck({ kind, countProbability, speechProbability }: TakeEvidence): TakeCheck {
  const countThresholds = COUNT_THRESHOLDS[kind];
  if (speechProbability < SPEECH_THRESHOLDS.doubtful) return 'nonSpeech';
  if (countProbability < countThresholds.doubtful) return 'syllableCount';
  const meetsThresholds = (check: 'certain' | 'probable') =>
    countProbability >= countThresholds[check] && speechProbability >= SPEECH_THRESHOLDS[check];
  if (meetsThresholds('certain')) return 'certain';
  return meetsThresholds('probable') ? 'probable' : 'doubtful';
}

/**
 * Checks that `take` is speech with the entry's number of syllables. `toneProbabilities` are those
 * that the tone network gives each syllable.
 */
export function* checkTake(
  take: SegmentedTake,
  toneProbabilities: readonly (number[] | null)[],
  { countNetwork, speechNetwork }: Pick<ToneModel, 'countNetwork' | 'speechNetwork'>,
): Task<TakeCheck> {
  // Both networks are fitted only on entries that get verdicts.
  if (take.spellings.length > MAX_JUDGED_SYLLABLES) {
    return (yield* hasWrongPhraseLength(take)) ? 'syllableCount' : 'certain';
  }
  const countFeatures = yield* extractCountFeatures(take);
  const [countProbability = 0] = predictProbabilities(countNetwork, countFeatures);
  yield;
  const [speechProbability = 0] = predictProbabilities(speechNetwork, extractSpeechFeatures(take));
  const [, , thirdToneProbability = 0] = toneProbabilities[0] ?? [];
  const isLoneThirdTone = take.spellings.length === 1 && thirdToneProbability > 0.5;
  const kind = isLoneThirdTone ? 'loneThirdTone' : getEntryLength(take.spellings.length);
  return decideTakeCheck({ kind, countProbability, speechProbability });
}

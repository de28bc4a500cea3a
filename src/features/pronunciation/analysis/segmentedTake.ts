import type { Task } from '@/src/device/task';

import { mergeVowelPositions, type PhoneScores } from './classifyPhones';
import type { Frames } from './measureFrames';
import { segmentSyllables, type Segmentation } from './segmentSyllables';
import { clamp } from '../signal/statistics';

export interface SegmentedTake {
  frames: Frames;
  phoneScores: PhoneScores;
  spellings: readonly string[];
  segmentation: Segmentation;
  /** The log probability of the sounds of `spellings` in order, wherever the syllables divide. */
  soundScore: number;
}

/** Compresses a log probability to about the unit range that a network trains well on. */
export function scaleScore(logProbability: number): number {
  return Math.asinh(clamp(logProbability, -150, 150) / 6);
}

export function* segmentTake(
  frames: Frames,
  phoneScores: PhoneScores,
  spellings: readonly string[],
): Task<SegmentedTake> {
  const segmentation = yield* segmentSyllables(phoneScores, spellings);
  const { score: soundScore } = yield* segmentSyllables(
    mergeVowelPositions(phoneScores),
    spellings,
  );
  return { frames, phoneScores, spellings, segmentation, soundScore };
}

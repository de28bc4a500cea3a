import type { Task } from '@/src/device/task';

import type { Frames } from './measureFrames';
import { predictProbabilities, type Network } from './network';
import { PHONE_CLASSES, PHONE_GROUPS, type PhoneClass, type PhoneGroup } from './phoneClasses';
import { getFrameStride } from './units';

/** For each phone class and group, its log probability in each frame. */
export type PhoneScores = Record<PhoneClass | PhoneGroup, Float32Array>;

/** Levels are floored, so that a studio and a quiet room look alike. */
const LEVEL_FLOOR_DB = -40;
const BAND_FLOOR_DB = -50;
/** Nearby frames contribute every feature, distant frames only the first few. */
const NEAR_OFFSETS = [-8, -4, -2, 0, 2, 4, 8];
const FAR_OFFSETS = [-22, -13, 13, 22];
const FAR_FEATURE_COUNT = 3;
/** A learner's consonants and vowels may be wrong, so any sound of the right group counts a little. */
const GROUP_SHARE = 0.08;
const MIN_PROBABILITY = 1e-4;

/** Describes each frame on its own. Pitch is left out, so a wrong tone cannot move a boundary. */
export function describeFrames({ pitch, levels, bandLevels }: Frames): number[][] {
  const scaleLevel = (level: number) => 2 * Math.max(0, 1 - level / LEVEL_FLOOR_DB);
  return Array.from(levels, (level, frame) => {
    // Fades the other features to 0 at the floor, the value that frames outside the audio have.
    const audibility = Math.min(1, scaleLevel(level) * 1.5);
    const spectrum = bandLevels.map(
      (band) => (audibility * (Math.max(band[frame]!, BAND_FLOOR_DB) - level + 14)) / 7,
    );
    const clarity = audibility * (3 * pitch.clarity[frame]! - 1.5);
    return [scaleLevel(level), scaleLevel(pitch.levels[frame]!), clarity, ...spectrum];
  });
}

export function extractPhoneFeatures(descriptions: number[][], frame: number): number[] {
  const features: number[] = [];
  const appendFrame = (offset: number, featureCount: number) => {
    const description = descriptions[frame + offset];
    for (let index = 0; index < featureCount; index++) features.push(description?.[index] ?? 0);
  };
  for (const offset of NEAR_OFFSETS) appendFrame(offset, descriptions[frame]!.length);
  for (const offset of FAR_OFFSETS) appendFrame(offset, FAR_FEATURE_COUNT);
  return features;
}

/** Runs `network` on one frame in every `stride`. */
export function* classifyPhones(
  frames: Frames,
  network: Network,
  stride = getFrameStride(frames.levels.length),
): Task<PhoneScores> {
  const descriptions = describeFrames(frames);
  const predictions: number[][] = [];
  for (let frame = 0; frame < descriptions.length; frame += stride) {
    yield;
    predictions.push(predictProbabilities(network, extractPhoneFeatures(descriptions, frame)));
  }

  const toFrameScores = (probabilities: number[]) =>
    frames.levels.map((_, frame) =>
      Math.log(MIN_PROBABILITY + probabilities[Math.floor(frame / stride)]!),
    );
  const scores: Record<string, Float32Array> = {};
  for (const [group, phones] of Object.entries(PHONE_GROUPS)) {
    yield;
    const outputIndices = phones.map((phone) => PHONE_CLASSES.indexOf(phone));
    const groupProbabilities = predictions.map((outputs) =>
      outputIndices.reduce((sum, outputIndex) => sum + outputs[outputIndex]!, 0),
    );
    scores[group] = toFrameScores(groupProbabilities);
    for (const outputIndex of outputIndices) {
      scores[PHONE_CLASSES[outputIndex]!] = toFrameScores(
        predictions.map(
          (outputs, index) =>
            (1 - GROUP_SHARE) * outputs[outputIndex]! + GROUP_SHARE * groupProbabilities[index]!,
        ),
      );
    }
  }
  return scores as PhoneScores;
}

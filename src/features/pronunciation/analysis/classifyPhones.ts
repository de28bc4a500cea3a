import type { Task } from '@/src/device/task';

import { predictSequence, type Sequence } from './convolutionalNetwork';
import type { Frames } from './measureFrames';
import type { Network } from './network';
import {
  PHONE_CLASSES,
  PHONE_INDICES_BY_GROUP,
  VOWELS,
  type PhoneClass,
  type PhoneGroup,
} from './phoneClasses';
import { isVoiced } from './trackPitch';
import { FRAMES_PER_STEP, getStepCount } from './units';
import { computeMedian } from '../signal/statistics';

/** For each phone class and group, its log probability in each step. */
export type PhoneScores = Record<PhoneClass | PhoneGroup, number[]>;

/** Levels are floored, so that a studio and a quiet room look alike. */
const LEVEL_FLOOR_DB = -42;
/** Bands are floored this far below the step's highest band. */
const BAND_RANGE_DB = 40;
/** A learner's consonants and vowels may be wrong, so any sound of the right group counts a little. */
const GROUP_SHARE = 0.08;
const MIN_PROBABILITY = 1e-5;

const scaleLevel = (level: number) => 2 * Math.max(0, 1 - level / LEVEL_FLOOR_DB);
/** Gives 0 for NaN, which is the interval to or from an unvoiced frame. */
const scaleInterval = (semitones: number) => 1.5 * Math.tanh(semitones) || 0;

/** Returns the RMS change in the spectrum's shape across `step`, in dB. It peaks at boundaries. */
function measureSpectralChange(bandLevels: Float32Array[], step: number): number {
  const previousStep = Math.max(0, step - 1);
  const nextStep = Math.min(bandLevels[0]!.length - 1, step + 1);
  let sum = 0;
  let squareSum = 0;
  for (let band = 0; band < bandLevels.length; band++) {
    const change = bandLevels[band]![nextStep]! - bandLevels[band]![previousStep]!;
    sum += change;
    squareSum += change * change;
  }
  return Math.sqrt(Math.max(0, squareSum / bandLevels.length - (sum / bandLevels.length) ** 2));
}

/** Returns the phone network's input for each step. It holds no absolute pitch or loudness. */
export function extractPhoneFeatures({ pitch, levels, bandLevels }: Frames): Sequence {
  const { semitones, clarity } = pitch;
  const medianPitch = computeMedian(semitones.filter(isVoiced));
  return Array.from({ length: getStepCount(levels.length) }, (_, step) => {
    const frame = step * FRAMES_PER_STEP;
    const envelope = bandLevels.map((band) => band[step]!);
    const envelopePeak = Math.max(...envelope);
    // Fades features to 0 at the level floor, the value that steps outside the audio have.
    const audibility = Math.min(1, 1.5 * scaleLevel(Math.max(levels[frame]!, levels[frame + 1]!)));
    const previousPitch = semitones[Math.max(0, frame - FRAMES_PER_STEP)]!;
    const features = [
      scaleLevel(envelopePeak),
      scaleLevel(levels[frame]!),
      scaleLevel(levels[frame + 1]!),
      scaleLevel((pitch.levels[frame]! + pitch.levels[frame + 1]!) / 2),
      audibility * 1.5 * (clarity[frame]! + clarity[frame + 1]! - 1),
      audibility * Math.log(0.1 + measureSpectralChange(bandLevels, step) / 3),
      scaleInterval((semitones[frame]! - previousPitch) / 1.2),
      scaleInterval((semitones[frame]! - medianPitch) / 6),
    ];
    for (let band = 0; band < envelope.length; band++) {
      const depth = Math.min(1, (envelopePeak - envelope[band]!) / BAND_RANGE_DB);
      features.push(audibility * (1.5 - 4 * depth));
    }
    return features;
  });
}

/** Converts the phone network's output to the scores that alignment adds up. */
export function computePhoneScores(probabilities: Sequence): PhoneScores {
  const toScore = (probability: number) => Math.log(MIN_PROBABILITY + probability);
  const scores: Record<string, number[]> = {};
  for (const [group, phoneIndices] of PHONE_INDICES_BY_GROUP) {
    const groupProbabilities = probabilities.map((outputs) =>
      phoneIndices.reduce((sum, phoneIndex) => sum + outputs[phoneIndex]!, 0),
    );
    scores[group] = groupProbabilities.map(toScore);
    for (const phoneIndex of phoneIndices) {
      scores[PHONE_CLASSES[phoneIndex]!] = probabilities.map((outputs, step) =>
        toScore((1 - GROUP_SHARE) * outputs[phoneIndex]! + GROUP_SHARE * groupProbabilities[step]!),
      );
    }
  }
  return scores as PhoneScores;
}

/** Gives each vowel one score, in whichever third of a final the network heard it. */
export function mergeVowelPositions(scores: PhoneScores): PhoneScores {
  const merged = { ...scores };
  for (const vowel of VOWELS) {
    const phones = [`head-${vowel}`, `nucleus-${vowel}`, `tail-${vowel}`] as const;
    const [head = [], nucleus = [], tail = []] = phones.map((phone) => scores[phone]);
    const vowelScores = head.map((score, step) => Math.max(score, nucleus[step]!, tail[step]!));
    for (const phone of phones) merged[phone] = vowelScores;
  }
  return merged;
}

export function* classifyPhones(frames: Frames, network: Network): Task<PhoneScores> {
  const probabilities = yield* predictSequence(network, extractPhoneFeatures(frames));
  yield;
  return computePhoneScores(probabilities);
}

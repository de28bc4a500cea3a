import type { Task } from '@/src/device/task';

import { getSyllablePhones, isSonorant } from './phoneClasses';
import { scaleScore, type SegmentedTake } from './segmentedTake';
import { alignSyllableCounts, scoreExtraSyllable } from './segmentSyllables';
import type { FrameSpan } from './syllablePitch';
import { isVoiced } from './trackPitch';
import { decibelsToGain } from '../signal/measureLevels';
import { clamp, computeSum, interpolateAt } from '../signal/statistics';

/** The count network's outputs, in order. */
export const COUNT_CLASSES = ['correct', 'tooFew', 'tooMany'] as const;

const PITCH_POSITIONS = [0.05, 0.35, 0.65, 0.95];
const SYLLABLE_PARTS = ['head', 'nucleus', 'tail'] as const;
/** 100 ms, the length of a short syllable. */
const MISFIT_STEPS = 4;
const LEVEL_FLOOR_DB = -40;

const getLength = ({ start, end }: FrameSpan) => end - start;
const scaleLength = (frameCount: number) => Math.log2(clamp(frameCount, 4, 48) / 16);

/** The fall in level between the peaks on either side of the deepest dip in `levels`, in dB. */
function measureDeepestDip(levels: Float32Array): number {
  const peakFrame = levels.indexOf(Math.max(...levels));
  let deepestDip = 0;
  for (const slope of [levels.slice(0, peakFrame), levels.slice(peakFrame).reverse()]) {
    let outerPeak = -Infinity;
    for (const level of slope) {
      outerPeak = Math.max(outerPeak, level);
      deepestDip = Math.max(deepestDip, outerPeak - level);
    }
  }
  return deepestDip;
}

/** Sums the rises of a probability, which counts how often its sound begins. */
function countOnsets(scores: number[]): number {
  const probabilities = [0, ...scores.map(Math.exp)];
  return computeSum(
    scores.map((_, step) => Math.max(0, probabilities[step + 1]! - probabilities[step]!)),
  );
}

/** A syllable that the spelling lacks fits it badly for a moment, or is left over as a pause. */
function describeUnexplainedSound({ frames, segmentation }: SegmentedTake): number[] {
  const { stepScores, finals } = segmentation;
  const windowScores = stepScores.map((_, step) =>
    computeSum(stepScores.slice(step, step + MISFIT_STEPS)),
  );
  const gaps = [0, ...finals.map(({ end }) => end)].map((start, index) => {
    const levels = frames.levels
      .subarray(start, finals[index]?.start)
      .filter((_, frame) => isVoiced(frames.pitch.semitones[start + frame]!));
    return Math.log1p(computeSum(levels.map(decibelsToGain)));
  });
  return [
    scaleScore(Math.min(...windowScores)) + 1,
    gaps[0]!,
    Math.max(0, ...gaps.slice(1, -1)),
    gaps.at(-1)!,
  ];
}

/** A final that is squeezed, quiet or broken in two suggests a missing or an extra syllable. */
function describeFinal({ frames }: SegmentedTake, span: FrameSpan): number[] {
  const levels = frames.levels.subarray(span.start, span.end);
  const pitches = frames.pitch.semitones.subarray(span.start, span.end).filter(isVoiced);
  // A third tone may break in two at its lowest point and still be one syllable.
  const points = PITCH_POSITIONS.map((position) =>
    pitches.length > 0 ? interpolateAt(pitches, position) : 0,
  );
  return [
    scaleLength(levels.length),
    Math.max(LEVEL_FLOOR_DB, ...levels) / 10,
    Math.min(30, measureDeepestDip(levels)) / 10,
    2 - (2 * pitches.length) / levels.length,
    ...points.slice(1).map((pitch, index) => Math.tanh((pitch - points[index]!) / 3)),
  ];
}

export function* extractCountFeatures(take: SegmentedTake): Task<number[]> {
  const { phoneScores, spellings, segmentation } = take;
  const count = spellings.length;
  const { countScores } = yield* alignSyllableCounts(phoneScores, count + 1);
  const expectedScore = countScores[count]!;
  const spellingScore = segmentation.score - expectedScore;
  const extraScores = [
    yield* scoreExtraSyllable(phoneScores, spellings, 'before'),
    yield* scoreExtraSyllable(phoneScores, spellings, 'after'),
  ];
  const finals = [...segmentation.finals].sort((a, b) => getLength(a) - getLength(b));
  const [firstInitial, ...medialInitials] = spellings.map(
    (letters) => getSyllablePhones(letters).initial,
  );
  return [
    scaleScore(countScores[count + 1]! - expectedScore),
    scaleScore(Math.max(...countScores.slice(0, count)) - expectedScore),
    scaleScore(spellingScore),
    scaleScore((10 * spellingScore) / computeSum(finals.map(getLength))),
    scaleScore(take.soundScore - expectedScore),
    scaleScore(take.soundScore / count) + 1,
    ...extraScores.map((score) => scaleScore(score - segmentation.score)),
    ...SYLLABLE_PARTS.map((part) => 2 * Math.tanh(countOnsets(phoneScores[part]) - count)),
    ...describeUnexplainedSound(take),
    ...describeFinal(take, finals[0]!),
    ...describeFinal(take, finals[count - 1]!),
    scaleLength(Math.max(...segmentation.initials.map(getLength))),
    Number(count === 1),
    count / 2 - 1,
    Number(firstInitial === null),
    Number(isSonorant(firstInitial)),
    medialInitials.filter((initial) => initial === null).length,
    medialInitials.filter(isSonorant).length,
    medialInitials.filter(
      (initial, index) => initial && getLength(segmentation.initials[index + 1]!) < 2,
    ).length,
  ];
}

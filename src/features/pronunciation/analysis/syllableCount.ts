import type { Task } from '@/src/device/task';

import { predictProbabilities, type Network } from './network';
import { getSyllablePhones } from './phoneClasses';
import { scaleScore, type SegmentedTake } from './segmentedTake';
import { alignSyllableCounts } from './segmentSyllables';
import type { FrameSpan } from './syllablePitch';
import { getEntryLength } from './toneModel';
import { isVoiced } from './trackPitch';
import { MAX_JUDGED_SYLLABLES } from './verdict';
import { clamp, computeSum, interpolateAt } from '../signal/statistics';

/** The count network's outputs, in order. */
export const COUNT_CLASSES = ['correct', 'tooFew', 'tooMany'] as const;

/** A `doubtful` take is drawn but not judged, and the learner is told of no problem. */
type CountCheck = 'correct' | 'doubtful' | 'wrong';

/** A count is wrong below the probability `refusal`, and correct only from `verdict` up. */
const COUNT_THRESHOLDS = {
  // High, because an extra syllable can merge with its neighbour inside a word.
  longer: { refusal: 0.8, verdict: 0.8 },
  // A high voice's long final n or i often raises doubt about a count that is right.
  oneSyllable: { refusal: 0.5, verdict: 0.8 },
  // Low, because a third tone with a glottal break resembles two syllables.
  loneThirdTone: { refusal: 0.25, verdict: 0.25 },
};
const PITCH_POSITIONS = [0.05, 0.35, 0.65, 0.95];
/** Fluent phrases run syllables together and get no verdicts, so only a gross error counts. */
const MIN_PHRASE_COUNT_RATIO = 0.55;
const MAX_PHRASE_COUNT_RATIO = 1.4;

const getLength = ({ start, end }: FrameSpan) => end - start;
const scaleLength = (frameCount: number) => Math.log2(clamp(frameCount, 4, 48) / 16);

/** The fall in level between the peaks on either side of the deepest dip in `levels`, in dB. */
function measureDeepestDip(levels: Float32Array): number {
  const dips = levels.map((level, frame) => {
    const peakBefore = Math.max(...levels.subarray(0, frame + 1));
    return Math.min(peakBefore, Math.max(...levels.subarray(frame))) - level;
  });
  return Math.max(...dips);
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
    Math.max(-40, ...levels) / 10,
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
  const finals = [...segmentation.finals].sort((a, b) => getLength(a) - getLength(b));
  const medialInitials = spellings.slice(1).map((letters) => getSyllablePhones(letters).initial);
  return [
    scaleScore(countScores[count + 1]! - expectedScore),
    scaleScore(Math.max(...countScores.slice(0, count)) - expectedScore),
    scaleScore(spellingScore),
    scaleScore((10 * spellingScore) / computeSum(finals.map(getLength))),
    scaleScore(take.soundScore - expectedScore),
    scaleScore(take.soundScore / count) + 1,
    ...describeFinal(take, finals[0]!),
    ...describeFinal(take, finals[count - 1]!),
    scaleLength(Math.max(...segmentation.initials.map(getLength))),
    Number(count === 1),
    count / 2 - 1,
    medialInitials.filter((initial) => initial === null).length,
    medialInitials.filter((initial) => initial === 'nasal' || initial === 'liquid').length,
    medialInitials.filter(
      (initial, index) => initial && getLength(segmentation.initials[index + 1]!) < 2,
    ).length,
  ];
}

function* hasWrongPhraseLength({ phoneScores, spellings }: SegmentedTake): Task<boolean> {
  const maxCount = Math.ceil(spellings.length * MAX_PHRASE_COUNT_RATIO);
  const { countScores } = yield* alignSyllableCounts(phoneScores, maxCount + 1);
  const heardCount = countScores.indexOf(Math.max(...countScores));
  return heardCount > maxCount || heardCount < spellings.length * MIN_PHRASE_COUNT_RATIO;
}

/** `toneProbabilities` are those that the tone network gives each syllable of `take`. */
export function* checkSyllableCount(
  take: SegmentedTake,
  toneProbabilities: readonly (number[] | null)[],
  countNetwork: Network,
): Task<CountCheck> {
  if (take.spellings.length > MAX_JUDGED_SYLLABLES) {
    return (yield* hasWrongPhraseLength(take)) ? 'wrong' : 'correct';
  }
  const features = yield* extractCountFeatures(take);
  const [correctProbability = 0] = predictProbabilities(countNetwork, features);
  const [, , thirdToneProbability = 0] = toneProbabilities[0] ?? [];
  const isLoneThirdTone = take.spellings.length === 1 && thirdToneProbability > 0.5;
  const { refusal, verdict } =
    COUNT_THRESHOLDS[isLoneThirdTone ? 'loneThirdTone' : getEntryLength(take.spellings.length)];
  if (correctProbability < refusal) return 'wrong';
  return correctProbability < verdict ? 'doubtful' : 'correct';
}

import { interpolateVoicedPitch, type SyllablePitch } from './syllablePitch';

const MIN_RISE_SEMITONES = 1.5;
/** Large enough that the third tone is never rejected in favour of the second. */
const THIRD_TONE_SHARE = 0.05;

/**
 * A syllable that dips and hardly rises may be a hurried second tone or a half third tone. This moves
 * some probability from the second to the third, so that a learner is not told of a rise that the
 * chart does not show.
 */
export function allowForThirdTone(
  probabilities: number[],
  { semitones }: Pick<SyllablePitch, 'semitones'>,
): number[] {
  const line = interpolateVoicedPitch(semitones);
  const lowestPitch = Math.min(...line);
  const rise = Math.max(...line.slice(line.indexOf(lowestPitch))) - lowestPitch;
  if (rise >= MIN_RISE_SEMITONES) return probabilities;
  const [first = 0, second = 0, third = 0, fourth = 0] = probabilities;
  const movedProbability = second * THIRD_TONE_SHARE;
  return [first, second - movedProbability, third + movedProbability, fourth];
}

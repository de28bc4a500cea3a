import type { PitchSummary } from './pitchSummary';
import { hertzToSemitones } from './units';
import { computeMean, computeMedian, computeQuantile, computeSum } from '../signal/statistics';

/** What is known of a speaker's voice. Pitches are absolute semitones. */
export interface PitchRange {
  low: number;
  middle: number;
  high: number;
  /** The `lowHz` and `highHz` of each take. */
  takeLows: number[];
  takeHighs: number[];
  /** The mean distance of the takes' own middles from `middle`. Large when they disagree. */
  deviation: number;
  syllableCount: number;
}

/** Older takes are forgotten, so the range follows a voice that changes. */
export const MAX_RANGE_TAKES = 30;

/** Uses quantiles, so that a few takes with wrong tones or by another voice change little. */
export function estimatePitchRange(summaries: readonly PitchSummary[]): PitchRange | null {
  const recent = summaries.slice(-MAX_RANGE_TAKES);
  if (recent.length === 0) return null;
  const listSemitones = (key: 'lowHz' | 'middleHz' | 'highHz') =>
    recent.map((summary) => hertzToSemitones(summary[key]));
  const middles = listSemitones('middleHz');
  const takeLows = listSemitones('lowHz');
  const takeHighs = listSemitones('highHz');
  const middle = computeMedian(middles);
  return {
    low: computeQuantile(takeLows, 0.25),
    middle,
    high: computeQuantile(takeHighs, 0.75),
    takeLows,
    takeHighs,
    deviation: computeMean(middles.map((value) => Math.abs(value - middle))),
    syllableCount: computeSum(recent.map(({ syllableCount }) => syllableCount)),
  };
}

/** A take this many semitones from the known middle pitch is by another speaker. */
const OTHER_SPEAKER_SEMITONES = 7;
/** Earlier takes count as at most this many syllables, so that a long take centres itself. */
const MAX_RANGE_WEIGHT = 8;

/** Returns the middle pitch, in absolute semitones, from which to draw the contours of `take`. */
export function estimateMiddlePitch(range: PitchRange | null, take: PitchSummary): number {
  const takeMiddle = hertzToSemitones(take.middleHz);
  if (!range || Math.abs(takeMiddle - range.middle) > OTHER_SPEAKER_SEMITONES) return takeMiddle;
  const rangeWeight = Math.min(range.syllableCount, MAX_RANGE_WEIGHT);
  return (
    (range.middle * rangeWeight + takeMiddle * take.syllableCount) /
    (rangeWeight + take.syllableCount)
  );
}

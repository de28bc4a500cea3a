import { NEUTRAL_TONE, type Tone } from '@/src/pinyin/reading';

export type FullTone = Exclude<Tone, typeof NEUTRAL_TONE>;

export const FULL_TONES: readonly FullTone[] = [1, 2, 3, 4];

/** Longer entries get contours only. */
export const MAX_JUDGED_SYLLABLES = 4;

export type ToneVerdict =
  | { kind: 'match' }
  | { kind: 'differentTone'; heardTone: FullTone }
  | { kind: 'unsure' }
  | { kind: 'ungraded' };

export interface VerdictThresholds {
  /** The probability above which a tone counts as heard. At least 0.5, so only one tone can be. */
  minHeardProbability: number;
  /** The expected tone's probability has to be below this before another tone is reported. */
  maxRejectedProbability: number;
}

/** The networks' output for a take. It does not depend on the expected tones. */
export interface ToneEvidence {
  /** For each syllable, the probability of each of FULL_TONES, or null if it cannot be judged. */
  toneProbabilities: (number[] | null)[];
  /** Whether the count and speech probabilities both reach their `certain` thresholds. */
  isCertain: boolean;
}

/** `probabilities` has one value for each of FULL_TONES, or is null for an unvoiced syllable. */
export function decideVerdict(
  probabilities: readonly number[] | null,
  expectedTone: Tone,
  thresholds: VerdictThresholds,
): ToneVerdict {
  if (expectedTone === NEUTRAL_TONE) return { kind: 'ungraded' };
  if (!probabilities) return { kind: 'unsure' };
  const heardTone = FULL_TONES.find(
    (tone) => probabilities[tone - 1]! > thresholds.minHeardProbability,
  );
  if (heardTone === expectedTone) return { kind: 'match' };
  const isRejected = probabilities[expectedTone - 1]! < thresholds.maxRejectedProbability;
  return heardTone && isRejected ? { kind: 'differentTone', heardTone } : { kind: 'unsure' };
}

/**
 * Returns one verdict for each of `expectedTones`. A take that may be another sound or have another
 * syllable count is not judged if a tone differs from the entry's too, since that adds to the doubt.
 */
export function decideVerdicts(
  { toneProbabilities, isCertain }: ToneEvidence,
  expectedTones: readonly Tone[],
  thresholds: VerdictThresholds,
): ToneVerdict[] {
  const verdicts = expectedTones.map((tone, index) =>
    decideVerdict(toneProbabilities[index] ?? null, tone, thresholds),
  );
  if (isCertain || verdicts.every(({ kind }) => kind !== 'differentTone')) return verdicts;
  return expectedTones.map((tone) => decideVerdict(null, tone, thresholds));
}

/** The prior odds that a learner says the expected tone rather than any one other. */
const EXPECTED_TONE_ODDS = 8;

/** Returns the tone most likely said, for estimating the pitch range. It is never shown. */
export function inferSpokenTone(probabilities: readonly number[] | null, expectedTone: Tone): Tone {
  if (!probabilities || expectedTone === NEUTRAL_TONE) return expectedTone;
  const getPosterior = (tone: FullTone) =>
    probabilities[tone - 1]! * (tone === expectedTone ? EXPECTED_TONE_ODDS : 1);
  return FULL_TONES.reduce((best, tone) => (getPosterior(tone) > getPosterior(best) ? tone : best));
}

import { z } from 'zod';

import type { Tone } from '@/src/pinyin/reading';

import { interpolateVoicedPitch, type SyllablePitch } from './syllablePitch';
import { semitonesToHertz } from './units';
import { computeMean, computeQuantile, roundToTenth } from '../signal/statistics';

/** What one take shows of the speaker's voice. It is stored with the take. */
export const pitchSummarySchema = z.object({
  /** The 10th and 90th percentiles of the take's pitch. */
  lowHz: z.number().positive(),
  highHz: z.number().positive(),
  /** The speaker's middle pitch as this take implies it: below `lowHz` for a lone first tone. */
  middleHz: z.number().positive(),
  /** The number of voiced syllables behind these figures. */
  syllableCount: z.number().int().positive(),
});

export type PitchSummary = z.infer<typeof pitchSummarySchema>;

/** The mean pitch of each tone, in semitones from a native speaker's median pitch. */
const TONE_HEIGHTS: Record<Tone, number> = { 1: 3.9, 2: -0.6, 3: -3.6, 4: 1.2, 5: -1.3 };

/** Summarises `syllables` said in `tones`. Returns null when none is voiced. */
export function summarizePitch(
  syllables: readonly SyllablePitch[],
  tones: readonly Tone[],
): PitchSummary | null {
  const lines = syllables.map(({ semitones }) => interpolateVoicedPitch(semitones));
  const middles = lines.flatMap((line, index) =>
    line.length > 0 ? [computeMean(line) - TONE_HEIGHTS[tones[index]!]] : [],
  );
  if (middles.length === 0) return null;
  const pitches = lines.flat();
  return {
    lowHz: roundToTenth(semitonesToHertz(computeQuantile(pitches, 0.1))),
    highHz: roundToTenth(semitonesToHertz(computeQuantile(pitches, 0.9))),
    middleHz: roundToTenth(semitonesToHertz(computeMean(middles))),
    syllableCount: middles.length,
  };
}

import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import { createContour, createEmptyContour, type Contour } from './createContour';
import { summarizePitch, type PitchSummary } from './pitchSummary';
import { segmentSyllables } from './segmentSyllables';
import { extractSyllablePitches } from './syllablePitch';
import { runTaskInSlices } from './task';
import { createPitchTrackingTask } from './trackPitch';
import { hertzToSemitones } from './units';
import { decideVerdict, type ToneVerdict } from './verdict';
import type { PcmAudio } from '../signal/pcmAudio';
import { computeMean, computeSum, interpolateAt } from '../signal/statistics';

export const MAX_JUDGED_SYLLABLES = 4;

export type TakeProblem = 'silence' | 'noise' | 'hum' | 'syllableCount';

export interface TakeInput {
  /** The take after `trimSilence` and `normalizeLoudness`. */
  audio: PcmAudio;
  syllables: readonly Pick<SpokenSyllable, 'letters' | 'tone'>[];
  /** Summaries of the learner's earlier takes of any entry, oldest first. */
  earlierTakes: readonly PitchSummary[];
}

export interface TakeAnalysis {
  /** One per syllable, in semitones from the learner's middle pitch. All null with a `problem`. */
  contours: Contour[];
  /** One per syllable, or null above MAX_JUDGED_SYLLABLES. Never a judgement with a `problem`. */
  verdicts: ToneVerdict[] | null;
  problem: TakeProblem | null;
  /** Null with a `problem`. */
  pitchSummary: PitchSummary | null;
}

const TONE_TEMPLATES = [
  [3, 3, 3],
  [-3, -2, 3],
  [-3, -7, -4],
  [5, 1, -5],
];

function classifyContour(contour: Contour): number[] | null {
  const points = contour.filter((point) => point !== null);
  if (points.length === 0) return null;
  const likelihoods = TONE_TEMPLATES.map((template) => {
    const errors = points.map(
      (point, index) => (point - interpolateAt(template, index / (points.length - 1))) ** 2,
    );
    return Math.exp(-computeMean(errors) / 2);
  });
  return likelihoods.map((likelihood) => likelihood / computeSum(likelihoods));
}

export async function analyzeTake({
  audio,
  syllables,
  earlierTakes,
}: TakeInput): Promise<TakeAnalysis> {
  const track = await runTaskInSlices(createPitchTrackingTask(audio));
  const pitches = extractSyllablePitches(track, segmentSyllables(track, syllables.length));
  const tones = syllables.map(({ tone }) => tone);
  const pitchSummary = summarizePitch(pitches, tones);
  const summaries = pitchSummary ? [...earlierTakes, pitchSummary] : [];
  const middle = computeMean(summaries.map(({ middleHz }) => hertzToSemitones(middleHz)));
  const contours = pitches.map((pitch) =>
    pitchSummary ? createContour(pitch, middle) : createEmptyContour(),
  );
  const verdicts =
    syllables.length > MAX_JUDGED_SYLLABLES
      ? null
      : tones.map((tone, index) => decideVerdict(classifyContour(contours[index]!), tone));
  return { contours, verdicts, problem: pitchSummary ? null : 'noise', pitchSummary };
}

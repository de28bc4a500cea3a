import { runTaskInSlices, type Task } from '@/src/device/task';
import type { Tone } from '@/src/pinyin/reading';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import { classifyPhones } from './classifyPhones';
import { createContour, createEmptyContour, type Contour } from './createContour';
import { measureFrames, type Frames } from './measureFrames';
import { predictProbabilities } from './network';
import { estimateMiddlePitch, estimatePitchRange } from './pitchRange';
import { summarizePitch, type PitchSummary } from './pitchSummary';
import { segmentSyllables } from './segmentSyllables';
import { hasWrongSyllableCount } from './syllableCount';
import { extractSyllablePitches } from './syllablePitch';
import { findSignalProblem, type TakeProblem } from './takeProblem';
import { extractToneFeatures } from './toneFeatures';
import { FITTED_TONE_MODEL, getEntryLength, type ToneModel } from './toneModel';
import { decideVerdict, inferSpokenTone, MAX_JUDGED_SYLLABLES, type ToneVerdict } from './verdict';
import type { PcmAudio } from '../signal/pcmAudio';
import { clamp } from '../signal/statistics';

export { MAX_JUDGED_SYLLABLES, type TakeProblem };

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

/** An analysis before thresholds turn it into verdicts. */
export interface TakeClassification extends Omit<TakeAnalysis, 'verdicts'> {
  /** For each syllable, the input of `decideVerdict`. It does not depend on the expected tones. */
  toneProbabilities: (number[] | null)[];
}

const TARGET_PHONE_PREDICTIONS = 50;
const MIN_PREDICTIONS_PER_SYLLABLE = 8;
const MAX_PHONE_STRIDE = 5;

/** The phone network is the costliest step, so it skips more frames in long and slow takes. */
function choosePhoneStride(frameCount: number, syllableCount: number): number {
  const predictionCount = Math.max(
    TARGET_PHONE_PREDICTIONS,
    MIN_PREDICTIONS_PER_SYLLABLE * syllableCount,
  );
  return clamp(Math.round(frameCount / predictionCount), 1, MAX_PHONE_STRIDE);
}

export function* classifyTake(
  frames: Frames,
  { syllables, earlierTakes }: Omit<TakeInput, 'audio'>,
  { phoneNetwork, countNetwork, toneNetwork }: Omit<ToneModel, 'thresholds'>,
): Task<TakeClassification> {
  const rejectTake = (problem: TakeProblem): TakeClassification => ({
    contours: syllables.map(createEmptyContour),
    toneProbabilities: syllables.map(() => null),
    problem,
    pitchSummary: null,
  });
  const signalProblem = findSignalProblem(frames);
  if (signalProblem) return rejectTake(signalProblem);
  const stride = choosePhoneStride(frames.levels.length, syllables.length);
  const phoneScores = yield* classifyPhones(frames, phoneNetwork, stride);
  const spellings = syllables.map(({ letters }) => letters);
  const segmentation = yield* segmentSyllables(phoneScores, spellings);
  const take = { frames, phoneScores, spellings, segmentation };
  if (yield* hasWrongSyllableCount(take, countNetwork)) return rejectTake('syllableCount');

  const pitches = extractSyllablePitches(frames.pitch, segmentation.finals);
  const range = estimatePitchRange(earlierTakes);
  yield;
  const toneProbabilities = extractToneFeatures(pitches, range).map(
    (features) => features && predictProbabilities(toneNetwork, features),
  );
  const spokenTones = syllables.map(({ tone }, index): Tone =>
    inferSpokenTone(toneProbabilities[index] ?? null, tone),
  );
  const pitchSummary = summarizePitch(pitches, spokenTones);
  if (!pitchSummary) return rejectTake('noise');

  const middlePitch = estimateMiddlePitch(range, pitchSummary);
  const contours = pitches.map((pitch) => createContour(pitch, middlePitch));
  return { contours, toneProbabilities, problem: null, pitchSummary };
}

/** Measures a take's pitch contours and judges its tones, without blocking the event loop. */
export async function analyzeTake(input: TakeInput): Promise<TakeAnalysis> {
  const frames = await runTaskInSlices(measureFrames(input.audio));
  const { toneProbabilities, ...analysis } = await runTaskInSlices(
    classifyTake(frames, input, FITTED_TONE_MODEL),
  );
  if (input.syllables.length > MAX_JUDGED_SYLLABLES) return { ...analysis, verdicts: null };
  const thresholds = FITTED_TONE_MODEL.thresholds[getEntryLength(input.syllables.length)];
  const verdicts = input.syllables.map(({ tone }, index) =>
    decideVerdict(toneProbabilities[index] ?? null, tone, thresholds),
  );
  return { ...analysis, verdicts };
}

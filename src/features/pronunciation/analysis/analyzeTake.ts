import { runTaskInSlices, type Task } from '@/src/device/task';
import type { Tone } from '@/src/pinyin/reading';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import { allowForThirdTone } from './allowForThirdTone';
import { checkTake } from './checkTake';
import { classifyPhones } from './classifyPhones';
import { createContour, createEmptyContour, type Contour } from './createContour';
import { measureFrames, type Frames } from './measureFrames';
import { predictProbabilities } from './network';
import { estimateMiddlePitch, estimatePitchRange } from './pitchRange';
import { summarizePitch, type PitchSummary } from './pitchSummary';
import { segmentTake } from './segmentedTake';
import { extractSyllablePitches } from './syllablePitch';
import { findSignalProblem, type TakeProblem } from './takeProblem';
import { extractToneFeatures } from './toneFeatures';
import { FITTED_TONE_MODEL, getEntryLength, type ToneModel } from './toneModel';
import {
  decideVerdicts,
  inferSpokenTone,
  MAX_JUDGED_SYLLABLES,
  type ToneEvidence,
  type ToneVerdict,
} from './verdict';
import type { PcmAudio } from '../signal/pcmAudio';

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
export type TakeClassification = Omit<TakeAnalysis, 'verdicts'> & ToneEvidence;

export function* classifyTake(
  frames: Frames,
  { syllables, earlierTakes }: Omit<TakeInput, 'audio'>,
  model: Omit<ToneModel, 'thresholds'>,
): Task<TakeClassification> {
  const rejectTake = (problem: TakeProblem): TakeClassification => ({
    contours: syllables.map(createEmptyContour),
    toneProbabilities: syllables.map(() => null),
    isCertain: false,
    problem,
    pitchSummary: null,
  });
  const signalProblem = findSignalProblem(frames);
  if (signalProblem) return rejectTake(signalProblem);
  const phoneScores = yield* classifyPhones(frames, model.phoneNetwork);
  const spellings = syllables.map(({ letters }) => letters);
  const take = yield* segmentTake(frames, phoneScores, spellings);
  if (take.segmentation.score === -Infinity) return rejectTake('syllableCount');

  const pitches = extractSyllablePitches(frames.pitch, take.segmentation.finals);
  const range = estimatePitchRange(earlierTakes);
  const toneNetwork = model.toneNetworks[getEntryLength(syllables.length)];
  yield;
  const toneProbabilities = extractToneFeatures(pitches, range).map(
    (features, index) =>
      features && allowForThirdTone(predictProbabilities(toneNetwork, features), pitches[index]!),
  );
  const check = yield* checkTake(take, toneProbabilities, model);
  if (check === 'syllableCount' || check === 'nonSpeech') return rejectTake(check);

  const spokenTones = syllables.map(({ tone }, index): Tone =>
    inferSpokenTone(toneProbabilities[index] ?? null, tone),
  );
  const pitchSummary = summarizePitch(pitches, spokenTones);
  if (!pitchSummary) return rejectTake('noise');

  const middlePitch = estimateMiddlePitch(range, pitchSummary);
  const contours = pitches.map((pitch) => createContour(pitch, middlePitch));
  return {
    contours,
    toneProbabilities: check === 'doubtful' ? syllables.map(() => null) : toneProbabilities,
    isCertain: check === 'certain',
    problem: null,
    pitchSummary,
  };
}

/** Measures a take's pitch contours and judges its tones, without blocking the event loop. */
export async function analyzeTake(input: TakeInput): Promise<TakeAnalysis> {
  const frames = await runTaskInSlices(measureFrames(input.audio));
  const { toneProbabilities, isCertain, ...analysis } = await runTaskInSlices(
    classifyTake(frames, input, FITTED_TONE_MODEL),
  );
  if (input.syllables.length > MAX_JUDGED_SYLLABLES) return { ...analysis, verdicts: null };
  const thresholds = FITTED_TONE_MODEL.thresholds[getEntryLength(input.syllables.length)];
  const expectedTones = input.syllables.map(({ tone }) => tone);
  const verdicts = decideVerdicts({ toneProbabilities, isCertain }, expectedTones, thresholds);
  return { ...analysis, verdicts };
}

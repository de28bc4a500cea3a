import { hertzToSemitones } from '@/src/features/pronunciation/analysis/units';
import { normalizeLoudness } from '@/src/features/pronunciation/signal/normalizeLoudness';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { clamp, computeSum, interpolateAt } from '@/src/features/pronunciation/signal/statistics';
import { NEUTRAL_TONE, type Tone } from '@/src/pinyin/reading';

import { changeProsody, type PitchMapping } from './changeProsody';
import { applyEnvelope } from './editAudio';
import { findVoicingOnset, trimToSpeech } from './speechBounds';

/** Pitch contours are in semitones from the speaker's middle pitch. */
const FULL_TONE_CONTOURS: Record<Exclude<Tone, typeof NEUTRAL_TONE>, number[]> = {
  1: [3.5, 3.5],
  2: [-2.5, -3.2, -2, 0.8, 3.5],
  3: [-3, -6.5, -8, -7],
  4: [6, 3, -5],
};
/** A neutral tone takes its pitch from the tone before it: high after a third, low after a fourth. */
const NEUTRAL_CONTOURS: Record<Tone, number[]> = {
  1: [0, -4.5],
  2: [1, -3.5],
  3: [-1.5, 0.5],
  4: [-4, -6.5],
  5: [-3, -5.5],
};
/** Before another syllable a third tone stays low: its second half is held under this contour. */
const HALF_THIRD_CEILING = [-5.5, -8];
const HALF_THIRD_FRACTION = 0.55;

/** Words recorded on their own are about twice as slow as careful connected speech. */
const FULL_SYLLABLE_SECONDS = 0.34;
const NEUTRAL_SYLLABLE_SECONDS = 0.17;
const CLAUSE_FINAL_LENGTHENING = 0.5;

const NEUTRAL_GAIN_DB = -5;
const HALF_THIRD_GAIN_DB = -1.5;
const FADE_IN_SECONDS = 0.008;
const FADE_OUT_SECONDS = 0.03;

export interface PieceContext {
  /** The tones that the piece has to be spoken in. */
  tones: Tone[];
  /** True when the piece is one syllable that was recorded in another tone. */
  replacesTone: boolean;
  /** The tone before the piece in its clause. */
  previousTone: Tone | null;
  endsClause: boolean;
  middlePitchHz: number;
}

function createPitchMapping(audio: PcmAudio, context: PieceContext): PitchMapping | null {
  const middlePitch = hertzToSemitones(context.middlePitchHz);
  const readContour = (contour: number[], start: number, fraction: number) =>
    middlePitch + interpolateAt(contour, clamp((fraction - start) / (1 - start), 0, 1));

  if (isNeutralSyllable(context) || context.replacesTone) {
    const [tone = NEUTRAL_TONE] = context.tones;
    const contour =
      tone === NEUTRAL_TONE
        ? NEUTRAL_CONTOURS[context.previousTone ?? 2]
        : FULL_TONE_CONTOURS[tone];
    const start = findVoicingOnset(audio);
    return (fraction) => readContour(contour, start, fraction);
  }
  if (!endsInHalfThirdTone(context)) return null;
  const start = 1 - HALF_THIRD_FRACTION / context.tones.length;
  return (fraction, semitones) => {
    const ceiling = readContour(HALF_THIRD_CEILING, start, fraction);
    return fraction > start && semitones > ceiling ? ceiling : null;
  };
}

function isNeutralSyllable({ tones }: PieceContext): boolean {
  return tones.length === 1 && tones[0] === NEUTRAL_TONE;
}

function endsInHalfThirdTone({ tones, endsClause }: PieceContext): boolean {
  return tones.at(-1) === 3 && !endsClause;
}

function getMaxSeconds({ tones, endsClause }: PieceContext): number {
  const durations = tones.map((tone) =>
    tone === NEUTRAL_TONE ? NEUTRAL_SYLLABLE_SECONDS : FULL_SYLLABLE_SECONDS,
  );
  const lengthening = endsClause ? CLAUSE_FINAL_LENGTHENING * (durations.at(-1) ?? 0) : 0;
  return computeSum(durations) + lengthening;
}

function getGainDb(context: PieceContext): number {
  if (isNeutralSyllable(context)) return NEUTRAL_GAIN_DB;
  return context.tones.length === 1 && endsInHalfThirdTone(context) ? HALF_THIRD_GAIN_DB : 0;
}

/** Gives a recording the length, pitch and loudness that it has inside a longer utterance. */
export function shapePiece(audio: PcmAudio, context: PieceContext): PcmAudio {
  const speech = trimToSpeech(audio);
  const shaped = changeProsody(speech, getMaxSeconds(context), createPitchMapping(speech, context));
  return applyEnvelope(normalizeLoudness(shaped), {
    fadeInSeconds: FADE_IN_SECONDS,
    fadeOutSeconds: FADE_OUT_SECONDS,
    gainDb: getGainDb(context),
  });
}

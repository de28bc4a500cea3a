import { isVoiced, trackPitch } from '@/src/features/pronunciation/analysis/trackPitch';
import { hertzToSemitones } from '@/src/features/pronunciation/analysis/units';
import { measureLevels } from '@/src/features/pronunciation/signal/measureLevels';
import { normalizeLoudness } from '@/src/features/pronunciation/signal/normalizeLoudness';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { clamp, computeSum, interpolateAt } from '@/src/features/pronunciation/signal/statistics';
import { NEUTRAL_TONE, type Tone } from '@/src/pinyin/reading';

import { changeProsody, type PitchMapping } from './changeProsody';
import { applyEnvelope, concatenateAudio, sliceAudio } from './editAudio';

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

const LEVEL_FRAME_SECONDS = 0.01;
/** An initial f or h is far quieter than its vowel. At the end, only reverberation is that quiet. */
const ONSET_RANGE_DB = 38;
const DECAY_RANGE_DB = 25;
const VOWEL_RANGE_DB = 20;
const ERHUA_CROSSFADE_SECONDS = 0.06;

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

/** Removes the padding and reverberation that a clip on its own keeps. */
function trimToSpeech(audio: PcmAudio): PcmAudio {
  const levels = measureLevels(audio, LEVEL_FRAME_SECONDS);
  const peakLevel = Math.max(...levels);
  const firstFrame = levels.findIndex((level) => level > peakLevel - ONSET_RANGE_DB);
  const lastFrame = levels.findLastIndex((level) => level > peakLevel - DECAY_RANGE_DB);
  return sliceAudio(audio, (firstFrame - 1) / levels.length, (lastFrame + 2) / levels.length);
}

/** Returns the fraction of a syllable that precedes its voiced part, which carries the tone. */
function findVoicingOnset(audio: PcmAudio): number {
  const { semitones, levels } = trackPitch(audio);
  const frame = levels.findIndex(
    (level, index) => level > -VOWEL_RANGE_DB && isVoiced(semitones[index] ?? NaN),
  );
  return Math.max(0, frame) / levels.length;
}

function createPitchMapping(audio: PcmAudio, context: PieceContext): PitchMapping | null {
  const middlePitch = hertzToSemitones(context.middlePitchHz);
  const readContour = (contour: number[], start: number, fraction: number) =>
    middlePitch + interpolateAt(contour, clamp((fraction - start) / (1 - start), 0, 1));

  if (isNeutralSyllable(context) || context.replacesTone) {
    const [tone = NEUTRAL_TONE] = context.tones;
    const contour =
      tone === NEUTRAL_TONE ? NEUTRAL_CONTOURS[context.previousTone ?? 2] : FULL_TONE_CONTOURS[tone];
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

/** Replaces the end of `syllable` with the end of `er`, as erhua does: diǎn becomes diǎr. */
export function appendErhua(syllable: PcmAudio, er: PcmAudio): PcmAudio {
  const speech = trimToSpeech(syllable);
  const vowelMiddle = interpolateAt([findVoicingOnset(speech), 1], 0.6);
  const head = applyEnvelope(sliceAudio(speech, 0, vowelMiddle), {
    fadeInSeconds: FADE_IN_SECONDS,
    fadeOutSeconds: ERHUA_CROSSFADE_SECONDS,
  });
  const tail = applyEnvelope(sliceAudio(trimToSpeech(er), 0.45, 1), {
    fadeInSeconds: ERHUA_CROSSFADE_SECONDS,
    fadeOutSeconds: FADE_OUT_SECONDS,
  });
  const segments = [
    { audio: head, gapSeconds: 0 },
    { audio: tail, gapSeconds: -ERHUA_CROSSFADE_SECONDS },
  ];
  return concatenateAudio(segments, syllable.sampleRate);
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

import type { Frames } from './measureFrames';
import { isVoiced } from './trackPitch';
import { FRAME_SECONDS, hertzToSemitones } from './units';
import { computeQuantile } from '../signal/statistics';
import { MIN_SPEECH_LEVEL_DB } from '../signal/trimSilence';

/** `hum` is steadier than any voice. `nonSpeech` has a voice's pitch, as humming or a glide does. */
export type TakeProblem = 'silence' | 'noise' | 'hum' | 'nonSpeech' | 'syllableCount';

/** Frames within this range of the peak level show what the dominant sound is. */
const LOUD_RANGE_DB = 12;
/** In speech, at least a quarter of the loud frames are this periodic. */
const MIN_SPEECH_CLARITY = 0.64;
const MIN_VOICED_FRAMES = 5;
/** A voice cannot keep its interquartile pitch range this narrow for this long. */
const STEADINESS_LIMITS = [
  { semitones: 0.025, seconds: 0.25 },
  { semitones: 0.08, seconds: 0.9 },
];
/** Hum under noise is less steady, but it sits at the mains frequency or its double. */
const MAINS_PITCHES = [50, 60, 100, 120].map(hertzToSemitones);
const MAINS_TOLERANCE_SEMITONES = 0.15;
const MIN_MAINS_SECONDS = 0.45;

function isHum(loudPitches: Float32Array, frameCount: number): boolean {
  const lowerQuartile = computeQuantile(loudPitches, 0.25);
  const upperQuartile = computeQuantile(loudPitches, 0.75);
  const lastsAtLeast = (seconds: number) =>
    loudPitches.length >= Math.min(frameCount, seconds / FRAME_SECONDS);
  const isAtMainsPitch = MAINS_PITCHES.some(
    (pitch) => Math.max(pitch - lowerQuartile, upperQuartile - pitch) < MAINS_TOLERANCE_SEMITONES,
  );
  if (isAtMainsPitch) return lastsAtLeast(MIN_MAINS_SECONDS);
  return STEADINESS_LIMITS.some(
    ({ semitones, seconds }) => upperQuartile - lowerQuartile < semitones && lastsAtLeast(seconds),
  );
}

/** Returns why `frames` hold no speech, or null when they do. */
export function findSignalProblem({ pitch, peakLevel }: Frames): TakeProblem | null {
  if (pitch.levels.length < MIN_VOICED_FRAMES || peakLevel < MIN_SPEECH_LEVEL_DB) return 'silence';
  const isLoud = (_: number, frame: number) => pitch.levels[frame]! > -LOUD_RANGE_DB;
  const loudPitches = pitch.semitones.filter(isLoud).filter(isVoiced);
  if (isHum(loudPitches, pitch.levels.length)) return 'hum';
  const clarity = computeQuantile(pitch.clarity.filter(isLoud), 0.75);
  return loudPitches.length < MIN_VOICED_FRAMES || clarity < MIN_SPEECH_CLARITY ? 'noise' : null;
}

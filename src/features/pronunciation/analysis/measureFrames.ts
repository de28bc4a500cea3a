import type { Task } from '@/src/device/task';

import { measureHarmonics } from './measureHarmonics';
import { createPitchTrackingTask, VOICE_SAMPLE_RATE, type PitchTrack } from './trackPitch';
import { FRAME_SECONDS, FRAMES_PER_STEP, getStepCount } from './units';
import { resampleByAveraging } from '../signal/filterAudio';
import { measureLevels } from '../signal/measureLevels';
import type { PcmAudio } from '../signal/pcmAudio';
import { createEnvelopeMeter } from '../signal/spectralEnvelope';
import { computeQuantile } from '../signal/statistics';

/** Everything that the analysis knows about the audio. */
export interface Frames {
  pitch: PitchTrack;
  /** The full-band level of each frame, in dB from `peakLevel`. */
  levels: Float32Array;
  /** For each of BAND_CENTERS_HZ, the level of each step, in dB from the highest in any band. */
  bandLevels: Float32Array[];
  /** See `measureHarmonics`. */
  harmonics: number[][];
  /** In dBFS. NaN when the audio is shorter than a frame. */
  peakLevel: number;
}

const BAND_CENTERS_HZ = [
  150, 280, 410, 550, 700, 870, 1060, 1280, 1540, 1850, 2200, 2600, 3050, 3550,
];
const STEP_LENGTH = Math.round(FRAMES_PER_STEP * FRAME_SECONDS * VOICE_SAMPLE_RATE);

const measureEnvelope = createEnvelopeMeter({
  sampleRate: VOICE_SAMPLE_RATE,
  windowLength: STEP_LENGTH,
  frequenciesHz: BAND_CENTERS_HZ,
});

function* measureBandLevels(voice: PcmAudio, stepCount: number): Task<Float32Array[]> {
  const envelopes: number[][] = [];
  for (let step = 0; step < stepCount; step++) {
    yield;
    envelopes.push(measureEnvelope(voice.samples, step * STEP_LENGTH));
  }
  const peak = envelopes.reduce((maximum, envelope) => Math.max(maximum, ...envelope), -Infinity);
  return BAND_CENTERS_HZ.map(
    (_, band) => new Float32Array(envelopes.map((envelope) => envelope[band]! - peak)),
  );
}

export function* measureFrames(audio: PcmAudio): Task<Frames> {
  const voice = resampleByAveraging(audio, VOICE_SAMPLE_RATE);
  yield;
  const pitch = yield* createPitchTrackingTask(voice);
  const absoluteLevels = measureLevels(audio, FRAME_SECONDS).subarray(0, pitch.levels.length);
  const peakLevel = computeQuantile(absoluteLevels, 1);
  const levels = absoluteLevels.map((level) => level - peakLevel);
  const bandLevels = yield* measureBandLevels(voice, getStepCount(levels.length));
  return { pitch, levels, bandLevels, harmonics: measureHarmonics(voice, pitch), peakLevel };
}

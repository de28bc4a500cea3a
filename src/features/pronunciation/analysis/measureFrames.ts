import type { Task } from '@/src/device/task';

import { createPitchTrackingTask, VOICE_SAMPLE_RATE, type PitchTrack } from './trackPitch';
import { FRAME_SECONDS } from './units';
import { filterAudio, resampleByAveraging } from '../signal/filterAudio';
import { measureLevels } from '../signal/measureLevels';
import type { PcmAudio } from '../signal/pcmAudio';
import { computeQuantile } from '../signal/statistics';

/** Everything that the analysis knows about the audio, one value per frame. */
export interface Frames {
  pitch: PitchTrack;
  /** The full-band level, in dB from `peakLevel`. */
  levels: Float32Array;
  /** The level in each of BAND_CENTERS_HZ, in dB from `peakLevel`. */
  bandLevels: Float32Array[];
  /** In dBFS. NaN when the audio is shorter than a frame. */
  peakLevel: number;
}

/** Enough of the spectrum to tell vowels, nasals and fricatives apart. */
const BAND_CENTERS_HZ = [250, 500, 900, 1500, 2300, 3200];
const BAND_QUALITY = 3;

export function* measureFrames(audio: PcmAudio): Task<Frames> {
  const voice = resampleByAveraging(audio, VOICE_SAMPLE_RATE);
  yield;
  const pitch = yield* createPitchTrackingTask(voice);
  const absoluteLevels = measureLevels(audio, FRAME_SECONDS).subarray(0, pitch.levels.length);
  const peakLevel = computeQuantile(absoluteLevels, 1);
  const subtractPeak = (levels: Float32Array) =>
    absoluteLevels.map((_, frame) => levels[frame]! - peakLevel);

  const bandLevels: Float32Array[] = [];
  for (const centerHz of BAND_CENTERS_HZ) {
    yield;
    const band = filterAudio(voice, 'bandPass', centerHz, BAND_QUALITY);
    bandLevels.push(subtractPeak(measureLevels(band, FRAME_SECONDS)));
  }
  return { pitch, levels: subtractPeak(absoluteLevels), bandLevels, peakLevel };
}

import { findLoudVoicedFrames, type PitchTrack } from './trackPitch';
import { FRAME_SECONDS, semitonesToHertz } from './units';
import type { PcmAudio } from '../signal/pcmAudio';

export const HARMONIC_COUNT = 6;

const WINDOW_COUNT = 6;
const WINDOW_PERIODS = 4;

/** Returns the magnitude of `window` at `angle` radians a sample (Goertzel's algorithm). */
function measureMagnitude(window: Float32Array, angle: number): number {
  const coefficient = 2 * Math.cos(angle);
  let previous = 0;
  let current = 0;
  for (let index = 0; index < window.length; index++) {
    const next = window[index]! + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return Math.hypot(current - previous * Math.cos(angle), previous * Math.sin(angle));
}

function measureAmplitudes(
  { samples, sampleRate }: PcmAudio,
  frame: number,
  pitch: number,
): number[] {
  const period = sampleRate / semitonesToHertz(pitch);
  const length = Math.round(WINDOW_PERIODS * period);
  const start = Math.max(0, Math.round((frame + 0.5) * FRAME_SECONDS * sampleRate - length / 2));
  const window = samples
    .subarray(start, start + length)
    .map((sample, index) => sample * (1 - Math.cos((2 * Math.PI * index) / length)));
  const magnitudes = Array.from({ length: HARMONIC_COUNT }, (_, index) =>
    measureMagnitude(window, (2 * Math.PI * (index + 1)) / period),
  );
  const norm = Math.hypot(...magnitudes) || 1;
  return magnitudes.map((magnitude) => magnitude / norm);
}

/**
 * Returns the amplitudes of the first harmonics, as a unit vector, at evenly spaced moments of the
 * voiced sound. Empty when nothing is voiced.
 */
export function measureHarmonics(audio: PcmAudio, track: PitchTrack): number[][] {
  const frames = findLoudVoicedFrames(track);
  if (frames.length === 0) return [];
  return Array.from({ length: WINDOW_COUNT }, (_, index) => {
    const frame = frames[Math.floor(((index + 0.5) * frames.length) / WINDOW_COUNT)]!;
    return measureAmplitudes(audio, frame, track.semitones[frame]!);
  });
}

import { decibelsToGain, measureLevels } from './measureLevels';
import type { PcmAudio } from './pcmAudio';

const WAVEFORM_BAR_COUNT = 40;

/** The tallest bar stands for at least this level, in dBFS, so that silence draws flat. */
const MIN_FULL_HEIGHT_DB = -50;

/** Returns `barCount` RMS bar heights, as integers from 0 to 100, evenly spaced over `audio`. */
export function computeWaveform(audio: PcmAudio, barCount = WAVEFORM_BAR_COUNT): number[] {
  if (audio.samples.length < barCount) return new Array<number>(barCount).fill(0);
  const levels = measureLevels(audio, audio.samples.length / audio.sampleRate / barCount);
  const peak = Math.max(MIN_FULL_HEIGHT_DB, ...levels);
  return Array.from(levels, (level) => Math.round(100 * decibelsToGain(level - peak)));
}

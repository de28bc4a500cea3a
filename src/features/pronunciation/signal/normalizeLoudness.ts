import { decibelsToGain, measureLevels } from './measureLevels';
import type { PcmAudio } from './pcmAudio';
import { computeMean, computeQuantile } from './statistics';

/** The RMS level of the speech in native clips and takes alike, in dBFS. */
export const TARGET_LEVEL_DB = -18;

const FRAME_SECONDS = 0.02;
/** Frames further than this below the peak level are pauses and do not count. */
const GATE_RANGE_DB = 20;
const MAX_GAIN_DB = 42;
const MAX_AMPLITUDE = 0.95;

function measurePeakAmplitude(samples: Float32Array): number {
  let maximum = 0;
  let minimum = 0;
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index]!;
    if (sample > maximum) maximum = sample;
    else if (sample < minimum) minimum = sample;
  }
  return Math.max(maximum, -minimum);
}

/** Scales `audio` so that its speech is at TARGET_LEVEL_DB, or as near as avoids clipping. */
export function normalizeLoudness(audio: PcmAudio): PcmAudio {
  const levels = measureLevels(audio, FRAME_SECONDS);
  if (levels.length === 0) return audio;
  const gate = computeQuantile(levels, 1) - GATE_RANGE_DB;
  const powers = levels.filter((level) => level > gate).map((level) => decibelsToGain(level) ** 2);
  const gain = Math.min(
    decibelsToGain(TARGET_LEVEL_DB) / Math.sqrt(computeMean(powers)),
    decibelsToGain(MAX_GAIN_DB),
    MAX_AMPLITUDE / measurePeakAmplitude(audio.samples),
  );
  const samples = audio.samples.slice();
  for (let index = 0, count = samples.length; index < count; index++) samples[index]! *= gain;
  return { samples, sampleRate: audio.sampleRate };
}

import type { PcmAudio } from './pcmAudio';

/** The power of digital silence, -100 dBFS, which keeps every level finite. */
const MIN_POWER = 1e-10;
/** A level needs no more samples a second than this, so higher rates are read with a stride. */
const MIN_MEASURED_RATE = 8000;

/** Returns the RMS level in dBFS of each whole frame of `frameSeconds`, without its DC offset. */
export function measureLevels(
  { samples, sampleRate }: PcmAudio,
  frameSeconds: number,
): Float32Array {
  const frameLength = sampleRate * frameSeconds;
  const stride = Math.max(1, Math.floor(sampleRate / MIN_MEASURED_RATE));
  const levels = new Float32Array(Math.floor((samples.length + 0.25) / frameLength));
  for (let frame = 0; frame < levels.length; frame++) {
    const start = Math.round(frame * frameLength);
    const end = Math.round((frame + 1) * frameLength);
    let sum = 0;
    let squareSum = 0;
    for (let index = start; index < end; index += stride) {
      const sample = samples[index]!;
      sum += sample;
      squareSum += sample * sample;
    }
    const sampleCount = Math.max(1, Math.ceil((end - start) / stride));
    const power = squareSum / sampleCount - (sum / sampleCount) ** 2;
    levels[frame] = 10 * Math.log10(Math.max(power, MIN_POWER));
  }
  return levels;
}

export function decibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

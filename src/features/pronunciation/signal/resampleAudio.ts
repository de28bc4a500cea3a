import type { PcmAudio } from './pcmAudio';
import { computeSum } from './statistics';

const ZERO_CROSSING_COUNT = 12;
const PHASE_COUNT = 256;
/** The cutoff as a fraction of the lower Nyquist frequency, leaving room for the transition band. */
const CUTOFF_FRACTION = 0.92;

/** Returns a Hann-windowed sinc kernel for an output sample `offset` after an input sample. */
function createKernel(cutoff: number, radius: number, offset: number): Float32Array {
  const kernel = new Float32Array(2 * radius).map((_, tap) => {
    const distance = tap - radius + 1 - offset;
    const angle = Math.PI * cutoff * distance;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (1 + Math.cos((Math.PI * distance) / radius));
  });
  const sum = computeSum(kernel);
  return kernel.map((weight) => weight / sum);
}

/** Resamples at listening quality. Too slow for a take on a phone, and takes do not need it. */
export function resampleAudio(audio: PcmAudio, sampleRate: number): PcmAudio {
  if (audio.sampleRate === sampleRate) return audio;
  const input = audio.samples;
  const step = audio.sampleRate / sampleRate;
  const cutoff = CUTOFF_FRACTION * Math.min(1, 1 / step);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const kernels = new Array<Float32Array | undefined>(PHASE_COUNT);
  const samples = new Float32Array(Math.round(input.length / step));
  for (let index = 0; index < samples.length; index++) {
    const center = Math.floor(index * step);
    const phase = Math.floor((index * step - center) * PHASE_COUNT);
    const kernel = (kernels[phase] ??= createKernel(cutoff, radius, phase / PHASE_COUNT));
    const start = center - radius + 1;
    const tapEnd = Math.min(kernel.length, input.length - start);
    let sum = 0;
    for (let tap = Math.max(0, -start); tap < tapEnd; tap++) {
      sum += kernel[tap]! * input[start + tap]!;
    }
    samples[index] = sum;
  }
  return { samples, sampleRate };
}

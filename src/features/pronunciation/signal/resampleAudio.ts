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

const kernelsByCutoff = new Map<number, Float32Array[]>();

/** Returns the kernel of each phase. Memoized, because a corpus has only a few sample rates. */
function getKernels(cutoff: number): Float32Array[] {
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const kernels =
    kernelsByCutoff.get(cutoff) ??
    Array.from({ length: PHASE_COUNT }, (_, phase) =>
      createKernel(cutoff, radius, phase / PHASE_COUNT),
    );
  kernelsByCutoff.set(cutoff, kernels);
  return kernels;
}

/** `kernel` has an even length, so the loop is unrolled by two. */
function applyKernel(kernel: Float32Array, input: Float32Array, start: number): number {
  let sum = 0;
  for (let tap = 0, count = kernel.length; tap < count; tap += 2) {
    sum += kernel[tap]! * input[start + tap]! + kernel[tap + 1]! * input[start + tap + 1]!;
  }
  return sum;
}

/** Resamples at listening quality. Too slow for a take on a phone, and takes do not need it. */
export function resampleAudio(audio: PcmAudio, sampleRate: number): PcmAudio {
  if (audio.sampleRate === sampleRate) return audio;
  const step = audio.sampleRate / sampleRate;
  const kernels = getKernels(CUTOFF_FRACTION * Math.min(1, 1 / step));
  const radius = kernels[0]!.length / 2;
  const paddedInput = new Float32Array(audio.samples.length + 2 * radius);
  paddedInput.set(audio.samples, radius - 1);
  const samples = new Float32Array(Math.round(audio.samples.length / step));
  for (let index = 0; index < samples.length; index++) {
    const start = Math.floor(index * step);
    const phase = Math.floor((index * step - start) * PHASE_COUNT);
    samples[index] = applyKernel(kernels[phase]!, paddedInput, start);
  }
  return { samples, sampleRate };
}

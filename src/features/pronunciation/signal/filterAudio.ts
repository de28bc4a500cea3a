import type { PcmAudio } from './pcmAudio';

export type FilterType = 'lowPass' | 'highPass' | 'bandPass' | 'notch';

/** Applies a second-order (biquad) filter. The default `quality` gives a Butterworth response. */
export function filterAudio(
  { samples: input, sampleRate }: PcmAudio,
  type: FilterType,
  frequencyHz: number,
  quality = Math.SQRT1_2,
): PcmAudio {
  const angle = (2 * Math.PI * frequencyHz) / sampleRate;
  const cosine = Math.cos(angle);
  const alpha = Math.sin(angle) / (2 * quality);
  const numerators = {
    lowPass: [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2],
    highPass: [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2],
    bandPass: [alpha, 0, -alpha],
    notch: [1, -2 * cosine, 1],
  };
  const [b0 = 0, b1 = 0, b2 = 0] = numerators[type].map((value) => value / (1 + alpha));
  const a1 = (-2 * cosine) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);

  const samples = new Float32Array(input.length);
  let delay1 = 0;
  let delay2 = 0;
  for (let index = 0, count = input.length; index < count; index++) {
    const sample = input[index]!;
    const output = b0 * sample + delay1;
    delay1 = b1 * sample - a1 * output + delay2;
    delay2 = b2 * sample - a2 * output;
    samples[index] = output;
  }
  return { samples, sampleRate };
}

function averageBlocks(input: Float32Array, blockLength: number): Float32Array {
  const samples = new Float32Array(Math.floor(input.length / blockLength));
  for (let index = 0, inputIndex = 0, count = samples.length; index < count; index++) {
    const end = inputIndex + blockLength;
    let sum = input[inputIndex++]!;
    while (inputIndex < end) sum += input[inputIndex++]!;
    samples[index] = sum / blockLength;
  }
  return samples;
}

/**
 * Resamples by averaging the input over each output sample. It aliases too much for listening, but
 * costs one addition per input sample, which suits measurement on a phone.
 */
export function resampleByAveraging(audio: PcmAudio, sampleRate: number): PcmAudio {
  if (audio.sampleRate === sampleRate) return audio;
  const input = audio.samples;
  const step = audio.sampleRate / sampleRate;
  if (Number.isInteger(step)) return { samples: averageBlocks(input, step), sampleRate };
  const samples = new Float32Array(Math.floor(input.length / step));
  let inputIndex = 0;
  let wholeSampleSum = 0;
  let previousIntegral = 0;
  for (let index = 0, count = samples.length; index < count; index++) {
    const end = (index + 1) * step;
    const wholeEnd = end | 0;
    while (inputIndex < wholeEnd) wholeSampleSum += input[inputIndex++]!;
    const integral = wholeSampleSum + (end - wholeEnd) * (input[wholeEnd] ?? 0);
    samples[index] = (integral - previousIntegral) / step;
    previousIntegral = integral;
  }
  return { samples, sampleRate };
}

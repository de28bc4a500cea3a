/** Mono audio with samples from -1 to 1. */
export interface PcmAudio {
  samples: Float32Array;
  sampleRate: number;
}

export function getDurationMs({ samples, sampleRate }: PcmAudio): number {
  return Math.round((samples.length / sampleRate) * 1000);
}

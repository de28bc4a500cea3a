import { decibelsToGain } from '@/src/features/pronunciation/signal/measureLevels';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';

export interface AudioSegment {
  audio: PcmAudio;
  /** Silence before the segment. A negative value overlaps it with the previous segment. */
  gapSeconds: number;
}

/** A raised cosine from 0 to 1. A fade-in and a fade-out of equal length sum to 1. */
export function getFadeGain(fraction: number): number {
  return fraction >= 1 ? 1 : (1 - Math.cos(Math.PI * fraction)) / 2;
}

export function applyEnvelope(
  { samples, sampleRate }: PcmAudio,
  envelope: { fadeInSeconds: number; fadeOutSeconds: number; gainDb?: number },
): PcmAudio {
  const gain = decibelsToGain(envelope.gainDb ?? 0);
  const fadeInLength = envelope.fadeInSeconds * sampleRate;
  const fadeOutLength = envelope.fadeOutSeconds * sampleRate;
  const output = samples.slice();
  for (let index = 0; index < output.length; index++) {
    const fadeInGain = getFadeGain(index / fadeInLength);
    const fadeOutGain = getFadeGain((output.length - 1 - index) / fadeOutLength);
    output[index]! *= gain * fadeInGain * fadeOutGain;
  }
  return { samples: output, sampleRate };
}

/** Returns the part of `audio` between two fractions (0 to 1) of its length. */
export function sliceAudio(audio: PcmAudio, startFraction: number, endFraction: number): PcmAudio {
  const { samples, sampleRate } = audio;
  const toIndex = (fraction: number) => Math.round(Math.max(0, fraction) * samples.length);
  return { samples: samples.subarray(toIndex(startFraction), toIndex(endFraction)), sampleRate };
}

/** Concatenates segments that are all at `sampleRate`. */
export function concatenateAudio(segments: readonly AudioSegment[], sampleRate: number): PcmAudio {
  let endIndex = 0;
  const placements = segments.map(({ audio, gapSeconds }) => {
    const startIndex = endIndex + Math.round(gapSeconds * sampleRate);
    endIndex = startIndex + audio.samples.length;
    return { audio, startIndex };
  });
  const samples = new Float32Array(endIndex);
  for (const { audio, startIndex } of placements) {
    for (let index = 0; index < audio.samples.length; index++) {
      samples[startIndex + index]! += audio.samples[index]!;
    }
  }
  return { samples, sampleRate };
}

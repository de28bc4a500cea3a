import { isVoiced } from '@/src/features/pronunciation/analysis/trackPitch';
import { semitonesToHertz } from '@/src/features/pronunciation/analysis/units';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';

import { getFadeGain } from './editAudio';
import { findPitchMarks } from './pitchMarks';

/** The start keeps its speed, so that the burst of a stop consonant is never skipped. */
const ONSET_SECONDS = 0.03;

/**
 * Returns the new absolute pitch at `fraction` (0 to 1) of the audio, or null to keep the recorded
 * pitch, `semitones`.
 */
export type PitchMapping = (fraction: number, semitones: number) => number | null;

/**
 * Shortens speech to at most `maxSeconds` and changes its pitch while keeping its formants, by
 * pitch-synchronous overlap-add (TD-PSOLA): glottal cycles are dropped, repeated or respaced.
 */
export function changeProsody(
  audio: PcmAudio,
  maxSeconds: number,
  mapPitch: PitchMapping | null,
): PcmAudio {
  const { samples: input, sampleRate } = audio;
  const outputLength = Math.min(input.length, Math.round(maxSeconds * sampleRate));
  if (outputLength === input.length && !mapPitch) return audio;

  const marks = findPitchMarks(audio);
  const onsetLength = ONSET_SECONDS * sampleRate;
  const speed = (input.length - onsetLength) / (outputLength - onsetLength);
  const output = new Float32Array(outputLength);
  let previousCenter = marks[0]!.position;
  for (let time = previousCenter; time < outputLength;) {
    const inputTime = Math.min(time, onsetLength) + Math.max(0, time - onsetLength) * speed;
    const markIndex = marks.findLastIndex(({ position }) => position <= inputTime);
    const { position, semitones } = marks[markIndex]!;
    const inputPeriod = marks[markIndex + 1]!.position - position;
    const pitch =
      isVoiced(semitones) && mapPitch ? mapPitch(inputTime / input.length, semitones) : null;
    const outputPeriod = pitch === null ? inputPeriod : sampleRate / semitonesToHertz(pitch);

    // A grain spans at most one recorded period each way, so that it holds one glottal pulse.
    const center = Math.round(time);
    const leftLength = Math.min(center - previousCenter, inputPeriod);
    const rightLength = Math.min(Math.round(time + outputPeriod) - center, inputPeriod);
    const endOffset = Math.min(rightLength, outputLength - center);
    for (let offset = Math.max(-leftLength, -center); offset < endOffset; offset++) {
      const distance = offset < 0 ? -offset / leftLength : offset / rightLength;
      output[center + offset]! += (input[position + offset] ?? 0) * getFadeGain(1 - distance);
    }
    previousCenter = center;
    time += outputPeriod;
  }
  return { samples: output, sampleRate };
}

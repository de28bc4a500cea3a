import { isVoiced, trackPitch } from '@/src/features/pronunciation/analysis/trackPitch';
import { FRAME_SECONDS, semitonesToHertz } from '@/src/features/pronunciation/analysis/units';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';

const UNVOICED_MARK_SECONDS = 0.005;
/** A glottal cycle is searched for within this fraction of the tracked period. */
const PERIOD_TOLERANCE = 0.12;

export interface PitchMark {
  /** Sample index. */
  position: number;
  /** Absolute pitch, or NaN where the audio is unvoiced. */
  semitones: number;
}

function findPeakPosition(samples: Float32Array): number {
  let peak = 0;
  for (let index = 1; index < samples.length; index++) {
    if (Math.abs(samples[index]!) > Math.abs(samples[peak]!)) peak = index;
  }
  return peak;
}

/** Returns 0 outside `samples`. An out-of-bounds read would deoptimize the caller's loop. */
function getSample(samples: Float32Array, index: number): number {
  return index >= 0 && index < samples.length ? samples[index]! : 0;
}

/** Returns the offset near `period`, which may be negative, at which the waveform repeats best. */
function findCycleOffset(samples: Float32Array, position: number, period: number): number {
  const radius = Math.round(Math.abs(period) / 2);
  const tolerance = Math.round(Math.abs(period) * PERIOD_TOLERANCE);
  let best = { offset: period, correlation: -Infinity };
  for (let offset = period - tolerance; offset <= period + tolerance; offset++) {
    let product = 0;
    let energy = 0;
    for (let index = position - radius; index <= position + radius; index++) {
      const shiftedSample = getSample(samples, index + offset);
      product += getSample(samples, index) * shiftedSample;
      energy += shiftedSample * shiftedSample;
    }
    const correlation = product / Math.sqrt(energy);
    if (correlation > best.correlation) best = { offset, correlation };
  }
  return best.offset;
}

/**
 * Marks each glottal cycle, and unvoiced audio at a constant interval. The search starts at the
 * highest peak, which lies on a glottal pulse, so the marks around it do too.
 */
export function findPitchMarks(audio: PcmAudio): PitchMark[] {
  const { samples, sampleRate } = audio;
  const track = trackPitch(audio).semitones;
  const createMark = (position: number): PitchMark => ({
    position,
    semitones: track[Math.floor(position / sampleRate / FRAME_SECONDS)] ?? NaN,
  });

  function collectMarks(start: PitchMark, direction: 1 | -1): PitchMark[] {
    const marks: PitchMark[] = [];
    let mark = start;
    while (mark.position > 0 && mark.position < samples.length) {
      const { position, semitones } = mark;
      const seconds = isVoiced(semitones) ? 1 / semitonesToHertz(semitones) : UNVOICED_MARK_SECONDS;
      const period = direction * Math.round(seconds * sampleRate);
      const offset = isVoiced(semitones) ? findCycleOffset(samples, position, period) : period;
      mark = createMark(position + offset);
      marks.push(mark);
    }
    return marks;
  }

  const peakMark = createMark(findPeakPosition(samples));
  return [...collectMarks(peakMark, -1).reverse(), peakMark, ...collectMarks(peakMark, 1)];
}

import { isVoiced, trackPitch } from '@/src/features/pronunciation/analysis/trackPitch';
import { filterAudio } from '@/src/features/pronunciation/signal/filterAudio';
import { measureLevels } from '@/src/features/pronunciation/signal/measureLevels';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';

import { sliceAudio } from './editAudio';

const LEVEL_FRAME_SECONDS = 0.01;
/** An initial f or h is far quieter than its vowel. At the end, only reverberation is that quiet. */
const ONSET_RANGE_DB = 34;
const DECAY_RANGE_DB = 27;
const VOWEL_RANGE_DB = 20;
/** Room noise lies below this frequency. */
const NOISE_CUTOFF_HZ = 200;
/** The burst of a stop has energy above this frequency, and the voicing before it has none. */
const BURST_CUTOFF_HZ = 2000;
const BURST_RANGE_DB = 24;

/** Returns the fractions of `audio` between which it is within `rangeDb` of its peak level. */
function findLoudSpan(audio: PcmAudio, rangeDb: number): { start: number; end: number } {
  const levels = measureLevels(audio, LEVEL_FRAME_SECONDS);
  const threshold = Math.max(...levels) - rangeDb;
  // One frame of margin on each side leaves room for a fade.
  return {
    start: (levels.findIndex((level) => level > threshold) - 1) / levels.length,
    end: (levels.findLastIndex((level) => level > threshold) + 2) / levels.length,
  };
}

/** Removes the padding and reverberation that a clip on its own keeps. */
export function trimToSpeech(audio: PcmAudio): PcmAudio {
  const { start } = findLoudSpan(filterAudio(audio, 'highPass', NOISE_CUTOFF_HZ), ONSET_RANGE_DB);
  return sliceAudio(audio, start, findLoudSpan(audio, DECAY_RANGE_DB).end);
}

/** Removes the voicing that can precede an initial stop when a word is said on its own. */
export function trimToBurst(audio: PcmAudio): PcmAudio {
  const { start } = findLoudSpan(filterAudio(audio, 'highPass', BURST_CUTOFF_HZ), BURST_RANGE_DB);
  return sliceAudio(audio, start, 1);
}

/** Returns the fraction of a syllable that precedes its voiced part, which carries the tone. */
export function findVoicingOnset(audio: PcmAudio): number {
  const { semitones, levels } = trackPitch(audio);
  const frame = levels.findIndex(
    (level, index) => level > -VOWEL_RANGE_DB && isVoiced(semitones[index] ?? NaN),
  );
  return Math.max(0, frame) / levels.length;
}

import { analyzeTake, type TakeAnalysis } from './analyzeTake';
import { filterAudio } from '../signal/filterAudio';
import { normalizeLoudness } from '../signal/normalizeLoudness';
import type { PcmAudio } from '../signal/pcmAudio';

const SAMPLE_RATE = 16_000;
const DURATION_SECONDS = 0.3;
const START_PITCH_HZ = 180;
const PITCH_RISE_HZ_PER_SECOND = 200;
const FORMANT_HZ = 900;

/** A rising sawtooth wave with one formant. */
function synthesizeVowel(): PcmAudio {
  const samples = Float32Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const cycleCount = seconds * (START_PITCH_HZ + (PITCH_RISE_HZ_PER_SECOND * seconds) / 2);
    return (cycleCount % 1) - 0.5;
  });
  return filterAudio({ samples, sampleRate: SAMPLE_RATE }, 'bandPass', FORMANT_HZ);
}

/** Analyses a short vowel, so that the first take does not wait for the code and the model to load. */
export function warmUpAnalysis(): Promise<TakeAnalysis> {
  return analyzeTake({
    audio: normalizeLoudness(synthesizeVowel()),
    syllables: [{ letters: 'a', tone: 2 }],
    earlierTakes: [],
  });
}

import { runTaskSync } from '@/src/device/task';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import { classifyPhones } from './classifyPhones';
import { createContour, createEmptyContour } from './createContour';
import { measureFrames } from './measureFrames';
import type { NativeProfile } from './nativeProfile';
import { summarizePitch } from './pitchSummary';
import { segmentSyllables } from './segmentSyllables';
import { extractSyllablePitches } from './syllablePitch';
import { FITTED_TONE_MODEL } from './toneModel';
import { isVoiced, trackPitch } from './trackPitch';
import { hertzToSemitones, semitonesToHertz } from './units';
import { computeWaveform } from '../signal/computeWaveform';
import { getDurationMs, type PcmAudio } from '../signal/pcmAudio';
import { computeMedian, roundToTenth } from '../signal/statistics';

/** Returns the median pitch in Hz of one speaker's `clips`, which should cover all four tones. */
export function measureMiddlePitch(clips: readonly PcmAudio[]): number {
  const pitches = clips.flatMap((clip) => [...trackPitch(clip).semitones.filter(isVoiced)]);
  if (pitches.length === 0) {
    throw new Error(`Cannot measure a middle pitch: none of ${clips.length} clips is voiced.`);
  }
  return roundToTenth(semitonesToHertz(computeMedian(pitches)));
}

/** Measures a trimmed clip. A null `middlePitchHz` is estimated from the clip and its tones. */
export function createNativeProfile(
  audio: PcmAudio,
  syllables: readonly Pick<SpokenSyllable, 'letters' | 'tone'>[],
  middlePitchHz: number | null,
): NativeProfile {
  const frames = runTaskSync(measureFrames(audio));
  const phoneScores = runTaskSync(classifyPhones(frames, FITTED_TONE_MODEL.phoneNetwork));
  const spellings = syllables.map(({ letters }) => letters);
  const { finals } = runTaskSync(segmentSyllables(phoneScores, spellings));
  const pitches = extractSyllablePitches(frames.pitch, finals);
  const tones = syllables.map(({ tone }) => tone);
  const summary = summarizePitch(pitches, tones);
  const contours = summary
    ? pitches.map((pitch) =>
        createContour(pitch, hertzToSemitones(middlePitchHz ?? summary.middleHz)),
      )
    : syllables.map(createEmptyContour);
  return { durationMs: getDurationMs(audio), waveform: computeWaveform(audio), contours };
}

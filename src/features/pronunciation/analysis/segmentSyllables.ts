import type { FrameSpan } from './syllablePitch';
import { isVoiced, type PitchTrack } from './trackPitch';

/** Gives each syllable an equal share of the voiced frames. */
export function segmentSyllables(track: PitchTrack, syllableCount: number): FrameSpan[] {
  const frames = [...track.semitones.keys()].filter((frame) => isVoiced(track.semitones[frame]!));
  const share = frames.length / syllableCount;
  return Array.from({ length: syllableCount }, (_, index) => ({
    start: frames[Math.floor(index * share)] ?? 0,
    end: (frames[Math.floor((index + 1) * share) - 1] ?? -1) + 1,
  }));
}

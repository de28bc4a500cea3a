import { correctOctaves } from './correctOctaves';
import { findLoudVoicedFrames, isVoiced, type PitchTrack } from './trackPitch';
import { computeMedian } from '../signal/statistics';

/** The frames of a syllable's final (the part that carries the tone). `end` is exclusive. */
export interface FrameSpan {
  start: number;
  end: number;
}

/** The part of a pitch track within one syllable's final, with octave errors corrected. */
export interface SyllablePitch extends PitchTrack {
  span: FrameSpan;
  /** The pitch as tracked. It lies below `semitones` where the voice creaks. */
  rawSemitones: Float32Array;
}

export function extractSyllablePitches(track: PitchTrack, spans: FrameSpan[]): SyllablePitch[] {
  const reliablePitches = findLoudVoicedFrames(track).map((frame) => track.semitones[frame]!);
  const median = computeMedian(
    reliablePitches.length > 0 ? reliablePitches : track.semitones.filter(isVoiced),
  );
  return spans.map((span) => {
    const part = {
      semitones: track.semitones.slice(span.start, span.end),
      clarity: track.clarity.slice(span.start, span.end),
      levels: track.levels.slice(span.start, span.end),
    };
    return { ...part, span, rawSemitones: part.semitones, semitones: correctOctaves(part, median) };
  });
}

/** Returns the pitch from the first voiced frame to the last, interpolated across unvoiced gaps. */
export function interpolateVoicedPitch(semitones: Float32Array): number[] {
  const line: number[] = [];
  let previousFrame = -1;
  semitones.forEach((pitch, frame) => {
    if (!isVoiced(pitch)) return;
    const previousPitch = semitones[previousFrame] ?? pitch;
    const stepCount = previousFrame < 0 ? 1 : frame - previousFrame;
    for (let step = 1; step <= stepCount; step++) {
      line.push(previousPitch + ((pitch - previousPitch) * step) / stepCount);
    }
    previousFrame = frame;
  });
  return line;
}

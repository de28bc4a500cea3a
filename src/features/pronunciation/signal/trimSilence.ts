import { measureLevels } from './measureLevels';
import type { PcmAudio } from './pcmAudio';
import { computeMedian, computeQuantile } from './statistics';

/** Audio that never stays above this level, in dBFS, is silent. */
export const MIN_SPEECH_LEVEL_DB = -58;

const FRAME_SECONDS = 0.02;
/** A median over 100 ms removes clicks and finger taps and keeps the shortest vowel. */
const MEDIAN_RADIUS_FRAMES = 2;
/** Audio shorter than this may be one syllable with no background around it. */
const MIN_BACKGROUND_FRAMES = 50;
const MIN_SPEECH_TO_BACKGROUND_DB = 6;
/** Short audio with a steady level is taken for speech only above this level, in dBFS. */
const MIN_STEADY_SPEECH_LEVEL_DB = -35;
/** Vowels lie within this range of the peak level. */
const VOWEL_RANGE_DB = 16;
/** Consonants and the creaky end of a low tone lie within this range of the peak level. */
const SPEECH_RANGE_DB = 38;
const BACKGROUND_MARGIN_DB = 4;
/** A stop closure, or the glottal break of a third tone, lasts up to 160 ms. */
const MAX_GAP_FRAMES = 8;
const PADDING_FRAMES = 3;
const FADE_SECONDS = 0.005;

function applyMedianFilter(levels: Float32Array): Float32Array {
  const padded = new Float32Array(levels.length + 2 * MEDIAN_RADIUS_FRAMES);
  padded.fill(computeQuantile(levels, 0)).set(levels, MEDIAN_RADIUS_FRAMES);
  return levels.map((_, frame) =>
    computeMedian(padded.subarray(frame, frame + 2 * MEDIAN_RADIUS_FRAMES + 1)),
  );
}

/** Returns the last frame above `threshold` from `startFrame` in `direction`, across short gaps. */
function findSpeechEdge(
  levels: Float32Array,
  threshold: number,
  startFrame: number,
  direction: 1 | -1,
): number {
  let edge = startFrame;
  for (let frame = edge; Math.abs(frame - edge) <= MAX_GAP_FRAMES; frame += direction) {
    if ((levels[frame] ?? -Infinity) > threshold) edge = frame;
  }
  return edge;
}

function sliceWithFades(audio: PcmAudio, startFrame: number, endFrame: number): PcmAudio {
  const { sampleRate } = audio;
  const frameLength = sampleRate * FRAME_SECONDS;
  const samples = audio.samples.slice(
    Math.max(0, Math.round(startFrame * frameLength)),
    Math.round(endFrame * frameLength),
  );
  const fadeLength = Math.round(sampleRate * FADE_SECONDS);
  for (let index = 0; index < fadeLength; index++) {
    samples[index]! *= index / fadeLength;
    samples[samples.length - 1 - index]! *= index / fadeLength;
  }
  return { samples, sampleRate };
}

/**
 * Removes the background and taps around the speech in `audio`. Returns null when there is no
 * speech: only silence, taps or a steady background. Call it before `normalizeLoudness`.
 */
export function trimSilence(audio: PcmAudio): PcmAudio | null {
  const rawLevels = measureLevels(audio, FRAME_SECONDS);
  if (rawLevels.length <= 2 * MEDIAN_RADIUS_FRAMES) return null;
  const levels = applyMedianFilter(rawLevels);
  const peak = computeQuantile(levels, 1);
  if (peak < MIN_SPEECH_LEVEL_DB) return null;

  const background = computeQuantile(levels, 0.1);
  const isBareSyllable =
    levels.length < MIN_BACKGROUND_FRAMES &&
    peak > MIN_STEADY_SPEECH_LEVEL_DB &&
    peak - background < VOWEL_RANGE_DB;
  if (isBareSyllable) return sliceWithFades(audio, 0, levels.length);
  if (peak - background < MIN_SPEECH_TO_BACKGROUND_DB) return null;

  const edgeThreshold = Math.max(peak - SPEECH_RANGE_DB, background + BACKGROUND_MARGIN_DB);
  const vowelThreshold = Math.max(peak - VOWEL_RANGE_DB, (peak + background) / 2);
  const isVowel = Array.from(levels, (level) => level >= vowelThreshold);
  const firstFrame = findSpeechEdge(levels, edgeThreshold, isVowel.indexOf(true), -1);
  const lastFrame = findSpeechEdge(levels, edgeThreshold, isVowel.lastIndexOf(true), 1);
  return sliceWithFades(audio, firstFrame - PADDING_FRAMES, lastFrame + 1 + PADDING_FRAMES);
}

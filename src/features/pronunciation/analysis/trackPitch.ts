import { runTaskSync, type Task } from '@/src/device/task';

import {
  findPitchCandidates,
  PITCH_SAMPLE_RATE,
  WINDOW_LENGTH,
  type PitchCandidate,
} from './pitchCandidates';
import { FRAME_SECONDS, getFrameStride } from './units';
import { filterAudio, resampleByAveraging } from '../signal/filterAudio';
import { measureLevels } from '../signal/measureLevels';
import type { PcmAudio } from '../signal/pcmAudio';
import { computeQuantile } from '../signal/statistics';

/** One value per frame of FRAME_SECONDS. */
export interface PitchTrack {
  /** Absolute pitch (see `hertzToSemitones`), or NaN where the frame is unvoiced. */
  semitones: Float32Array;
  /** Periodicity from 0 to 1, in unvoiced frames too. */
  clarity: Float32Array;
  /** The level of the band that holds the first harmonics, in dB from its peak. */
  levels: Float32Array;
}

export const VOICE_SAMPLE_RATE = 8000;

/** Low enough to weaken the first formant against the fundamental. */
const LOW_PASS_HZ = 330;
/** High enough to weaken rumble, which makes a voice look periodic at half its pitch. */
const HIGH_PASS_HZ = 120;
const FILTER_SAMPLE_RATE = 2 * PITCH_SAMPLE_RATE;
const ANTI_ALIASING_HZ = 650;
const ANTI_ALIASING_QUALITY = 1;
/** A strong harmonic near the Nyquist frequency would corrupt the interpolated lags. */
const NOTCH_HZ = 770;
const NOTCH_QUALITY = 1.5;
/** Frames further than this below the peak level are unvoiced without being examined. */
const VOICED_RANGE_DB = 42;
const LOUD_RANGE_DB = 15;
/** The score that a candidate has to beat. It rises in frames below QUIET_LEVEL_DB. */
const UNVOICED_SCORE = 0.34;
const QUIET_LEVEL_DB = -18;
const UNVOICED_SCORE_PER_DB = 0.012;
const VOICING_CHANGE_COST = 0.3;
/** A voice glides this many semitones in a frame at no cost. */
const FREE_GLIDE_SEMITONES = 0.8;
const JUMP_COST_PER_SEMITONE = 0.09;

/** A Viterbi hypothesis: the best path that ends at this pitch, NaN standing for unvoiced. */
interface PathNode {
  semitones: number;
  score: number;
  previous: PathNode | null;
}

export function isVoiced(semitones: number): boolean {
  return !Number.isNaN(semitones);
}

/** Returns the indices of the frames with the most reliable pitch. */
export function findLoudVoicedFrames({ semitones, levels }: PitchTrack): number[] {
  return [...levels.keys()].filter(
    (frame) => isVoiced(semitones[frame]!) && levels[frame]! > -LOUD_RANGE_DB,
  );
}

function getTransitionCost(from: number, to: number): number {
  const jump = Math.abs(from - to);
  if (jump > FREE_GLIDE_SEMITONES) return (jump - FREE_GLIDE_SEMITONES) * JUMP_COST_PER_SEMITONE;
  return isVoiced(from) === isVoiced(to) ? 0 : VOICING_CHANGE_COST;
}

function extendBestPath(paths: PathNode[], semitones: number, frameScore: number): PathNode {
  const node: PathNode = { semitones, score: -Infinity, previous: null };
  for (let index = 0; index < paths.length; index++) {
    const path = paths[index]!;
    const score = path.score + frameScore - getTransitionCost(path.semitones, semitones);
    if (score > node.score) {
      node.score = score;
      node.previous = path;
    }
  }
  return node;
}

function* isolateFirstHarmonics(audio: PcmAudio): Task<PcmAudio> {
  const voice = resampleByAveraging(audio, VOICE_SAMPLE_RATE);
  const lowBand = filterAudio(voice, 'lowPass', LOW_PASS_HZ);
  yield;
  let band = resampleByAveraging(lowBand, FILTER_SAMPLE_RATE);
  band = filterAudio(band, 'lowPass', ANTI_ALIASING_HZ, ANTI_ALIASING_QUALITY);
  band = filterAudio(band, 'notch', NOTCH_HZ, NOTCH_QUALITY);
  return filterAudio(resampleByAveraging(band, PITCH_SAMPLE_RATE), 'highPass', HIGH_PASS_HZ);
}

/** Chooses the smoothest clear path through each frame's pitch candidates (Viterbi). */
export function* createPitchTrackingTask(audio: PcmAudio): Task<PitchTrack> {
  const harmonics = yield* isolateFirstHarmonics(audio);
  const absoluteLevels = measureLevels(harmonics, FRAME_SECONDS);
  const peakLevel = computeQuantile(absoluteLevels, 1);
  const levels = absoluteLevels.map((level) => level - peakLevel);
  const padded = new Float32Array(harmonics.samples.length + WINDOW_LENGTH);
  padded.set(harmonics.samples, WINDOW_LENGTH / 2);

  const stride = getFrameStride(levels.length);
  const clarity = new Float32Array(levels.length);
  let paths: PathNode[] = [{ semitones: NaN, score: 0, previous: null }];
  let candidates: PitchCandidate[] = [];
  for (const [frame, level] of levels.entries()) {
    if (frame % stride === 0) {
      yield;
      const start = Math.round((frame + stride / 2) * FRAME_SECONDS * PITCH_SAMPLE_RATE);
      const window = padded.subarray(start, start + WINDOW_LENGTH);
      candidates = level > -VOICED_RANGE_DB ? findPitchCandidates(window) : [];
    }
    clarity[frame] = candidates[0]?.clarity ?? 0;
    const unvoiced = {
      semitones: NaN,
      score: UNVOICED_SCORE + UNVOICED_SCORE_PER_DB * Math.max(0, QUIET_LEVEL_DB - level),
    };
    const previousPaths = paths;
    paths = [unvoiced, ...candidates].map(({ semitones, score }) =>
      extendBestPath(previousPaths, semitones, score),
    );
  }

  const semitones = new Float32Array(levels.length);
  let node = extendBestPath(paths, NaN, 0).previous;
  for (let frame = levels.length - 1; node && frame >= 0; frame--) {
    semitones[frame] = node.semitones;
    node = node.previous;
  }
  return { semitones, clarity, levels };
}

export function trackPitch(audio: PcmAudio): PitchTrack {
  return runTaskSync(createPitchTrackingTask(audio));
}

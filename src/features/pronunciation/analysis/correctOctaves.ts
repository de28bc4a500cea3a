import { isVoiced, type PitchTrack } from './trackPitch';
import { decibelsToGain } from '../signal/measureLevels';
import { computeMean, computeSum } from '../signal/statistics';

/** A larger step between frames is a tracking error or creak, not a glide. */
const MAX_GLIDE_SEMITONES = 3;
/** The further step that each unvoiced frame between two runs allows. */
const GAP_SEMITONES_PER_FRAME = 0.6;
const MAX_GAP_SEMITONES = 8;
/** A voice rarely leaves this range around its median in one utterance. */
const RANGE_SEMITONES = 11;
const OUT_OF_RANGE_COST = 0.25;
const MIN_RUN_FRAMES = 3;
/** Costs per frame at full level. Creak doubles the period, so most errors are an octave low. */
const DISCARD_COST = 0.9;
const SHIFTS = [
  { semitones: 0, cost: 0 },
  { semitones: 12, cost: 0.5 },
  { semitones: -12, cost: 0.8 },
];

/** Consecutive voiced frames with no jump in pitch. `end` is exclusive. */
interface Run {
  start: number;
  end: number;
}

/** A choice of runs to keep, each with its shift in semitones. */
interface Correction {
  cost: number;
  keptRuns: (Run & { shift: number })[];
}

function findRuns(semitones: Float32Array): Run[] {
  const runs: Run[] = [];
  semitones.forEach((pitch, frame) => {
    if (!isVoiced(pitch)) return;
    const run = runs.at(-1);
    if (run?.end === frame && Math.abs(pitch - semitones[frame - 1]!) <= MAX_GLIDE_SEMITONES) {
      run.end++;
    } else {
      runs.push({ start: frame, end: frame + 1 });
    }
  });
  return runs.filter(({ start, end }) => end - start >= MIN_RUN_FRAMES);
}

/** Returns the semitones by which the step from the last kept run to `run` is implausible. */
function getJumpCost(semitones: Float32Array, correction: Correction, run: Run, shift: number) {
  const previous = correction.keptRuns.at(-1);
  if (!previous) return 0;
  const jump = semitones[run.start]! + shift - (semitones[previous.end - 1]! + previous.shift);
  const allowedJump = MAX_GLIDE_SEMITONES + GAP_SEMITONES_PER_FRAME * (run.start - previous.end);
  return Math.max(0, Math.abs(jump) - Math.min(allowedJump, MAX_GAP_SEMITONES)) * 2;
}

function findCheapest(corrections: Correction[]): Correction {
  return corrections.reduce((best, correction) =>
    correction.cost < best.cost ? correction : best,
  );
}

/**
 * Returns the pitch of one syllable, with each run kept, moved by an octave or discarded, whichever
 * gives a continuous line near `utteranceMedian` with the least change to loud frames.
 */
export function correctOctaves(
  { semitones, levels }: PitchTrack,
  utteranceMedian: number,
): Float32Array {
  let corrections: Correction[] = [{ cost: 0, keptRuns: [] }];
  for (const run of findRuns(semitones)) {
    const weight = computeSum(
      levels.subarray(run.start, run.end).map((level) => Math.sqrt(decibelsToGain(level))),
    );
    const offset = computeMean(semitones.subarray(run.start, run.end)) - utteranceMedian;
    const previousCorrections = corrections;
    const withRun = SHIFTS.map(({ semitones: shift, cost }) => {
      const excess = Math.max(0, Math.abs(offset + shift) - RANGE_SEMITONES);
      const runCost = weight * (cost + OUT_OF_RANGE_COST * excess);
      return findCheapest(
        previousCorrections.map((correction) => ({
          cost: correction.cost + runCost + getJumpCost(semitones, correction, run, shift),
          keptRuns: [...correction.keptRuns, { ...run, shift }],
        })),
      );
    });
    const withoutRun = corrections.map(({ cost, keptRuns }) => ({
      cost: cost + weight * DISCARD_COST,
      keptRuns,
    }));
    corrections = [...withRun, ...withoutRun];
  }

  const corrected = new Float32Array(semitones.length).fill(NaN);
  for (const { start, end, shift } of findCheapest(corrections).keptRuns) {
    for (let frame = start; frame < end; frame++) corrected[frame] = semitones[frame]! + shift;
  }
  return corrected;
}

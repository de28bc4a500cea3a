import type { Task } from '@/src/device/task';

/** A state of a left-to-right hidden Markov model. It lasts one frame or more. */
export interface ChainState {
  /** The log probability of each frame in this state. */
  frameScores: Float32Array;
  /** The cost of leaving the state out. Infinity makes it obligatory. */
  skipCost: number;
}

export interface Alignment {
  /** The index of each frame's state on the best path. Empty when there are too few frames. */
  path: number[];
  /** Element `i` scores the best path through only the first `i` states. */
  prefixScores: Float64Array;
}

/** Finds, for each state, the best earlier state to enter it from, and the score of doing so. */
function findEntries(states: ChainState[], scores: Float64Array, startScore: number) {
  const entryScores = new Float64Array(states.length + 1);
  const sources = new Int16Array(states.length + 1);
  entryScores[0] = startScore;
  for (let index = 0; index < states.length; index++) {
    const skipScore = entryScores[index]! - states[index]!.skipCost;
    const isSkipped = skipScore > scores[index]!;
    entryScores[index + 1] = isSkipped ? skipScore : scores[index]!;
    sources[index + 1] = isSkipped ? sources[index]! : index;
  }
  return { entryScores, sources };
}

/** Updates `scores` in place for `frame` and returns each state's predecessor. */
function advanceFrame(states: ChainState[], scores: Float64Array, frame: number): Int16Array {
  const { entryScores, sources } = findEntries(states, scores, frame === 0 ? 0 : -Infinity);
  for (let index = 0; index < states.length; index++) {
    if (entryScores[index]! > scores[index]!) scores[index] = entryScores[index]!;
    else sources[index] = index;
    scores[index]! += states[index]!.frameScores[frame]!;
  }
  return sources;
}

/** Assigns the frames to `states`, in order, with the highest total score (Viterbi). */
export function* alignStates(states: ChainState[], frameCount: number): Task<Alignment> {
  const scores = new Float64Array(states.length).fill(-Infinity);
  const predecessors: Int16Array[] = [];
  for (let frame = 0; frame < frameCount; frame++) {
    yield;
    predecessors.push(advanceFrame(states, scores, frame));
  }

  const { entryScores: prefixScores, sources } = findEntries(states, scores, -Infinity);
  if (prefixScores[states.length] === -Infinity) return { path: [], prefixScores };
  const path = new Array<number>(frameCount);
  let stateIndex = sources[states.length]!;
  for (let frame = frameCount - 1; frame >= 0; frame--) {
    path[frame] = stateIndex;
    stateIndex = predecessors[frame]![stateIndex]!;
  }
  return { path, prefixScores };
}

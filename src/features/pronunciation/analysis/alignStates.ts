import type { Task } from '@/src/device/task';

/** A state of a left-to-right hidden Markov model. It lasts one step or more. */
export interface ChainState {
  /** The log probability of each step in this state. */
  stepScores: number[];
  /** The cost of leaving the state out. Infinity makes it obligatory. */
  skipCost: number;
}

export interface Alignment {
  /** Element `n` scores the best path through the first `n` states, or is -Infinity without one. */
  prefixScores: Float64Array;
  /** Returns the index of each step's state on that path. Empty when there is no path. */
  tracePath(stateCount: number): number[];
}

/**
 * Updates `scores` in place for `step`, and writes each state's predecessor to `sources`. A state
 * is entered from the best of the states before it, less the cost of those that are skipped.
 */
function advanceStep(
  states: ChainState[],
  scores: Float64Array,
  sources: Int16Array,
  step: number,
): void {
  let entryScore = step === 0 ? 0 : -Infinity;
  let entrySource = 0;
  const offset = step * states.length;
  for (let index = 0; index < states.length; index++) {
    const { stepScores, skipCost } = states[index]!;
    const stayScore = scores[index]!;
    const isEntered = entryScore > stayScore;
    scores[index] = (isEntered ? entryScore : stayScore) + stepScores[step]!;
    sources[offset + index] = isEntered ? entrySource : index;
    entryScore -= skipCost;
    if (stayScore >= entryScore) {
      entryScore = stayScore;
      entrySource = index;
    }
  }
}

/** Assigns the steps to `states`, in order, with the highest total score (Viterbi). */
export function* alignStates(states: ChainState[], stepCount: number): Task<Alignment> {
  const scores = new Float64Array(states.length).fill(-Infinity);
  const sources = new Int16Array(stepCount * states.length);
  for (let step = 0; step < stepCount; step++) {
    yield;
    advanceStep(states, scores, sources, step);
  }

  const prefixScores = new Float64Array(states.length + 1).fill(-Infinity);
  const lastStates = new Int16Array(states.length + 1);
  states.forEach(({ skipCost }, index) => {
    const skipScore = prefixScores[index]! - skipCost;
    prefixScores[index + 1] = Math.max(skipScore, scores[index]!);
    lastStates[index + 1] = skipScore > scores[index]! ? lastStates[index]! : index;
  });

  function tracePath(stateCount: number): number[] {
    if (prefixScores[stateCount] === -Infinity) return [];
    const path = new Array<number>(stepCount);
    let stateIndex = lastStates[stateCount]!;
    for (let step = stepCount - 1; step >= 0; step--) {
      path[step] = stateIndex;
      stateIndex = sources[step * states.length + stateIndex]!;
    }
    return path;
  }
  return { prefixScores, tracePath };
}

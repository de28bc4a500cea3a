import type { Task } from '@/src/device/task';

import { alignStates, type ChainState } from './alignStates';
import type { PhoneScores } from './classifyPhones';
import { getSyllablePhones } from './phoneClasses';
import type { FrameSpan } from './syllablePitch';

export interface Segmentation {
  initials: FrameSpan[];
  finals: FrameSpan[];
  /** The log probability of the alignment, or -Infinity when the audio is too short for one. */
  score: number;
}

interface SyllableModel {
  initial: keyof PhoneScores | null;
  final: (keyof PhoneScores)[];
}

/** A syllable's states are a pause, the initial, and two for each third of the final. */
const INITIAL_STATE_OFFSET = 1;
const FINAL_STATE_OFFSET = 2;
const STATES_PER_SYLLABLE = 8;
const MISSING_INITIAL_COST = 3;
const ANY_SYLLABLE: SyllableModel = { initial: 'initial', final: ['head', 'nucleus', 'tail'] };

function createChain(scores: PhoneScores, syllables: SyllableModel[]): ChainState[] {
  const pause = { frameScores: scores.pause, skipCost: 0 };
  const states = syllables.flatMap(({ initial, final }) => [
    pause,
    initial ? { frameScores: scores[initial], skipCost: MISSING_INITIAL_COST } : pause,
    ...final.flatMap((phone) => {
      const state = { frameScores: scores[phone], skipCost: Infinity };
      return [state, state];
    }),
  ]);
  return [...states, pause];
}

/** Locates each syllable from its toneless Pinyin in `spellings` (forced alignment). */
export function* segmentSyllables(
  scores: PhoneScores,
  spellings: readonly string[],
): Task<Segmentation> {
  const states = createChain(scores, spellings.map(getSyllablePhones));
  const { path, prefixScores } = yield* alignStates(states, scores.pause.length);
  const startFrames = new Array<number>(states.length).fill(path.length);
  path.forEach((stateIndex, frame) =>
    startFrames.fill(frame, (path[frame - 1] ?? -1) + 1, stateIndex + 1),
  );
  const findSpans = (startOffset: number, endOffset: number) =>
    spellings.map((_, index) => ({
      start: startFrames[index * STATES_PER_SYLLABLE + startOffset]!,
      end: startFrames[index * STATES_PER_SYLLABLE + endOffset]!,
    }));
  return {
    initials: findSpans(INITIAL_STATE_OFFSET, FINAL_STATE_OFFSET),
    finals: findSpans(FINAL_STATE_OFFSET, STATES_PER_SYLLABLE),
    score: prefixScores[states.length]!,
  };
}

/** Element `n` is the log probability that the audio holds any `n` syllables, up to `maxCount`. */
export function* scoreSyllableCounts(scores: PhoneScores, maxCount: number): Task<number[]> {
  const states = createChain(scores, new Array<SyllableModel>(maxCount).fill(ANY_SYLLABLE));
  const { prefixScores } = yield* alignStates(states, scores.pause.length);
  return Array.from(
    { length: maxCount + 1 },
    (_, count) => prefixScores[count * STATES_PER_SYLLABLE + 1]!,
  );
}

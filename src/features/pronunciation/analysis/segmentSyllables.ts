import type { Task } from '@/src/device/task';

import { alignStates, type ChainState } from './alignStates';
import type { PhoneScores } from './classifyPhones';
import { getSyllablePhones, type PhoneGroup } from './phoneClasses';
import type { FrameSpan } from './syllablePitch';
import { FRAMES_PER_STEP } from './units';

export interface Segmentation {
  initials: FrameSpan[];
  finals: FrameSpan[];
  /** The log probability of the alignment, or -Infinity when the audio is too short for one. */
  score: number;
  /** Each step's part of `score`. */
  stepScores: number[];
}

export interface CountAlignment {
  /** Element `n` is the log probability that the audio holds any `n` syllables. */
  countScores: number[];
  /** Returns each step's phone group in the best alignment of `count` syllables. */
  traceGroups(count: number): PhoneGroup[];
}

/** The states of one syllable, in order. */
const SYLLABLE_STATES: readonly PhoneGroup[] = ['pause', 'initial', 'head', 'nucleus', 'tail'];
const INITIAL_STATE_OFFSET = SYLLABLE_STATES.indexOf('initial');
const FINAL_STATE_OFFSET = SYLLABLE_STATES.indexOf('head');
const MISSING_INITIAL_COST = 2;

function createSpellingChain(scores: PhoneScores, spellings: readonly string[]): ChainState[] {
  const pause = { stepScores: scores.pause, skipCost: 0 };
  const states = spellings
    .map(getSyllablePhones)
    .flatMap(({ initial, final }) => [
      pause,
      initial ? { stepScores: scores[initial], skipCost: MISSING_INITIAL_COST } : pause,
      ...final.map((phone) => ({ stepScores: scores[phone], skipCost: Infinity })),
    ]);
  return [...states, pause];
}

const getStateCount = (syllableCount: number) => syllableCount * SYLLABLE_STATES.length + 1;
const getGroup = (stateIndex: number) => SYLLABLE_STATES[stateIndex % SYLLABLE_STATES.length]!;

function createArbitraryChain(scores: PhoneScores, syllableCount: number): ChainState[] {
  return Array.from({ length: getStateCount(syllableCount) }, (_, stateIndex) => {
    const group = getGroup(stateIndex);
    const isOptional = group === 'pause' || group === 'initial';
    return { stepScores: scores[group], skipCost: isOptional ? 0 : Infinity };
  });
}

/** Locates each syllable from its toneless Pinyin in `spellings` (forced alignment). */
export function* segmentSyllables(
  scores: PhoneScores,
  spellings: readonly string[],
): Task<Segmentation> {
  const states = createSpellingChain(scores, spellings);
  const { prefixScores, tracePath } = yield* alignStates(states, scores.pause.length);
  const path = tracePath(states.length);
  const startSteps = new Array<number>(states.length).fill(path.length);
  path.forEach((stateIndex, step) =>
    startSteps.fill(step, (path[step - 1] ?? -1) + 1, stateIndex + 1),
  );
  const findSpans = (startOffset: number, endOffset: number) =>
    spellings.map((_, index) => ({
      start: FRAMES_PER_STEP * startSteps[index * SYLLABLE_STATES.length + startOffset]!,
      end: FRAMES_PER_STEP * startSteps[index * SYLLABLE_STATES.length + endOffset]!,
    }));
  return {
    initials: findSpans(INITIAL_STATE_OFFSET, FINAL_STATE_OFFSET),
    finals: findSpans(FINAL_STATE_OFFSET, SYLLABLE_STATES.length),
    score: prefixScores[states.length]!,
    stepScores: path.map((stateIndex, step) => states[stateIndex]!.stepScores[step]!),
  };
}

/** Returns the log probability of `spellings` with one arbitrary syllable added on `side`. */
export function* scoreExtraSyllable(
  scores: PhoneScores,
  spellings: readonly string[],
  side: 'before' | 'after',
): Task<number> {
  const chains = [createArbitraryChain(scores, 1), createSpellingChain(scores, spellings)];
  const states = (side === 'before' ? chains : chains.reverse()).flat();
  const { prefixScores } = yield* alignStates(states, scores.pause.length);
  return prefixScores[states.length]!;
}

/** Aligns the audio to every number of arbitrary syllables from 0 to `maxCount`. */
export function* alignSyllableCounts(scores: PhoneScores, maxCount: number): Task<CountAlignment> {
  const states = createArbitraryChain(scores, maxCount);
  const { prefixScores, tracePath } = yield* alignStates(states, scores.pause.length);
  return {
    countScores: Array.from(
      { length: maxCount + 1 },
      (_, count) => prefixScores[getStateCount(count)]!,
    ),
    traceGroups: (count) => tracePath(getStateCount(count)).map(getGroup),
  };
}

import { type Random, shuffleItems } from '@/src/features/study/shuffle';

export interface Playlist {
  title: string;
  entryIds: readonly string[];
  /** The study list whose edits the playlist follows. */
  listId?: string;
}

export interface PlayerState {
  playlist: Playlist;
  /** This round's entries, in playing order. */
  order: readonly string[];
  entryIndex: number;
  step: 'chinese' | 'english' | 'gap';
  /** Changes whenever a step has to be played from its start. */
  stepSerial: number;
  status: 'playing' | 'paused' | 'ended';
  isRepeating: boolean;
  isShuffled: boolean;
  consecutiveFailureCount: number;
}

export type PlayerEvent =
  | 'stepFinished'
  | 'stepFailed'
  | 'next'
  | 'previous'
  | 'pause'
  | 'play'
  | 'toggleRepeat'
  | 'toggleShuffle';

export interface PlayerContext {
  speaksEnglish: boolean;
  random: Random;
}

type PlayerModes = Pick<PlayerState, 'isRepeating' | 'isShuffled'>;

/** A shuffled round never opens with the entry that closed the previous one. */
function createOrder(
  entryIds: readonly string[],
  isShuffled: boolean,
  random: Random,
  lastEntryId?: string,
) {
  if (!isShuffled) return entryIds;
  const order = shuffleItems(entryIds, random);
  return order[0] === lastEntryId ? order.reverse() : order;
}

export function createPlayerState(
  playlist: Playlist,
  { isRepeating, isShuffled }: PlayerModes,
  random: Random,
  startEntryId?: string,
): PlayerState {
  const order = createOrder(playlist.entryIds, isShuffled, random);
  const startIndex = Math.max(order.indexOf(startEntryId ?? ''), 0);
  return {
    playlist,
    // A shuffled round is rotated, so that it still plays every entry.
    order: isShuffled ? [...order.slice(startIndex), ...order.slice(0, startIndex)] : order,
    entryIndex: isShuffled ? 0 : startIndex,
    step: 'chinese',
    stepSerial: 0,
    status: 'playing',
    isRepeating,
    isShuffled,
    consecutiveFailureCount: 0,
  };
}

function startStep(state: PlayerState, step: PlayerState['step']): PlayerState {
  return { ...state, step, stepSerial: state.stepSerial + 1, status: 'playing' };
}

function startEntry(state: PlayerState, entryIndex: number): PlayerState {
  return startStep({ ...state, entryIndex }, 'chinese');
}

function startRound(state: PlayerState, random: Random): PlayerState {
  const order = createOrder(state.playlist.entryIds, state.isShuffled, random, state.order.at(-1));
  return startEntry({ ...state, order }, 0);
}

function isLastEntry(state: PlayerState): boolean {
  return state.entryIndex === state.order.length - 1;
}

function startNextEntry(state: PlayerState, random: Random): PlayerState {
  if (!isLastEntry(state)) return startEntry(state, state.entryIndex + 1);
  return state.isRepeating ? startRound(state, random) : { ...state, status: 'ended' };
}

function finishStep(state: PlayerState, { speaksEnglish, random }: PlayerContext): PlayerState {
  if (state.step === 'chinese' && speaksEnglish) return startStep(state, 'english');
  const needsGap = state.step !== 'gap' && (state.isRepeating || !isLastEntry(state));
  return needsGap ? startStep(state, 'gap') : startNextEntry(state, random);
}

/** Skips the entry. A list in which every clip fails ends, even on repeat. */
function failStep(state: PlayerState, random: Random): PlayerState {
  const consecutiveFailureCount = state.consecutiveFailureCount + 1;
  if (consecutiveFailureCount >= state.order.length) {
    return { ...state, status: 'ended', consecutiveFailureCount: 0 };
  }
  return startNextEntry({ ...state, consecutiveFailureCount }, random);
}

/** The current entry keeps playing, and shuffling covers only the entries still to come. */
function toggleShuffle(state: PlayerState, random: Random): PlayerState {
  const { order, entryIndex, playlist } = state;
  if (state.isShuffled) {
    const listIndex = playlist.entryIds.findIndex((entryId) => entryId === order[entryIndex]);
    return { ...state, isShuffled: false, order: playlist.entryIds, entryIndex: listIndex };
  }
  const upcomingIds = shuffleItems(order.slice(entryIndex + 1), random);
  return { ...state, isShuffled: true, order: [...order.slice(0, entryIndex + 1), ...upcomingIds] };
}

/** Applies an edit of the list. If the current entry was removed, the next one takes its place. */
export function replacePlaylist(
  state: PlayerState,
  playlist: Playlist,
  random: Random,
): PlayerState {
  const entryIds = new Set(playlist.entryIds);
  const isKept = (entryId: string) => entryIds.has(entryId);
  const order = state.isShuffled
    ? [...new Set([...state.order.filter(isKept), ...shuffleItems(playlist.entryIds, random)])]
    : playlist.entryIds;
  const currentId = state.order.slice(state.entryIndex).find(isKept);
  const entryIndex = currentId === undefined ? 0 : order.indexOf(currentId);
  const editedState = { ...state, playlist, order, entryIndex };

  if (currentId === state.order[state.entryIndex]) return editedState;
  if (currentId === undefined && !state.isRepeating) {
    return { ...editedState, entryIndex: order.length - 1, status: 'ended' };
  }
  return state.status === 'playing' ? startStep(editedState, 'chinese') : editedState;
}

export function reducePlayer(
  state: PlayerState,
  event: PlayerEvent,
  context: PlayerContext,
): PlayerState {
  switch (event) {
    case 'stepFinished':
      return finishStep({ ...state, consecutiveFailureCount: 0 }, context);
    case 'stepFailed':
      return failStep(state, context.random);
    case 'next':
      return startNextEntry(state, context.random);
    case 'previous':
      return startEntry(state, Math.max(state.entryIndex - 1, 0));
    case 'pause':
      return state.status === 'playing' ? { ...state, status: 'paused' } : state;
    case 'play':
      // Half a word is of no use, so the interrupted entry is played again from its start.
      if (state.status === 'paused') return startEntry(state, state.entryIndex);
      return state.status === 'ended' ? startRound(state, context.random) : state;
    case 'toggleRepeat':
      return { ...state, isRepeating: !state.isRepeating };
    case 'toggleShuffle':
      return toggleShuffle(state, context.random);
  }
}

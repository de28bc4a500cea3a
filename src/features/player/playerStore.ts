import { createStore, type StoreApi } from 'zustand';

import type { OutputEvent, Sound } from '@/src/device/audio/audioOutput.types';
import type { Device } from '@/src/device/device';
import { getActiveDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import {
  acquireAudioFocus,
  hasAudioFocus,
  releaseAudioFocus,
} from '@/src/features/playback/audioFocus';
import { loadClip } from '@/src/features/playback/loadClip';
import { showAudioUnavailable } from '@/src/features/playback/playSound';
import { encodeWav } from '@/src/features/pronunciation/signal/wav';
import { useSettings } from '@/src/features/settings/settings';
import { showToast } from '@/src/features/toast/toastStore';

import {
  createPlayerState,
  type PlayerEvent,
  type PlayerState,
  type Playlist,
  reducePlayer,
  replacePlaylist,
} from './playerMachine';
import { getPlayerPosition, savePlayerPosition } from './playerPositions';

const SILENCE_SAMPLE_RATE = 8000;
const MAX_SPEECH_SECONDS = 8;

export interface PlayerStore {
  /** Null while the player is closed. */
  player: PlayerState | null;
  /** Without `startEntryId`, an unfinished study list resumes at its current entry. */
  openPlaylist(playlist: Playlist, startEntryId?: string): void;
  /** Applies an edit of the open playlist. An empty `playlist` closes the player. */
  updatePlaylist(playlist: Playlist): void;
  sendEvent(event: PlayerEvent): void;
  closePlayer(): void;
}

function createSilence(seconds: number): Sound {
  const samples = new Float32Array(seconds * SILENCE_SAMPLE_RATE);
  return { bytes: encodeWav({ samples, sampleRate: SILENCE_SAMPLE_RATE }), format: 'wav' };
}

/**
 * Plays the steps of the state machine. Android stops JavaScript timers in the background, so
 * every wait is silent audio and every step follows a playback event.
 */
export function createPlayerStore({
  audioOutput,
  englishVoice,
}: Pick<Device, 'audioOutput' | 'englishVoice'>): StoreApi<PlayerStore> {
  const store = createStore<PlayerStore>(() => ({
    player: null,
    openPlaylist,
    updatePlaylist,
    sendEvent,
    closePlayer,
  }));
  const focusOwner = {
    key: 'player',
    onFocusLoss() {
      sendEvent('pause');
      releaseOutput();
    },
  };
  /** Aborted when the step ends or pauses, so that its late callbacks are ignored. */
  let stepController = new AbortController();
  let hasEnglishVoice = true;

  function openPlaylist(playlist: Playlist, startEntryId?: string): void {
    hasEnglishVoice = true;
    const current = store.getState().player;
    const isOpen = playlist.listId !== undefined && playlist.listId === current?.playlist.listId;
    if (isOpen && startEntryId === undefined) return sendEvent('play');
    const modes = current ?? { isRepeating: false, isShuffled: false };
    const player = createPlayerState(
      playlist,
      modes,
      Math.random,
      startEntryId ?? getPlayerPosition(playlist),
    );
    setPlayer(player);
    void playStep(player);
  }

  function setPlayer(player: PlayerState): void {
    const { playlist, order, entryIndex, status, isShuffled } = player;
    store.setState({ player });
    savePlayerPosition(playlist, status === 'ended' || isShuffled ? undefined : order[entryIndex]);
  }

  function updatePlaylist(playlist: Playlist): void {
    if (playlist.entryIds.length === 0) closePlayer();
    else applyTransition((player) => replacePlaylist(player, playlist, Math.random));
  }

  function closePlayer(): void {
    const { player } = store.getState();
    if (player) savePlayerPosition(player.playlist, undefined);
    releaseOutput();
    store.setState({ player: null });
  }

  function sendEvent(event: PlayerEvent): void {
    const speaksEnglish = hasEnglishVoice && useSettings.getState().englishAfter;
    applyTransition((player) =>
      reducePlayer(player, event, { speaksEnglish, random: Math.random }),
    );
  }

  function applyTransition(getNextState: (player: PlayerState) => PlayerState): void {
    const previous = store.getState().player;
    if (!previous) return;
    const player = getNextState(previous);
    setPlayer(player);
    if (player.stepSerial !== previous.stepSerial) {
      void playStep(player);
    } else if (player.status === 'ended') {
      releaseOutput();
    } else if (player.status !== previous.status) {
      stepController.abort();
      audioOutput.pause();
    }
  }

  function releaseOutput(): void {
    if (!hasAudioFocus(focusOwner)) return;
    stepController.abort();
    audioOutput.stop();
    audioOutput.setNowPlaying(null);
    releaseAudioFocus(focusOwner);
  }

  function handleOutputEvent(event: OutputEvent): void {
    if (event === 'failed') showAudioUnavailable();
    sendEvent(
      (
        {
          finished: 'stepFinished',
          failed: 'stepFailed',
          paused: 'pause',
          resumed: 'play',
        } as const
      )[event],
    );
  }

  function skipMissingVoice(): void {
    hasEnglishVoice = false;
    showToast('No English voice is available, so only the Chinese will play.');
    sendEvent('stepFinished');
  }

  /** Silence under the speech keeps the app awake, reports calls and limits the wait. */
  function speakEnglish(entry: UnlockedEntry, signal: AbortSignal): void {
    let hasStarted = false;
    audioOutput.play(createSilence(MAX_SPEECH_SECONDS), 1, (event) => {
      if (event === 'finished' && !hasStarted) skipMissingVoice();
      else handleOutputEvent(event);
    });
    signal.addEventListener('abort', () => englishVoice.stop());
    englishVoice.speak(entry.senses[0], (event) => {
      if (signal.aborted) return;
      if (event === 'started') hasStarted = true;
      else if (event === 'finished') sendEvent('stepFinished');
      else skipMissingVoice();
    });
  }

  async function playStep({ playlist, order, entryIndex, step }: PlayerState): Promise<void> {
    stepController.abort();
    stepController = new AbortController();
    const { signal } = stepController;
    const { speed, playerGapSec } = useSettings.getState();
    acquireAudioFocus(focusOwner);
    audioOutput.stop();
    try {
      const entry = getActiveDictionary().entries.findUnlockedById(order[entryIndex] ?? '');
      if (!entry) throw new Error(`Entry ${order[entryIndex]} is not in the active pack`);
      audioOutput.setNowPlaying({
        title: `${entry.hanzi} · ${entry.senses[0]}`,
        artist: playlist.title,
      });
      if (step === 'english') {
        speakEnglish(entry, signal);
      } else if (step === 'gap') {
        audioOutput.play(createSilence(playerGapSec), 1, handleOutputEvent);
      } else {
        const clip = await loadClip(entry.clip);
        if (!signal.aborted) audioOutput.play(clip, speed, handleOutputEvent);
      }
    } catch {
      // Deferred, so that a long run of missing entries does not overflow the stack.
      queueMicrotask(() => {
        if (!signal.aborted) handleOutputEvent('failed');
      });
    }
  }

  return store;
}

import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import type { AudioOutput, OutputEvent, Sound } from './audioOutput.types';
import { applyPlaybackMode, cancelSessionRelease, scheduleSessionRelease } from './audioSession';

/** Scratch files rotate, so that a new sound never overwrites one that the player still has open. */
const SCRATCH_FILE_COUNT = 4;

function getScratchFile(index: number, format: Sound['format']): File {
  return new File(Paths.cache, `sound-${index}.${format}`);
}

/**
 * Status events are queued and do not name their sound, so the previous sound's can arrive after
 * `replace()`. The properties of `player` always describe the current sound.
 */
function createStatusListener(player: AudioPlayer, listener: (event: OutputEvent) => void) {
  let state: 'starting' | 'playing' | 'paused' = 'starting';
  return (status: AudioStatus) => {
    if (status.error) {
      listener('failed');
    } else if (status.didJustFinish) {
      const isStale = player.currentTime < status.currentTime / 2;
      if (!isStale) listener('finished');
    } else if (player.playing) {
      if (state === 'paused') listener('resumed');
      state = 'playing';
    } else if (state === 'playing' && !player.isBuffering) {
      // iOS reports the end of a clip as a pause just before it reports `didJustFinish`.
      if (player.currentTime >= player.duration) return;
      state = 'paused';
      listener('paused');
    }
  };
}

export function createAudioOutput(): AudioOutput {
  // Without `keepAudioSessionActive`, iOS deactivates the session 100 ms after every pause, which
  // stops a recording or a next sound that is still loading.
  const player = createAudioPlayer(null, { updateInterval: 100, keepAudioSessionActive: true });
  let subscription: { remove(): void } | undefined;
  let isOnLockScreen = false;
  let soundCount = 0;
  let preparedSound: Sound | undefined;
  void applyPlaybackMode();

  /** Puts `sound` into the scratch file of the next playback, and returns that file's URI. */
  function prepare(sound: Sound): string {
    const file = getScratchFile(soundCount % SCRATCH_FILE_COUNT, sound.format);
    if (sound !== preparedSound || !file.exists) {
      preparedSound = undefined;
      file.create({ overwrite: true });
      file.write(sound.bytes);
      preparedSound = sound;
    }
    return file.uri;
  }

  return {
    prepare,
    play(sound, rate, listener) {
      cancelSessionRelease();
      subscription?.remove();
      player.replace({ uri: prepare(sound) });
      preparedSound = undefined;
      soundCount++;
      subscription = player.addListener(
        'playbackStatusUpdate',
        createStatusListener(player, listener),
      );
      player.setPlaybackRate(rate, 'high');
      try {
        player.play();
      } catch {
        // iOS refuses to activate the audio session during a call. The sound is not at fault.
        queueMicrotask(() => listener('paused'));
      }
    },
    pause: () => player.pause(),
    stop() {
      if (!subscription) return;
      subscription.remove();
      subscription = undefined;
      player.pause();
      // A playlist has to keep the session, or its next clip cannot start in the background.
      if (!isOnLockScreen) scheduleSessionRelease();
    },
    deleteScratchFiles(format) {
      for (let index = 0; index < SCRATCH_FILE_COUNT; index++) {
        const file = getScratchFile(index, format);
        if (file.exists) file.delete();
      }
    },
    getProgress: () => (player.duration > 0 ? player.currentTime / player.duration : 0),
    setNowPlaying(nowPlaying) {
      if (!nowPlaying) {
        // Unlike `clearLockScreenControls`, this also works while Android's service is binding.
        player.setActiveForLockScreen(false);
        scheduleSessionRelease();
      } else if (isOnLockScreen) {
        player.updateLockScreenMetadata(nowPlaying);
      } else {
        cancelSessionRelease();
        player.setActiveForLockScreen(true, nowPlaying);
      }
      isOnLockScreen = nowPlaying !== null;
    },
  };
}

import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import type { AudioOutput, OutputEvent, Sound } from './audioOutput.types';
import { applyPlaybackMode, markClipEnded } from './audioSession';

/** Scratch files rotate, so that a new sound never overwrites one that a player still has open. */
const SCRATCH_FILE_COUNT = 4;

function createStatusListener(listener: (event: OutputEvent) => void) {
  let state: 'starting' | 'playing' | 'paused' = 'starting';
  return (status: AudioStatus) => {
    // iOS reports the end of a clip as a pause just before it reports `didJustFinish`.
    const isAtEnd = status.currentTime >= status.duration;
    if (status.error) {
      listener('failed');
    } else if (status.didJustFinish) {
      listener('finished');
    } else if (status.playing) {
      if (state === 'paused') listener('resumed');
      state = 'playing';
    } else if (state === 'playing' && !status.isBuffering && !isAtEnd) {
      state = 'paused';
      listener('paused');
    }
  };
}

export function createAudioOutput(): AudioOutput {
  // After a single clip iOS releases the session and other apps' music resumes. A playlist must
  // keep the session, or its next clip cannot start in the background.
  const clipPlayer = createAudioPlayer(null, { updateInterval: 100 });
  const playlistPlayer = createAudioPlayer(null, {
    updateInterval: 100,
    keepAudioSessionActive: true,
  });
  let player = clipPlayer;
  let subscription: { remove(): void } | undefined;
  let soundCount = 0;
  void applyPlaybackMode();

  function stop(): void {
    if (!subscription) return;
    subscription.remove();
    subscription = undefined;
    player.pause();
    markClipEnded();
  }

  function writeScratchFile({ bytes, format }: Sound): string {
    const file = new File(Paths.cache, `sound-${soundCount++ % SCRATCH_FILE_COUNT}.${format}`);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  }

  return {
    play(sound, rate, listener) {
      subscription?.remove();
      player.replace({ uri: writeScratchFile(sound) });
      subscription = player.addListener('playbackStatusUpdate', createStatusListener(listener));
      player.setPlaybackRate(rate, 'high');
      player.play();
    },
    pause: () => player.pause(),
    stop,
    getProgress: () => (player.duration > 0 ? player.currentTime / player.duration : 0),
    setNowPlaying(nowPlaying) {
      if (!nowPlaying) {
        playlistPlayer.clearLockScreenControls();
        player = clipPlayer;
      } else if (player === playlistPlayer) {
        playlistPlayer.updateLockScreenMetadata(nowPlaying);
      } else {
        stop();
        player = playlistPlayer;
        playlistPlayer.setActiveForLockScreen(true, nowPlaying);
      }
    },
  };
}

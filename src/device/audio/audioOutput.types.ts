export interface Sound {
  bytes: Uint8Array;
  format: 'mp3' | 'wav';
}

/** `paused` and `resumed` also report calls, lock-screen buttons and unplugged headphones. */
export type OutputEvent = 'finished' | 'failed' | 'paused' | 'resumed';

export interface NowPlaying {
  title: string;
  artist: string;
}

/** The app's only audio output. */
export interface AudioOutput {
  /** Speeds up a following `play(sound)`, without affecting the current sound. */
  prepare(sound: Sound): void;
  /** Replaces the current sound, whose listener receives no further events. */
  play(sound: Sound, rate: number, listener: (event: OutputEvent) => void): void;
  pause(): void;
  /** Releases the current sound, finished or not. Its listener receives no further events. */
  stop(): void;
  /** Deletes the temporary files that playing sounds of `format` has left. */
  deleteScratchFiles(format: Sound['format']): void;
  /** Returns the played fraction of the current sound, from 0 to 1. */
  getProgress(): number;
  /** While set, playback shows on the lock screen and keeps the audio session between sounds. */
  setNowPlaying(nowPlaying: NowPlaying | null): void;
}

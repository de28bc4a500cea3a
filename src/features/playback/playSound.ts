import type { AudioOutput, Sound } from '@/src/device/audio/audioOutput.types';
import { showToast } from '@/src/features/toast/toastStore';

import { acquireAudioFocus, hasAudioFocus, releaseAudioFocus } from './audioFocus';

export const SLOW_RATE = 0.75;

export type PlaybackResult = 'finished' | 'interrupted' | 'failed';

export interface PlaybackRequest {
  key: string;
  rate: number;
  loadSound(): Promise<Sound>;
}

export function showAudioUnavailable(): void {
  showToast('Audio unavailable');
}

/** Plays one sound in place of any other. Never rejects: a failure is shown to the user. */
export function playSound(output: AudioOutput, request: PlaybackRequest): Promise<PlaybackResult> {
  return new Promise((resolve) => {
    const owner = { key: request.key, onFocusLoss: () => endPlayback('interrupted') };

    function endPlayback(result: PlaybackResult): void {
      if (!hasAudioFocus(owner)) return;
      output.stop();
      releaseAudioFocus(owner);
      if (result === 'failed') showAudioUnavailable();
      resolve(result);
    }

    /** The sound stays loaded: the system resumes it after a call, but not after unplugged headphones. */
    function handleSystemPause(): void {
      releaseAudioFocus(owner);
      resolve('interrupted');
    }

    function startPlayback(sound: Sound): void {
      if (!hasAudioFocus(owner)) return;
      output.play(sound, request.rate, (event) => {
        if (event === 'finished' || event === 'failed') endPlayback(event);
        else if (event === 'paused') handleSystemPause();
        else acquireAudioFocus(owner);
      });
    }

    const sound = request.loadSound();
    acquireAudioFocus(owner);
    sound.then(startPlayback).catch(() => endPlayback('failed'));
  });
}

import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { openSettings } from 'expo-linking';

import { type Microphone, REQUESTED_SAMPLE_RATE } from './microphone.types';
import { applyPlaybackMode, waitForSessionRelease } from '../audio/audioSession';

export const microphone: Microphone = {
  getPermission: async () => (await getRecordingPermissionsAsync()).status,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

  async openStream(onChunk) {
    await waitForSessionRelease();
    const stream = new AudioModule.AudioStream({
      sampleRate: REQUESTED_SAMPLE_RATE,
      channels: 1,
      encoding: 'float32',
    });
    const subscription = stream.addListener(
      'audioStreamBuffer',
      ({ data, sampleRate, channels }) => {
        const interleaved = new Float32Array(data);
        const samples =
          channels === 1 ? interleaved : interleaved.filter((_, index) => index % channels === 0);
        onChunk({ samples, sampleRate });
      },
    );

    async function close(): Promise<void> {
      subscription.remove();
      stream.stop();
      stream.release();
      // On iOS, start() switches the session to record-only and stop() does not switch it back.
      await applyPlaybackMode();
    }

    try {
      await stream.start();
    } catch (error) {
      await close();
      throw error;
    }
    return { close };
  },

  async openSettings() {
    await openSettings();
    return true;
  },
};

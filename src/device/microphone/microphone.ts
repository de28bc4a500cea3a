import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { openSettings } from 'expo-linking';

import { type Microphone, REQUESTED_SAMPLE_RATE } from './microphone.types';
import { applyPlaybackMode, cancelSessionRelease } from '../audio/audioSession';

let wasLastRequestDenied = false;

export const microphone: Microphone = {
  async getPermission() {
    const { status, canAskAgain } = await getRecordingPermissionsAsync();
    // Android also reports an expired "Only this time" grant as denied.
    return status === 'denied' && canAskAgain && !wasLastRequestDenied ? 'undetermined' : status;
  },

  async requestPermission() {
    const { status } = await requestRecordingPermissionsAsync();
    wasLastRequestDenied = status === 'denied';
    return status;
  },

  async openStream(onChunk) {
    cancelSessionRelease();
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

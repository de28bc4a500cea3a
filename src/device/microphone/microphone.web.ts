import {
  type Microphone,
  type MicrophonePermission,
  REQUESTED_SAMPLE_RATE,
} from './microphone.types';

/** The browser's voice processing would flatten loudness and distort pitch. */
const CONSTRAINTS: MediaStreamConstraints = {
  audio: {
    channelCount: 1,
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

/** Collects the 128-sample render blocks into chunks of 1,024 samples. */
const WORKLET_SOURCE = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= 1024) this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    return true;
  }
});`;

async function getPermission(): Promise<MicrophonePermission> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const microphone: Microphone = {
  getPermission,

  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
      return 'granted';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
      throw error;
    }
  },

  async openStream(onChunk) {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    const context = new AudioContext({ sampleRate: REQUESTED_SAMPLE_RATE });

    async function close(): Promise<void> {
      stopTracks(stream);
      await context.close();
    }

    try {
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
      );
      const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
      captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
        onChunk({ samples: data, sampleRate: context.sampleRate });
      context.createMediaStreamSource(stream).connect(captureNode);
    } catch (error) {
      await close();
      throw error;
    }
    return { close };
  },

  openSettings: async () => false,
};

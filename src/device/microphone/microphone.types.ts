export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export const REQUESTED_SAMPLE_RATE = 16_000;

/** Mono samples. The hardware may deliver another rate than the requested one. */
export interface MicrophoneChunk {
  samples: Float32Array;
  sampleRate: number;
}

export interface MicrophoneStream {
  close(): Promise<void>;
}

export interface Microphone {
  /** Never prompts. */
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  openStream(onChunk: (chunk: MicrophoneChunk) => void): Promise<MicrophoneStream>;
  /** Resolves to false where the app cannot open the system settings. */
  openSettings(): Promise<boolean>;
}

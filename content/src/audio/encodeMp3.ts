import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { createMp3Encoder } from 'wasm-media-encoders';

/** The bit rate is constant, because players derive a clip's duration from its size. */
const BITRATE_KBPS = 32;

let encoderPromise: ReturnType<typeof createMp3Encoder> | undefined;

export async function encodeMp3({ samples, sampleRate }: PcmAudio): Promise<Uint8Array> {
  const encoder = await (encoderPromise ??= createMp3Encoder());
  encoder.configure({ channels: 1, sampleRate, bitrate: BITRATE_KBPS });
  // The encoder reuses its output buffer, so the first result is copied before `finalize`.
  return Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]);
}

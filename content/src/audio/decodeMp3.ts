import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { MPEGDecoder } from 'mpg123-decoder';

/** Decodes the first channel of an MP3 file at the file's own sample rate. */
export async function decodeMp3(bytes: Uint8Array): Promise<PcmAudio> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  try {
    const { channelData, sampleRate } = decoder.decode(bytes);
    const [samples] = channelData;
    if (!samples?.length) throw new Error(`No MP3 frame found in ${bytes.length} bytes`);
    return { samples, sampleRate };
  } finally {
    decoder.free();
  }
}

import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { MPEGDecoder } from 'mpg123-decoder';

/**
 * A decoder keeps state between files, so each file needs a new one, with a new WebAssembly memory.
 * Allocating those triggers full garbage collections, and far fewer when done in batches.
 */
const DECODER_BATCH_SIZE = 32;

let unusedDecoders: MPEGDecoder[] = [];

function takeUnusedDecoder(): MPEGDecoder {
  if (unusedDecoders.length === 0) {
    unusedDecoders = Array.from({ length: DECODER_BATCH_SIZE }, () => new MPEGDecoder());
  }
  return unusedDecoders.pop()!;
}

/** Decodes the first channel of an MP3 file at the file's own sample rate. */
export async function decodeMp3(bytes: Uint8Array): Promise<PcmAudio> {
  const decoder = takeUnusedDecoder();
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

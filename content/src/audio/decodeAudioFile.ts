import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { decodeWav } from '@/src/features/pronunciation/signal/wav';

import { decodeMp3 } from './decodeMp3';

/** Decodes a WAV or MP3 file, chosen by its extension, at the file's own sample rate. */
export async function decodeAudioFile(file: string): Promise<PcmAudio> {
  const bytes = readFileSync(file);
  try {
    return path.extname(file).toLowerCase() === '.wav' ? decodeWav(bytes) : await decodeMp3(bytes);
  } catch (error) {
    throw new Error(`Cannot decode recording ${file}: ${String(error)}`, { cause: error });
  }
}

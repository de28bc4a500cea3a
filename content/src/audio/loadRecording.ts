import { filterAudio } from '@/src/features/pronunciation/signal/filterAudio';
import { normalizeLoudness } from '@/src/features/pronunciation/signal/normalizeLoudness';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { resampleAudio } from '@/src/features/pronunciation/signal/resampleAudio';
import { trimSilence } from '@/src/features/pronunciation/signal/trimSilence';

import { decodeAudioFile } from './decodeAudioFile';

export const CLIP_SAMPLE_RATE = 22_050;

/** Rumble below this frequency would count as speech when silence is trimmed. */
const RUMBLE_CUTOFF_HZ = 70;

/** Returns an MP3 or WAV file trimmed, levelled and at CLIP_SAMPLE_RATE. Throws if it is silent. */
export async function loadRecording(file: string): Promise<PcmAudio> {
  const audio = resampleAudio(await decodeAudioFile(file), CLIP_SAMPLE_RATE);
  const speech = trimSilence(filterAudio(audio, 'highPass', RUMBLE_CUTOFF_HZ));
  if (!speech) throw new Error(`Recording ${file} is silent`);
  return normalizeLoudness(speech);
}

import { encodeMp3 } from './encodeMp3';
import { loadRecording } from './loadRecording';

/** Returns the MP3 clip of one unbroken recording. */
export async function renderWholeClip(file: string): Promise<Uint8Array> {
  return encodeMp3(await loadRecording(file));
}

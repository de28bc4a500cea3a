import type { AudioOutput, Sound } from '@/src/device/audio/audioOutput.types';
import { getActiveDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { PackRange } from '@/src/features/dictionary/packFormat';

export async function loadClip(clip: PackRange): Promise<Sound> {
  const bytes = await getActiveDictionary().reader.readBytes(clip.file, clip);
  if (bytes.length !== clip.length) {
    throw new Error(`Read ${bytes.length} of ${clip.length} bytes from ${clip.file}`);
  }
  return { bytes, format: 'mp3' };
}

let preloadedClip: { entryId: string; sound: Promise<Sound> } | undefined;

/** Looks the entry up at play time, because a session can outlast the pack it started with. */
async function readEntryClip(entryId: string): Promise<Sound> {
  const entry = getActiveDictionary().entries.findUnlockedById(entryId);
  if (!entry) throw new Error(`Entry ${entryId} has no clip in the active pack`);
  return loadClip(entry.clip);
}

/** Makes the clip ready for the next `loadEntryClip` call. After a failure, that call reads again. */
export function preloadEntryClip(output: AudioOutput, entryId: string): void {
  const clip = { entryId, sound: readEntryClip(entryId) };
  preloadedClip = clip;
  clip.sound.then(output.prepare).catch(() => {
    if (preloadedClip === clip) preloadedClip = undefined;
  });
}

export function loadEntryClip(entryId: string): Promise<Sound> {
  const sound = preloadedClip?.entryId === entryId ? preloadedClip.sound : readEntryClip(entryId);
  preloadedClip = undefined;
  return sound;
}

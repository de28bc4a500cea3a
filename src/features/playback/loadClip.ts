import type { AudioOutput, Sound } from '@/src/device/audio/audioOutput.types';
import { getActiveDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import type { PackRange } from '@/src/features/dictionary/packFormat';

export async function loadClip(clip: PackRange): Promise<Sound> {
  const bytes = await getActiveDictionary().reader.readBytes(clip.file, clip);
  if (bytes.length !== clip.length) {
    throw new Error(`Read ${bytes.length} of ${clip.length} bytes from ${clip.file}`);
  }
  return { bytes, format: 'mp3' };
}

let preloaded: { entry: UnlockedEntry; sound: Promise<Sound> } | undefined;

/** Makes the clip ready for the next `loadEntryClip` call. After a failure, that call reads again. */
export function preloadEntryClip(output: AudioOutput, entryId: string): void {
  const entry = getActiveDictionary().entries.findUnlockedById(entryId);
  if (!entry) return;
  const sound = loadClip(entry.clip);
  preloaded = { entry, sound };
  sound.then(output.prepare).catch(() => {
    if (preloaded?.sound === sound) preloaded = undefined;
  });
}

/** Looks the entry up at play time, because a session can outlast the pack it started with. */
export async function loadEntryClip(entryId: string): Promise<Sound> {
  const entry = getActiveDictionary().entries.findUnlockedById(entryId);
  if (!entry) throw new Error(`Entry ${entryId} has no clip in the active pack`);
  const sound = preloaded?.entry === entry ? preloaded.sound : loadClip(entry.clip);
  preloaded = undefined;
  return sound;
}

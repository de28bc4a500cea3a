import type { Sound } from '@/src/device/audio/audioOutput.types';
import { getActiveDictionary } from '@/src/features/dictionary/dictionaryStore';
import type { PackRange } from '@/src/features/dictionary/packFormat';

export async function loadClip(clip: PackRange): Promise<Sound> {
  const bytes = await getActiveDictionary().reader.readBytes(clip.file, clip);
  if (bytes.length !== clip.length) {
    throw new Error(`Read ${bytes.length} of ${clip.length} bytes from ${clip.file}`);
  }
  return { bytes, format: 'mp3' };
}

/** Looks the entry up at play time, because a session can outlast the pack it started with. */
export async function loadEntryClip(entryId: string): Promise<Sound> {
  const entry = getActiveDictionary().entries.findUnlockedById(entryId);
  if (!entry) throw new Error(`Entry ${entryId} has no clip in the active pack`);
  return loadClip(entry.clip);
}

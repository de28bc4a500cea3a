import JSZip from 'jszip';

import { isAudioShard, type PackFiles } from './packFileWriter';

/** A constant timestamp makes the archive reproducible. */
const ARCHIVE_DATE = new Date(Date.UTC(2000, 0, 1));

/** Zips a pack. MP3 data does not compress, so shards are stored and cost nothing to unpack. */
export function createPackArchive(files: PackFiles): Promise<Uint8Array> {
  const archive = new JSZip();
  for (const [fileName, bytes] of files) {
    const compression = isAudioShard(fileName) ? 'STORE' : 'DEFLATE';
    archive.file(fileName, bytes, { date: ARCHIVE_DATE, compression });
  }
  return archive.generateAsync({ type: 'uint8array' });
}

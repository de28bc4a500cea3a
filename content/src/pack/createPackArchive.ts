import { TEXT_ARCHIVE_NAME } from '@/src/features/dictionary/packFormat';
import JSZip from 'jszip';

import { isAudioShard, type PackFiles } from './packFileWriter';

/** A constant timestamp makes the archive reproducible. */
const ARCHIVE_DATE = new Date(Date.UTC(2000, 0, 1));

function createZip(
  files: [string, Uint8Array][],
  compression: 'STORE' | 'DEFLATE',
): Promise<Uint8Array> {
  const archive = new JSZip();
  for (const [fileName, bytes] of files) archive.file(fileName, bytes, { date: ARCHIVE_DATE });
  return archive.generateAsync({ type: 'uint8array', compression });
}

/** An uncompressed zip of the audio shards and of one deflated zip that holds the other files. */
export async function createPackArchive(files: PackFiles): Promise<Uint8Array> {
  const shards = [...files].filter(([fileName]) => isAudioShard(fileName));
  const textFiles = [...files].filter(([fileName]) => !isAudioShard(fileName));
  return createZip(
    [[TEXT_ARCHIVE_NAME, await createZip(textFiles, 'DEFLATE')], ...shards],
    'STORE',
  );
}

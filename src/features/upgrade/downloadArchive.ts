import type { Backend } from '@/src/api/backend';
import type { PackInfo } from '@/src/api/schemas';
import { deleteOtherFiles } from '@/src/device/files/deleteOtherFiles';
import type { FileStore } from '@/src/device/files/fileStore.types';

import { PackError } from './packStatus';

export const DOWNLOAD_DIRECTORY = 'downloads';

const RANGE_BYTES = 4 * 1024 * 1024;
/** The unpacked files are about this much larger than the archive, whose text is compressed. */
const UNPACKED_SIZE_RATIO = 1.3;

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getArchivePath({ sha256 }: PackInfo): string {
  return `${DOWNLOAD_DIRECTORY}/${sha256}.zip`;
}

export async function hasPartialArchive(files: FileStore, packInfo: PackInfo): Promise<boolean> {
  const byteCount = await files.getSize(getArchivePath(packInfo));
  return byteCount > 0 && byteCount < packInfo.bytesTotal;
}

/**
 * Downloads the bytes that are missing and returns the archive's path. The file is named after its
 * checksum and its size is the progress, so a download resumes after a kill and never mixes versions.
 */
export async function downloadArchive(
  { backend, files }: { backend: Backend; files: FileStore },
  packInfo: PackInfo,
  onProgress: (bytesDone: number) => void,
): Promise<string> {
  const { bytesTotal } = packInfo;
  const archivePath = getArchivePath(packInfo);
  await deleteOtherFiles(files, DOWNLOAD_DIRECTORY, [archivePath]);
  let bytesDone = await files.getSize(archivePath);
  onProgress(bytesDone);

  const requiredBytes = bytesTotal - bytesDone + bytesTotal * UNPACKED_SIZE_RATIO;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new PackError(
      'storage',
      `The pack needs ${requiredBytes} bytes and ${freeBytes} are free`,
    );
  }

  while (bytesDone < bytesTotal) {
    const chunks: Uint8Array[] = [];
    try {
      await backend.fetchPackRange({
        packInfo,
        offset: bytesDone,
        length: Math.min(RANGE_BYTES, bytesTotal - bytesDone),
        onChunk(chunk) {
          chunks.push(chunk);
          bytesDone += chunk.length;
          onProgress(bytesDone);
        },
      });
    } finally {
      // The part of a range that arrived before a failure is kept too.
      await files.appendBytes(archivePath, concatenateChunks(chunks));
    }
  }
  return archivePath;
}

import JSZip from 'jszip';

import type { PackInfo } from '@/src/api/schemas';
import type { Device } from '@/src/device/device';
import { TIME_SLICE_MS, waitForDelay } from '@/src/device/task';
import {
  DamagedPackError,
  manifestSchema,
  PACK_FILES,
  parsePackJson,
  TEXT_ARCHIVE_NAME,
} from '@/src/features/dictionary/packFormat';

import { PackError } from './packStatus';
import { sliceStoredFiles } from './sliceStoredFiles';

async function extractFile(archive: JSZip, fileName: string): Promise<Uint8Array> {
  const file = archive.file(fileName);
  if (!file) throw new DamagedPackError(fileName);
  const stream = file.internalStream('uint8array');
  let sliceEndTime = 0;

  // React Native runs jszip's `setImmediate` steps as microtasks, which would freeze the screen.
  function pauseAfterTimeSlice(): void {
    if (performance.now() < sliceEndTime) return;
    sliceEndTime = Infinity;
    stream.pause();
    setTimeout(() => {
      sliceEndTime = performance.now() + TIME_SLICE_MS;
      stream.resume();
    }, 0);
  }

  return stream.accumulate(pauseAfterTimeSlice).catch((error: unknown) => {
    throw new DamagedPackError(fileName, error);
  });
}

/** Checks the archive's SHA-256 and writes the files that its manifest names, one at a time. */
export async function unpackArchive(
  { files, computeSha256 }: Pick<Device, 'files' | 'computeSha256'>,
  {
    archivePath,
    packInfo,
    outputDirectory,
  }: { archivePath: string; packInfo: PackInfo; outputDirectory: string },
): Promise<void> {
  const archiveBytes = await files.readBytes(archivePath);
  const sha256 = await computeSha256(archiveBytes);
  if (sha256 !== packInfo.sha256.toLowerCase()) {
    throw new PackError('corrupt', `Archive SHA-256 is ${sha256}, expected ${packInfo.sha256}`);
  }

  const storedFiles = sliceStoredFiles(archiveBytes);
  const textArchive = await JSZip.loadAsync(storedFiles.get(TEXT_ARCHIVE_NAME) ?? []).catch(
    (error: unknown) => {
      throw new DamagedPackError(archivePath, error);
    },
  );
  const manifestJson = new TextDecoder().decode(
    await extractFile(textArchive, PACK_FILES.manifest),
  );
  const manifest = parsePackJson(PACK_FILES.manifest, manifestJson, manifestSchema);
  if (manifest.id !== 'full' || manifest.version !== packInfo.version) {
    throw new PackError(
      'corrupt',
      `Archive holds ${manifest.id} version ${manifest.version}, expected full version ${packInfo.version}`,
    );
  }

  for (const fileName of [PACK_FILES.manifest, ...Object.keys(manifest.fileSizes)]) {
    const bytes = storedFiles.get(fileName)?.slice() ?? (await extractFile(textArchive, fileName));
    await files.writeBytes(`${outputDirectory}/${fileName}`, bytes);
    // A phone writes synchronously.
    await waitForDelay(0);
  }
}

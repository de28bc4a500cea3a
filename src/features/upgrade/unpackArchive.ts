import JSZip from 'jszip';

import type { PackInfo } from '@/src/api/schemas';
import type { Device } from '@/src/device/device';
import {
  DamagedPackError,
  manifestSchema,
  PACK_FILES,
  parsePackJson,
} from '@/src/features/dictionary/packFormat';

import { PackError } from './packStatus';

/** Lets the screen update: React Native runs jszip's `setImmediate` steps as microtasks. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function extractFile(archive: JSZip, fileName: string): Promise<Uint8Array> {
  const file = archive.file(fileName);
  if (!file) throw new DamagedPackError(fileName);
  await yieldToEventLoop();
  return file.async('uint8array').catch((error: unknown) => {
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

  const archive = await JSZip.loadAsync(archiveBytes).catch((error: unknown) => {
    throw new DamagedPackError(archivePath, error);
  });
  const manifestJson = new TextDecoder().decode(await extractFile(archive, PACK_FILES.manifest));
  const manifest = parsePackJson(PACK_FILES.manifest, manifestJson, manifestSchema);
  if (manifest.id !== 'full' || manifest.version !== packInfo.version) {
    throw new PackError(
      'corrupt',
      `Archive holds ${manifest.id} version ${manifest.version}, expected full version ${packInfo.version}`,
    );
  }

  for (const fileName of [PACK_FILES.manifest, ...Object.keys(manifest.fileSizes)]) {
    await files.writeBytes(`${outputDirectory}/${fileName}`, await extractFile(archive, fileName));
  }
}

import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { check as isLocked, lock } from 'proper-lockfile';

import type { PackId } from './encodePack';
import { fingerprintCode } from './fingerprintCode';
import { isPackCurrent, publishPack } from './publishPack';
import { REPOSITORY_ROOT, TABLES_DIRECTORY } from '../sources/contentPaths';
import type { ContentSources, ProgressReporter } from '../sources/contentSources';
import { hashDirectoryContents, hashFile, hashJson } from '../sources/fingerprint';

const LOCK_OPTIONS = {
  realpath: false,
  /** The lock of a killed build expires after this many milliseconds. */
  stale: 60_000,
  retries: { forever: true, factor: 1, minTimeout: 500 },
};

async function fingerprintInputs(sources: ContentSources): Promise<string> {
  return hashJson([
    await fingerprintCode(__filename),
    // Worker scripts are started by path, so they are not among the imports of this module.
    await fingerprintCode(path.join(__dirname, '../audio/clipWorker')),
    hashDirectoryContents(path.join(REPOSITORY_ROOT, 'content/src'), /\.mjs$/),
    hashFile(path.join(REPOSITORY_ROOT, 'content/package.json')),
    hashDirectoryContents(path.join(REPOSITORY_ROOT, 'assets/fonts')),
    hashDirectoryContents(TABLES_DIRECTORY),
    sources.fingerprint,
  ]);
}

/** Builds a pack into `outputDirectory` unless it is current. Concurrent builds take turns. */
export async function buildPack(options: {
  packId: PackId;
  sources: ContentSources;
  outputDirectory: string;
  reportProgress: ProgressReporter;
}): Promise<void> {
  const { packId, sources, outputDirectory } = options;
  const reportProgress = (message: string) => options.reportProgress(`${packId} pack: ${message}`);
  const fingerprint = await fingerprintInputs(sources);
  if (isPackCurrent(outputDirectory, packId, fingerprint)) return;

  await mkdir(outputDirectory, { recursive: true });
  const packDirectory = path.join(outputDirectory, packId);
  if (await isLocked(packDirectory, LOCK_OPTIONS)) reportProgress('waiting for another build');
  const releaseLock = await lock(packDirectory, LOCK_OPTIONS);
  try {
    if (isPackCurrent(outputDirectory, packId, fingerprint)) return;
    const startTime = performance.now();
    // Imported on demand because the dictionary data takes seconds to load.
    const { assemblePack } = await import('./assemblePack');
    const pack = await assemblePack(packId, sources, reportProgress);
    await publishPack(outputDirectory, pack, fingerprint);
    const elapsedSeconds = Math.round((performance.now() - startTime) / 1000);
    reportProgress(`built ${pack.manifest.entryCount} entries in ${elapsedSeconds} s`);
  } finally {
    await releaseLock();
  }
}

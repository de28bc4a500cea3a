import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { check as isLocked, lock } from 'proper-lockfile';

import { encodePack, type PackId } from './encodePack';
import { fingerprintCode } from './fingerprintCode';
import { loadSearchIndexFiles } from './loadSearchIndexFiles';
import { isPackCurrent, publishPack } from './publishPack';
import { renderPack } from './renderPack';
import { FONTS_DIRECTORY } from '../fonts/fontFiles';
import { CACHE_DIRECTORY, REPOSITORY_ROOT, TABLES_DIRECTORY } from '../sources/contentPaths';
import type { ContentSources, ProgressReporter } from '../sources/contentSources';
import { hashDirectoryContents, hashFile, hashJson } from '../sources/fingerprint';

const LOCK_OPTIONS = {
  realpath: false,
  /** The lock of a killed build expires after this many milliseconds. */
  stale: 30_000,
  retries: { forever: true, factor: 1, minTimeout: 500 },
};

async function fingerprintInputs(sources: ContentSources): Promise<string> {
  return hashJson([
    await fingerprintCode('content/src/pack/buildPack.ts'),
    // Worker scripts are started by path, so they are not among the imports of this module.
    await fingerprintCode('content/src/audio/clipWorker.ts'),
    await fingerprintCode('content/src/search/buildSearchIndex.ts'),
    hashDirectoryContents(path.join(REPOSITORY_ROOT, 'content/src'), /\.mjs$/),
    hashFile(path.join(REPOSITORY_ROOT, 'content/package.json')),
    hashDirectoryContents(FONTS_DIRECTORY),
    hashDirectoryContents(TABLES_DIRECTORY),
    sources.recordings,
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

  const startTime = performance.now();
  // Imported on demand, because loading the dictionary's packages takes seconds.
  const { loadPlannedContent } = await import('./loadPlannedContent');
  // Compiling blocks the event loop, so it must not run while the lock needs renewing.
  const content = await loadPlannedContent(sources, fingerprint, reportProgress);

  await mkdir(outputDirectory, { recursive: true });
  const packDirectory = path.join(outputDirectory, packId);
  if (await isLocked(packDirectory, LOCK_OPTIONS)) reportProgress('waiting for another build');
  const releaseLock = await lock(packDirectory, LOCK_OPTIONS);
  try {
    if (isPackCurrent(outputDirectory, packId, fingerprint)) return;
    if (packId === 'full') await sources.fetchAllRecordings();
    reportProgress('rendering clips and building the search index');
    const [searchIndex, renderedPack] = await Promise.all([
      loadSearchIndexFiles(
        content.entries.map(({ plan, ...entry }) => entry),
        fingerprint,
      ),
      renderPack(packId, content, { sources, cacheDirectory: CACHE_DIRECTORY, reportProgress }),
    ]);
    const pack = encodePack({ ...renderedPack, searchIndex });
    await publishPack(outputDirectory, pack, fingerprint);
    const elapsedSeconds = Math.round((performance.now() - startTime) / 1000);
    reportProgress(`built ${pack.manifest.entryCount} entries in ${elapsedSeconds} s`);
  } finally {
    await releaseLock();
  }
}

import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '@/content/src/cli/runCommand';
import { buildPack } from '@/content/src/pack/buildPack';
import type { PackId } from '@/content/src/pack/encodePack';
import type { ContentSources, ProgressReporter } from '@/content/src/sources/contentSources';
import { SourcesUnavailableError } from '@/content/src/sources/fetchRepositoryFiles';
import { openContentSources } from '@/content/src/sources/openContentSources';

import { createStandInSources } from './content/standInSources';

export const DEV_PACKS_DIRECTORY = path.join(__dirname, 'packs');

/** Builds the missing or stale packs in dev/packs, with a stand-in voice if there are no sources. */
export async function buildDevPacks(
  target: PackId | 'all',
  reportProgress: ProgressReporter = console.error,
): Promise<void> {
  const pendingPackIds = new Set<PackId>(target === 'all' ? ['free', 'full'] : [target]);

  async function buildPendingPacks(sources: ContentSources) {
    for (const packId of pendingPackIds) {
      await buildPack({ packId, sources, outputDirectory: DEV_PACKS_DIRECTORY, reportProgress });
      pendingPackIds.delete(packId);
    }
  }

  try {
    await buildPendingPacks(await openContentSources(reportProgress));
  } catch (error) {
    if (!(error instanceof SourcesUnavailableError)) throw error;
    reportProgress(
      'Native recordings are unavailable; using a stand-in voice (see docs/packs.md).',
    );
    await buildPendingPacks(createStandInSources());
  }
}

if (require.main === module) {
  runCommand(async () => {
    const [target = 'all'] = parseArgs({ allowPositionals: true }).positionals;
    if (target !== 'free' && target !== 'full' && target !== 'all') {
      throw new Error(`Unknown target "${target}". Usage: tsx dev/buildPacks.ts [free|full|all]`);
    }
    await buildDevPacks(target);
  });
}

import { buildPack } from './buildPack';
import { RELEASE_PACKS_DIRECTORY } from '../sources/contentPaths';
import type { ProgressReporter } from '../sources/contentSources';
import { openContentSources } from '../sources/openContentSources';

/** Builds both packs from the real sources. Throws `SourcesUnavailableError` without them. */
export async function buildReleasePacks(reportProgress: ProgressReporter): Promise<void> {
  const sources = await openContentSources(reportProgress);
  for (const packId of ['free', 'full'] as const) {
    await buildPack({ packId, sources, outputDirectory: RELEASE_PACKS_DIRECTORY, reportProgress });
  }
}

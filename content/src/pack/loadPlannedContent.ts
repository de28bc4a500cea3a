import { getCachedResult } from './buildCache';
import { planContent, type PlannedContent } from './planContent';
import { loadCedict } from '../dictionary/cedict/loadCedict';
import { compileDictionary } from '../dictionary/compileDictionary';
import { CACHE_DIRECTORY } from '../sources/contentPaths';
import type { ContentSources, ProgressReporter } from '../sources/contentSources';

/** Compiles the dictionary and plans its clips. `fingerprint` has to cover every build input. */
export function loadPlannedContent(
  sources: ContentSources,
  fingerprint: string,
  reportProgress: ProgressReporter,
): Promise<PlannedContent> {
  const cacheKey = { directory: CACHE_DIRECTORY, name: 'planned-content', fingerprint };
  return getCachedResult(cacheKey, async () => {
    reportProgress('compiling the dictionary');
    // `loadCedict` is called first, so that its worker runs while the tables are parsed.
    const [cedict, dictionary] = await Promise.all([
      loadCedict(),
      compileDictionary({ sourcesDirectory: sources.directory }),
    ]);
    return planContent(dictionary, cedict, sources.recordings);
  });
}

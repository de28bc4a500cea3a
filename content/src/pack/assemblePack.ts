import type { EncodedPack, PackId } from './encodePack';
import { planContent, type PlannedContent } from './planContent';
import { renderPack } from './renderPack';
import { loadCedict } from '../dictionary/cedict/loadCedict';
import { compileDictionary } from '../dictionary/compileDictionary';
import { CACHE_DIRECTORY } from '../sources/contentPaths';
import type { ContentSources, ProgressReporter } from '../sources/contentSources';

/** Lets a run that builds both packs compile the dictionary once. */
const contentBySources = new WeakMap<ContentSources, PlannedContent>();

async function compileContent(sources: ContentSources, reportProgress: ProgressReporter) {
  reportProgress('compiling the dictionary');
  const [dictionary, cedict] = await Promise.all([
    compileDictionary({ sourcesDirectory: sources.directory }),
    loadCedict(),
  ]);
  return planContent(dictionary, cedict, sources.recordings);
}

/** Makes a pack's files in memory from the project's tables and `sources`. */
export async function assemblePack(
  packId: PackId,
  sources: ContentSources,
  reportProgress: ProgressReporter,
): Promise<EncodedPack> {
  if (packId === 'full') await sources.fetchAllRecordings();
  const content = contentBySources.get(sources) ?? (await compileContent(sources, reportProgress));
  contentBySources.set(sources, content);
  reportProgress('rendering clips');
  return renderPack(packId, content, { sources, cacheDirectory: CACHE_DIRECTORY, reportProgress });
}

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { planContent, type PlannedContent } from './planContent';
import { loadCedict } from '../dictionary/cedict/loadCedict';
import { compileDictionary } from '../dictionary/compileDictionary';
import { CACHE_DIRECTORY } from '../sources/contentPaths';
import type { ContentSources, ProgressReporter } from '../sources/contentSources';
import { writeFileAtomically } from '../sources/writeFileAtomically';

/** Holds the latest content, which the free and full packs of dev and release builds share. */
const CACHE_FILE = path.join(CACHE_DIRECTORY, `planned-content-${process.versions.v8}.bin`);

interface CachedContent {
  fingerprint: string;
  content: PlannedContent;
}

/** Compiles the dictionary and plans its clips. `fingerprint` has to cover every build input. */
export async function loadPlannedContent(
  sources: ContentSources,
  fingerprint: string,
  reportProgress: ProgressReporter,
): Promise<PlannedContent> {
  if (existsSync(CACHE_FILE)) {
    const cached: CachedContent = deserialize(readFileSync(CACHE_FILE));
    if (cached.fingerprint === fingerprint) return cached.content;
  }
  reportProgress('compiling the dictionary');
  const [dictionary, cedict] = await Promise.all([
    compileDictionary({ sourcesDirectory: sources.directory }),
    loadCedict(),
  ]);
  const content = planContent(dictionary, cedict, sources.recordings);
  writeFileAtomically(CACHE_FILE, serialize({ fingerprint, content } satisfies CachedContent));
  return content;
}

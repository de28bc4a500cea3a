import path from 'node:path';

import { getCachedResult } from './buildCache';
import { runWithWorkers } from '../audio/workerPool';
import type { CompiledEntry } from '../dictionary/compiledDictionary';
import type { SearchIndexFiles } from '../search/buildSearchIndex';
import { CACHE_DIRECTORY } from '../sources/contentPaths';

const WORKER_FILE = path.join(__dirname, '../search/buildSearchIndex.ts');

interface SearchIndexWorker {
  buildSearchIndex(entries: readonly CompiledEntry[]): Promise<SearchIndexFiles>;
}

/** Builds the index in a worker process, so that clips can be rendered at the same time. */
export function loadSearchIndexFiles(
  entries: readonly CompiledEntry[],
  fingerprint: string,
): Promise<SearchIndexFiles> {
  return getCachedResult({ directory: CACHE_DIRECTORY, name: 'search-index', fingerprint }, () =>
    runWithWorkers(
      { file: WORKER_FILE, methodNames: ['buildSearchIndex'], workerCount: 1 },
      (worker: SearchIndexWorker) => worker.buildSearchIndex(entries),
    ),
  );
}

import path from 'node:path';

import { type Dictionary, openDictionary } from '@/src/features/dictionary/dictionary';

import { buildReleasePacks } from './buildReleasePacks';
import { createDirectoryPackReader } from './directoryPackReader';
import { RELEASE_PACKS_DIRECTORY } from '../sources/contentPaths';

/** Opens the release's full pack, building it first if it is stale. Progress goes to stderr. */
export async function openFullPack(): Promise<Dictionary> {
  await buildReleasePacks(console.error);
  return openDictionary(createDirectoryPackReader(path.join(RELEASE_PACKS_DIRECTORY, 'full')));
}

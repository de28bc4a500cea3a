import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FileReader } from './fileStore.types';
import { readFileBytes } from './readFileBytes';

/** Reads files that ship inside the app. `assetModules` maps file names to Metro asset modules. */
export function createBundledFileReader(assetModules: Record<string, number | string>): FileReader {
  async function openFile(name: string): Promise<File> {
    const assetModule = assetModules[name];
    if (assetModule === undefined) throw new Error(`No bundled asset is named ${name}`);
    // In a release build this resolves to the app bundle, or on Android to a copy in the cache.
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    if (localUri === null) throw new Error(`Bundled asset ${name} has no local URI`);
    return new File(localUri);
  }

  return {
    readText: async (name) => (await openFile(name)).text(),
    readBytes: async (name, range) => readFileBytes(await openFile(name), range),
  };
}

import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FileReader } from './fileStore.types';
import { readFileBytes } from './readFileBytes';

/** Reads files that ship inside the app. `assetModules` maps file names to Metro asset modules. */
export function createBundledFileReader(assetModules: Record<string, number | string>): FileReader {
  const resolvedFiles = new Map<string, Promise<File>>();

  async function resolveAsset(name: string): Promise<File> {
    const assetModule = assetModules[name];
    if (assetModule === undefined) throw new Error(`No bundled asset is named ${name}`);
    // In a release build this resolves to the app bundle, or on Android to a copy in the cache.
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    if (localUri === null) throw new Error(`Bundled asset ${name} has no local URI`);
    return new File(localUri);
  }

  /**
   * Calls for one `name` are serialized and reuse its file: on Android `downloadAsync` hashes the
   * whole copy every time, and concurrent calls truncate each other's output. The system can purge
   * the copy while the app runs.
   */
  function openFile(name: string): Promise<File> {
    const file =
      resolvedFiles.get(name)?.then(
        (previousFile) => (previousFile.exists ? previousFile : resolveAsset(name)),
        () => resolveAsset(name),
      ) ?? resolveAsset(name);
    resolvedFiles.set(name, file);
    return file;
  }

  return {
    readText: async (name) => (await openFile(name)).text(),
    readBytes: async (name, range) => readFileBytes(await openFile(name), range),
  };
}

import { Asset } from 'expo-asset';

import type { FileReader } from './fileStore.types';
import { readBlobBytes } from './readBlobBytes';

async function fetchAsset(assetModule: number | string): Promise<Blob> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

/** The first read fetches every file, so that the rest stay readable when the network drops. */
export function createBundledFileReader(assetModules: Record<string, number | string>): FileReader {
  const names = Object.keys(assetModules);
  let blobsPromise: Promise<Blob[]> | undefined;

  async function getBlob(name: string): Promise<Blob> {
    blobsPromise ??= Promise.all(Object.values(assetModules).map(fetchAsset));
    const blob = (await blobsPromise)[names.indexOf(name)];
    if (!blob) throw new Error(`No bundled asset is named ${name}`);
    return blob;
  }

  return {
    readText: async (name) => (await getBlob(name)).text(),
    readBytes: async (name, range) => readBlobBytes(await getBlob(name), range),
  };
}

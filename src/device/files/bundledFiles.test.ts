import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { createBundledFileReader } from './bundledFiles';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const FILE_NAME = 'details.pack';
let downloadAsync;
let cachedFile;
let reader;

beforeEach(() => {
  downloadAsync = jest.fn(async () => ({ localUri: 'file:///cache/details.pack' }));
  cachedFile = { exists: true, text: async () => '水' };
  Asset.fromModule.mockReturnValue({ downloadAsync });
  File.mockReturnValue(cachedFile);
  reader = createBundledFileReader({ [FILE_NAME]: 1 });
});

test('concurrent reads copy an asset once', async () => {
  await Promise.all([reader.readText(FILE_NAME), reader.readText(FILE_NAME)]);
  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

test('an asset that was purged from the cache is copied again', async () => {
  await reader.readText(FILE_NAME);
  cachedFile.exists = false;
  await reader.readText(FILE_NAME);
  expect(downloadAsync).toHaveBeenCalledTimes(2);
});

test('a failed copy is retried by the next read', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(reader.readText(FILE_NAME)).rejects.toThrow('ENOSPC');
  expect(await reader.readText(FILE_NAME)).toBe('水');
});

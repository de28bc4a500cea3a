import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hashJson } from '../sources/fingerprint';

/**
 * Returns the cached bytes for `key`, computing and storing them on a miss. `key` has to cover
 * every input of `computeBytes`, and `directory` has to be specific to the version of its code.
 */
export async function getCachedBytes(
  directory: string,
  key: unknown,
  computeBytes: () => Promise<Uint8Array | string>,
): Promise<Buffer> {
  const file = path.join(directory, hashJson(key));
  if (existsSync(file)) return readFileSync(file);
  const bytes = Buffer.from(await computeBytes());
  const temporaryFile = `${file}.${process.pid}.tmp`;
  mkdirSync(directory, { recursive: true });
  writeFileSync(temporaryFile, bytes);
  renameSync(temporaryFile, file);
  return bytes;
}

export async function getCachedJson<T>(
  directory: string,
  key: unknown,
  computeValue: () => Promise<T>,
): Promise<T> {
  const bytes = await getCachedBytes(directory, key, async () =>
    JSON.stringify(await computeValue()),
  );
  return JSON.parse(bytes.toString()) as T;
}

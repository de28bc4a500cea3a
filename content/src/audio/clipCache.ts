import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { hashJson } from '../sources/fingerprint';
import { writeFileAtomically } from '../sources/writeFileAtomically';

/**
 * Returns the cached bytes for `key`, computing and storing them on a miss. `key` has to cover
 * every input of `computeBytes`, including the version of its code.
 */
export async function getCachedBytes(
  directory: string,
  key: unknown,
  computeBytes: () => Promise<Uint8Array | string>,
): Promise<Buffer> {
  const file = path.join(directory, hashJson(key));
  if (existsSync(file)) return readFileSync(file);
  const bytes = Buffer.from(await computeBytes());
  writeFileAtomically(file, bytes);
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

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { writeFileAtomically } from '../sources/writeFileAtomically';

/**
 * Returns the result of the build step `name`, and recomputes it when `fingerprint` has changed.
 * Only the latest result is kept, which the free and full packs of dev and release builds share.
 */
export async function getCachedResult<Result>(
  { directory, name, fingerprint }: { directory: string; name: string; fingerprint: string },
  computeResult: () => Promise<Result>,
): Promise<Result> {
  const file = path.join(directory, `${name}-${process.versions.v8}.bin`);
  if (existsSync(file)) {
    const cached: { fingerprint: string; result: Result } = deserialize(readFileSync(file));
    if (cached.fingerprint === fingerprint) return cached.result;
  }
  const result = await computeResult();
  writeFileAtomically(file, serialize({ fingerprint, result }));
  return result;
}

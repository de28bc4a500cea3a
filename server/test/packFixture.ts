import { createHash, randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes an archive of random bytes and its full.json into `directory`. */
export function writePackFixture(directory: string, version: number, bytesTotal = 10_000) {
  const archive = randomBytes(bytesTotal);
  const sha256 = createHash('sha256').update(archive).digest('hex');
  const descriptor = { version, entryCount: 12_500, bytesTotal, sha256 };
  writeFileSync(path.join(directory, `full-${version}.zip`), archive);
  writeFileSync(path.join(directory, 'full.json'), JSON.stringify(descriptor));
  return { archive, descriptor, etag: `"${sha256}"` };
}

import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './listFiles';

export function hashBytes(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

export function hashJson(value: unknown): string {
  return hashBytes(JSON.stringify(value));
}

export function hashFile(file: string): string {
  return hashBytes(readFileSync(file));
}

/** Hashes the names and contents of the files under `directory` whose path matches `pattern`. */
export function hashDirectoryContents(directory: string, pattern = /./): string {
  const files = listFiles(directory).filter((file) => pattern.test(file));
  return hashJson(files.map((file) => [file, hashFile(path.join(directory, file))]));
}

/** Hashes names, sizes and modification times, for directories too large to read on every run. */
export function hashDirectoryMetadata(directory: string): string {
  return hashJson(
    listFiles(directory).map((file) => {
      const { size, mtimeMs } = statSync(path.join(directory, file));
      return [file, size, mtimeMs];
    }),
  );
}

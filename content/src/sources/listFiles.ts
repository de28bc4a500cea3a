import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the sorted relative paths of the files under `directory`, or none if it is absent. */
export function listFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Returns the sorted relative paths of the files under `directory`, or none if it is absent. */
export function listFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(path.join(directory, file)).isFile())
    .sort();
}

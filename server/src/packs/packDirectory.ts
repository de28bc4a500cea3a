import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { type PackInfo, packInfoSchema } from '@/src/api/schemas';

export interface PackDirectory {
  /** Returns null until full.json exists and the archive that it describes is complete. */
  readCurrentPack(): Promise<Omit<PackInfo, 'url'> | null>;
  /** Returns the SHA-256 of `fileName` in hex, or null when the file does not exist. */
  getArchiveHash(fileName: string): Promise<string | null>;
}

export const ARCHIVE_NAME_PATTERN = /^full-\d{1,16}\.zip$/;
const packDescriptorSchema = packInfoSchema.omit({ url: true });

export function getArchiveName(version: number): string {
  return `full-${version}.zip`;
}

/** Every call checks the file system, so that a new pack is served without a restart. */
export function openPackDirectory(directory: string): PackDirectory {
  const hashCache = new Map<string, { revision: string; hash: Promise<string> }>();

  return {
    async readCurrentPack() {
      const descriptorPath = path.join(directory, 'full.json');
      const json = await readFile(descriptorPath, 'utf8').catch(ignoreMissingFile);
      if (json === null) return null;

      const pack = packDescriptorSchema.parse(JSON.parse(json));
      const archivePath = path.join(directory, getArchiveName(pack.version));
      const stats = await stat(archivePath).catch(ignoreMissingFile);
      return stats?.size === pack.bytesTotal ? pack : null;
    },

    async getArchiveHash(fileName) {
      const archivePath = path.join(directory, fileName);
      const stats = await stat(archivePath).catch(ignoreMissingFile);
      if (!stats) return null;

      const revision = `${stats.ino}:${stats.size}:${stats.ctimeMs}`;
      const cached = hashCache.get(fileName);
      if (cached?.revision === revision) return cached.hash;

      const hash = hashFile(archivePath);
      hashCache.set(fileName, { revision, hash });
      hash.catch(() => hashCache.delete(fileName));
      return hash;
    },
  };
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

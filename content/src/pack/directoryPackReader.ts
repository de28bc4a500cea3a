import { open, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DamagedPackError, type PackReader } from '@/src/features/dictionary/packFormat';

/** Reads the pack whose files are in `directory`. */
export function createDirectoryPackReader(directory: string): PackReader {
  return {
    readText: (fileName) => readFile(path.join(directory, fileName), 'utf8'),

    async readBytes(fileName, range) {
      const file = await open(path.join(directory, fileName));
      try {
        const bytes = new Uint8Array(range?.length ?? (await file.stat()).size);
        const { bytesRead } = await file.read(bytes, 0, bytes.length, range?.offset ?? 0);
        if (bytesRead < bytes.length) throw new DamagedPackError(fileName);
        return bytes;
      } finally {
        await file.close();
      }
    },
  };
}

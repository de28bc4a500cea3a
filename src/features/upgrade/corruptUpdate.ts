import { z } from 'zod';

import type { PackInfo } from '@/src/api/schemas';
import { readStoredValue, writeStoredValue } from '@/src/device/storedValue';

const STORAGE_KEY = 'corruptUpdateSha256';

/** Stored, because a badly published pack would otherwise be downloaded at every launch. */
export function markUpdateCorrupt({ sha256 }: PackInfo): Promise<void> {
  return writeStoredValue(STORAGE_KEY, sha256);
}

export async function isUpdateCorrupt({ sha256 }: PackInfo): Promise<boolean> {
  return sha256 === (await readStoredValue(STORAGE_KEY, z.string().catch('')));
}

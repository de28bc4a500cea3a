import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';

import type { PackInfo } from '@/src/api/schemas';
import { readStoredValue, writeStoredValue } from '@/src/device/storedValue';

const STORAGE_KEY = 'corruptUpdate';

const corruptUpdateSchema = z
  .object({ sha256: z.string(), retryAt: z.number() })
  .nullable()
  .catch(null);

/** A badly published pack would otherwise be downloaded at every launch. */
export function postponeCorruptUpdate({ sha256 }: PackInfo, now: number): Promise<void> {
  return writeStoredValue(STORAGE_KEY, { sha256, retryAt: now + millisecondsInWeek });
}

export async function isUpdatePostponed({ sha256 }: PackInfo, now: number): Promise<boolean> {
  const corruptUpdate = await readStoredValue(STORAGE_KEY, corruptUpdateSchema);
  return corruptUpdate?.sha256 === sha256 && now < corruptUpdate.retryAt;
}

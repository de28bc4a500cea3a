import { type Backend, BackendUnreachableError } from '@/src/api/backend';
import type { PackInfo } from '@/src/api/schemas';
import { waitForDelay } from '@/src/device/task';

const PREPARATION_TIMEOUT_MS = 15 * 60_000;

/** Polls while the server answers that the pack is still being prepared. */
export async function waitForPackInfo(backend: Backend): Promise<PackInfo> {
  let waitedMs = 0;
  let response = await backend.getPackInfo();
  while ('retryAfterMs' in response) {
    const { retryAfterMs } = response;
    waitedMs += retryAfterMs;
    if (waitedMs > PREPARATION_TIMEOUT_MS)
      throw new BackendUnreachableError(`No pack after ${waitedMs} ms`);
    await waitForDelay(retryAfterMs);
    response = await backend.getPackInfo();
  }
  return response;
}

/** After a reload, the previous page releases the lock within this time. */
const LOCK_TIMEOUT_MS = 2000;

function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('tingshuo-storage', options, (lock) => {
        resolve(lock !== null);
        return new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

/**
 * SQLite's browser storage admits one tab, which holds the lock until it closes. The first request
 * has no timeout, so that a slow launch is not taken for another tab.
 */
export async function acquireInstanceLock(): Promise<boolean> {
  return (
    (await requestLock({ ifAvailable: true })) ||
    requestLock({ signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) })
  );
}

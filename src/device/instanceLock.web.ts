/** After a reload, the previous page releases the lock within this time. */
const LOCK_TIMEOUT_MS = 2000;

/** SQLite's browser storage admits one tab, which holds the lock until it closes. */
export function acquireInstanceLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('tingshuo-storage', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise<never>(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

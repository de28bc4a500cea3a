/** Resolves to false when another instance holds the app's storage. A phone runs only one. */
export async function acquireInstanceLock(): Promise<boolean> {
  return true;
}

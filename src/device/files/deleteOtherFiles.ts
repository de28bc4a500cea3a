import type { FileStore } from './fileStore.types';

/** Deletes every child of `directory` whose path is not in `keptPaths`. */
export async function deleteOtherFiles(
  files: FileStore,
  directory: string,
  keptPaths: readonly string[],
): Promise<void> {
  const keptPathSet = new Set(keptPaths);
  for (const name of await files.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (!keptPathSet.has(path)) await files.deletePath(path);
  }
}

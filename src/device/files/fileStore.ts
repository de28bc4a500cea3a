import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { excludeFromBackup } from '@/modules/backup-exclusion';

import type { FileStore } from './fileStore.types';
import { readFileBytes } from './readFileBytes';

/** plugins/withBackupRules.js excludes the same directory on Android. */
const ROOT_DIRECTORY_NAME = 'local';

export function createFileStore(): FileStore {
  const root = new Directory(Paths.document, ROOT_DIRECTORY_NAME);

  function writeFile(path: string, bytes: Uint8Array, mode: FileMode): void {
    const file = new File(root, path);
    if (!file.exists) {
      file.create({ intermediates: true });
      excludeFromBackup(root.uri);
    }
    // On a full disk a handle throws, whereas `file.write` can stop short without an error on
    // Android, and appends with an uncatchable Objective-C exception on iOS.
    const handle = file.open(mode);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  }

  return {
    readText: async (path) => new File(root, path).text(),
    readBytes: async (path, range) => readFileBytes(new File(root, path), range),
    writeBytes: async (path, bytes) => writeFile(path, bytes, FileMode.Truncate),
    appendBytes: async (path, bytes) => writeFile(path, bytes, FileMode.Append),
    async getSize(path) {
      const file = new File(root, path);
      return file.exists ? file.size : 0;
    },
    async listDirectory(path) {
      const directory = new Directory(root, path);
      return directory.exists ? directory.list().map((child) => child.name) : [];
    },
    async deletePath(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (exists) (isDirectory ? new Directory(root, path) : new File(root, path)).delete();
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}

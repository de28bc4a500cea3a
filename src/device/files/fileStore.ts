import { Directory, File, Paths } from 'expo-file-system';

import { excludeFromBackup } from '@/modules/backup-exclusion';

import type { FileStore } from './fileStore.types';
import { readFileBytes } from './readFileBytes';

/** plugins/withBackupRules.js excludes the same directory on Android. */
const ROOT_DIRECTORY_NAME = 'local';

export function createFileStore(): FileStore {
  const root = new Directory(Paths.document, ROOT_DIRECTORY_NAME);

  function writeFile(path: string, bytes: Uint8Array, append: boolean): void {
    const file = new File(root, path);
    if (!file.exists) {
      file.create({ intermediates: true });
      excludeFromBackup(root.uri);
    }
    file.write(bytes, { append });
  }

  return {
    readText: async (path) => new File(root, path).text(),
    readBytes: async (path, range) => readFileBytes(new File(root, path), range),
    writeBytes: async (path, bytes) => writeFile(path, bytes, false),
    appendBytes: async (path, bytes) => writeFile(path, bytes, true),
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

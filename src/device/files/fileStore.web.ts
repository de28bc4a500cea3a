import type { FileStore } from './fileStore.types';
import { readBlobBytes } from './readBlobBytes';

async function openDirectory(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of ['local', ...names]) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

async function openParentDirectory(path: string, create = false) {
  const names = path.split('/');
  return { directory: await openDirectory(names.slice(0, -1), create), name: names.at(-1) ?? '' };
}

async function readFile(path: string): Promise<File> {
  const { directory, name } = await openParentDirectory(path);
  return (await directory.getFileHandle(name)).getFile();
}

async function writeFile(path: string, bytes: Uint8Array, append: boolean): Promise<void> {
  const { directory, name } = await openParentDirectory(path, true);
  const handle = await directory.getFileHandle(name, { create: true });
  const position = append ? (await handle.getFile()).size : 0;
  const stream = await handle.createWritable({ keepExistingData: append });
  await stream.write({ type: 'write', position, data: bytes as Uint8Array<ArrayBuffer> });
  await stream.close();
}

function returnIfNotFound<Value>(value: Value) {
  return (error: unknown): Value => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return value;
    throw error;
  };
}

/** Stores files in the browser's origin private file system. */
export function createFileStore(): FileStore {
  /** Opening a file takes a round trip for each directory in its path. */
  const filesByPath = new Map<string, Promise<File>>();
  const clearCache = () => filesByPath.clear();

  function getFile(path: string): Promise<File> {
    const file = filesByPath.get(path) ?? readFile(path);
    filesByPath.set(path, file);
    return file;
  }

  return {
    readText: async (path) => (await getFile(path)).text(),
    readBytes: async (path, range) => readBlobBytes(await getFile(path), range),
    writeBytes: (path, bytes) => writeFile(path, bytes, false).finally(clearCache),
    appendBytes: (path, bytes) => writeFile(path, bytes, true).finally(clearCache),
    getSize: (path) => getFile(path).then((file) => file.size, returnIfNotFound(0)),
    listDirectory: (path) =>
      openDirectory(path.split('/')).then(
        (directory) => Array.fromAsync(directory.keys()),
        returnIfNotFound([]),
      ),
    deletePath: (path) =>
      openParentDirectory(path)
        .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
        .catch(returnIfNotFound(undefined))
        .finally(clearCache),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

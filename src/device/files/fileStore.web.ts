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
  return {
    readText: async (path) => (await readFile(path)).text(),
    readBytes: async (path, range) => readBlobBytes(await readFile(path), range),
    writeBytes: (path, bytes) => writeFile(path, bytes, false),
    appendBytes: (path, bytes) => writeFile(path, bytes, true),
    getSize: (path) => readFile(path).then((file) => file.size, returnIfNotFound(0)),
    listDirectory: (path) =>
      openDirectory(path.split('/')).then(
        (directory) => Array.fromAsync(directory.keys()),
        returnIfNotFound([]),
      ),
    deletePath: (path) =>
      openParentDirectory(path)
        .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
        .catch(returnIfNotFound(undefined)),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

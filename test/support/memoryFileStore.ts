export function createMemoryFileStore(contents = new Map<string, Uint8Array>()) {
  const store = {
    contents,
    capacityBytes: Infinity,
    readText: async (path) => Buffer.from(await store.readBytes(path)).toString(),
    async readBytes(path, range?) {
      const bytes = contents.get(path);
      if (!bytes) throw new Error(`ENOENT: ${path}`);
      return range ? bytes.slice(range.offset, range.offset + range.length) : bytes;
    },
    async writeBytes(path, bytes) {
      const growth = bytes.length - (await store.getSize(path));
      if (growth > (await store.getFreeBytes())) throw new Error(`ENOSPC: ${path}`);
      contents.set(path, new Uint8Array(bytes));
    },
    appendBytes: (path, bytes) =>
      store.writeBytes(path, Buffer.concat([contents.get(path) ?? new Uint8Array(), bytes])),
    getSize: async (path) => contents.get(path)?.length ?? 0,
    listDirectory: async (path) => [
      ...new Set(store.listPaths(path).map((child) => child.slice(path.length + 1).split('/')[0])),
    ],
    async deletePath(path) {
      for (const child of [path, ...store.listPaths(path)]) contents.delete(child);
    },
    getFreeBytes: async () =>
      [...contents.values()].reduce((free, bytes) => free - bytes.length, store.capacityBytes),
    listPaths: (directory) =>
      [...contents.keys()].filter((path) => path.startsWith(`${directory}/`)),
  };
  return store;
}

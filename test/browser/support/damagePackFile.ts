/** Overwrites a file of the installed pack with zeros, keeping this fraction of its size. */
export function damagePackFile(page, fileName, sizeFraction) {
  return page.evaluate(
    async ([name, fraction]) => {
      const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('local');
      const [pack] = await Array.fromAsync((await root.getDirectoryHandle('packs')).values());
      const handle = await pack.getFileHandle(name);
      const { size } = await handle.getFile();
      const stream = await handle.createWritable();
      await stream.write(new Uint8Array(Math.floor(size * fraction)));
      await stream.close();
    },
    [fileName, sizeFraction],
  );
}

/** Field offsets in a zip's local file header. */
const HEADER = { size: 18, nameLength: 26, extraLength: 28, name: 30 };
const HEADER_SIGNATURE = 0x04034b50;

/**
 * Returns views of the files in an uncompressed zip. jszip rewrites every byte of an archive as it
 * opens it, which for the audio shards would block a phone for seconds.
 */
export function sliceStoredFiles(archive: Uint8Array): Map<string, Uint8Array> {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const files = new Map<string, Uint8Array>();
  let offset = 0;
  while (
    offset + HEADER.name <= archive.length &&
    view.getUint32(offset, true) === HEADER_SIGNATURE
  ) {
    const nameStart = offset + HEADER.name;
    const nameEnd = nameStart + view.getUint16(offset + HEADER.nameLength, true);
    const dataStart = nameEnd + view.getUint16(offset + HEADER.extraLength, true);
    const dataEnd = dataStart + view.getUint32(offset + HEADER.size, true);
    files.set(
      new TextDecoder().decode(archive.subarray(nameStart, nameEnd)),
      archive.subarray(dataStart, dataEnd),
    );
    offset = dataEnd;
  }
  return files;
}

import { type File, FileMode } from 'expo-file-system';

import type { ByteRange } from './fileStore.types';

/** Android's `file.bytes()` holds two copies on the Java heap, which a pack archive can exhaust. */
const CHUNK_BYTES = 1024 * 1024;

/** A `range` that extends past the end of `file` returns only the bytes that exist. */
export async function readFileBytes(
  file: File,
  range: ByteRange = { offset: 0, length: Infinity },
): Promise<Uint8Array<ArrayBuffer>> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const availableLength = Math.max(file.size - range.offset, 0);
    const bytes = new Uint8Array(Math.min(range.length, availableLength));
    handle.offset = range.offset;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      bytes.set(handle.readBytes(Math.min(CHUNK_BYTES, bytes.length - offset)), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

import { type File, FileMode } from 'expo-file-system';

import type { ByteRange } from './fileStore.types';

export async function readFileBytes(
  file: File,
  range?: ByteRange,
): Promise<Uint8Array<ArrayBuffer>> {
  if (!range) return file.bytes();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = range.offset;
    return handle.readBytes(range.length);
  } finally {
    handle.close();
  }
}

import type { ByteRange } from './fileStore.types';

export async function readBlobBytes(
  blob: Blob,
  range?: ByteRange,
): Promise<Uint8Array<ArrayBuffer>> {
  const slice = range ? blob.slice(range.offset, range.offset + range.length) : blob;
  return new Uint8Array(await slice.arrayBuffer());
}

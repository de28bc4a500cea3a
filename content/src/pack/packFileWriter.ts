import type { PackRange } from '@/src/features/dictionary/packFormat';

import { hashBytes } from '../sources/fingerprint';

/** File contents by file name. */
export type PackFiles = Map<string, Uint8Array>;

const TARGET_SHARD_BYTES = 2_500_000;

export function isAudioShard(fileName: string): boolean {
  return fileName.startsWith('audio-');
}

/** Concatenates records into one pack file and reports where each one is. */
export class PackFileWriter {
  private readonly records: Uint8Array[] = [];
  private byteCount = 0;

  constructor(readonly fileName: string) {}

  appendRecord(record: Uint8Array): PackRange {
    const range = { file: this.fileName, offset: this.byteCount, length: record.length };
    this.records.push(record);
    this.byteCount += record.length;
    return range;
  }

  toBytes(): Uint8Array {
    return Buffer.concat(this.records);
  }
}

export interface AudioShards {
  files: PackFiles;
  getRange(clip: Uint8Array): PackRange;
}

/** Stores each distinct clip once, in shards of nearly equal size. */
export function writeAudioShards(clips: readonly Uint8Array[]): AudioShards {
  const clipsByHash = new Map(clips.map((clip) => [hashBytes(clip), clip]));
  const totalBytes = [...clipsByHash.values()].reduce((sum, clip) => sum + clip.length, 0);
  const shardBytes = totalBytes / Math.ceil(totalBytes / TARGET_SHARD_BYTES);
  const shards: PackFileWriter[] = [];
  const rangesByHash = new Map<string, PackRange>();
  let writtenBytes = 0;
  for (const [hash, clip] of clipsByHash) {
    const index = Math.floor(writtenBytes / shardBytes);
    shards[index] ??= new PackFileWriter(`audio-${String(index).padStart(2, '0')}.pack`);
    rangesByHash.set(hash, shards[index].appendRecord(clip));
    writtenBytes += clip.length;
  }
  return {
    files: new Map(shards.map((shard) => [shard.fileName, shard.toBytes()])),
    getRange(clip) {
      const range = rangesByHash.get(hashBytes(clip));
      if (!range) throw new Error('The clip was not passed to writeAudioShards');
      return range;
    },
  };
}

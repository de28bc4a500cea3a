import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Replaces `file` in one step, so that no reader and no interrupted run sees a part of it. */
export function writeFileAtomically(file: string, contents: Uint8Array | string): void {
  const temporaryFile = `${file}.${process.pid}.tmp`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(temporaryFile, contents);
  renameSync(temporaryFile, file);
}

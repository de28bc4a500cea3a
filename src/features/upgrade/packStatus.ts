export type PackFailure = 'offline' | 'storage' | 'corrupt' | 'changed' | 'damaged';

/** The spec's states of the full ContentPack. */
export type PackStatus =
  | { state: 'absent' | 'verifying' | 'installed' }
  /** `bytesTotal` is 0 until the server has described the pack. */
  | { state: 'downloading' | 'paused'; bytesDone: number; bytesTotal: number }
  | { state: 'failed'; failure: Exclude<PackFailure, 'offline'> };

export class PackError extends Error {
  constructor(
    readonly failure: PackFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isPackBusy({ state }: PackStatus): boolean {
  return state === 'downloading' || state === 'verifying';
}

export function getProgress(status: PackStatus): { bytesDone: number; bytesTotal: number } {
  const { bytesDone, bytesTotal } =
    'bytesDone' in status ? status : { bytesDone: 0, bytesTotal: 0 };
  return { bytesDone, bytesTotal };
}

/** A lost connection pauses the download and keeps its progress. Anything else fails it. */
export function interruptPack(status: PackStatus, failure: PackFailure): PackStatus {
  if (failure !== 'offline') return { state: 'failed', failure };
  return { state: 'paused', ...getProgress(status) };
}

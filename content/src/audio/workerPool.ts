import { availableParallelism } from 'node:os';

import { Worker } from 'jest-worker';

import type { ProgressReporter } from '../sources/contentSources';

const MAX_WORKER_COUNT = 8;
const MIN_CLIPS_PER_WORKER = 150;
const PROGRESS_INTERVAL_MS = 10_000;
/**
 * Each decoded file allocates a WebAssembly memory, so full garbage collections are frequent. They
 * cost more CPU time when they run on helper threads.
 */
const WORKER_NODE_OPTIONS = ['--single-threaded-gc', '--require', 'tsx/cjs'];

export function getClipWorkerCount(clipCount: number): number {
  const usefulWorkerCount = Math.floor(clipCount / MIN_CLIPS_PER_WORKER) + 1;
  return Math.min(availableParallelism(), MAX_WORKER_COUNT, usefulWorkerCount);
}

/** Runs `task` with worker processes that offer the exports `methodNames` of the module `file`. */
export async function runWithWorkers<WorkerModule, Result>(
  options: { file: string; methodNames: (keyof WorkerModule & string)[]; workerCount: number },
  task: (workers: WorkerModule) => Promise<Result>,
): Promise<Result> {
  const workers = new Worker(options.file, {
    // Without this list, jest-worker would load the module in this process too.
    exposedMethods: options.methodNames,
    numWorkers: options.workerCount,
    forkOptions: { execArgv: WORKER_NODE_OPTIONS, serialization: 'advanced' },
  }) as Worker & WorkerModule;
  workers.getStderr().pipe(process.stderr);
  try {
    return await task(workers);
  } finally {
    await workers.end();
  }
}

/** Like `Promise.all`, and periodically reports how many of the clips are done. */
export async function awaitClips<Result>(
  promises: readonly Promise<Result>[],
  reportProgress: ProgressReporter,
): Promise<Result[]> {
  let settledCount = 0;
  const timer = setInterval(
    () => reportProgress(`${settledCount} of ${promises.length} clips`),
    PROGRESS_INTERVAL_MS,
  );
  try {
    return await Promise.all(promises.map((promise) => promise.finally(() => settledCount++)));
  } finally {
    clearInterval(timer);
  }
}

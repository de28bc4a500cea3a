import { availableParallelism } from 'node:os';

import { Worker } from 'jest-worker';

import type { ProgressReporter } from '../sources/contentSources';

const MAX_WORKER_COUNT = 8;
const MIN_CLIPS_PER_WORKER = 100;
const PROGRESS_INTERVAL_MS = 10_000;
/**
 * Each decoded file allocates a WebAssembly memory, which triggers a garbage collection. Running
 * those on helper threads triples the CPU time of decoding.
 */
const WORKER_NODE_OPTIONS = ['--single-threaded-gc', '--require', 'tsx/cjs'];

/** Runs `task` with worker processes that offer the async exports of `workerFile`. */
export async function runWithWorkers<WorkerModule, Result>(
  workerFile: string,
  clipCount: number,
  task: (workers: WorkerModule) => Promise<Result>,
): Promise<Result> {
  const usefulWorkerCount = Math.floor(clipCount / MIN_CLIPS_PER_WORKER) + 1;
  const workers = new Worker(workerFile, {
    numWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT, usefulWorkerCount),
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

/** A long computation that yields wherever it can be suspended. */
export type Task<Result> = Generator<void, Result, void>;

export const TIME_SLICE_MS = 20;

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task`, and yields to the event loop after each TIME_SLICE_MS of work. */
export async function runTaskInSlices<Result>(task: Task<Result>): Promise<Result> {
  for (;;) {
    await waitForDelay(0);
    const deadline = performance.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < deadline);
  }
}

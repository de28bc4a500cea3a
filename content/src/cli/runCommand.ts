/** Runs a command-line entry point. A failure prints its message and sets exit status 1. */
export function runCommand(command: () => Promise<void>): void {
  // A reader such as `head` closes the pipe early, which is not a failure.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

import { stdSerializers } from 'pino';

/** Prints the messages of `error` and its causes to stderr and exits with status 1. */
export function exitWithError(error: Error): never {
  console.error(stdSerializers.err(error).message);
  process.exit(1);
}

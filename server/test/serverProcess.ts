import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

/**
 * Runs the entry point at `entryPath` on a free loopback port, which it reads from the first line
 * of stdout. Rejects with the exit code and stderr when the process exits first.
 */
export async function spawnServer(entryPath: string, variables: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: REPOSITORY_ROOT,
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  const stderr = text(child.stderr);
  const exitCode = once(child, 'close').then(() => child.exitCode);

  const firstLine = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await stderr}`)), reject);
  });
  return {
    origin: `http://127.0.0.1:${/\bport"?[: ](\d+)/.exec(firstLine)?.[1]}`,
    /** Sends SIGTERM and resolves to the exit code. */
    terminate() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

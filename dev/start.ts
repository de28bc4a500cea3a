import { spawn } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';

import { runCommand } from '@/content/src/cli/runCommand';

import { buildDevPacks } from './buildPacks';
import { createExpoEnvironment } from './expoEnvironment';

const serverPort = Number(process.env.DEV_SERVER_PORT ?? 8787);

function spawnScript(fileName: string, args: string[], env: NodeJS.ProcessEnv) {
  const scriptPath = path.join(__dirname, fileName);
  return spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Builds the free pack, then runs Metro and the server while the full pack builds behind them. */
runCommand(async () => {
  await buildDevPacks('free');

  const server = spawnScript('server.ts', [], { ...process.env, PORT: String(serverPort) });
  const fullPackBuild = spawnScript('buildPacks.ts', ['full'], process.env);
  if (fullPackBuild.pid) os.setPriority(fullPackBuild.pid, os.constants.priority.PRIORITY_LOW);
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--dev-client', ...process.argv.slice(2)],
    {
      cwd: __dirname,
      env: createExpoEnvironment(serverPort),
      stdio: 'inherit',
    },
  );

  function stopAll(exitCode: number | null): void {
    process.exitCode ??= exitCode ?? 0;
    for (const child of [server, fullPackBuild, metro]) child.kill();
  }

  metro.on('exit', stopAll);
  server.on('exit', stopAll);
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));
});

import { spawnSync } from 'node:child_process';

import { runCommand } from '@/content/src/cli/runCommand';
import { buildDevPacks } from '@/dev/buildPacks';

function runTestCommand(command) {
  const { status } = spawnSync(command, { stdio: 'inherit', shell: true });
  if (status !== 0) process.exitCode = 1;
}

runCommand(async () => {
  await buildDevPacks('all');
  runTestCommand('jest');
  runTestCommand('playwright test');
});

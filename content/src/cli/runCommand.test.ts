import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Runs `body` as a command whose stdout is closed after the first chunk. */
async function runInChildProcess(body) {
  const script = `require('./runCommand').runCommand(async () => { ${body} })`;
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', '-e', script], { cwd: __dirname });
  child.stdout.once('data', () => child.stdout.destroy());
  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { stderr, exitCode };
}

test('succeeds when the reader closes the pipe early', async () => {
  expect(await runInChildProcess("process.stdout.write('x'.repeat(5_000_000))")).toEqual({
    stderr: '',
    exitCode: 0,
  });
});

test('prints the message of a failure and exits with status 1', async () => {
  expect(await runInChildProcess("throw new Error('No sources')")).toEqual({
    stderr: 'No sources\n',
    exitCode: 1,
  });
});

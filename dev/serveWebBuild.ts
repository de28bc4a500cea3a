import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { runCommand } from '@/content/src/cli/runCommand';
import express from 'express';

import { buildDevPacks } from './buildPacks';
import { createExpoEnvironment } from './expoEnvironment';

/** Exports the dev entry as a production web build and serves it on loopback. */
runCommand(async () => {
  const [webPort, serverPort] = process.argv.slice(2).map(Number);
  if (!webPort || !serverPort)
    throw new Error('Usage: tsx dev/serveWebBuild.ts WEB_PORT SERVER_PORT');

  await buildDevPacks('all');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: __dirname,
    env: createExpoEnvironment(serverPort),
    stdio: 'inherit',
  });

  const root = path.join(__dirname, 'dist');
  express()
    .use(express.static(root, { index: false, maxAge: '1h' }))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(webPort, '127.0.0.1');
});

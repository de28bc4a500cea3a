import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createTemporaryDirectory, writeFiles } from '@/test/support/content/packFixtures';

import { SourcesUnavailableError } from './fetchRepositoryFiles';
import { listFiles } from './listFiles';
import { findSourcesDirectory, openSourceDirectory } from './sourceDirectory';

/** Commits `files` to the repository in `directory` and returns the commit's hash. */
function commitFiles(directory, files) {
  const runGit = (...args) => execFileSync('git', args, { cwd: directory, encoding: 'utf8' });
  writeFiles(directory, files);
  runGit('-c', 'init.defaultBranch=main', 'init', '--quiet');
  runGit('config', 'uploadpack.allowFilter', 'true');
  runGit('add', '.');
  runGit('-c', 'user.name=Test', '-c', 'user.email=test@example.com', 'commit', '-qm', 'Add files');
  return runGit('rev-parse', 'HEAD').trim();
}

let remoteDirectory;
let settings;

beforeEach(() => {
  const directory = createTemporaryDirectory();
  remoteDirectory = path.join(directory, 'remote');
  const textCommit = commitFiles(path.join(remoteDirectory, 'owner/text'), { 'cmn.txt': 'pinned' });
  const audioCommit = commitFiles(path.join(remoteDirectory, 'owner/audio'), {
    'clips/cmn-水.mp3': 'water',
    'clips/cmn-茶.mp3': 'tea',
    'unused/cmn-水.mp3': 'unused',
  });
  settings = {
    localDirectory: path.join(directory, 'local'),
    gitBaseUrl: pathToFileURL(remoteDirectory).href,
    cacheDirectory: path.join(directory, 'cache'),
    textRepositories: [
      { directory: 'text', name: 'owner/text', commit: textCommit, paths: ['cmn.txt'] },
    ],
    audioRepositories: [
      { directory: 'audio', name: 'owner/audio', commit: audioCommit, paths: ['clips'] },
    ],
  };
});

function openSources(overrides = {}) {
  return openSourceDirectory({ ...settings, ...overrides }, () => {});
}

describe('with a local directory', () => {
  beforeEach(() => writeFiles(settings.localDirectory, { 'text/cmn.txt': '', 'audio/a.mp3': '' }));

  test('fetches nothing', async () => {
    const sources = await openSources();
    await sources.fetchAllFiles();
    expect(sources.path).toBe(settings.localDirectory);
    expect(listFiles(settings.cacheDirectory)).toEqual([]);
  });

  test('changes the fingerprint when a file changes', async () => {
    const { fingerprint } = await openSources();
    expect((await openSources()).fingerprint).toBe(fingerprint);
    writeFiles(settings.localDirectory, { 'audio/a.mp3': 'changed' });
    expect((await openSources()).fingerprint).not.toBe(fingerprint);
  });
});

describe('without a local directory', () => {
  test('fetches the pinned commit and not the latest one', async () => {
    commitFiles(path.join(remoteDirectory, 'owner/text'), { 'cmn.txt': 'latest' });
    const sources = await openSources();
    expect(readFileSync(path.join(sources.path, 'text/cmn.txt'), 'utf8')).toBe('pinned');
  });

  test('fetches only the requested clips', async () => {
    const sources = await openSources();
    await sources.fetchFiles([path.join(sources.path, 'audio/clips/cmn-水.mp3')]);
    expect(listFiles(path.join(sources.path, 'audio'))).toEqual(['clips/cmn-水.mp3']);
    expect(findSourcesDirectory(settings)).toBeNull();
  });

  test('fetches all clips under the pinned paths', async () => {
    const sources = await openSources();
    await sources.fetchAllFiles();
    expect(listFiles(path.join(sources.path, 'audio'))).toEqual([
      'clips/cmn-水.mp3',
      'clips/cmn-茶.mp3',
    ]);
    expect(findSourcesDirectory(settings)).toBe(sources.path);
  });

  test('needs no remote after a complete fetch', async () => {
    await (await openSources()).fetchAllFiles();
    rmSync(remoteDirectory, { recursive: true });
    await expect((await openSources()).fetchAllFiles()).resolves.toBeUndefined();
  });

  test('fails and leaves no file when the remote does not exist', async () => {
    rmSync(remoteDirectory, { recursive: true });
    await expect(openSources()).rejects.toThrow(SourcesUnavailableError);
    expect(listFiles(settings.cacheDirectory)).toEqual([]);
  });

  test.each([
    ['never responds', () => {}],
    ['asks for a password', (_request, response) => response.writeHead(401).end()],
  ])('gives up when the server %s', async (_behavior, handleRequest) => {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    try {
      const gitBaseUrl = `http://127.0.0.1:${server.address().port}`;
      await expect(openSources({ gitBaseUrl })).rejects.toThrow(SourcesUnavailableError);
    } finally {
      server.close().closeAllConnections();
    }
  });
});

import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { listFiles } from './listFiles';
import type { SourceRepository } from './sourceRepositories';

const CONNECT_TIMEOUT_MS = 5_000;

/** Disables every credential prompt and aborts a transfer that stalls. */
const NON_INTERACTIVE_GIT_ENVIRONMENT = {
  GIT_TERMINAL_PROMPT: '0',
  GIT_ASKPASS: '',
  GCM_INTERACTIVE: 'never',
  GIT_SSH_COMMAND: 'ssh -o BatchMode=yes',
  GIT_HTTP_LOW_SPEED_LIMIT: '1',
  GIT_HTTP_LOW_SPEED_TIME: '30',
};

export class SourcesUnavailableError extends Error {
  constructor(repositoryName: string, cause: unknown) {
    super(
      `Content sources are unavailable: no sources directory exists and git could not fetch ` +
        `${repositoryName}. Set CONTENT_SOURCES or CONTENT_GIT_BASE_URL.`,
      { cause },
    );
    this.name = 'SourcesUnavailableError';
  }
}

async function runGit(
  args: string[],
  options: { cwd: string; timeout?: number; stdin?: string },
): Promise<void> {
  const execution = promisify(execFile)('git', args, {
    cwd: options.cwd,
    timeout: options.timeout,
    env: { ...process.env, ...NON_INTERACTIVE_GIT_ENVIRONMENT },
  });
  execution.child.stdin?.end(options.stdin);
  await execution;
}

async function checkOutSparsely(url: string, commit: string, paths: string[], cwd: string) {
  const stdin = paths.map((filePath) => `/${filePath}\n`).join('');
  await runGit(['ls-remote', '--', url, 'HEAD'], { cwd, timeout: CONNECT_TIMEOUT_MS });
  await runGit(['init', '--quiet'], { cwd });
  await runGit(['remote', 'add', 'origin', url], { cwd });
  await runGit(['fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', commit], { cwd });
  await runGit(['sparse-checkout', 'set', '--no-cone', '--stdin'], { cwd, stdin });
  await runGit(['-c', 'core.autocrlf=false', 'checkout', '--quiet', commit], { cwd });
}

/**
 * Downloads `paths` at the repository's pinned commit into `sourcesDirectory`. Files are checked
 * out in a temporary clone and then renamed, so an interrupted fetch leaves no partial file.
 */
export async function fetchRepositoryFiles(options: {
  baseUrl: string;
  repository: SourceRepository;
  paths: string[];
  sourcesDirectory: string;
}): Promise<void> {
  const { baseUrl, repository, paths, sourcesDirectory } = options;
  const url = `${baseUrl.replace(/\/$/, '')}/${repository.name}`;
  await mkdir(sourcesDirectory, { recursive: true });
  const cloneDirectory = await mkdtemp(`${sourcesDirectory}-clone-`);
  try {
    await checkOutSparsely(url, repository.commit, paths, cloneDirectory).catch((error) => {
      throw new SourcesUnavailableError(repository.name, error);
    });
    await rm(path.join(cloneDirectory, '.git'), { recursive: true });
    for (const file of listFiles(cloneDirectory)) {
      const destination = path.join(sourcesDirectory, repository.directory, file);
      await mkdir(path.dirname(destination), { recursive: true });
      await rename(path.join(cloneDirectory, file), destination);
    }
  } finally {
    await rm(cloneDirectory, { recursive: true, force: true });
  }
}

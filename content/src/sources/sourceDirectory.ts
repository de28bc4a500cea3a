import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIRECTORY, REPOSITORY_ROOT } from './contentPaths';
import type { ProgressReporter } from './contentSources';
import { fetchRepositoryFiles } from './fetchRepositoryFiles';
import { hashDirectoryMetadata, hashJson } from './fingerprint';
import { AUDIO_REPOSITORIES, type SourceRepository, TEXT_REPOSITORIES } from './sourceRepositories';

const FETCH_COMPLETE_MARKER = 'fetch-complete';

export interface SourceSettings {
  localDirectory: string;
  gitBaseUrl: string;
  cacheDirectory: string;
  textRepositories: SourceRepository[];
  audioRepositories: SourceRepository[];
}

/** A directory with one subdirectory for each source repository. */
export interface SourceDirectory {
  path: string;
  fingerprint: string;
  /** Downloads those of the absolute `files` that belong to a repository and are missing. */
  fetchFiles(files: readonly string[]): Promise<void>;
  fetchAllFiles(): Promise<void>;
}

export function readSourceSettings(): SourceSettings {
  const localDirectory = process.env.CONTENT_SOURCES || '../shared/content-sources';
  return {
    localDirectory: path.resolve(REPOSITORY_ROOT, localDirectory),
    gitBaseUrl: process.env.CONTENT_GIT_BASE_URL || 'https://github.com',
    cacheDirectory: CACHE_DIRECTORY,
    textRepositories: TEXT_REPOSITORIES,
    audioRepositories: AUDIO_REPOSITORIES,
  };
}

function listRepositories(settings: SourceSettings): SourceRepository[] {
  return [...settings.textRepositories, ...settings.audioRepositories];
}

function listLocalRepositoryDirectories(settings: SourceSettings): string[] {
  return listRepositories(settings).map(({ directory }) =>
    path.join(settings.localDirectory, directory),
  );
}

function hasLocalSources(settings: SourceSettings): boolean {
  return listLocalRepositoryDirectories(settings).every((directory) => existsSync(directory));
}

/** The name includes a hash of the pinned commits, so that changing a pin starts a new fetch. */
function getFetchDirectory(settings: SourceSettings): string {
  const pinHash = hashJson(listRepositories(settings)).slice(0, 12);
  return path.join(settings.cacheDirectory, `sources-${pinHash}`);
}

/** Returns the directory that already holds every source file, or null. It never downloads. */
export function findSourcesDirectory(settings = readSourceSettings()): string | null {
  if (hasLocalSources(settings)) return settings.localDirectory;
  const fetchDirectory = getFetchDirectory(settings);
  return existsSync(path.join(fetchDirectory, FETCH_COMPLETE_MARKER)) ? fetchDirectory : null;
}

export function hasRealRecordings(): boolean {
  return findSourcesDirectory() !== null;
}

function openLocalDirectory(settings: SourceSettings): SourceDirectory {
  return {
    path: settings.localDirectory,
    fingerprint: hashJson(listLocalRepositoryDirectories(settings).map(hashDirectoryMetadata)),
    fetchFiles: () => Promise.resolve(),
    fetchAllFiles: () => Promise.resolve(),
  };
}

async function openFetchDirectory(
  settings: SourceSettings,
  reportProgress: ProgressReporter,
): Promise<SourceDirectory> {
  const sourcesDirectory = getFetchDirectory(settings);
  const markerFile = path.join(sourcesDirectory, FETCH_COMPLETE_MARKER);
  const fetchPaths = (repository: SourceRepository, paths: string[]) =>
    fetchRepositoryFiles({ baseUrl: settings.gitBaseUrl, repository, paths, sourcesDirectory });

  for (const repository of settings.textRepositories) {
    const root = path.join(sourcesDirectory, repository.directory);
    const missingPaths = repository.paths.filter((file) => !existsSync(path.join(root, file)));
    if (missingPaths.length > 0) await fetchPaths(repository, missingPaths);
  }

  return {
    path: sourcesDirectory,
    fingerprint: path.basename(sourcesDirectory),

    async fetchFiles(files) {
      const missingFiles = [...new Set(files)].filter((file) => !existsSync(file));
      for (const repository of settings.audioRepositories) {
        const root = path.join(sourcesDirectory, repository.directory);
        const paths = missingFiles
          .filter((file) => file.startsWith(root + path.sep))
          .map((file) => path.relative(root, file).replaceAll(path.sep, '/'));
        if (paths.length === 0) continue;
        reportProgress(`Fetching ${paths.length} recordings from ${repository.name}`);
        await fetchPaths(repository, paths);
      }
    },

    async fetchAllFiles() {
      if (existsSync(markerFile)) return;
      for (const repository of settings.audioRepositories) {
        reportProgress(`Fetching all recordings from ${repository.name}`);
        await fetchPaths(repository, repository.paths);
      }
      await writeFile(markerFile, '');
    },
  };
}

/** Opens the local sources or, without them, the cache that git fills on demand. */
export async function openSourceDirectory(
  settings: SourceSettings,
  reportProgress: ProgressReporter,
): Promise<SourceDirectory> {
  return hasLocalSources(settings)
    ? openLocalDirectory(settings)
    : openFetchDirectory(settings, reportProgress);
}

import path from 'node:path';

import { ADDED_RECORDINGS_DIRECTORY, readAddedRecordings } from './addedRecordings';
import type { ContentSources, ProgressReporter } from './contentSources';
import { hashDirectoryMetadata, hashJson } from './fingerprint';
import { readRecordingTables } from './recordingTables';
import { openSourceDirectory, readSourceSettings } from './sourceDirectory';

/** Opens the real sources. Throws `SourcesUnavailableError` when they cannot be fetched. */
export async function openContentSources(
  reportProgress: ProgressReporter,
  settings = readSourceSettings(),
): Promise<ContentSources> {
  const directory = await openSourceDirectory(settings, reportProgress);
  const addedDirectory = path.join(settings.localDirectory, ADDED_RECORDINGS_DIRECTORY);
  return {
    directory: directory.path,
    recordings: [...readAddedRecordings(addedDirectory), ...readRecordingTables(directory.path)],
    fingerprint: hashJson([directory.fingerprint, hashDirectoryMetadata(addedDirectory)]),
    fetchRecordings: (recordings) => directory.fetchFiles(recordings.map(({ file }) => file)),
    fetchAllRecordings: () => directory.fetchAllFiles(),
  };
}

import { createEntryId, parseEntryId } from '@/src/features/dictionary/entry';
import { getSpokenSyllables } from '@/src/pinyin/sandhi';

import { AUTOMATIC_EVIDENCE, decideReading } from './decideReading';
import { judgeRecordings } from './judgeRecordings';
import { groupBy } from '../../dictionary/groupBy';
import {
  type ContentSources,
  getSourcePath,
  type ProgressReporter,
} from '../../sources/contentSources';
import { readReadingDecisions, writeReadingDecisions } from '../../sources/recordingTables';
import type { ReadingLookup } from '../knownReadings';
import { createRecordingIndex } from '../recordingIndex';

/** Judges every recording of a word with several readings and rewrites recording-readings.tsv. */
export async function updateReadingDecisions(
  sources: ContentSources,
  getReadings: ReadingLookup,
  reportProgress: ProgressReporter,
): Promise<void> {
  const manualDecisions = readReadingDecisions().filter(
    ({ evidence }) => !AUTOMATIC_EVIDENCE.some((automatic) => automatic === evidence),
  );
  const manualPaths = new Set(manualDecisions.map(({ path }) => path));
  const ambiguousRecordings = sources.recordings.filter(
    (recording) =>
      !recording.pinyin &&
      getReadings(recording.text).length > 1 &&
      !manualPaths.has(getSourcePath(sources, recording)),
  );
  const requests = ambiguousRecordings.flatMap((recording) =>
    getReadings(recording.text).map(({ reading, readingShare }) => ({
      recording,
      reading: parseEntryId(createEntryId(recording.text, reading)).reading,
      readingShare,
      syllables: getSpokenSyllables(recording.text, reading),
    })),
  );
  const index = createRecordingIndex(sources.recordings, getReadings);
  const results = await judgeRecordings(requests, index, reportProgress);

  const decisions = [...groupBy(results, ({ recording }) => recording)].flatMap(
    ([recording, candidates]) => {
      const decision = decideReading(candidates);
      return decision
        ? [{ path: getSourcePath(sources, recording), text: recording.text, ...decision }]
        : [];
    },
  );
  writeReadingDecisions([...manualDecisions, ...decisions]);
  reportProgress(
    `Decided ${decisions.length} of ${ambiguousRecordings.length} ambiguous recordings.`,
  );
}

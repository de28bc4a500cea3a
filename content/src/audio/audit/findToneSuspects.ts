import { judgeRecordings } from './judgeRecordings';
import type { CompiledEntry } from '../../dictionary/compiledDictionary';
import { groupBy } from '../../dictionary/groupBy';
import {
  type ContentSources,
  getSourcePath,
  type ProgressReporter,
} from '../../sources/contentSources';
import type { ReadingLookup } from '../knownReadings';
import { planClip } from '../planClip';
import { createRecordingIndex } from '../recordingIndex';

export interface ToneSuspect {
  path: string;
  speaker: string;
  /** The headwords that play the recording. */
  hanzi: string;
  expected: string;
  heard: string;
}

/** Lists the whole clips in which the judge hears another tone: free ones, then the commonest. */
export async function findToneSuspects(
  entries: readonly CompiledEntry[],
  sources: ContentSources,
  getReadings: ReadingLookup,
  reportProgress: ProgressReporter,
): Promise<ToneSuspect[]> {
  const index = createRecordingIndex(sources.recordings, getReadings);
  const wholeClips = entries
    .toSorted(
      (first, second) =>
        first.tier.localeCompare(second.tier) || second.frequency - first.frequency,
    )
    .flatMap((entry) => {
      const { kind, pieces } = planClip(index, entry);
      return kind === 'whole' ? pieces.map((piece) => ({ ...piece, hanzi: entry.hanzi })) : [];
    });
  const requests = [...groupBy(wholeClips, ({ recording }) => recording.file).values()].map(
    (clips) => ({ ...clips[0]!, hanzi: clips.map(({ hanzi }) => hanzi).join(' ') }),
  );
  const results = await judgeRecordings(requests, index, reportProgress);

  const suspects = results.flatMap(({ recording, hanzi, syllables, verdicts }) => {
    const expected = syllables.map(({ letters, tone }) => letters + tone).join(' ');
    const heard = syllables
      .map(({ letters, tone }, position) => {
        const verdict = verdicts[position];
        return letters + (verdict?.kind === 'differentTone' ? verdict.heardTone : tone);
      })
      .join(' ');
    const path = getSourcePath(sources, recording);
    return heard === expected ? [] : [{ path, speaker: recording.speaker, hanzi, expected, heard }];
  });
  reportProgress(`Found ${suspects.length} suspects among ${requests.length} whole recordings.`);
  return suspects;
}

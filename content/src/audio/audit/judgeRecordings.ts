import path from 'node:path';

import type { PitchSummary } from '@/src/features/pronunciation/analysis/pitchSummary';
import type { ToneVerdict } from '@/src/features/pronunciation/analysis/verdict';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import type * as judgeWorker from './judgeWorker';
import type { ProgressReporter, Recording } from '../../sources/contentSources';
import type { RecordingIndex } from '../recordingIndex';
import { selectPitchSamples } from '../selectPitchSamples';
import { awaitClips, getClipWorkerCount, runWithWorkers } from '../workerPool';

const WORKER_FILE = path.join(__dirname, 'judgeWorker.ts');

export interface JudgeRequest {
  recording: Recording;
  /** The syllables to judge the recording against. */
  syllables: SpokenSyllable[];
}

/**
 * Judges recordings as Record & Compare judges a take. Each speaker's pitch range is learned from
 * their recordings in `index`. `verdicts` is empty where there are too many syllables to judge.
 */
export function judgeRecordings<Request extends JudgeRequest>(
  requests: readonly Request[],
  index: RecordingIndex,
  reportProgress: ProgressReporter,
): Promise<(Request & { verdicts: ToneVerdict[] })[]> {
  // Earlier decisions are excluded, so that they cannot influence the next audit.
  const labelledRecordings = [...index.byText.values()]
    .flat()
    .filter((item) => !item.decidedReading);

  return runWithWorkers(
    {
      file: WORKER_FILE,
      methodNames: ['judgeFile'],
      workerCount: getClipWorkerCount(requests.length),
    },
    async (workers: typeof judgeWorker) => {
      const summariesBySpeaker = new Map<string, PitchSummary[]>();
      for (const speaker of new Set(requests.map(({ recording }) => recording.speaker))) {
        const samples = selectPitchSamples(
          labelledRecordings.filter((item) => item.speaker === speaker),
        );
        const analyses = await Promise.all(
          samples.map(({ file, syllables }) =>
            workers.judgeFile(file, { syllables, earlierTakes: [] }),
          ),
        );
        summariesBySpeaker.set(
          speaker,
          analyses.flatMap(({ pitchSummary }) => pitchSummary ?? []),
        );
      }
      const results = requests.map(async (request) => {
        const { recording, syllables } = request;
        const earlierTakes = summariesBySpeaker.get(recording.speaker) ?? [];
        const { verdicts } = await workers.judgeFile(recording.file, { syllables, earlierTakes });
        return { ...request, verdicts: verdicts ?? [] };
      });
      return awaitClips(results, reportProgress);
    },
  );
}

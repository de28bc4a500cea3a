import path from 'node:path';

import { type ClipPlan, listPlanRecordings } from './clipPlan';
import type * as clipWorker from './clipWorker';
import { selectPitchSamples } from './selectPitchSamples';
import { awaitClips, getClipWorkerCount, runWithWorkers } from './workerPool';
import { fingerprintCode } from '../pack/fingerprintCode';
import type { ContentSources, ProgressReporter } from '../sources/contentSources';

const WORKER_FILE = path.join(__dirname, 'clipWorker.ts');

export interface RenderOptions {
  sources: ContentSources;
  cacheDirectory: string;
  reportProgress: ProgressReporter;
}

async function createCacheContext(cacheDirectory: string): Promise<clipWorker.CacheContext> {
  return {
    directory: path.join(cacheDirectory, 'clips'),
    codeFingerprints: {
      load: await fingerprintCode('content/src/audio/loadRecording.ts'),
      join: await fingerprintCode('content/src/audio/joinRecordings.ts'),
      encode: await fingerprintCode('content/src/audio/encodeMp3.ts'),
      measure: await fingerprintCode('src/features/pronunciation/analysis/createNativeProfile.ts'),
    },
  };
}

/** A job omits the characters, so that homophones share their cache entries. */
function createJob(
  { kind, pieces }: ClipPlan,
  pitchBySpeaker: Map<string, number>,
): clipWorker.ClipJob {
  return {
    kind,
    pieces: pieces.map(({ recording, erhuaRecording, syllables, replacesTone }) => ({
      file: recording.file,
      erhuaFile: erhuaRecording?.file,
      syllables: syllables.map(({ hanzi, dictionaryTone, ...sound }) => sound),
      replacesTone,
      middlePitchHz: pitchBySpeaker.get(recording.speaker)!,
    })),
  };
}

/** Renders one clip for each plan, in order, on all cores. */
export async function renderClips(
  plans: readonly ClipPlan[],
  options: RenderOptions,
): Promise<clipWorker.RenderedClip[]> {
  const { sources, reportProgress } = options;
  const recordings = plans.flatMap(listPlanRecordings);
  const pitchSamples = [...new Set(recordings.map(({ speaker }) => speaker))].map((speaker) => ({
    speaker,
    samples: selectPitchSamples(sources.recordings.filter((other) => other.speaker === speaker)),
  }));
  await sources.fetchRecordings([...recordings, ...pitchSamples.flatMap(({ samples }) => samples)]);

  const cache = await createCacheContext(options.cacheDirectory);
  return runWithWorkers(
    {
      file: WORKER_FILE,
      methodNames: ['measureSpeakerPitch', 'renderClip'],
      workerCount: getClipWorkerCount(plans.length),
    },
    async (workers: typeof clipWorker) => {
      const speakerPitches = pitchSamples.map(async ({ speaker, samples }) => {
        const files = samples.map(({ file }) => file);
        return [speaker, await workers.measureSpeakerPitch(files, cache)] as const;
      });
      const pitchBySpeaker = new Map(await Promise.all(speakerPitches));
      const clips = plans.map((plan) => workers.renderClip(createJob(plan, pitchBySpeaker), cache));
      return awaitClips(clips, reportProgress);
    },
  );
}

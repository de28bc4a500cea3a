import { availableParallelism } from 'node:os';
import path from 'node:path';

import { type JestWorkerFarm, Worker } from 'jest-worker';

import { type ClipPlan, listPlanRecordings } from './clipPlan';
import type * as clipWorker from './clipWorker';
import type { CacheDirectories, ClipJob, RenderedClip } from './clipWorker';
import { selectPitchSamples } from './selectPitchSamples';
import { fingerprintCode } from '../pack/fingerprintCode';
import type { ContentSources, ProgressReporter } from '../sources/contentSources';

const MAX_WORKER_COUNT = 8;
const MIN_CLIPS_PER_WORKER = 100;
const PROGRESS_INTERVAL_MS = 10_000;

export interface RenderOptions {
  sources: ContentSources;
  cacheDirectory: string;
  reportProgress: ProgressReporter;
}

async function resolveCacheDirectories(cacheDirectory: string): Promise<CacheDirectories> {
  const resolveDirectory = async (moduleName: string) => {
    const fingerprint = await fingerprintCode(path.join(__dirname, moduleName));
    return path.join(cacheDirectory, moduleName, fingerprint.slice(0, 16));
  };
  return {
    wholeClips: await resolveDirectory('renderWholeClip'),
    joinedClips: await resolveDirectory('renderJoinedClip'),
    measurements: await resolveDirectory('measureClips'),
  };
}

function startWorkers(clipCount: number): JestWorkerFarm<typeof clipWorker> {
  const usefulWorkerCount = Math.ceil(clipCount / MIN_CLIPS_PER_WORKER);
  return new Worker(path.join(__dirname, 'clipWorker.ts'), {
    numWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT, usefulWorkerCount),
    exposedMethods: ['renderClip', 'getSpeakerPitch'],
    forkOptions: { execArgv: ['--require', 'tsx/cjs'], serialization: 'advanced' },
  }) as JestWorkerFarm<typeof clipWorker>;
}

/** A job omits the characters, so that homophones share their cache entries. */
function createJob({ kind, pieces }: ClipPlan, pitchBySpeaker: Map<string, number>): ClipJob {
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
): Promise<RenderedClip[]> {
  const { sources, reportProgress } = options;
  const recordings = plans.flatMap(listPlanRecordings);
  const pitchSamples = [...new Set(recordings.map(({ speaker }) => speaker))].map((speaker) => ({
    speaker,
    samples: selectPitchSamples(sources.recordings.filter((other) => other.speaker === speaker)),
  }));
  await sources.fetchRecordings([...recordings, ...pitchSamples.flatMap(({ samples }) => samples)]);

  const cache = await resolveCacheDirectories(options.cacheDirectory);
  const workers = startWorkers(plans.length);
  let renderedCount = 0;
  const progressTimer = setInterval(
    () => reportProgress(`${renderedCount} of ${plans.length} clips`),
    PROGRESS_INTERVAL_MS,
  );
  try {
    const pitchBySpeaker = new Map(
      await Promise.all(
        pitchSamples.map(async ({ speaker, samples }) => {
          const files = samples.map(({ file }) => file);
          return [speaker, await workers.getSpeakerPitch(files, cache)] as const;
        }),
      ),
    );
    return await Promise.all(
      plans.map(async (plan) => {
        const clip = await workers.renderClip(createJob(plan, pitchBySpeaker), cache);
        renderedCount++;
        return clip;
      }),
    );
  } finally {
    clearInterval(progressTimer);
    await workers.end();
  }
}

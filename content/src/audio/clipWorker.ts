/** The tasks that run in the clip renderer's worker processes. */

import {
  createNativeProfile,
  measureMiddlePitch,
} from '@/src/features/pronunciation/analysis/createNativeProfile';
import type { NativeProfile } from '@/src/features/pronunciation/analysis/nativeProfile';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { computeMean } from '@/src/features/pronunciation/signal/statistics';

import { getCachedBytes, getCachedJson } from './clipCache';
import type { ClipPlan } from './clipPlan';
import { encodeMp3 } from './encodeMp3';
import { type FilePiece, joinRecordings } from './joinRecordings';
import { loadRecording } from './loadRecording';
import { hashFile } from '../sources/fingerprint';

export interface CacheContext {
  directory: string;
  /** Each stage has its own fingerprint, so a change to the pitch code re-encodes no whole clip. */
  codeFingerprints: Record<'load' | 'join' | 'encode' | 'measure', string>;
}

export interface ClipJob {
  kind: ClipPlan['kind'];
  pieces: FilePiece[];
}

export interface RenderedClip {
  mp3: Uint8Array;
  nativeProfile: NativeProfile;
}

function renderAudio({ kind, pieces }: ClipJob): Promise<PcmAudio> {
  return kind === 'whole' ? loadRecording(pieces[0]!.file) : joinRecordings(pieces);
}

/** Identifies the result of `renderAudio` by its code and by the contents of its files. */
function createAudioKey({ kind, pieces }: ClipJob, { codeFingerprints }: CacheContext): unknown {
  if (kind === 'whole') return [codeFingerprints.load, hashFile(pieces[0]!.file)];
  const hashedPieces = pieces.map((piece) => ({
    ...piece,
    file: hashFile(piece.file),
    erhuaFile: piece.erhuaFile && hashFile(piece.erhuaFile),
  }));
  return [codeFingerprints.join, hashedPieces];
}

export async function renderClip(job: ClipJob, cache: CacheContext): Promise<RenderedClip> {
  const { directory, codeFingerprints } = cache;
  let audioPromise: Promise<PcmAudio> | undefined;
  const getAudio = () => (audioPromise ??= renderAudio(job));
  const audioKey = createAudioKey(job, cache);
  const syllables = job.pieces.flatMap((piece) => piece.syllables);
  const middlePitchHz = computeMean(job.pieces.map((piece) => piece.middlePitchHz));

  const mp3 = await getCachedBytes(directory, [codeFingerprints.encode, audioKey], async () =>
    encodeMp3(await getAudio()),
  );
  const profileKey = [codeFingerprints.measure, audioKey, syllables, middlePitchHz];
  const nativeProfile = await getCachedJson(directory, profileKey, async () =>
    createNativeProfile(await getAudio(), syllables, middlePitchHz),
  );
  return { mp3, nativeProfile };
}

/**
 * Returns the middle pitch in Hz of the speaker of `files`. It is rounded, because it is part of
 * the cache key of every joined clip.
 */
export function measureSpeakerPitch(files: string[], cache: CacheContext): Promise<number> {
  const { load, measure } = cache.codeFingerprints;
  return getCachedJson(cache.directory, [load, measure, files.map(hashFile)], async () =>
    Math.round(measureMiddlePitch(await Promise.all(files.map(loadRecording)))),
  );
}

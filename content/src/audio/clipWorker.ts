/** The tasks that run in the clip renderer's worker processes. */

import type { NativeProfile } from '@/src/features/pronunciation/analysis/nativeProfile';
import { computeMean } from '@/src/features/pronunciation/signal/statistics';

import { getCachedBytes, getCachedJson } from './clipCache';
import type { ClipPlan } from './clipPlan';
import { measureClipProfile, measureSpeakerPitch } from './measureClips';
import { type FilePiece, renderJoinedClip } from './renderJoinedClip';
import { renderWholeClip } from './renderWholeClip';
import { hashBytes, hashFile } from '../sources/fingerprint';

/** Each stage has its own cache, so a change to the pitch code re-encodes no whole clip. */
export interface CacheDirectories {
  wholeClips: string;
  joinedClips: string;
  measurements: string;
}

export interface ClipJob {
  kind: ClipPlan['kind'];
  pieces: FilePiece[];
}

export interface RenderedClip {
  mp3: Uint8Array;
  nativeProfile: NativeProfile;
}

function getMp3({ kind, pieces }: ClipJob, cache: CacheDirectories): Promise<Uint8Array> {
  const [firstPiece] = pieces;
  if (kind === 'whole' && firstPiece) {
    const { file } = firstPiece;
    return getCachedBytes(cache.wholeClips, hashFile(file), () => renderWholeClip(file));
  }
  const key = pieces.map((piece) => ({
    ...piece,
    file: hashFile(piece.file),
    erhuaFile: piece.erhuaFile && hashFile(piece.erhuaFile),
  }));
  return getCachedBytes(cache.joinedClips, key, () => renderJoinedClip(pieces));
}

export async function renderClip(job: ClipJob, cache: CacheDirectories): Promise<RenderedClip> {
  const mp3 = await getMp3(job, cache);
  const syllables = job.pieces.flatMap((piece) => piece.syllables);
  const middlePitchHz = computeMean(job.pieces.map((piece) => piece.middlePitchHz));
  const nativeProfile = await getCachedJson(
    cache.measurements,
    [hashBytes(mp3), syllables, middlePitchHz],
    () => measureClipProfile(mp3, syllables, middlePitchHz),
  );
  return { mp3, nativeProfile };
}

export function getSpeakerPitch(files: string[], cache: CacheDirectories): Promise<number> {
  return getCachedJson(cache.measurements, files.map(hashFile), () => measureSpeakerPitch(files));
}

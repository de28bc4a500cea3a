import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';

import { appendErhua } from './appendErhua';
import { type AudioPiece, joinPieces } from './joinPieces';
import { CLIP_SAMPLE_RATE, loadRecording } from './loadRecording';

export interface FilePiece extends Omit<AudioPiece, 'audio'> {
  file: string;
  /** A recording of `er` whose end becomes the piece's erhua suffix. */
  erhuaFile?: string;
}

/** Common syllables occur in hundreds of clips, so each process decodes a file once. */
const audioByFile = new Map<string, PcmAudio>();

async function loadPiece({ file, erhuaFile, ...piece }: FilePiece): Promise<AudioPiece> {
  const audio = audioByFile.get(file) ?? (await loadRecording(file));
  audioByFile.set(file, audio);
  return {
    ...piece,
    audio: erhuaFile ? appendErhua(audio, await loadRecording(erhuaFile)) : audio,
  };
}

export async function joinRecordings(pieces: readonly FilePiece[]): Promise<PcmAudio> {
  return joinPieces(await Promise.all(pieces.map(loadPiece)), CLIP_SAMPLE_RATE);
}

import { encodeMp3 } from './encodeMp3';
import { type AudioPiece, joinPieces } from './joinPieces';
import { CLIP_SAMPLE_RATE, loadRecording } from './loadRecording';
import { appendErhua } from './shapePiece';

export interface FilePiece extends Omit<AudioPiece, 'audio'> {
  file: string;
  /** A recording of `er` whose end becomes the piece's erhua suffix. */
  erhuaFile?: string;
}

async function loadPiece({ file, erhuaFile, ...piece }: FilePiece): Promise<AudioPiece> {
  const audio = await loadRecording(file);
  return { ...piece, audio: erhuaFile ? appendErhua(audio, await loadRecording(erhuaFile)) : audio };
}

/** Returns the MP3 clip of an utterance that is joined from several recordings. */
export async function renderJoinedClip(pieces: readonly FilePiece[]): Promise<Uint8Array> {
  return encodeMp3(joinPieces(await Promise.all(pieces.map(loadPiece)), CLIP_SAMPLE_RATE));
}

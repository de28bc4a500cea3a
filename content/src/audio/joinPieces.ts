import { normalizeLoudness } from '@/src/features/pronunciation/signal/normalizeLoudness';
import type { PcmAudio } from '@/src/features/pronunciation/signal/pcmAudio';
import { NEUTRAL_TONE } from '@/src/pinyin/reading';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import { type AudioSegment, concatenateAudio } from './editAudio';
import { shapePiece } from './shapePiece';
import { trimToBurst } from './speechBounds';

const LEADING_SILENCE_SECONDS = 0.04;
const CLAUSE_GAP_SECONDS = 0.28;
const WORD_GAP_SECONDS = 0.04;
/** The silent closure that precedes a stop or an affricate, even inside a word. */
const CLOSURE_SECONDS = 0.02;
const CLOSURE_INITIAL_PATTERN = /^[bpdtgkjqzc]/;
const UNASPIRATED_STOP_PATTERN = /^[bdg]/;
const OVERLAP_SECONDS = 0.025;

export interface AudioPiece {
  audio: PcmAudio;
  /** The syllables of the utterance that the piece supplies. */
  syllables: Pick<SpokenSyllable, 'letters' | 'tone' | 'startsWord' | 'startsClause'>[];
  replacesTone: boolean;
  middlePitchHz: number;
}

function getGapSeconds({ syllables: [first] }: AudioPiece): number {
  if (!first || first.startsClause) return CLAUSE_GAP_SECONDS;
  // A neutral particle is pronounced as part of the word before it.
  if (first.startsWord && first.tone !== NEUTRAL_TONE) return WORD_GAP_SECONDS;
  return CLOSURE_INITIAL_PATTERN.test(first.letters) ? CLOSURE_SECONDS : -OVERLAP_SECONDS;
}

/** Said alone, 的 and 吧 start with a murmur that would fill half of the shortened particle. */
function removePrevoicing({ audio, syllables }: AudioPiece): PcmAudio {
  const isStopParticle = syllables.every(
    ({ letters, tone }) => tone === NEUTRAL_TONE && UNASPIRATED_STOP_PATTERN.test(letters),
  );
  return isStopParticle ? trimToBurst(audio) : audio;
}

function startsClause(piece: AudioPiece | undefined): boolean {
  return piece?.syllables[0]?.startsClause ?? true;
}

/** Joins recordings at `sampleRate` into one utterance. */
export function joinPieces(pieces: readonly AudioPiece[], sampleRate: number): PcmAudio {
  const segments = pieces.map((piece, index): AudioSegment => {
    const previousPiece = startsClause(piece) ? undefined : pieces[index - 1];
    const audio = shapePiece(removePrevoicing(piece), {
      tones: piece.syllables.map(({ tone }) => tone),
      replacesTone: piece.replacesTone,
      previousTone: previousPiece?.syllables.at(-1)?.tone ?? null,
      endsClause: startsClause(pieces[index + 1]),
      middlePitchHz: piece.middlePitchHz,
    });
    return { audio, gapSeconds: index === 0 ? LEADING_SILENCE_SECONDS : getGapSeconds(piece) };
  });
  return normalizeLoudness(concatenateAudio(segments, sampleRate));
}

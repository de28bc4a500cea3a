import { getSpokenSyllables } from '@/src/pinyin/sandhi';

import type { ClipPlan } from './clipPlan';
import { type CandidatePiece, findPieces } from './findPieces';
import { findWholeRecording } from './findWholeRecording';
import type { RecordingIndex } from './recordingIndex';

/** Costs are relative to the cost of one piece. */
const PIECE_COST = 1;
const SECOND_SPEAKER_COST = 2;
const COST_PER_RANK = 0.5;

interface PieceSequence {
  pieces: CandidatePiece[];
  cost: number;
}

function findCheapestSequence(sequences: readonly PieceSequence[]): PieceSequence {
  return sequences.reduce((best, sequence) => (sequence.cost < best.cost ? sequence : best), {
    pieces: [],
    cost: Infinity,
  });
}

/** Only the principal speaker is mixed with the syllable clips, whose voice is close to hers. */
function getSpeakerCost({ recording }: CandidatePiece, speaker: string, index: RecordingIndex) {
  if (recording.speaker === speaker) return 0;
  const isMixable = recording.kind === 'syllable' && speaker === index.principalSpeaker;
  return isMixable ? SECOND_SPEAKER_COST : Infinity;
}

/** Finds the cheapest sequence of pieces in the voice of `speaker`, by dynamic programming. */
function selectPieces(
  candidatesByStart: readonly CandidatePiece[][],
  speaker: string,
  index: RecordingIndex,
): PieceSequence {
  const bestByStart: PieceSequence[] = [];
  bestByStart[candidatesByStart.length] = { pieces: [], cost: 0 };
  for (const [start, candidates] of [...candidatesByStart.entries()].reverse()) {
    bestByStart[start] = findCheapestSequence(
      candidates.map((piece) => {
        const rest = bestByStart[start + piece.syllables.length]!;
        const cost = PIECE_COST + piece.cost + getSpeakerCost(piece, speaker, index);
        return { pieces: [piece, ...rest.pieces], cost: cost + rest.cost };
      }),
    );
  }
  return bestByStart[0]!;
}

/** Chooses the recordings of an entry's clip: one whole recording, or else the fewest pieces. */
export function planClip(
  index: RecordingIndex,
  entry: { hanzi: string; reading: string },
): ClipPlan {
  const syllables = getSpokenSyllables(entry.hanzi, entry.reading);
  const recording = findWholeRecording(index, syllables);
  if (recording) return { kind: 'whole', pieces: [{ recording, syllables, replacesTone: false }] };

  const candidatesByStart = syllables.map((_, start) => findPieces(index, syllables, start));
  const ranksBySpeaker = new Map(
    candidatesByStart.flat().map(({ recording: { speaker, voice } }) => [speaker, voice.rank]),
  );
  const { pieces, cost } = findCheapestSequence(
    [...ranksBySpeaker].map(([speaker, rank]) => {
      const sequence = selectPieces(candidatesByStart, speaker, index);
      return { ...sequence, cost: sequence.cost + rank * COST_PER_RANK };
    }),
  );
  if (cost === Infinity) {
    throw new Error(`No recordings cover every syllable of ${entry.hanzi} (${entry.reading})`);
  }
  return { kind: 'joined', pieces };
}

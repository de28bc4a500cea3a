import type { EntryDetails } from '@/src/features/dictionary/entryDetails';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import type { Recording } from '../sources/contentSources';

export interface ClipPiece {
  recording: Recording;
  /** A recording of `er` that supplies the erhua suffix which `recording` lacks. */
  erhuaRecording?: Recording;
  /** The syllables of the entry that the piece supplies. */
  syllables: SpokenSyllable[];
  /** True when the piece is one syllable that was recorded in another tone. */
  replacesTone: boolean;
}

/** The recordings that an entry's clip is made from. A whole clip has one unmodified piece. */
export interface ClipPlan {
  kind: EntryDetails['audioKind'];
  pieces: ClipPiece[];
}

export function listPlanRecordings({ pieces }: ClipPlan): Recording[] {
  return pieces.flatMap(({ recording, erhuaRecording }) =>
    erhuaRecording ? [recording, erhuaRecording] : [recording],
  );
}

export function listPlanSpeakers(plan: ClipPlan): string[] {
  return [...new Set(listPlanRecordings(plan).map(({ speaker }) => speaker))];
}

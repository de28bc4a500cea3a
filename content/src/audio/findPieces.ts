import { NEUTRAL_TONE, type Tone } from '@/src/pinyin/reading';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import type { ClipPiece } from './clipPlan';
import type { IndexedRecording, RecordingIndex } from './recordingIndex';

/**
 * The cost of giving a syllable a new pitch contour, by its recorded tone, where 1 is the cost of
 * one join. Level tones convert best, and the creaky third tone worst.
 */
const TONE_REPLACEMENT_COSTS: Record<Tone, number> = { 1: 0.4, 5: 0.5, 2: 0.6, 4: 0.7, 3: 2 };
const LEXICAL_TONE_REPLACEMENT_COST = 100;
const ERHUA_SPLICE_COST = 2;

export interface CandidatePiece extends ClipPiece {
  /** How much processing the recording needs. */
  cost: number;
}

/** A piece has to lie inside one word or consist of whole words, and cannot span a pause. */
function isValidSpan(syllables: readonly SpokenSyllable[], start: number, end: number): boolean {
  const innerSyllables = syllables.slice(start + 1, end);
  if (innerSyllables.some(({ startsClause }) => startsClause)) return false;
  const isWordBoundary = (index: number) => syllables[index]?.startsWord ?? true;
  return (
    !innerSyllables.some(({ startsWord }) => startsWord) ||
    (isWordBoundary(start) && isWordBoundary(end))
  );
}

function hasSameSound(recording: IndexedRecording, syllables: readonly SpokenSyllable[]): boolean {
  return syllables.every(({ letters, tone }, index) => {
    const recorded = recording.syllables[index];
    return recorded?.letters === letters && recorded.tone === tone;
  });
}

function findWordPieces(index: RecordingIndex, syllables: SpokenSyllable[]): CandidatePiece[] {
  return (index.byText.get(syllables.map(({ hanzi }) => hanzi).join('')) ?? [])
    .filter((recording) => recording.kind === 'word' && hasSameSound(recording, syllables))
    .map((recording) => ({ recording, syllables, replacesTone: false, cost: 0 }));
}

/**
 * Any homophone can supply a syllable. Neutral tones, and the rising tones that sandhi creates,
 * often have none and are made from another tone. For any other tone that is a last resort.
 */
function findSyllablePieces(index: RecordingIndex, syllable: SpokenSyllable, letters: string) {
  const { tone, dictionaryTone } = syllable;
  const isContextualTone = tone === NEUTRAL_TONE || (tone === 2 && dictionaryTone !== 2);
  const targetToneCost = isContextualTone ? 0 : LEXICAL_TONE_REPLACEMENT_COST;
  return (index.monosyllablesByLetters.get(letters) ?? []).flatMap(
    (recording): CandidatePiece[] => {
      const recordedTone = recording.syllables[0]!.tone;
      const replacesTone = recordedTone !== tone;
      const cost = replacesTone ? TONE_REPLACEMENT_COSTS[recordedTone] + targetToneCost : 0;
      return [{ recording, syllables: [syllable], replacesTone, cost }];
    },
  );
}

/** Pairs the plain syllable with the same speaker's `er` in the same tone. */
function findErhuaPieces(index: RecordingIndex, syllable: SpokenSyllable): CandidatePiece[] {
  if (syllable.letters === 'er' || !syllable.letters.endsWith('r')) return [];
  const suffixPieces = findSyllablePieces(index, syllable, 'er');
  if (syllable.letters === 'r') return suffixPieces;
  return findSyllablePieces(index, syllable, syllable.letters.slice(0, -1)).flatMap((piece) =>
    suffixPieces
      .filter(({ recording }) => recording.speaker === piece.recording.speaker)
      .map((suffix) => ({
        ...piece,
        erhuaRecording: suffix.recording,
        replacesTone: piece.replacesTone || suffix.replacesTone,
        cost: piece.cost + suffix.cost + ERHUA_SPLICE_COST,
      })),
  );
}

/** Returns every recording that can supply one or more of `syllables`, from index `start` on. */
export function findPieces(
  index: RecordingIndex,
  syllables: readonly SpokenSyllable[],
  start: number,
): CandidatePiece[] {
  const pieces: CandidatePiece[] = [];
  for (let end = syllables.length; end > start + 1; end--) {
    if (isValidSpan(syllables, start, end)) {
      pieces.push(...findWordPieces(index, syllables.slice(start, end)));
    }
  }
  const syllable = syllables[start]!;
  return [
    ...pieces,
    ...findSyllablePieces(index, syllable, syllable.letters),
    ...findErhuaPieces(index, syllable),
  ];
}

import type { ToneVerdict } from '@/src/features/pronunciation/analysis/verdict';
import { NEUTRAL_TONE, type Tone } from '@/src/pinyin/reading';

import type { KnownReading } from '../knownReadings';

export const AUTOMATIC_EVIDENCE = ['pitch', 'rule'] as const;

/** One of a word's readings, with the verdicts of a recording judged against it. */
export interface JudgedReading extends KnownReading {
  syllables: readonly { letters: string; tone: Tone }[];
  verdicts: readonly ToneVerdict[];
}

/** Returns the full tone that the judge heard in syllable `index`, if it was sure of one. */
function findHeardTone(candidates: readonly JudgedReading[], index: number): Tone | undefined {
  for (const { syllables, verdicts } of candidates) {
    const verdict = verdicts[index];
    if (verdict?.kind === 'match') return syllables[index]?.tone;
    if (verdict?.kind === 'differentTone') return verdict.heardTone;
  }
  return undefined;
}

/**
 * The judge knows only full tones. A neutral tone is level when said alone, high after a third
 * tone, and low or falling after the other tones.
 */
function listTonesResemblingNeutral(previousTone: Tone | undefined): Tone[] {
  if (previousTone === undefined) return [1];
  return previousTone === 3 ? [1, 2, 4] : [3, 4];
}

function isConsistent({ syllables }: JudgedReading, candidates: readonly JudgedReading[]): boolean {
  return syllables.every(({ tone }, index) => {
    const heardTone = findHeardTone(candidates, index);
    const possibleTones =
      tone === NEUTRAL_TONE ? listTonesResemblingNeutral(syllables[index - 1]?.tone) : [tone];
    return heardTone === undefined || possibleTones.includes(heardTone);
  });
}

/** True when `other` is rare and differs from `main` only in which syllables are neutral. */
function isRareStressVariant(other: JudgedReading, main: JudgedReading): boolean {
  return (
    other.readingShare === 'rare' &&
    other.syllables.every(({ letters, tone }, index) => {
      const mainSyllable = main.syllables[index];
      if (mainSyllable?.letters !== letters) return false;
      return tone === mainSyllable.tone || [tone, mainSyllable.tone].includes(NEUTRAL_TONE);
    })
  );
}

/**
 * Decides which of `candidates` a recording has, or returns null when that would be a guess.
 *
 * - `pitch`: the tones heard exclude every other reading.
 * - `rule`: the speakers read learners' word lists, so a word of several syllables has its main
 *   reading when the tones heard allow only that and a rare variant in stress (gàosu, gàosù).
 */
export function decideReading(
  candidates: readonly JudgedReading[],
): { reading: string; evidence: (typeof AUTOMATIC_EVIDENCE)[number] } | null {
  const consistent = candidates.filter((candidate) => isConsistent(candidate, candidates));
  const [first] = consistent;
  if (first && consistent.length === 1) {
    const hasMatch = first.verdicts.some(({ kind }) => kind === 'match');
    // A recording of a rare reading is less likely than an error of the judge.
    return hasMatch && first.readingShare !== 'rare'
      ? { reading: first.reading, evidence: 'pitch' }
      : null;
  }
  const main = consistent.find(({ readingShare }) => readingShare === 'main');
  if (!main || main.syllables.length === 1) return null;
  const isDecided = consistent.every((other) => other === main || isRareStressVariant(other, main));
  return isDecided ? { reading: main.reading, evidence: 'rule' } : null;
}

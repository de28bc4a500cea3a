import type { CompiledEntry } from '../dictionary/compiledDictionary';

/** Added to the Zipf frequency for HSK levels 1 to 7. */
const HSK_LEVEL_BONUSES = [1.5, 1.25, 1, 0.8, 0.55, 0.35, 0.2];
const FREE_TIER_BONUS = 0.3;
const BOUND_FORM_PENALTY = 0.5;

function getLevelBonus(level: number | undefined): number {
  return level === undefined ? 0 : (HSK_LEVEL_BONUSES[level - 1] ?? 0);
}

/**
 * How likely a learner is to mean this reading, on the Zipf scale. Frequencies come mostly from
 * written text, which favors formal words, so the HSK levels weigh in for everyday speech.
 */
export function getCommonness({ frequency, details, tier }: CompiledEntry): number {
  return (
    frequency +
    (getLevelBonus(details.hsk2Level) + getLevelBonus(details.hsk3Level)) / 2 +
    (tier === 'free' ? FREE_TIER_BONUS : 0) -
    (details.isBoundForm ? BOUND_FORM_PENALTY : 0)
  );
}

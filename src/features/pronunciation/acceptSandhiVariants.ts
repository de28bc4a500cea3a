import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import type { ToneVerdict } from './analysis/verdict';

/** The first of three third tones may stay low or rise: 我很好 is both 3-2-3 and 2-2-3. */
export function acceptSandhiVariants(
  syllables: readonly SpokenSyllable[],
  verdicts: readonly ToneVerdict[],
): ToneVerdict[] {
  return verdicts.map((verdict, index) => {
    const startsThirdToneRun = [0, 1, 2].every(
      (offset) => syllables[index + offset]?.dictionaryTone === 3,
    );
    const isVariant = verdict.kind === 'differentTone' && [2, 3].includes(verdict.heardTone);
    return startsThirdToneRun && isVariant ? { kind: 'match' } : verdict;
  });
}

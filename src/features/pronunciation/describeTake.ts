import type { SpokenSyllable } from '@/src/pinyin/sandhi';

import type { TakeAnalysis } from './analysis/analyzeTake';
import { TONE_DESCRIPTIONS } from './toneDescriptions';

export interface TakeFeedback {
  kind: 'info' | 'success' | 'error';
  message: string;
}

/** Puts an analysis into words, with one hint for each wrong tone. */
export function describeTake(
  syllables: readonly SpokenSyllable[],
  { problem, verdicts }: Pick<TakeAnalysis, 'problem' | 'verdicts'>,
): TakeFeedback[] {
  if (problem === 'syllableCount') {
    const expected =
      syllables.length === 1 ? 'this one syllable' : `these ${syllables.length} syllables`;
    return [
      {
        kind: 'info',
        message: `That didn't sound like ${expected}. Say it once, at an even pace.`,
      },
    ];
  }
  if (problem === 'nonSpeech') {
    return [
      {
        kind: 'info',
        message: 'That sounded more like a hum than a word. Say it clearly and try again.',
      },
    ];
  }
  if (problem) {
    return [
      { kind: 'info', message: "We couldn't follow your pitch. Try again somewhere quieter." },
    ];
  }
  if (!verdicts) {
    return [
      {
        kind: 'info',
        message: 'Longer phrases get no verdicts. Aim to keep your line on the band.',
      },
    ];
  }

  const corrections = syllables.flatMap(({ hanzi, tone }, index): TakeFeedback[] => {
    const verdict = verdicts[index];
    if (verdict?.kind !== 'differentTone') return [];
    const message = `${hanzi} sounded like tone ${verdict.heardTone}, not tone ${tone}. ${TONE_DESCRIPTIONS[tone].hint}`;
    return [{ kind: 'error', message }];
  });
  if (corrections.length > 0) return corrections;
  if (verdicts.some(({ kind }) => kind === 'unsure')) {
    return [
      {
        kind: 'info',
        message:
          "We can't tell for sure. Try again: each take teaches us more of your pitch range.",
      },
    ];
  }
  return verdicts.some(({ kind }) => kind === 'match')
    ? [
        {
          kind: 'success',
          message: syllables.length === 1 ? 'Your tone matches.' : 'Your tones match.',
        },
      ]
    : [{ kind: 'info', message: "Neutral tones aren't judged." }];
}

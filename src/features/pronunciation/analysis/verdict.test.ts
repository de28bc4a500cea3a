import { decideVerdicts } from './verdict';

const THRESHOLDS = { minHeardProbability: 0.55, maxRejectedProbability: 0.01 };
const FIRST_TONE = [1, 0, 0, 0];
const FOURTH_TONE = [0, 0, 0, 1];

function decideKinds(evidence, expectedTones) {
  return decideVerdicts(evidence, expectedTones, THRESHOLDS).map(({ kind }) => kind);
}

test('a certain take is judged when a tone contradicts the entry', () => {
  const evidence = { toneProbabilities: [FIRST_TONE, FOURTH_TONE], isCertain: true };
  expect(decideKinds(evidence, [1, 2])).toEqual(['match', 'differentTone']);
});

describe('a take that is not certain', () => {
  const evidence = { toneProbabilities: [FIRST_TONE, FOURTH_TONE], isCertain: false };

  test('is judged when its tones fit the entry', () => {
    expect(decideKinds(evidence, [1, 4])).toEqual(['match', 'match']);
  });

  test('gets no verdict on any syllable when one tone contradicts the entry', () => {
    expect(decideKinds(evidence, [1, 2])).toEqual(['unsure', 'unsure']);
  });

  test('is judged whatever is heard for a neutral tone', () => {
    expect(decideKinds(evidence, [1, 5])).toEqual(['match', 'ungraded']);
  });

  test('keeps the verdicts of its other syllables when one tone is ambiguous', () => {
    const toneProbabilities = [FIRST_TONE, [0, 0.5, 0.5, 0]];
    expect(decideKinds({ ...evidence, toneProbabilities }, [1, 2])).toEqual(['match', 'unsure']);
  });
});

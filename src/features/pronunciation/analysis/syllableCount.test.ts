import { measureAsTake } from '@/bench/tones/classifyClips';
import { addRoomNoise, synthesizeSpeech, TONE_SHAPES } from '@/bench/tones/syntheticVoice';
import { runTaskSync } from '@/src/device/task';

import { classifyTake } from './analyzeTake';
import { FITTED_TONE_MODEL } from './toneModel';

const FRAMES = measureAsTake(addRoomNoise(synthesizeSpeech([TONE_SHAPES[1]])));
const SYLLABLES = [{ letters: 'ma', tone: 1 }];

/** Classifies a take with a count network that always gives `correctProbability`. */
function classifySyllable(correctProbability) {
  const weights = FITTED_TONE_MODEL.countNetwork[0].weights.map(() => [0, 0]);
  const biases = [Math.log(correctProbability), Math.log(1 - correctProbability)];
  const model = { ...FITTED_TONE_MODEL, countNetwork: [{ weights, biases }] };
  return runTaskSync(classifyTake(FRAMES, { syllables: SYLLABLES, earlierTakes: [] }, model));
}

test('a take whose count is almost certainly right is judged', () => {
  expect(classifySyllable(0.99).toneProbabilities).not.toContain(null);
});

test('a take whose count is probably wrong is refused', () => {
  expect(classifySyllable(0.1).problem).toBe('syllableCount');
});

describe('a take whose count is in doubt', () => {
  test('is not judged', () => {
    expect(classifySyllable(0.65).toneProbabilities).toEqual([null]);
  });

  test('has no problem', () => {
    expect(classifySyllable(0.65).problem).toBeNull();
  });

  test('keeps its contours', () => {
    expect(classifySyllable(0.65).contours).toEqual(classifySyllable(0.99).contours);
  });
});

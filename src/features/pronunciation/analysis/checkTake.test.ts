import { measureAsTake } from '@/bench/tones/classifyClips';
import { addRoomNoise, synthesizeSpeech, TONE_SHAPES } from '@/bench/tones/syntheticVoice';
import { runTaskSync } from '@/src/device/task';

import { classifyTake } from './analyzeTake';
import { FITTED_TONE_MODEL } from './toneModel';

const FRAMES = measureAsTake(addRoomNoise(synthesizeSpeech([TONE_SHAPES[1], TONE_SHAPES[4]])));
const SYLLABLES = [1, 4].map((tone) => ({ letters: 'ma', tone }));

/** Returns a network with the inputs of `network` whose first output is always `probability`. */
function createConstantNetwork(network, probability) {
  const biases = [Math.log(probability), Math.log(1 - probability)];
  return [{ weights: network[0].weights.map(() => [0, 0]), biases }];
}

function classifyWord({ countProbability = 0.999, speechProbability = 0.999 }) {
  const model = {
    ...FITTED_TONE_MODEL,
    countNetwork: createConstantNetwork(FITTED_TONE_MODEL.countNetwork, countProbability),
    speechNetwork: createConstantNetwork(FITTED_TONE_MODEL.speechNetwork, speechProbability),
  };
  return runTaskSync(classifyTake(FRAMES, { syllables: SYLLABLES, earlierTakes: [] }, model));
}

test('a take that passes both checks is judged', () => {
  expect(classifyWord({}).toneProbabilities).not.toContain(null);
});

test.each([
  [{ countProbability: 0.1 }, 'syllableCount'],
  [{ speechProbability: 0.1 }, 'nonSpeech'],
  [{ countProbability: 0.1, speechProbability: 0.1 }, 'nonSpeech'],
])('a take with %j is refused as %s', (probabilities, problem) => {
  expect(classifyWord(probabilities).problem).toBe(problem);
});

test('a take that passes both checks by a wide margin is certain', () => {
  expect(classifyWord({}).isCertain).toBe(true);
});

describe.each([{ countProbability: 0.9 }, { speechProbability: 0.8 }])(
  'a probable take with %j',
  (probabilities) => {
    test('keeps its tone probabilities', () => {
      expect(classifyWord(probabilities).toneProbabilities).not.toContain(null);
    });

    test('is not certain', () => {
      expect(classifyWord(probabilities).isCertain).toBe(false);
    });
  },
);

describe.each([{ countProbability: 0.6 }, { speechProbability: 0.5 }])(
  'a doubtful take with %j',
  (probabilities) => {
    test('is not judged', () => {
      expect(classifyWord(probabilities).toneProbabilities).toEqual([null, null]);
    });

    test('has no problem', () => {
      expect(classifyWord(probabilities).problem).toBeNull();
    });

    test('keeps its contours', () => {
      expect(classifyWord(probabilities).contours).toEqual(classifyWord({}).contours);
    });
  },
);

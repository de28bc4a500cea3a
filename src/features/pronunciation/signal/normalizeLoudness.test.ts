import { measureLevels } from './measureLevels';
import { normalizeLoudness, TARGET_LEVEL_DB } from './normalizeLoudness';

const sampleRate = 8000;

function createToneThenSilence(amplitude) {
  return new Float32Array(2 * sampleRate).map((_, index) =>
    index < sampleRate ? amplitude * Math.sin(index / 3) : 0,
  );
}

test.each([0.01, 0.9])('brings a tone of amplitude %f to the target level', (amplitude) => {
  const audio = normalizeLoudness({ samples: createToneThenSilence(amplitude), sampleRate });
  expect(measureLevels(audio, 1)[0]).toBeCloseTo(TARGET_LEVEL_DB, 0);
});

test('limits the gain so that a peak does not clip', () => {
  const samples = createToneThenSilence(0.02).fill(-0.5, 100, 101);
  expect(Math.min(...normalizeLoudness({ samples, sampleRate }).samples)).toBeGreaterThan(-1);
});

test('leaves digital silence silent', () => {
  const silence = { samples: new Float32Array(800), sampleRate };
  expect(normalizeLoudness(silence)).toEqual(silence);
});

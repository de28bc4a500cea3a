import { allowForThirdTone } from './allowForThirdTone';
import { FITTED_TONE_MODEL } from './toneModel';
import { decideVerdict } from './verdict';

const SECOND_TONE_PROBABILITIES = [0, 1, 0, 0];

function judgeContour(pitches, expectedTone) {
  const semitones = Float32Array.from(pitches);
  const probabilities = allowForThirdTone(SECOND_TONE_PROBABILITIES, { semitones });
  return decideVerdict(probabilities, expectedTone, FITTED_TONE_MODEL.thresholds.longer).kind;
}

test('a third tone that hardly rises is not reported as a second tone', () => {
  expect(judgeContour([60, 59, 58, 57, 57, 57.5, 58], 3)).toBe('unsure');
});

test('a third tone that rises clearly can be reported as a second tone', () => {
  expect(judgeContour([60, 60, 60, 61, 62, 63, 64], 3)).toBe('differentTone');
});

test('a second tone that hardly rises still matches', () => {
  expect(judgeContour([60, 59, 58, 57, 57, 57.5, 58], 2)).toBe('match');
});

import { estimatePitchRange, MAX_RANGE_TAKES } from './pitchRange';
import { hertzToSemitones } from './units';

const createSummaries = (middleHz, count) =>
  new Array(count).fill({
    lowHz: middleHz * 0.8,
    highHz: middleHz * 1.2,
    middleHz,
    syllableCount: 2,
  });

test('knows no range without takes', () => {
  expect(estimatePitchRange([])).toBeNull();
});

test('ignores a few takes by another voice', () => {
  const range = estimatePitchRange([...createSummaries(120, 8), ...createSummaries(260, 2)]);
  expect(range.middle).toBeCloseTo(hertzToSemitones(120));
});

test('forgets old takes', () => {
  const range = estimatePitchRange([
    ...createSummaries(120, 200),
    ...createSummaries(260, MAX_RANGE_TAKES),
  ]);
  expect(range.middle).toBeCloseTo(hertzToSemitones(260));
});

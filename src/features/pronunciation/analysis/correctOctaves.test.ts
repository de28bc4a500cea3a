import { correctOctaves } from './correctOctaves';

const repeatValue = (value, count) => new Array(count).fill(value);

function correctPitches(pitches) {
  const semitones = Float32Array.from(pitches);
  const track = { semitones, clarity: semitones.map(() => 1), levels: semitones.map(() => 0) };
  return [...correctOctaves(track, 10)];
}

test('raises a run that dropped an octave', () => {
  expect(
    correctPitches([...repeatValue(10, 8), ...repeatValue(-2, 6), ...repeatValue(10, 8)]),
  ).toEqual(repeatValue(10, 22));
});

test('keeps a continuous fall of more than an octave', () => {
  const fall = Array.from({ length: 16 }, (_, frame) => 17 - frame);
  expect(correctPitches(fall)).toEqual(fall);
});

test('discards an isolated outlier', () => {
  expect(correctPitches([10, 10, 10, 17, 10, 10, 10])).toEqual([10, 10, 10, NaN, 10, 10, 10]);
});

import { resampleAudio } from './resampleAudio';

function createSine(frequencyHz, sampleRate) {
  const samples = new Float32Array(sampleRate / 10).map((_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
  return { samples, sampleRate };
}

const measureInnerPeak = (samples) => Math.max(...samples.subarray(50, -50).map(Math.abs));

test.each([
  [44_100, 16_000],
  [16_000, 22_050],
])('keeps a 1 kHz tone from %i Hz to %i Hz', (inputRate, outputRate) => {
  const { samples } = resampleAudio(createSine(1000, inputRate), outputRate);
  const errors = createSine(1000, outputRate).samples.map(
    (sample, index) => sample - samples[index],
  );
  expect(measureInnerPeak(errors)).toBeLessThan(0.01);
});

test('removes a tone above the new Nyquist frequency', () => {
  expect(measureInnerPeak(resampleAudio(createSine(12_000, 48_000), 16_000).samples)).toBeLessThan(
    0.01,
  );
});

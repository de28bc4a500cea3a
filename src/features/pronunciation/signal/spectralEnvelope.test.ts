import { filterAudio } from './filterAudio';
import { createEnvelopeMeter } from './spectralEnvelope';

const sampleRate = 8000;
const frequenciesHz = [300, 800, 1500, 2500, 3400];
const measureEnvelope = createEnvelopeMeter({ sampleRate, windowLength: 200, frequenciesHz });

test.each([
  [800, 100],
  [800, 250],
  [2500, 100],
  [2500, 250],
])('peaks at a %i Hz formant when the pitch is %i Hz', (formantHz, pitchHz) => {
  const pulses = new Float32Array(800).map((_, index) =>
    Number(index % (sampleRate / pitchHz) === 0),
  );
  const { samples } = filterAudio({ samples: pulses, sampleRate }, 'bandPass', formantHz, 6);
  const levels = measureEnvelope(samples, 400);
  expect(frequenciesHz[levels.indexOf(Math.max(...levels))]).toBe(formantHz);
});

test('gives finite levels for digital silence', () => {
  expect(measureEnvelope(new Float32Array(200), 0).every(Number.isFinite)).toBe(true);
});

import fc from 'fast-check';

import { computeWaveform } from './computeWaveform';

test('scales the bars to the loudest one', () => {
  const amplitudes = [0, 0.2, 0.4, 0.1];
  const samples = new Float32Array(8000).map(
    (_, index) => amplitudes[Math.floor(index / 2000)] * Math.sin(index),
  );
  expect(computeWaveform({ samples, sampleRate: 8000 }, 4)).toEqual([0, 50, 100, 25]);
});

test('returns the requested number of bars for any length', () => {
  fc.assert(
    fc.property(fc.nat(5000), fc.integer({ min: 1, max: 80 }), (sampleCount, barCount) => {
      const audio = { samples: new Float32Array(sampleCount), sampleRate: 44_100 };
      expect(computeWaveform(audio, barCount)).toEqual(new Array(barCount).fill(0));
    }),
  );
});

import { synthesizeSpeech } from '@/bench/tones/syntheticVoice';

import { trackPitch } from './trackPitch';
import { hertzToSemitones } from './units';

test.each([65, 90, 140, 220, 330, 430, 480])('tracks a steady %i Hz vowel', (middleHz) => {
  const { semitones } = trackPitch(synthesizeSpeech([[0, 0]], { middleHz, sampleRate: 48_000 }));
  const errors = semitones
    .subarray(8, 26)
    .map((pitch) => Math.abs(pitch - hertzToSemitones(middleHz)));
  expect(Math.max(...errors)).toBeLessThan(0.3);
});

test('keeps the octave of a short, clear vowel whose period doubles at the end', () => {
  const sampleRate = 16_000;
  const samples = new Float32Array(0.24 * sampleRate).map((_, index) => {
    const phase = (2 * Math.PI * 240 * index) / sampleRate;
    const subharmonicGain = index > 0.17 * sampleRate ? 0.3 : 0;
    return 0.2 * Math.sin(phase) + subharmonicGain * Math.sin(phase / 2);
  });
  const { semitones } = trackPitch({ samples, sampleRate });
  expect(semitones[6]).toBeCloseTo(hertzToSemitones(240), 0);
});

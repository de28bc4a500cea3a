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

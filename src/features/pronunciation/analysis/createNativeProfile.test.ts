import { synthesizeSpeech, TONE_SHAPES } from '@/bench/tones/syntheticVoice';

import { createNativeProfile, measureMiddlePitch } from './createNativeProfile';

const SILENCE = { samples: new Float32Array(8000), sampleRate: 16_000 };

test('gives each syllable its own contour when their lengths differ', () => {
  const short = synthesizeSpeech([[4, 4]], { syllableSeconds: 0.25 });
  const long = synthesizeSpeech([[-3, -3]], { syllableSeconds: 0.55 });
  const audio = { ...short, samples: Float32Array.from([...short.samples, ...long.samples]) };
  const syllables = [1, 3].map((tone) => ({ letters: 'ma', tone }));
  const { contours } = createNativeProfile(audio, syllables, 200);
  expect(contours.map((contour) => contour.slice(1, -1).map(Math.round))).toEqual([
    new Array(7).fill(4),
    new Array(7).fill(-3),
  ]);
});

test('gives a silent clip an unvoiced contour', () => {
  expect(createNativeProfile(SILENCE, [{ letters: 'ma', tone: 1 }], null)).toEqual({
    durationMs: 500,
    waveform: new Array(40).fill(0),
    contours: [new Array(9).fill(null)],
  });
});

test('measures the middle pitch over clips of different tones', () => {
  const clips = [1, 2, 3, 4].map((tone) =>
    synthesizeSpeech([TONE_SHAPES[tone]], { middleHz: 120 }),
  );
  expect(Math.abs(measureMiddlePitch(clips) - 120)).toBeLessThan(8);
});

test('refuses to measure the middle pitch of silence', () => {
  expect(() => measureMiddlePitch([SILENCE])).toThrow('none of 1 clips is voiced');
});

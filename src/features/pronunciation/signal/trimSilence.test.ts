import { createHum, createPinkNoise, createWhiteNoise } from '@/bench/tones/noise';
import { createRandom } from '@/bench/tones/random';
import { addRoomNoise, synthesizeSpeech, TONE_SHAPES } from '@/bench/tones/syntheticVoice';

import { getDurationMs } from './pcmAudio';
import { trimSilence } from './trimSilence';

const sampleRate = 16_000;
const SYLLABLE = synthesizeSpeech([TONE_SHAPES[4]], { syllableSeconds: 0.4 });

function addTap(samples) {
  const withTap = samples.slice();
  withTap.set(
    createWhiteNoise(300, createRandom(2)).map((sample) => sample * 4),
    1000,
  );
  return withTap;
}

function expectDurationBetween(audio, minimumMs, maximumMs) {
  expect(getDurationMs(audio)).toBeGreaterThanOrEqual(minimumMs);
  expect(getDurationMs(audio)).toBeLessThanOrEqual(maximumMs);
}

test('removes the room noise around speech', () => {
  expectDurationBetween(trimSilence(addRoomNoise(SYLLABLE, 1)), 400, 600);
});

test('removes a finger tap that is louder than the speech', () => {
  const samples = addTap(addRoomNoise(SYLLABLE, 1).samples);
  expectDurationBetween(trimSilence({ samples, sampleRate }), 400, 600);
});

test('keeps speech that has no silence around it', () => {
  const samples = SYLLABLE.samples.subarray(1600, 4800);
  expect(getDurationMs(trimSilence({ samples, sampleRate }))).toBe(200);
});

test('keeps a long level syllable that has no silence around it', () => {
  const { samples } = synthesizeSpeech([TONE_SHAPES[1]], { syllableSeconds: 1 });
  const vowel = samples.subarray(0.1 * sampleRate, 0.9 * sampleRate);
  expect(getDurationMs(trimSilence({ samples: vowel, sampleRate }))).toBe(800);
});

test('keeps the quieter half of a syllable that has no silence around it', () => {
  const { samples } = synthesizeSpeech([TONE_SHAPES[1]], { syllableSeconds: 1 });
  const vowel = samples
    .subarray(0.1 * sampleRate, 0.7 * sampleRate)
    .map((sample, index) => (index < 0.3 * sampleRate ? sample : sample / 3));
  expect(getDurationMs(trimSilence({ samples: vowel, sampleRate }))).toBe(600);
});

test('keeps a pause between syllables', () => {
  const samples = Float32Array.from([
    ...SYLLABLE.samples,
    ...new Float32Array(sampleRate),
    ...SYLLABLE.samples,
  ]);
  expectDurationBetween(trimSilence(addRoomNoise({ samples, sampleRate })), 1800, 2000);
});

test.each([
  ['no samples', new Float32Array(0)],
  ['digital silence', new Float32Array(sampleRate)],
  ['a tap', addTap(new Float32Array(sampleRate))],
  ['steady noise', createPinkNoise(2 * sampleRate, createRandom(1))],
  ['steady hum', createHum(2 * sampleRate, sampleRate, 60)],
])('finds no speech in %s', (_name, samples) => {
  expect(trimSilence({ samples, sampleRate })).toBeNull();
});

import { measureLevels } from '@/src/features/pronunciation/signal/measureLevels';
import { getDurationMs } from '@/src/features/pronunciation/signal/pcmAudio';
import {
  measurePitchAt,
  synthesizeVowel,
  TONE_CONTOURS_HZ,
} from '@/test/support/content/packFixtures';

import { shapePiece } from './shapePiece';

function shapeSyllable(recordedTone, tone, context = {}) {
  return shapePiece(synthesizeVowel(TONE_CONTOURS_HZ[recordedTone]), {
    tones: [tone],
    replacesTone: recordedTone !== tone,
    previousTone: null,
    endsClause: false,
    middlePitchHz: 250,
    ...context,
  });
}

test('shortens a slow syllable without changing its pitch', () => {
  const audio = shapeSyllable(1, 1);
  expect(getDurationMs(audio)).toBeLessThan(400);
  expect(measurePitchAt(audio, 0.5)).toBeCloseTo(310, -1);
});

test('keeps a third tone low before another syllable', () => {
  expect(measurePitchAt(shapeSyllable(3, 3), 0.9)).toBeLessThan(175);
});

test('keeps the rise of a third tone at the end of a clause', () => {
  expect(measurePitchAt(shapeSyllable(3, 3, { endsClause: true }), 0.9)).toBeGreaterThan(225);
});

test('turns a falling tone into a rising one', () => {
  const audio = shapeSyllable(4, 2);
  expect(measurePitchAt(audio, 0.9) / measurePitchAt(audio, 0.25)).toBeGreaterThan(1.25);
});

test('makes a neutral tone about half as long as a full tone', () => {
  expect(getDurationMs(shapeSyllable(1, 5)) / getDurationMs(shapeSyllable(1, 1))).toBeCloseTo(
    0.5,
    1,
  );
});

test('makes a neutral tone quieter than a full tone', () => {
  const measureLevel = (tone) => measureLevels(shapeSyllable(1, tone), 0.05)[1];
  expect(measureLevel(1) - measureLevel(5)).toBeGreaterThan(3);
});

test('pitches a neutral tone higher after a third tone than after a fourth', () => {
  const measurePitch = (previousTone) => measurePitchAt(shapeSyllable(1, 5, { previousTone }), 0.5);
  expect(measurePitch(3) / measurePitch(4)).toBeGreaterThan(1.2);
});

import { measureLevels } from '@/src/features/pronunciation/signal/measureLevels';
import { getSpokenSyllables } from '@/src/pinyin/sandhi';
import {
  SAMPLE_RATE,
  synthesizeVowel,
  TONE_CONTOURS_HZ,
} from '@/test/support/content/packFixtures';

import { applyEnvelope, concatenateAudio } from './editAudio';
import { joinPieces } from './joinPieces';

const FRAME_MS = 10;

function joinSyllables(hanzi, reading, amplitudes = []) {
  const pieces = getSpokenSyllables(hanzi, reading).map((syllable, index) => ({
    audio: synthesizeVowel(TONE_CONTOURS_HZ[1], {
      amplitude: amplitudes[index],
      paddingSeconds: 0,
    }),
    syllables: [syllable],
    replacesTone: syllable.tone !== 1,
    middlePitchHz: 250,
  }));
  return joinPieces(pieces, SAMPLE_RATE);
}

function measurePauseMs(audio) {
  const isSilent = Array.from(measureLevels(audio, FRAME_MS / 1000), (level) => level < -70);
  const speech = isSilent.slice(isSilent.indexOf(false), isSilent.lastIndexOf(false));
  return speech.filter(Boolean).length * FRAME_MS;
}

/** Returns the largest difference between adjacent samples, as a fraction of the peak. */
function measureLargestStep({ samples }) {
  const steps = samples.slice(1).map((sample, index) => Math.abs(sample - samples[index]));
  return Math.max(...steps) / Math.max(...samples);
}

test.each([
  ['inside a word', 'ma1ma1', 0, 0],
  ['before a particle', 'ma1 ma5', 0, 0],
  ['between words', 'ma1 ma1', 20, 60],
  ['at a comma', 'ma1, ma1', 250, 320],
])('sets the pause %s', (_position, reading, minimumMs, maximumMs) => {
  const pauseMs = measurePauseMs(joinSyllables('妈妈', reading));
  expect(pauseMs).toBeGreaterThanOrEqual(minimumMs);
  expect(pauseMs).toBeLessThanOrEqual(maximumMs);
});

test('levels pieces that were recorded 20 dB apart', () => {
  const levels = measureLevels(joinSyllables('妈妈', 'ma1 ma1', [0.3, 0.03]), 0.1);
  expect(Math.abs(levels[1] - levels[6])).toBeLessThan(1);
});

test('keeps a dark first vowel that precedes a bright sound, as in 不是', () => {
  const segments = [[80], [600]].map((contourHz) => ({
    audio: synthesizeVowel(contourHz, { seconds: 0.3, paddingSeconds: 0 }),
    gapSeconds: 0,
  }));
  const audio = applyEnvelope(concatenateAudio(segments, SAMPLE_RATE), {
    fadeInSeconds: 0.02,
    fadeOutSeconds: 0.02,
  });
  const syllables = getSpokenSyllables('不是', 'bu4shi4');
  const joined = joinPieces(
    [{ audio, syllables, replacesTone: false, middlePitchHz: 250 }],
    SAMPLE_RATE,
  );
  expect(joined.samples.length).toBeGreaterThanOrEqual(audio.samples.length);
});

test('adds no click where pieces start or end abruptly', () => {
  const vowel = synthesizeVowel(TONE_CONTOURS_HZ[1], { paddingSeconds: 0 });
  const joined = joinSyllables('妈麻马吗', 'ma1 ma2ma3 ma5');
  expect(measureLargestStep(joined)).toBeLessThan(1.5 * measureLargestStep(vowel));
  expect(joined.samples.at(-1)).toBeCloseTo(0, 4);
});

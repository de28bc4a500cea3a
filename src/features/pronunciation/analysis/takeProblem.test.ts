import { createHum, createPinkNoise, createWhiteNoise } from '@/bench/tones/noise';
import { NON_SPEECH_KINDS, synthesizeNonSpeech } from '@/bench/tones/nonSpeech';
import { createRandom } from '@/bench/tones/random';
import { addRoomNoise, synthesizeSpeech, TONE_SHAPES } from '@/bench/tones/syntheticVoice';
import { concatenateAudio } from '@/content/src/audio/editAudio';

import { analyzeTake } from './analyzeTake';
import { filterAudio } from '../signal/filterAudio';
import { normalizeLoudness } from '../signal/normalizeLoudness';
import { clamp } from '../signal/statistics';
import { trimSilence } from '../signal/trimSilence';

const SAMPLE_RATE = 16_000;
const SAMPLE_COUNT = 1.5 * SAMPLE_RATE;

const synthesizeTones = (tones) => synthesizeSpeech(tones.map((tone) => TONE_SHAPES[tone]));
const prepareTake = (audio) => normalizeLoudness(trimSilence(audio));

function analyzeAudio(audio, syllableCount) {
  const syllables = new Array(syllableCount).fill({ letters: 'ma', tone: 1 });
  return analyzeTake({ audio, syllables, earlierTakes: [] });
}

test.each([
  ['no samples', 'silence', new Float32Array(0)],
  ['digital silence', 'silence', new Float32Array(SAMPLE_COUNT)],
  ['white noise', 'noise', createWhiteNoise(SAMPLE_COUNT, createRandom(1))],
  ['pink noise', 'noise', createPinkNoise(SAMPLE_COUNT, createRandom(1))],
  ['50 Hz hum', 'hum', createHum(SAMPLE_COUNT, SAMPLE_RATE, 50)],
  ['60 Hz hum', 'hum', createHum(SAMPLE_COUNT, SAMPLE_RATE, 60)],
  ['120 Hz hum', 'hum', createHum(SAMPLE_COUNT, SAMPLE_RATE, 120)],
  ['120 Hz hum as short as a syllable', 'hum', createHum(SAMPLE_RATE / 2, SAMPLE_RATE, 120)],
  ['a steady 220 Hz tone', 'hum', createHum(SAMPLE_COUNT, SAMPLE_RATE, 220)],
  ['a 220 Hz tone as short as a syllable', 'hum', createHum(0.3 * SAMPLE_RATE, SAMPLE_RATE, 220)],
])('%s is reported as %s', async (_name, problem, samples) => {
  const analysis = await analyzeAudio({ samples, sampleRate: SAMPLE_RATE }, 1);
  expect(analysis).toMatchObject({ problem, verdicts: [{ kind: 'unsure' }], pitchSummary: null });
});

describe.each(NON_SPEECH_KINDS)('a burst of %s as short as a syllable', (kind) => {
  const bursts = [11, 12, 13].map((seed) => synthesizeNonSpeech(kind, 1, createRandom(seed)));
  const findProblems = (sounds) =>
    Promise.all(sounds.map(async (sound) => (await analyzeAudio(prepareTake(sound), 1)).problem));

  test('is refused on its own', async () => {
    expect(await findProblems(bursts)).not.toContain(null);
  });

  test('is refused in room noise', async () => {
    expect(await findProblems(bursts.map((burst) => addRoomNoise(burst)))).not.toContain(null);
  });
});

describe('a wrong syllable count', () => {
  const countPairs = [1, 2, 3, 4, 5, 9].flatMap((spokenCount) =>
    [1, 2, 3, 4].filter((count) => count !== spokenCount).map((count) => [spokenCount, count]),
  );

  test.each(countPairs)('is %i syllables said for %i', async (spokenCount, expectedCount) => {
    const speech = synthesizeTones([1, 4, 2, 1, 4, 3, 1, 2, 4].slice(0, spokenCount));
    expect(await analyzeAudio(prepareTake(addRoomNoise(speech)), expectedCount)).toMatchObject({
      problem: 'syllableCount',
      verdicts: new Array(expectedCount).fill({ kind: 'unsure' }),
    });
  });

  test.each([[[3]], [[4]], [[2, 4]]])('is the word %j said twice with a pause', async (tones) => {
    const word = { audio: synthesizeTones(tones), gapSeconds: 0.5 };
    const take = prepareTake(addRoomNoise(concatenateAudio([word, word], SAMPLE_RATE)));
    expect((await analyzeAudio(take, tones.length)).problem).toBe('syllableCount');
  });

  test('is a fragment of a long phrase', async () => {
    const take = prepareTake(addRoomNoise(synthesizeTones([1, 4])));
    expect((await analyzeAudio(take, 8)).problem).toBe('syllableCount');
  });

  test('is not a third tone with a glottal break', async () => {
    const speech = synthesizeSpeech([TONE_SHAPES[3]], { syllableSeconds: 0.55 });
    speech.samples.fill(0, 0.27 * SAMPLE_RATE, 0.33 * SAMPLE_RATE);
    expect((await analyzeAudio(prepareTake(addRoomNoise(speech)), 1)).problem).toBeNull();
  });

  test('is not one syllable with a long final n', async () => {
    const speech = synthesizeSpeech([TONE_SHAPES[4]], { middleHz: 260, syllableSeconds: 0.7 });
    const murmur = filterAudio(speech, 'lowPass', 350).samples;
    const samples = speech.samples.map((vowel, index) => {
      const nasalShare = clamp((index / SAMPLE_RATE - 0.3) / 0.05, 0, 1);
      return (1 - nasalShare) * vowel + nasalShare * murmur[index];
    });
    const audio = prepareTake(addRoomNoise({ samples, sampleRate: SAMPLE_RATE }));
    const syllables = [{ letters: 'man', tone: 4 }];
    expect((await analyzeTake({ audio, syllables, earlierTakes: [] })).problem).toBeNull();
  });

  test('is not one syllable held for 0.9 s', async () => {
    const speech = synthesizeSpeech([TONE_SHAPES[2]], { syllableSeconds: 0.9 });
    expect((await analyzeAudio(prepareTake(addRoomNoise(speech)), 1)).problem).toBeNull();
  });
});

import { createHum, mixNoise } from '@/bench/tones/noise';
import { addRoomNoise, synthesizeSpeech, TONE_SHAPES } from '@/bench/tones/syntheticVoice';
import { sliceAudio } from '@/content/src/audio/editAudio';

import { analyzeTake } from './analyzeTake';
import { createNativeProfile } from './createNativeProfile';
import { pitchSummarySchema } from './pitchSummary';
import { normalizeLoudness } from '../signal/normalizeLoudness';
import { trimSilence } from '../signal/trimSilence';

const SAMPLE_RATE = 16_000;
const MATCH = { kind: 'match' };
const UNSURE = { kind: 'unsure' };

const createSyllables = (tones) => tones.map((tone) => ({ letters: 'ma', tone }));

function recordTones(shapeNames, voiceOptions = {}) {
  const speech = synthesizeSpeech(
    shapeNames.map((name) => TONE_SHAPES[name]),
    voiceOptions,
  );
  return normalizeLoudness(trimSilence(addRoomNoise(speech)));
}

function analyzeAudio(audio, expectedTones, earlierTakes = []) {
  return analyzeTake({ audio, syllables: createSyllables(expectedTones), earlierTakes });
}

async function summarizeTakes(tones, middleHz) {
  const takes = tones.map((tone) => analyzeAudio(recordTones([tone], { middleHz }), [tone]));
  return (await Promise.all(takes)).map((take) => take.pitchSummary);
}

function measureMeanDistance(contours, otherContours) {
  const otherPoints = otherContours.flat();
  const distances = contours
    .flat()
    .map((point, index) => Math.abs((point ?? NaN) - otherPoints[index]));
  return distances.reduce((sum, distance) => sum + distance) / distances.length;
}

describe.each([105, 250, 370])('a voice with a middle pitch of %i Hz', (middleHz) => {
  test.each([1, 2, 3, 4])('matches tone %i on the first take', async (tone) => {
    const { verdicts } = await analyzeAudio(recordTones([tone], { middleHz }), [tone]);
    expect(verdicts).toEqual([MATCH]);
  });

  test.each([
    [1, 4],
    [4, 1],
    [2, 4],
    [3, 1],
  ])('hears tone %i when tone %i is expected', async (heardTone, expectedTone) => {
    const { verdicts } = await analyzeAudio(recordTones([heardTone], { middleHz }), [expectedTone]);
    expect(verdicts).toEqual([{ kind: 'differentTone', heardTone }]);
  });

  test('accepts a half third tone inside a word', async () => {
    const { verdicts } = await analyzeAudio(recordTones(['halfThird', 1], { middleHz }), [3, 1]);
    expect(verdicts).toEqual([MATCH, MATCH]);
  });

  test('accepts a lone half third tone once the range is known', async () => {
    const earlierTakes = await summarizeTakes([1, 2, 3, 4], middleHz);
    const { verdicts } = await analyzeAudio(
      recordTones(['halfThird'], { middleHz }),
      [3],
      earlierTakes,
    );
    expect(verdicts).toEqual([MATCH]);
  });

  test('accepts a third tone that falls steeply from the middle of the range', async () => {
    const earlierTakes = await summarizeTakes([1, 2, 3, 4, 1, 2, 3, 4], middleHz);
    const speech = synthesizeSpeech([[0, -2, -5, -9]], { middleHz, syllableSeconds: 0.33 });
    const { verdicts } = await analyzeAudio(trimSilence(addRoomNoise(speech)), [3], earlierTakes);
    expect(verdicts).toEqual([MATCH]);
  });

  test('does not call a lone half third tone wrong before the range is known', async () => {
    const { verdicts } = await analyzeAudio(recordTones(['halfThird'], { middleHz }), [3]);
    expect([MATCH, UNSURE]).toContainEqual(verdicts[0]);
  });
});

describe('verdicts', () => {
  test.each([16_000, 44_100, 48_000])('cover four syllables at %i Hz', async (sampleRate) => {
    const { verdicts } = await analyzeAudio(
      recordTones([4, 1, 2, 'halfThird'], { sampleRate }),
      [4, 1, 2, 3],
    );
    expect(verdicts).toEqual([MATCH, MATCH, MATCH, MATCH]);
  });

  test('cover slow speech', async () => {
    const { verdicts } = await analyzeAudio(
      recordTones([2, 4, 1], { syllableSeconds: 0.8 }),
      [2, 4, 1],
    );
    expect(verdicts).toEqual([MATCH, MATCH, MATCH]);
  });

  test.each([0.25, 0.4])(
    'accept a full third tone of %f s after a second tone',
    async (syllableSeconds) => {
      const { verdicts } = await analyzeAudio(recordTones([2, 3], { syllableSeconds }), [2, 3]);
      expect(verdicts).toEqual([MATCH, MATCH]);
    },
  );

  test('accept a short second tone that rises little near the top of the range', async () => {
    const earlierTakes = await summarizeTakes([1, 2, 3, 4, 1, 2, 3, 4], 300);
    const speech = synthesizeSpeech([[1, 1.7, 3.3]], { middleHz: 300, syllableSeconds: 0.25 });
    const { verdicts } = await analyzeAudio(trimSilence(addRoomNoise(speech)), [2], earlierTakes);
    expect(verdicts).toEqual([MATCH]);
  });

  test.each([1, 2, 4])("accept a child's tone %i that is cut off while loud", async (tone) => {
    const speech = synthesizeSpeech([TONE_SHAPES[tone]], { middleHz: 370 });
    const take = sliceAudio(addRoomNoise(speech, 0), 0, 0.8);
    expect((await analyzeAudio(trimSilence(take), [tone])).verdicts).toEqual([MATCH]);
  });

  test('single out the wrong syllable', async () => {
    const { verdicts } = await analyzeAudio(recordTones([1, 4]), [1, 2]);
    expect(verdicts).toEqual([MATCH, { kind: 'differentTone', heardTone: 4 }]);
  });

  test('leave a neutral tone ungraded', async () => {
    const { verdicts } = await analyzeAudio(recordTones([1, 5]), [1, 5]);
    expect(verdicts).toEqual([MATCH, { kind: 'ungraded' }]);
  });

  test('are not given for five syllables', async () => {
    const tones = [1, 2, 3, 4, 1];
    expect(await analyzeAudio(recordTones(tones), tones)).toMatchObject({
      verdicts: null,
      problem: null,
    });
  });

  test('survive hum 20 dB below the speech', async () => {
    const hum = createHum(2 * SAMPLE_RATE, SAMPLE_RATE, 120);
    const audio = trimSilence(mixNoise(synthesizeSpeech([TONE_SHAPES[2]]), hum, 20));
    expect((await analyzeAudio(audio, [2])).verdicts).toEqual([MATCH]);
  });
});

describe('contours', () => {
  test.each([[[1]], [[3]], [[1, 4, 2, 3, 1, 2, 4, 4, 1, 3, 2, 1, 4, 2, 3]]])(
    "a man's first take of %j overlays a woman's native clip",
    async (tones) => {
      const native = createNativeProfile(
        recordTones(tones, { middleHz: 250, syllableSeconds: 0.3 }),
        createSyllables(tones),
        250,
      );
      const { contours } = await analyzeAudio(recordTones(tones, { middleHz: 115 }), tones);
      expect(measureMeanDistance(contours, native.contours)).toBeLessThan(1.5);
    },
  );

  test('ignore a range learnt from another speaker', async () => {
    const audio = recordTones([1, 4], { middleHz: 110 });
    const afterOtherSpeaker = await analyzeAudio(
      audio,
      [1, 4],
      await summarizeTakes([1, 2, 3, 4], 250),
    );
    const firstTake = await analyzeAudio(audio, [1, 4]);
    expect(measureMeanDistance(afterOtherSpeaker.contours, firstTake.contours)).toBeLessThan(0.5);
  });
});

describe('pitch summary', () => {
  test('survives storage as JSON', async () => {
    const { pitchSummary } = await analyzeAudio(recordTones([2]), [2]);
    expect(pitchSummarySchema.parse(JSON.parse(JSON.stringify(pitchSummary)))).toEqual(
      pitchSummary,
    );
  });

  test('finds the middle pitch from a wrong tone', async () => {
    const { pitchSummary } = await analyzeAudio(recordTones([1], { middleHz: 200 }), [3]);
    expect(Math.abs(pitchSummary.middleHz - 200)).toBeLessThan(12);
  });
});

import path from 'node:path';

import { measureLevels } from '@/src/features/pronunciation/signal/measureLevels';
import { TARGET_LEVEL_DB } from '@/src/features/pronunciation/signal/normalizeLoudness';
import { getDurationMs } from '@/src/features/pronunciation/signal/pcmAudio';
import { encodeWav } from '@/src/features/pronunciation/signal/wav';
import {
  createTemporaryDirectory,
  measurePitchAt,
  synthesizeVowel,
  writeFiles,
} from '@/test/support/content/packFixtures';

import { encodeMp3 } from './encodeMp3';
import { loadRecording } from './loadRecording';

function loadBytes(fileName, bytes) {
  const directory = createTemporaryDirectory();
  writeFiles(directory, { [fileName]: bytes });
  return loadRecording(path.join(directory, fileName));
}

test('decodes the MP3 that the builder encodes', async () => {
  const audio = await loadBytes('vowel.mp3', await encodeMp3(synthesizeVowel([220])));
  expect(measurePitchAt(audio, 0.5)).toBeCloseTo(220, -1);
});

test('trims the silence around speech', async () => {
  const vowel = synthesizeVowel([220], { seconds: 0.5, paddingSeconds: 1 });
  const durationMs = getDurationMs(await loadBytes('vowel.wav', encodeWav(vowel)));
  expect(durationMs).toBeGreaterThanOrEqual(500);
  expect(durationMs).toBeLessThan(700);
});

test.each([0.02, 0.4])('levels speech of amplitude %d', async (amplitude) => {
  const audio = await loadBytes('vowel.wav', encodeWav(synthesizeVowel([220], { amplitude })));
  expect(measureLevels(audio, 0.1)[2]).toBeCloseTo(TARGET_LEVEL_DB, 0);
});

test('names a file that is not audio', async () => {
  await expect(loadBytes('empty.mp3', '')).rejects.toThrow(/Cannot decode recording .*empty\.mp3/);
});

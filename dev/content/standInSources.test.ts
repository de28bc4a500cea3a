import { createVoiceCredits } from '@/content/src/pack/voiceCredits';
import { readRecordingTables } from '@/content/src/sources/recordingTables';

import { createStandInSources } from './standInSources';

const { recordings } = createStandInSources();

test('the voice is credited as a stand-in', () => {
  expect(createVoiceCredits(recordings)).toMatchObject([
    { name: 'Stand-in voice', licence: 'MIT' },
  ]);
});

test('the voice has every syllable that the real recordings have', () => {
  const listLetters = (items) => items.map(({ pinyin }) => pinyin.slice(0, -1));
  const realSyllables = readRecordingTables('').filter(({ kind }) => kind === 'syllable');
  const standInLetters = new Set(listLetters(recordings));
  expect(
    [...new Set(listLetters(realSyllables))].filter((letters) => !standInLetters.has(letters)),
  ).toEqual([]);
});

import { createTemporaryDirectory, writeFiles } from '@/test/support/content/packFixtures';

import { getAddedRecordingFileName, readAddedRecordings } from './addedRecordings';

function readFiles(files) {
  const directory = createTemporaryDirectory();
  writeFiles(directory, files);
  return readAddedRecordings(directory);
}

test('reads the text, reading and speaker from the path', () => {
  expect(readFiles({ [`Li Na/${getAddedRecordingFileName('女儿:nü3er2')}`]: '' })).toMatchObject([
    { text: '女儿', pinyin: 'nv3er2', speaker: 'Li Na', licence: 'All rights reserved' },
  ]);
});

test("reads the licence from the speaker's directory", () => {
  expect(readFiles({ 'Li Na/水_shui3.mp3': '', 'Li Na/licence.txt': 'CC BY 4.0\n' })).toMatchObject(
    [{ licence: 'CC BY 4.0' }],
  );
});

test('ignores hidden files', () => {
  expect(readFiles({ 'Li Na/.DS_Store': '' })).toEqual([]);
});

test.each(['水_shui3.wav', 'Li Na/水.wav', 'Li Na/水_shui3.m4a', 'Li Na/你好_ni3.wav'])(
  'rejects the path %s',
  (file) => {
    expect(() => readFiles({ [file]: '' })).toThrow('Invalid recording path');
  },
);

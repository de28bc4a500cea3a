import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseReading } from '@/src/pinyin/reading';

import type { Recording } from './contentSources';
import { listFiles } from './listFiles';

/** New recordings go in `<sources directory>/recordings/<speaker>/`. */
export const ADDED_RECORDINGS_DIRECTORY = 'recordings';

const LICENCE_FILE_NAME = 'licence.txt';
const DEFAULT_LICENCE = 'All rights reserved';
const FILE_NAME_PATTERN = /^(\p{Script=Han}+)_((?:[a-z]+[1-5])+)\.(?:mp3|wav)$/u;

/** Returns the file name for a new recording of an entry: `女儿:nü3er2` gives `女儿_nv3er2.wav`. */
export function getAddedRecordingFileName(entryId: string): string {
  return `${entryId.replace(':', '_').replaceAll('ü', 'v')}.wav`;
}

function parseAddedRecording(directory: string, relativePath: string): Recording {
  const file = path.join(directory, relativePath);
  const [speaker = '', fileName = ''] = relativePath.normalize('NFC').split(path.sep);
  const [, text, pinyin] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!text || !pinyin || Array.from(text).length !== parseReading(pinyin).length) {
    throw new Error(
      `Invalid recording path ${file}: expected <speaker>/<hanzi>_<reading>.wav or .mp3 with ` +
        `one syllable per character, such as Li Na/你好_ni3hao3.wav`,
    );
  }
  const licenceFile = path.join(path.dirname(file), LICENCE_FILE_NAME);
  return {
    file,
    text,
    pinyin,
    kind: 'word',
    speaker,
    voice: { name: speaker, description: 'Recordings made for Tingshuo.', rank: 0 },
    licence: existsSync(licenceFile) ? readFileSync(licenceFile, 'utf8').trim() : DEFAULT_LICENCE,
  };
}

/** Lists the recordings under `directory`. They outrank every third-party voice. */
export function readAddedRecordings(directory: string): Recording[] {
  return listFiles(directory)
    .filter((file) => !path.basename(file).startsWith('.'))
    .filter((file) => path.basename(file) !== LICENCE_FILE_NAME)
    .map((file) => parseAddedRecording(directory, file));
}

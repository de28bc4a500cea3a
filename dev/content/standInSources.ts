import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ContentSources, Recording, Voice } from '@/content/src/sources/contentSources';
import { hashDirectoryMetadata } from '@/content/src/sources/fingerprint';

const STAND_IN_VOICE: Voice = {
  name: 'Stand-in voice',
  description:
    'A stand-in for the native recordings, for development only. Made from the syllables of ' +
    'the yanyu package, which names no speaker.',
  url: 'https://www.npmjs.com/package/yanyu',
  rank: 1,
};

const SYLLABLE_FILE_PATTERN = /^([a-z]+)([1-4])\.mp3$/;

/** The rare syllables that yanyu lacks, by the nearest one that it has. */
const SUBSTITUTED_SYLLABLES: Record<string, string[]> = {
  da: ['dia'],
  dai: ['dei'],
  cai: ['cei'],
  fo: ['fe'],
  kai: ['kei'],
  luan: ['lvan'],
  na: ['nia'],
  tai: ['tei'],
  ya: ['yai'],
  en: ['m', 'n', 'ng', 'hm', 'hng'],
};

/** Returns sources whose only recordings are the syllables in the `yanyu` package. */
export function createStandInSources(): ContentSources {
  const directory = path.join(
    path.dirname(require.resolve('yanyu/package.json')),
    'pinyin-syllables',
  );
  const recordings = readdirSync(directory).flatMap((fileName) => {
    const [, letters, tone] = SYLLABLE_FILE_PATTERN.exec(fileName) ?? [];
    if (!letters) return [];
    return [letters, ...(SUBSTITUTED_SYLLABLES[letters] ?? [])].map((syllable): Recording => ({
      file: path.join(directory, fileName),
      text: '',
      pinyin: `${syllable}${tone}`,
      kind: 'syllable',
      speaker: STAND_IN_VOICE.name,
      voice: STAND_IN_VOICE,
      licence: 'MIT',
    }));
  });
  return {
    directory: null,
    recordings,
    fingerprint: hashDirectoryMetadata(directory),
    fetchRecordings: () => Promise.resolve(),
    fetchAllRecordings: () => Promise.resolve(),
  };
}

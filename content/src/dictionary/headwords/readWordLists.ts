import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { decode } from '@msgpack/msgpack';
import { pinyin } from 'pinyin-pro';
import { z } from 'zod';

import { readRecordingTables } from '../../sources/recordingTables';
import { convertToSimplified } from '../characterSets';
import { readTatoeba } from '../examples/readTatoeba';
import type { PartOfSpeech } from '../tables/rowSchemas';

export interface HskWord {
  hsk2?: number;
  hsk3?: number;
  tags: PartOfSpeech[];
}

/** The third-party lists from which headwords are selected. Maps are keyed by characters. */
export interface WordLists {
  hskWords: ReadonlyMap<string, HskWord>;
  /** Zipf frequencies, commonest first. */
  frequencies: ReadonlyMap<string, number>;
  /** The Chinese clauses of Tatoeba, in simplified characters. */
  everydayClauses: readonly string[];
  recordedWords: ReadonlySet<string>;
  /** Letters and tone digit of each syllable clip and one-character word clip. */
  recordedSyllables: ReadonlySet<string>;
}

/** The HSK list uses the ICTCLAS tag set. Its name and morpheme tags are too noisy to map. */
const POS_BY_TAG: Record<string, PartOfSpeech> = {
  n: 'noun',
  vn: 'noun',
  s: 'noun',
  t: 'noun',
  f: 'noun',
  v: 'verb',
  a: 'adjective',
  ad: 'adjective',
  an: 'adjective',
  b: 'adjective',
  z: 'adjective',
  d: 'adverb',
  r: 'pronoun',
  m: 'number',
  q: 'measure word',
  qv: 'measure word',
  qt: 'measure word',
  p: 'preposition',
  c: 'conjunction',
  cc: 'conjunction',
  u: 'particle',
  y: 'particle',
  e: 'interjection',
  o: 'onomatopoeia',
  l: 'expression',
};

/** `s` is the simplified word, `l` its levels (`o1` is old level 1, `n1` new) and `p` its tags. */
const hskListSchema = z.array(
  z.object({ s: z.string(), l: z.array(z.string()), p: z.array(z.string()) }),
);

/** A header, then one list of words per centibel of frequency, starting at Zipf 9. */
const frequencyListSchema = z.tuple([z.object({ format: z.literal('cB') })], z.array(z.string()));

function findLowestLevel(levels: string[], prefix: 'o' | 'n'): number | undefined {
  const [lowestLevel] = levels.filter((level) => level.startsWith(prefix)).sort();
  return lowestLevel ? Number(lowestLevel.slice(1)) : undefined;
}

function readHskWords(filePath: string): Map<string, HskWord> {
  const words = hskListSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  return new Map(
    words.map(({ s: hanzi, l: levels, p: tags }) => [
      hanzi,
      {
        hsk2: findLowestLevel(levels, 'o'),
        hsk3: findLowestLevel(levels, 'n'),
        tags: [...new Set(tags.flatMap((tag) => POS_BY_TAG[tag] ?? []))],
      },
    ]),
  );
}

function readFrequencies(filePath: string): Map<string, number> {
  const [, ...bands] = frequencyListSchema.parse(decode(gunzipSync(readFileSync(filePath))));
  return new Map(
    bands.flatMap((words, centibels) =>
      words.map((word) => [word, (900 - centibels) / 100] as const),
    ),
  );
}

export function readWordLists(sourcesDirectory: string): WordLists {
  const resolvePath = (relativePath: string) => path.join(sourcesDirectory, relativePath);
  const recordings = readRecordingTables(sourcesDirectory);
  return {
    hskWords: readHskWords(resolvePath('complete-hsk-vocabulary/complete.min.json')),
    frequencies: readFrequencies(resolvePath('wordfreq/large_zh.msgpack.gz')),
    everydayClauses: readTatoeba(sourcesDirectory).flatMap(
      ({ chinese }) => convertToSimplified(chinese).match(/\p{Script=Han}+/gu) ?? [],
    ),
    recordedWords: new Set(recordings.filter((row) => row.kind === 'word').map((row) => row.text)),
    recordedSyllables: new Set(
      recordings
        .filter((row) => row.kind === 'syllable' || (row.kind === 'word' && row.text.length === 1))
        .map((row) => (row.pinyin || pinyin(row.text, { toneType: 'num' })).replace('v', 'ü')),
    ),
  };
}

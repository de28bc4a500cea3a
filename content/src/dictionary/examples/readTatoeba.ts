import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

export interface SentencePair {
  /** Tatoeba's numbers of the English and the Chinese sentence: `538123-891077`. */
  id: string;
  chinese: string;
  english: string;
  credit: string;
}

const rowsSchema = z.array(z.tuple([z.string(), z.string(), z.string()]));

const FULL_WIDTH_PUNCTUATION: Record<string, string> = {
  ',': '，',
  '.': '。',
  '?': '？',
  '!': '！',
};

export function readTatoeba(sourcesDirectory: string): SentencePair[] {
  const text = readFileSync(path.join(sourcesDirectory, 'tatoeba/cmn.txt'), 'utf8');
  const { data } = Papa.parse(text, { delimiter: '\t', fastMode: true, skipEmptyLines: true });
  return rowsSchema.parse(data).map(([english, chinese, attribution]) => ({
    id: attribution.match(/(?<=#)\d+/g)?.join('-') ?? '',
    english: english.trim(),
    chinese: chinese.replace(/[,.?!\s]/g, (character) => FULL_WIDTH_PUNCTUATION[character] ?? ''),
    credit: `${attribution.trim().replace(/^.*tatoeba\.org/, 'Tatoeba')}, CC BY 2.0 FR`,
  }));
}

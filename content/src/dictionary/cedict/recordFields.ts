import { parseReading, replaceSyllables } from '@/src/pinyin/reading';

import { hasOnlyStandardHanzi } from '../characterSets';
import { type CedictRecord, convertCedictPinyin, isProperName } from './loadCedict';
import type { WordKey } from '../tables/rowSchemas';

export function extractMeasureWords(records: readonly CedictRecord[]): WordKey[] {
  const measureWords = records
    .flatMap((record) => record.classifiers)
    .map(([, hanzi, pinyin]) => ({ hanzi, reading: convertCedictPinyin(pinyin) }))
    .filter(({ hanzi, reading }) => reading !== '' && hasOnlyStandardHanzi(hanzi));
  return [...new Map(measureWords.map((word) => [word.hanzi, word])).values()];
}

/**
 * Returns the Taiwan reading with the word spacing and capitals of `reading`. A note inside a
 * definition applies to that sense only, so it is not the word's Taiwan reading.
 */
export function extractTaiwanReading(
  records: readonly CedictRecord[],
  reading: string,
): string | undefined {
  const pinyin = records
    .filter((record) => isProperName(reading) || !isProperName(record.pinyin))
    .flatMap((record) => record.english)
    .map((definition) => /^Taiwan pr\. \[([^\]]+)\]$/.exec(definition)?.[1])
    .find(Boolean);
  const syllables = parseReading(convertCedictPinyin(pinyin ?? '').toLowerCase());
  if (syllables.length !== parseReading(reading).length) return undefined;
  const taiwanReading = replaceSyllables(reading, (mainlandSyllable, index) => {
    const { letters, tone } = syllables[index] ?? mainlandSyllable;
    const initial = isProperName(mainlandSyllable.letters) ? letters[0]?.toUpperCase() : letters[0];
    return `${initial}${letters.slice(1)}${tone}`;
  });
  return taiwanReading === reading ? undefined : taiwanReading;
}

export function extractTraditionalForms(records: readonly CedictRecord[]): string[] {
  const differingRecords = records.filter((record) => record.traditional !== record.simplified);
  return [...new Set(differingRecords.map((record) => record.traditional))];
}

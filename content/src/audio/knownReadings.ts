import { createEntryId, parseEntryId } from '@/src/features/dictionary/entry';

import { type Cedict, convertCedictPinyin } from '../dictionary/cedict/loadCedict';
import type { CompiledEntry } from '../dictionary/compiledDictionary';
import { groupBy } from '../dictionary/groupBy';

export type KnownReading = Pick<CompiledEntry, 'reading' | 'readingShare'>;

/** Returns the distinct readings of `text`, which must not contain punctuation. */
export type ReadingLookup = (text: string) => KnownReading[];

/** A speaker may have used a reading that has no entry, so all of CC-CEDICT's count, as rare. */
export function createReadingLookup(
  entries: readonly Pick<CompiledEntry, 'id' | 'reading' | 'readingShare'>[],
  cedict: Cedict,
): ReadingLookup {
  const entriesByText = groupBy(entries, ({ id }) => parseEntryId(id).hanzi);
  return (text) => {
    const cedictReadings = (cedict.get(text) ?? []).map(({ pinyin }): KnownReading => ({
      reading: convertCedictPinyin(pinyin),
      readingShare: 'rare',
    }));
    const readings = [...cedictReadings, ...(entriesByText.get(text) ?? [])];
    const readingsById = new Map(
      readings.map((known) => [createEntryId(text, known.reading), known]),
    );
    return [...readingsById.values()];
  };
}

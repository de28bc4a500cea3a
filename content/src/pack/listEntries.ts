import { type Dictionary, loadEntryDetails } from '@/src/features/dictionary/dictionary';
import { isUnlocked, type UnlockedEntry } from '@/src/features/dictionary/entry';
import type { EntryDetails } from '@/src/features/dictionary/entryDetails';
import { formatReading, toPlainPinyin } from '@/src/pinyin/spelling';

export interface DetailedEntry {
  entry: UnlockedEntry;
  details: EntryDetails;
}

/** Reads every unlocked entry of a pack, in row order. */
export async function readDetailedEntries(dictionary: Dictionary): Promise<DetailedEntry[]> {
  const detailedEntries: DetailedEntry[] = [];
  for (let rowIndex = 0; rowIndex < dictionary.entries.rowCount; rowIndex++) {
    const entry = dictionary.entries.getByRow(rowIndex);
    if (!isUnlocked(entry)) continue;
    detailedEntries.push({ entry, details: await loadEntryDetails(dictionary, entry) });
  }
  return detailedEntries;
}

/** Returns the record that `content:list` prints for an entry. */
export function createListRecord({ entry, details }: DetailedEntry) {
  return {
    id: entry.id,
    hanzi: entry.hanzi,
    pinyin: formatReading(entry.reading, 'marks'),
    pinyinPlain: toPlainPinyin(entry.reading),
    pinyinNumeric: formatReading(entry.reading, 'digits'),
    pos: entry.pos,
    senses: entry.senses,
    examples: details.examples.map(({ hanzi, reading, english }) => ({
      zh: hanzi,
      pinyin: formatReading(reading, 'marks'),
      en: english,
    })),
    isPhrase: entry.isPhrase,
    phraseCategoryId: details.phraseCategoryId ?? null,
    audioFile: `${entry.clip.file}#${entry.clip.offset}+${entry.clip.length}`,
    tier: entry.tier,
    audioKind: details.audioKind,
    speaker: details.speakers.join(', '),
  };
}

import { type Dictionary, loadEntryDetails } from '@/src/features/dictionary/dictionary';
import { isUnlocked } from '@/src/features/dictionary/entry';
import { toSpokenReading } from '@/src/pinyin/sandhi';
import { formatReading } from '@/src/pinyin/spelling';

import { ADDED_RECORDINGS_DIRECTORY, getAddedRecordingFileName } from '../sources/addedRecordings';

export interface ScriptRow {
  hanzi: string;
  /** With tone marks, in the tones as spoken. */
  pinyin: string;
  english: string;
  /** Where the recording goes, relative to the sources directory. */
  file: string;
}

/**
 * Lists the phrases whose clip is joined, most useful first: the essentials, then the other free
 * phrases, then the rest. Ties go to the phrases that lead their section of the phrase book.
 */
export async function createRecordingScript(dictionary: Dictionary): Promise<ScriptRow[]> {
  const { catalog, entries } = dictionary;
  const essentialRows = new Set(catalog.essentials.map(({ row }) => row));
  const getPriority = (row: number) => {
    if (essentialRows.has(row)) return 0;
    return entries.getByRow(row).tier === 'free' ? 1 : 2;
  };
  const phrases = catalog.categories
    .flatMap(({ sections }) => sections)
    .flatMap(({ rows }) => rows.map((row, position) => ({ row, position })))
    .sort(
      (first, second) =>
        getPriority(first.row) - getPriority(second.row) || first.position - second.position,
    )
    .map(({ row }) => entries.getByRow(row))
    .filter(isUnlocked);

  const scriptRows: ScriptRow[] = [];
  for (const phrase of phrases) {
    const { audioKind } = await loadEntryDetails(dictionary, phrase);
    if (audioKind === 'whole') continue;
    scriptRows.push({
      hanzi: phrase.hanzi,
      pinyin: formatReading(toSpokenReading(phrase.hanzi, phrase.reading), 'marks'),
      english: phrase.senses[0],
      file: `${ADDED_RECORDINGS_DIRECTORY}/<speaker>/${getAddedRecordingFileName(phrase.id)}`,
    });
  }
  return scriptRows;
}

import Papa from 'papaparse';

import type { Entry } from '@/src/features/dictionary/entry';
import { formatReading } from '@/src/pinyin/spelling';

export type ExportFormat = 'pleco' | 'anki';

function formatDefinition(entry: Entry): string {
  return entry.isLocked ? '' : entry.senses.join('; ');
}

/** Pleco fills in a missing definition from its own dictionaries, and does not unquote fields. */
function formatForPleco(name: string, entries: readonly Entry[]): string[] {
  const rows = entries.map((entry) =>
    [entry.hanzi, entry.reading, formatDefinition(entry)].join('\t').trim(),
  );
  return [`//${name}`, ...rows];
}

/** Anki merges notes with equal first fields unless they have GUIDs, which keep readings apart. */
function formatForAnki(name: string, entries: readonly Entry[]): string[] {
  const rows = entries.map((entry) => [
    entry.hanzi,
    formatReading(entry.reading, 'marks'),
    formatDefinition(entry),
    `tingshuo:${entry.id}`,
  ]);
  return [
    '#separator:tab',
    '#html:false',
    `#deck:${name}`,
    '#columns:Hanzi\tPinyin\tEnglish\tGUID',
    '#guid column:4',
    Papa.unparse(rows, { delimiter: '\t', newline: '\n' }),
  ];
}

export function exportList(
  name: string,
  entries: readonly Entry[],
  format: ExportFormat,
): { fileName: string; text: string } {
  const lines = format === 'pleco' ? formatForPleco(name, entries) : formatForAnki(name, entries);
  const fileNameWords = name.match(/[\p{L}\p{N}]+/gu) ?? ['list'];
  return { fileName: `${[...fileNameWords, format].join('-')}.txt`, text: `${lines.join('\n')}\n` };
}

import path from 'node:path';

import { z } from 'zod';

import { TABLES_DIRECTORY } from './contentPaths';
import type { Recording, Voice } from './contentSources';
import { formatTable } from './formatTable';
import { writeFileAtomically } from './writeFileAtomically';
import { readTable } from '../dictionary/tables/readTable';

const READING_DECISIONS_FILE = path.join(TABLES_DIRECTORY, 'recording-readings.tsv');

const voiceRowSchema = z.object({ name: z.string(), description: z.string(), url: z.url() });

const recordingRowSchema = z.object({
  path: z.string().min(1),
  text: z.string(),
  pinyin: z.string(),
  kind: z.enum(['word', 'syllable', 'sentence', 'tone-sample']),
  speaker: z.string().min(1),
  licence: z.string().min(1),
});

const readingDecisionSchema = z.object({
  path: z.string().min(1),
  text: z.string().min(1),
  reading: z.string().regex(/^([a-zü]+[1-5])+$/),
  /** `content:audit` rewrites the rows decided by `pitch` or `rule`, and keeps all others. */
  evidence: z.string().min(1),
});

/** Says which of a word's readings a recording has. */
export type ReadingDecision = z.infer<typeof readingDecisionSchema>;

export function readReadingDecisions(): ReadingDecision[] {
  return readTable(READING_DECISIONS_FILE, readingDecisionSchema);
}

export function writeReadingDecisions(decisions: ReadingDecision[]): void {
  const table = formatTable(decisions, ['path', 'text', 'reading', 'evidence']);
  writeFileAtomically(READING_DECISIONS_FILE, table);
}

/** voices.tsv is in order of preference. Rank 0 is reserved for added recordings. */
function readVoices(): Voice[] {
  const rows = readTable(path.join(TABLES_DIRECTORY, 'voices.tsv'), voiceRowSchema);
  return rows.map((row, index) => ({ ...row, rank: index + 1 }));
}

/** Lists the third-party recordings that are content. Tone samples only serve evaluation. */
export function readRecordingTables(sourcesDirectory: string): Recording[] {
  const voices = readVoices();
  const readingsByPath = new Map(readReadingDecisions().map((row) => [row.path, row.reading]));
  const rows = readTable(path.join(TABLES_DIRECTORY, 'recordings.tsv'), recordingRowSchema);
  return rows.flatMap(({ path: relativePath, kind, ...labels }) => {
    if (kind === 'tone-sample') return [];
    const voice = voices.find(({ name }) => `${labels.speaker} `.startsWith(`${name} `));
    if (!voice) throw new Error(`Speaker "${labels.speaker}" has no row in voices.tsv`);
    const file = path.join(sourcesDirectory, relativePath);
    // With a leading spread, V8 gives each object its own hidden class, which slows every reader.
    return [{ file, kind, voice, decidedReading: readingsByPath.get(relativePath), ...labels }];
  });
}

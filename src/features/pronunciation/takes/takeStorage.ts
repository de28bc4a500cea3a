import type { Queryable } from '@/src/device/database/database';
import { queryJsonArray } from '@/src/device/database/queryJsonArray';
import type { Device } from '@/src/device/device';
import { deleteOtherFiles } from '@/src/device/files/deleteOtherFiles';

import { MAX_RANGE_TAKES } from '../analysis/pitchRange';
import type { PitchSummary } from '../analysis/pitchSummary';
import { getDurationMs, type PcmAudio } from '../signal/pcmAudio';
import { encodeWav } from '../signal/wav';

export const MAX_TAKES_PER_ENTRY = 5;
const RECORDINGS_DIRECTORY = 'recordings';

type TakeDevice = Pick<Device, 'database' | 'files'>;

export interface Take {
  id: string;
  filePath: string;
  durationMs: number;
}

interface NewTake {
  id: string;
  entryId: string;
  audio: PcmAudio;
  pitchSummary: PitchSummary | null;
  createdAt: number;
}

/** Oldest first. */
export function readTakes(database: Queryable, entryId: string): Promise<Take[]> {
  return database.query(
    `SELECT id, file_path AS filePath, duration_ms AS durationMs
     FROM recordings WHERE entry_id = ? ORDER BY rowid`,
    [entryId],
  );
}

/** Returns the summaries of the takes before `takeId`, or of all takes if it is not stored yet. */
export function readEarlierPitchSummaries(
  database: Queryable,
  takeId: string,
): Promise<PitchSummary[]> {
  return queryJsonArray(
    database,
    `SELECT json_group_array(json(pitch_summary) ORDER BY sequence) AS json FROM (
       SELECT pitch_summary, rowid AS sequence FROM recordings
       WHERE pitch_summary IS NOT NULL
         AND coalesce(rowid < (SELECT rowid FROM recordings WHERE id = ?), true)
       ORDER BY rowid DESC LIMIT ?
     )`,
    [takeId, MAX_RANGE_TAKES],
  );
}

/** Runs as a transaction, so that it cannot fall between another take's file and its row. */
function deleteFilesWithoutRows({ database, files }: TakeDevice): Promise<void> {
  return database.transact(async (transaction) => {
    const paths = await queryJsonArray<string>(
      transaction,
      'SELECT json_group_array(file_path) AS json FROM recordings',
    );
    await deleteOtherFiles(files, RECORDINGS_DIRECTORY, paths);
  });
}

/** The oldest take goes only once the new one is stored, so a full disk loses nothing. */
export async function saveTake(
  device: TakeDevice,
  { id, entryId, audio, pitchSummary, createdAt }: NewTake,
): Promise<void> {
  const filePath = `${RECORDINGS_DIRECTORY}/${id}.wav`;
  try {
    await device.database.transact(async (transaction) => {
      await device.files.writeBytes(filePath, encodeWav(audio));
      await transaction.run(
        `INSERT INTO recordings (id, entry_id, file_path, duration_ms, pitch_summary, created_at)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [
          id,
          entryId,
          filePath,
          getDurationMs(audio),
          pitchSummary && JSON.stringify(pitchSummary),
          createdAt,
        ],
      );
      await transaction.run(
        `DELETE FROM recordings WHERE rowid IN (
           SELECT rowid FROM recordings WHERE entry_id = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?
         )`,
        [entryId, MAX_TAKES_PER_ENTRY],
      );
    });
  } finally {
    await deleteFilesWithoutRows(device);
  }
}

/** Without `takeId`, deletes every take, and with them the learner's pitch range. */
export async function deleteTakes(
  device: TakeDevice & Pick<Device, 'audioOutput'>,
  { takeId }: { takeId?: string },
): Promise<void> {
  await device.database.transact((transaction) =>
    transaction.run('DELETE FROM recordings WHERE ?1 IS NULL OR id = ?1', [takeId ?? null]),
  );
  await deleteFilesWithoutRows(device);
  device.audioOutput.deleteScratchFiles('wav');
}

/** A restored system backup has the rows but not the files. */
export function deleteTakesWithoutFiles({ database, files }: TakeDevice): Promise<void> {
  return database.transact(async (transaction) => {
    await transaction.run(
      "DELETE FROM recordings WHERE file_path NOT IN (SELECT ? || '/' || value FROM json_each(?))",
      [RECORDINGS_DIRECTORY, JSON.stringify(await files.listDirectory(RECORDINGS_DIRECTORY))],
    );
  });
}

import type { Queryable, Transaction } from '@/src/device/database/database';

const MAX_LOOKUP_COUNT = 500;

export interface Lookup {
  id: string;
  entryId: string;
  viewedAt: number;
}

/** Newest first. */
export function readLookups(database: Queryable): Promise<Lookup[]> {
  return database.query(
    'SELECT id, entry_id AS entryId, viewed_at AS viewedAt FROM lookups ORDER BY rowid DESC',
  );
}

export async function insertLookup(transaction: Transaction, lookup: Lookup): Promise<void> {
  await transaction.run('INSERT INTO lookups (id, entry_id, viewed_at) VALUES (?, ?, ?)', [
    lookup.id,
    lookup.entryId,
    lookup.viewedAt,
  ]);
  // Insertion order decides what is oldest, because the device clock can be set back.
  await transaction.run(
    'DELETE FROM lookups WHERE rowid NOT IN (SELECT rowid FROM lookups ORDER BY rowid DESC LIMIT ?)',
    [MAX_LOOKUP_COUNT],
  );
}

export async function deleteLookups(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM lookups');
}

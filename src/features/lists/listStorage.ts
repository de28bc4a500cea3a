import type { Queryable, Transaction } from '@/src/device/database/database';
import { queryJsonArray } from '@/src/device/database/queryJsonArray';

import { listNameSchema } from './listName';

export interface StudyList {
  id: string;
  name: string;
  entryCount: number;
  firstEntryId: string | null;
  /** The ready-made list that this one was created from. */
  readyMadeId: string | null;
}

export interface NewList {
  name: string;
  entryIds: readonly string[];
  readyMadeId?: string;
}

interface ListSelection {
  listId: string;
  entryIds: readonly string[];
}

export interface ListItem {
  listId: string;
  entryId: string;
  position: number;
  addedAt: number;
}

export function readLists(database: Queryable): Promise<StudyList[]> {
  return database.query(
    `SELECT id, name, ready_made_id AS readyMadeId,
       (SELECT count(*) FROM list_items WHERE list_id = id) AS entryCount,
       (SELECT entry_id FROM list_items WHERE list_id = id ORDER BY position LIMIT 1) AS firstEntryId
     FROM study_lists ORDER BY position`,
  );
}

/** Returns the entries of one list, or of all lists without repeats, in list order. */
export async function readListEntryIds(database: Queryable, listId?: string): Promise<string[]> {
  const entryIds = await queryJsonArray<string>(
    database,
    `SELECT json_group_array(entry_id ORDER BY list.position, item.position) AS json
     FROM study_lists AS list JOIN list_items AS item ON item.list_id = list.id
     WHERE ?1 IS NULL OR list.id = ?1`,
    [listId ?? null],
  );
  return [...new Set(entryIds)];
}

/** Returns each list's entries, in no particular order. An empty list has no key. */
export async function readEntryIdsByList(database: Queryable): Promise<Record<string, string[]>> {
  const pairs = await queryJsonArray<[string, string[]]>(
    database,
    `SELECT json_group_array(json_array(list_id, json(entry_ids))) AS json FROM (
       SELECT list_id, json_group_array(entry_id) AS entry_ids FROM list_items GROUP BY list_id
     )`,
  );
  return Object.fromEntries(pairs);
}

/** Returns the lists that hold every one of `entryIds`. */
export async function readListIdsContaining(
  database: Queryable,
  entryIds: readonly string[],
): Promise<string[]> {
  const rows = await database.query<{ listId: string }>(
    `SELECT list_id AS listId FROM list_items WHERE entry_id IN (SELECT value FROM json_each(?))
     GROUP BY list_id HAVING count(*) = ?`,
    [JSON.stringify(entryIds), entryIds.length],
  );
  return rows.map((row) => row.listId);
}

async function markListUpdated(
  transaction: Transaction,
  listId: string,
  now: number,
): Promise<void> {
  await transaction.run('UPDATE study_lists SET updated_at = ? WHERE id = ?', [now, listId]);
}

/** Appends the entries that the list does not hold yet. */
export async function addListEntries(
  transaction: Transaction,
  { listId, entryIds }: ListSelection,
  now: number,
): Promise<void> {
  await transaction.run(
    `INSERT OR IGNORE INTO list_items (list_id, entry_id, position, added_at)
     SELECT ?1, value, key + (SELECT coalesce(max(position) + 1, 0) FROM list_items WHERE list_id = ?1), ?2
     FROM json_each(?3)`,
    [listId, now, JSON.stringify(entryIds)],
  );
  await markListUpdated(transaction, listId, now);
}

export async function insertList(
  transaction: Transaction,
  list: NewList & { id: string },
  now: number,
): Promise<void> {
  await transaction.run(
    `INSERT INTO study_lists (id, name, ready_made_id, position, created_at, updated_at)
     SELECT ?1, ?2, ?3, coalesce(max(position) + 1, 0), ?4, ?4 FROM study_lists`,
    [list.id, listNameSchema.parse(list.name), list.readyMadeId ?? null, now],
  );
  await addListEntries(transaction, { listId: list.id, entryIds: list.entryIds }, now);
}

export async function renameList(
  transaction: Transaction,
  { listId, name }: { listId: string; name: string },
  now: number,
): Promise<void> {
  await transaction.run('UPDATE study_lists SET name = ? WHERE id = ?', [
    listNameSchema.parse(name),
    listId,
  ]);
  await markListUpdated(transaction, listId, now);
}

export async function deleteList(transaction: Transaction, listId: string): Promise<void> {
  await transaction.run('DELETE FROM study_lists WHERE id = ?', [listId]);
}

export async function reorderLists(
  transaction: Transaction,
  listIds: readonly string[],
): Promise<void> {
  await transaction.run(
    `UPDATE study_lists SET position = ordered.key
     FROM json_each(?) AS ordered WHERE study_lists.id = ordered.value`,
    [JSON.stringify(listIds)],
  );
}

export async function reorderListEntries(
  transaction: Transaction,
  { listId, entryIds }: ListSelection,
  now: number,
): Promise<void> {
  // An upsert finds each row by its primary key, where UPDATE FROM would rescan the JSON array.
  await transaction.run(
    `INSERT INTO list_items (list_id, entry_id, position, added_at)
     SELECT ?, value, key, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET position = excluded.position WHERE position != excluded.position`,
    [listId, now, JSON.stringify(entryIds)],
  );
  await markListUpdated(transaction, listId, now);
}

/** Returns the removed items, which `restoreListItems` puts back. */
export async function removeListEntries(
  transaction: Transaction,
  { listId, entryIds }: ListSelection,
  now: number,
): Promise<ListItem[]> {
  await markListUpdated(transaction, listId, now);
  return transaction.query(
    `DELETE FROM list_items WHERE list_id = ? AND entry_id IN (SELECT value FROM json_each(?))
     RETURNING list_id AS listId, entry_id AS entryId, position, added_at AS addedAt`,
    [listId, JSON.stringify(entryIds)],
  );
}

export async function restoreListItems(
  transaction: Transaction,
  items: readonly ListItem[],
): Promise<void> {
  for (const { listId, entryId, position, addedAt } of items) {
    await transaction.run(
      `INSERT OR IGNORE INTO list_items (list_id, entry_id, position, added_at)
       SELECT id, ?, ?, ? FROM study_lists WHERE id = ?`,
      [entryId, position, addedAt, listId],
    );
  }
}

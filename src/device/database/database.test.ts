import { createMemoryDatabase } from '@/test/support/memoryDatabase';

import { MIGRATIONS } from './migrations';

const insertLookup = (transaction, id) =>
  transaction.run("INSERT INTO lookups VALUES (?, '水:shui3', 0)", [id]);

async function insertThenFail(transaction) {
  await insertLookup(transaction, 'failed');
  throw new Error('Write failed');
}

test('a new database is migrated to the latest version', async () => {
  expect(await createMemoryDatabase().query('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('a failed transaction does not discard a concurrent one', async () => {
  const database = createMemoryDatabase();
  await Promise.allSettled([
    database.transact(insertThenFail),
    database.transact((transaction) => insertLookup(transaction, 'saved')),
  ]);
  expect(await database.query('SELECT id FROM lookups')).toEqual([{ id: 'saved' }]);
});

test('a read never sees uncommitted rows', async () => {
  const database = createMemoryDatabase();
  const [, read] = await Promise.allSettled([
    database.transact(insertThenFail),
    database.query('SELECT id FROM lookups'),
  ]);
  expect(read.value).toEqual([]);
});

test('a full database rejects the write and keeps its rows', async () => {
  const database = createMemoryDatabase();
  await database.transact((transaction) => insertLookup(transaction, 'saved'));
  await database.query('PRAGMA max_page_count = 1');
  await expect(
    database.transact((transaction) => insertLookup(transaction, 'x'.repeat(50_000))),
  ).rejects.toThrow('full');
  expect(await database.query('SELECT id FROM lookups')).toEqual([{ id: 'saved' }]);
});

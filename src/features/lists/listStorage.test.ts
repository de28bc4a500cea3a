import { readCards, saveCard } from '@/src/features/flashcards/cardStorage';
import { createMemoryDatabase } from '@/test/support/memoryDatabase';

import { listNameSchema } from './listName';
import {
  addListEntries,
  deleteList,
  insertList,
  readListEntryIds,
  readListIdsContaining,
  readLists,
  removeListEntries,
  reorderListEntries,
  reorderLists,
  restoreListItems,
} from './listStorage';

let database;
const runWrite = (write, input) => database.transact((transaction) => write(transaction, input, 0));

beforeEach(async () => {
  database = createMemoryDatabase();
  await runWrite(insertList, { id: 'food', name: 'Food', entryIds: ['c', 'a', 'b'] });
});

test('adding appends only the entries that the list lacks', async () => {
  await runWrite(addListEntries, { listId: 'food', entryIds: ['a', 'e', 'd'] });
  expect(await readListEntryIds(database, 'food')).toEqual(['c', 'a', 'b', 'e', 'd']);
});

test('two lists may have the same name', async () => {
  await runWrite(insertList, { id: 'other', name: 'Food', entryIds: [] });
  expect(await readLists(database)).toMatchObject([
    { name: 'Food', entryCount: 3 },
    { name: 'Food', entryCount: 0 },
  ]);
});

test('quotes, markup and emoji in a name stay text', async () => {
  const name = `'); DROP TABLE x; <b>"🍜"</b>`;
  await runWrite(insertList, { id: 'other', name, entryIds: [] });
  expect((await readLists(database))[1].name).toBe(name);
});

test('a new order of entries is stored', async () => {
  await runWrite(reorderListEntries, { listId: 'food', entryIds: ['b', 'c', 'a'] });
  expect(await readListEntryIds(database, 'food')).toEqual(['b', 'c', 'a']);
});

test('all lists are read in list order without repeats', async () => {
  await runWrite(insertList, { id: 'other', name: 'Other', entryIds: ['z', 'a'] });
  await runWrite(reorderLists, ['other', 'food']);
  expect(await readListEntryIds(database)).toEqual(['z', 'a', 'c', 'b']);
});

test('a restored entry returns to its position', async () => {
  await runWrite(
    restoreListItems,
    await runWrite(removeListEntries, { listId: 'food', entryIds: ['a'] }),
  );
  expect(await readListEntryIds(database, 'food')).toEqual(['c', 'a', 'b']);
});

test('only lists with every entry count as containing them', async () => {
  await runWrite(insertList, { id: 'other', name: 'Other', entryIds: ['a'] });
  expect(await readListIdsContaining(database, ['a', 'b'])).toEqual(['food']);
});

test('deleting a list deletes its items', async () => {
  await runWrite(deleteList, 'food');
  expect(await database.query('SELECT * FROM list_items')).toEqual([]);
});

test('deleting a list keeps Leitner progress', async () => {
  const card = { entryId: 'a', box: 3, dueAt: 9, lastReviewedAt: 1, lapses: 2 };
  await runWrite(saveCard, card);
  await runWrite(deleteList, 'food');
  expect(await readCards(database)).toEqual([card]);
});

test.each([
  ['  Trip\n to\tXi’an ', 'Trip to Xi’an'],
  ['🍜'.repeat(40), '🍜'.repeat(40)],
  ['词'.repeat(41), undefined],
  [' \u200b\u3000', undefined],
])('the name %j is saved as %j', (name, expected) => {
  expect(listNameSchema.safeParse(name).data).toBe(expected);
});

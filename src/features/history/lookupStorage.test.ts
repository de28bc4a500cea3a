import { createMemoryDatabase } from '@/test/support/memoryDatabase';

import { groupLookupsByDay } from './groupLookups';
import { insertLookup, readLookups } from './lookupStorage';

test('only the last 500 lookups are kept, even when the clock runs backwards', async () => {
  const database = createMemoryDatabase();
  await database.transact(async (transaction) => {
    for (let index = 1; index <= 502; index++)
      await insertLookup(transaction, { id: `${index}`, entryId: '水:shui3', viewedAt: -index });
  });
  const ids = (await readLookups(database)).map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([500, '502', '3']);
});

test('lookups are grouped by local day, with each entry once a day', () => {
  const createLookup = (entryId, day, hour) => ({
    entryId,
    viewedAt: new Date(2027, 0, day, hour).getTime(),
  });
  const groups = groupLookupsByDay([
    createLookup('a', 8, 9),
    createLookup('b', 8, 1),
    createLookup('a', 8, 0),
    createLookup('a', 7, 23),
  ]);
  expect(groups.map(({ entryIds }) => entryIds)).toEqual([['a', 'b'], ['a']]);
});

import { openDevPack } from '@/test/support/testPacks';

import { findNewlyUnlockedIds, getReadyMadeEntryIds } from './readyMadeLists';

let fullPack;
let freeIds;
let fullIds;

beforeAll(async () => {
  fullPack = await openDevPack('full');
  freeIds = getReadyMadeEntryIds(await openDevPack('free'), 'hsk2:2');
  fullIds = getReadyMadeEntryIds(fullPack, 'hsk2:2');
});

const findOfferedIds = (listEntryIds) => findNewlyUnlockedIds(fullPack, fullIds, listEntryIds);

test('a list added in the free edition is offered the rest after the upgrade', () => {
  expect(new Set([...freeIds, ...findOfferedIds(freeIds)])).toEqual(new Set(fullIds));
});

test('an entry removed in the free edition is not offered again', () => {
  expect(findOfferedIds(freeIds.slice(1))).not.toContain(freeIds[0]);
});

test('entries removed in the full edition are not offered again', () => {
  expect(findOfferedIds(fullIds.slice(100))).toEqual([]);
});

test('adding one of the missing entries by hand leaves the rest on offer', () => {
  const [addedId, ...otherIds] = findOfferedIds(freeIds);
  expect(findOfferedIds([...freeIds, addedId])).toEqual(otherIds);
});

import { openDevPack } from '@/test/support/testPacks';

import { createReadyMadeGroups, findNewlyUnlockedIds } from './readyMadeLists';

const HSK_2 = 'hsk2:2';
let freePack;
let fullPack;

beforeAll(async () => {
  [freePack, fullPack] = await Promise.all([openDevPack('free'), openDevPack('full')]);
});

function listHsk2Ids(dictionary) {
  return createReadyMadeGroups(dictionary)
    .flatMap((group) => group.lists)
    .find((list) => list.readyMadeId === HSK_2).entryIds;
}

test('a list added in the free edition lacks the rest after the upgrade', () => {
  const freeIds = listHsk2Ids(freePack);
  const completedIds = [...freeIds, ...findNewlyUnlockedIds(fullPack, HSK_2, freeIds)];
  expect(completedIds.sort()).toEqual(listHsk2Ids(fullPack).sort());
});

test('an entry removed in the free edition is not offered again', () => {
  expect(findNewlyUnlockedIds(freePack, HSK_2, listHsk2Ids(freePack).slice(1))).toEqual([]);
});

test('entries removed in the full edition are not offered again', () => {
  expect(findNewlyUnlockedIds(fullPack, HSK_2, listHsk2Ids(fullPack).slice(100))).toEqual([]);
});

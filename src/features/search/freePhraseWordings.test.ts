import { getRows, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';

let free;

beforeAll(async () => {
  free = await openSearchSource('free');
});

describe.each([false, true])('with phrasesOnly %s', (phrasesOnly) => {
  test.each([
    ["I'm allergic to shrimp", '我对海鲜过敏'],
    ["I'm allergic to prawns", '我对海鲜过敏'],
    ['walnut allergy', '我对坚果过敏'],
    ['I feel sick', '我要看医生'],
    ["I don't feel well", '我要看医生'],
    ['no meat', '我吃素'],
    ["I don't eat meat", '我吃素'],
    ['I want to check in', '我订了房间'],
    ['can I have the bill', '你好，买单'],
    ['I want to check out', '我要退房'],
    ['do you accept debit cards', '可以刷卡吗？'],
    ['pull over here', '请在这里停车'],
  ])('the first unlocked row for "%s" is %s', (query, expected) => {
    const rows = getRows(searchEntries(free, query, 'auto', { phrasesOnly }));
    expect(rows.find(({ entry }) => !entry.isLocked)?.entry.hanzi).toBe(expected);
  });
});

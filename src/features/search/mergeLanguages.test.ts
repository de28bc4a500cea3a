import { getHeadwords, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

const findHeadwords = (query: string) => getHeadwords(searchEntries(source, query, 'auto'));

test.each([
  ['long', '长', '龙'],
  ['die', '死', '跌'],
  ['can', '能', '餐'],
  ['women', '女人', '我们'],
])('the first screen for "%s" has the English %s and the Pinyin %s', (query, english, pinyin) => {
  expect(findHeadwords(query).slice(0, 8)).toEqual(expect.arrayContaining([english, pinyin]));
});

test.each([
  ['long', '长'],
  ['hen', '很'],
])('the likelier word leads for "%s"', (query, expected) => {
  expect(findHeadwords(query)[0]).toBe(expected);
});

test('a tone mark rules out English', () => {
  expect(findHeadwords('lóng')).not.toContain('长');
});

test('a romanized surname is not an English match', () => {
  expect(findHeadwords('hao').slice(0, 2)).toEqual(['好', '号']);
});

test.each([
  ['shi', '东施效颦'],
  ['wei', '渭'],
  ['zi', '淄'],
])('"%s" does not list the romanized name in %s among its first rows', (query, rareHeadword) => {
  expect(findHeadwords(query).slice(0, 8)).not.toContain(rareHeadword);
});

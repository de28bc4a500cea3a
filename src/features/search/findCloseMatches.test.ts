import { getHeadwords, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

test.each([
  ['initials', 'dbq', '对不起'],
  ['initials with zh', 'zhg', '中国'],
  ['z for zh', 'zongguo', '中国'],
  ['in for ing', 'pinguo', '苹果'],
  ['a wrong tone', 'ping4guo3', '苹果'],
  ['swapped letters', 'pengyuo', '朋友'],
  ['a wrong letter', 'xuexiap', '学校'],
  ['a missing English letter', 'tomorow', '明天'],
  ['a typo in one of two English words', 'credti card', '信用卡'],
])('%s (%s) gives %s as a close match', (_description, query, expected) => {
  const outcome = searchEntries(source, query, 'auto');
  expect([outcome.kind, getHeadwords(outcome)[0]]).toEqual(['close', expected]);
});

test.each([
  ['dbq', 'en-zh'],
  ['tomorow', 'zh-en'],
] as const)('%s is not corrected in direction %s', (query, direction) => {
  expect(searchEntries(source, query, direction)).toEqual({ kind: 'noMatches' });
});

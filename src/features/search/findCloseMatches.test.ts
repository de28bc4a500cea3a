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
  ['a typo after an article', 'where is the toliet', '请问，洗手间在哪里？'],
  ['a missing letter after an article', 'where is the bathrom', '请问，洗手间在哪里？'],
  ['a typo in a gloss with an article', 'call the polcie', '报警'],
  ['a typo in a sentence that matches by keywords', 'take me to the airprot', '我要去机场'],
  ['an omitted space', 'thankyou', '谢谢'],
  ['two omitted spaces', 'howareyou', '你好吗？'],
  ['an omitted space after a contraction', 'imsorry', '对不起'],
  ['an omitted space between keywords', 'wantgiraffe', '长颈鹿'],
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

test('a typo is not split into an article and another word', () => {
  expect(getHeadwords(searchEntries(source, 'theif', 'auto'))).not.toContain('如果');
});

test('with phrasesOnly, a dictionary word that no phrase holds is not corrected', () => {
  const outcome = searchEntries(source, 'pear', 'en-zh', { phrasesOnly: true });
  expect(outcome).toEqual({ kind: 'noMatches' });
});

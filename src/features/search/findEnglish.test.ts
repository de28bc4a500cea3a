import { getHeadwords, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

const findHeadwords = (query: string) => getHeadwords(searchEntries(source, query, 'en-zh'));

test.each([
  ['punctuation', 'Water!', '水'],
  ['"to"', 'to eat', '吃'],
  ['a digit', '6', '六'],
  ['two digits', '20', '二十'],
  ['a plural', 'apples', '苹果'],
  ['an irregular plural', 'feet', '脚'],
  ['the singular of a plural gloss', 'chopstick', '筷子'],
  ['an irregular verb', 'bought', '买'],
  ['a superlative', 'biggest', '大'],
  ['a British spelling', 'colour', '颜色'],
  ['an inflected British spelling', 'neighbours', '邻居'],
  ['a half-typed British spelling', 'humou', '幽默'],
  ['a British word', 'aubergines', '茄子'],
  ['a clipped word', 'fridge', '冰箱'],
  ['a contraction', 'you’re welcome', '不客气'],
  ['a contraction written out', 'you are welcome', '不客气'],
  ['words in another order', 'card credit', '信用卡'],
  ['a half-typed last word', 'credit ca', '信用卡'],
  ['a compound written open', 'tooth brush', '牙刷'],
  ['the spaces of a Pinyin keyboard', 'wa\u2006te\u2006r', '水'],
])('English with %s (%s) puts %s first', (_description, query, expected) => {
  expect(findHeadwords(query)[0]).toBe(expected);
});

test.each([
  ['teacher', '老师', '师'],
  ['toilet', '厕所', '厕'],
  ['eat', '吃', '食'],
  ['eat', '吃', '餐'],
  ['language', '语言', '话'],
])('"%s" ranks %s above %s', (query, everydayWord, otherWord) => {
  const headwords = findHeadwords(query).filter((hanzi) =>
    [everydayWord, otherWord].includes(hanzi),
  );
  expect([...new Set(headwords)]).toEqual([everydayWord, otherWord]);
});

test('a phrase is found by some of its words', () => {
  expect(findHeadwords('toilet where')).toContain('请问，洗手间在哪里？');
});

test('entries that lack a word of the query are only close matches', () => {
  expect(searchEntries(source, 'banana passport', 'en-zh').kind).toBe('close');
});

test('"news" is not read as a form of "new"', () => {
  expect(findHeadwords('news')).not.toContain('新');
});

describe.each([
  ['无线网密码是多少？', ['wifi password', 'wi-fi password', 'wi fi password']],
  ['最晚几点退房？', ['what time is checkout', 'what time is check-out']],
  ['短袖', ['tshirt', 'T-shirt', 't shirt']],
  ['高铁', ['highspeed train', 'high-speed train']],
])('each spelling of a compound finds %s', (expected, queries) => {
  test.each(queries)('%s', (query) => {
    const outcome = searchEntries(source, query, 'auto');
    expect([outcome.kind, getHeadwords(outcome)[0]]).toEqual(['matches', expected]);
  });
});

import { getHeadwords, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

test.each([
  ['a sentence', '他们喜欢学习中文。', '他们 喜欢 学习 中文'],
  ['a traditional sentence', '他們喜歡學習', '他们 喜欢 学习'],
  ['overlapping words', '研究生命', '研究 生命'],
  ['a sentence with a foreign word', '他的iPhone坏了', '他 的 坏 了'],
  ['a sentence with a repeated word', '他问他', '他 问'],
  ['a run of Pinyin', 'tamenxihuanxuexi', '他们 喜欢 学习'],
  ['spaced Pinyin with tones', 'ta1 mai4 shu1', '他 卖 书'],
  ['Pinyin with a half-typed syllable', 'ta men xi huan x', '他们 喜欢'],
])('splits %s', (_description, query, expected) => {
  const outcome = searchEntries(source, query, 'auto');
  expect([outcome.kind, getHeadwords(outcome).join(' ')]).toEqual(['split', expected]);
});

import { openSearchSource } from '@/test/support/searchSource';

import { findEntriesByHeadword, isReadingOfEntry } from './findHeadword';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

test.each([
  ['学习', ['学习:xue2xi2']],
  ['學習', ['学习:xue2xi2']],
  ['乾淨', ['干净:gan1jing4']],
  [' 你好！', ['你好:ni3hao3']],
  ['长', ['长:chang2', '长:zhang3']],
  ['对不', []],
  ['nihao', []],
  ['', []],
])('the entries with the headword "%s" are %j', (text, expected) => {
  expect(findEntriesByHeadword(source, text).map((entry) => entry.id)).toEqual(expected);
});

test.each([
  ['你好:ni3hao3', 'ni3 hao3', true],
  ['你好:ni3hao3', 'Nǐhǎo', true],
  ['你好:ni3hao3', 'nihao', true],
  ['你好:ni3hao3', 'ni2hao3', true],
  ['你好:ni3hao3', 'ni4hao3', false],
  ['你好:ni3hao3', 'ni', false],
  ['你好:ni3hao3', '你好', false],
  ['你好:ni3hao3', '', false],
  ['长:chang2', 'zhang3', false],
])('%s has the reading "%s": %s', (entryId, pinyin, expected) => {
  expect(isReadingOfEntry(source, source.entries.findById(entryId), pinyin)).toBe(expected);
});

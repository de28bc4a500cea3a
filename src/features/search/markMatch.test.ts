import { getRows, openSearchSource } from '@/test/support/searchSource';

import { markMatch } from './markMatch';
import { searchEntries } from './searchEntries';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

function markRow(query: string, hanzi: string, searchSource = source) {
  const row = getRows(searchEntries(searchSource, query, 'auto')).find(
    ({ entry }) => entry.hanzi === hanzi,
  );
  return { entry: row.entry, marks: markMatch(searchSource.index, row) };
}

test.each([
  ['租车', '出租车', { hanzi: { start: 1, end: 3 } }],
  ['乾淨', '干净', { hanzi: { start: 0, end: 2 } }],
  ['洗手间', '请问，洗手间在哪里？', { hanzi: { start: 3, end: 6 } }],
  ['tush', '图书馆', { syllables: { start: 0, end: 2 } }],
  ['maoqiu', '羽毛球', { syllables: { start: 1, end: 3 } }],
  ['luyou', '旅游', { syllables: { start: 0, end: 2 } }],
  ['zongguo', '中国', { syllables: { start: 0, end: 2 } }],
  ['peng友', '朋友', { hanzi: { start: 0, end: 2 }, syllables: { start: 0, end: 2 } }],
])('marks %s in %s', (query, hanzi, expected) => {
  expect(markRow(query, hanzi).marks).toEqual(expected);
});

test.each([
  ['bought', '买', ['buy']],
  ['colours', '颜色', ['color']],
  ['passp', '护照', ['passp']],
  ['card credit', '信用卡', ['credit', 'card']],
  ['icecream', '冰淇淋', ['ice', 'cream']],
])('marks "%s" in a sense of %s', (query, hanzi, expected) => {
  const { entry, marks } = markRow(query, hanzi);
  const sense = entry.senses[marks.sense.index];
  expect(marks.sense.ranges.map(({ start, end }) => sense.slice(start, end))).toEqual(expected);
});

test('selects a later sense when the first does not match', () => {
  expect(markRow('document', '书').marks.sense.index).toBeGreaterThan(0);
});

test('a locked row has no sense to mark', async () => {
  expect(markRow('badminton', '羽毛球', await openSearchSource('free')).marks).toEqual({});
});

import { getHeadwords, getRows, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

describe.each([false, true])('with phrasesOnly %s', (phrasesOnly) => {
  test.each([
    ['take me to the airport', '我要去机场'],
    ['I need a taxi', '请帮我叫一辆出租车'],
    ['could we get the bill', '你好，买单'],
    ['I want water', '请给我一杯水'],
    ["I'm sick", '我感觉不大舒服'],
    ['take me to the airpo', '我要去机场'],
  ])('"%s" has %s among its first three close matches', (query, expected) => {
    const outcome = searchEntries(source, query, 'auto', { phrasesOnly });
    expect(outcome.kind).toBe('close');
    expect(getHeadwords(outcome).slice(0, 3)).toContain(expected);
  });
});

test('the phrase that shares the most keywords is first', () => {
  const headwords = getHeadwords(searchEntries(source, 'we need some cold beer', 'auto'));
  expect(headwords[0]).toBe('我要一瓶冰啤酒');
});

test("a keyword's translation follows the three leading phrases", () => {
  expect(getHeadwords(searchEntries(source, 'I want water', 'auto'))[3]).toBe('水');
});

test('a keyword that no phrase holds gives its translation first', () => {
  expect(getHeadwords(searchEntries(source, 'I want a giraffe', 'auto'))[0]).toBe('长颈鹿');
});

test('phrasesOnly omits the translations', () => {
  const rows = getRows(searchEntries(source, 'I want water', 'auto', { phrasesOnly: true }));
  expect(new Set(rows.map(({ entry }) => entry.isPhrase))).toEqual(new Set([true]));
});

test.each([
  ['only stop words are known', 'is my qxzjkvw', 'auto'],
  ['most words are unknown', 'qxzjkvw vwkjzxq water', 'auto'],
  ['the direction excludes English', 'I need a taxi', 'zh-en'],
] as const)('there are no matches when %s', (_description, query, direction) => {
  expect(searchEntries(source, query, direction)).toEqual({ kind: 'noMatches' });
});

test('a hyphenated compound is one keyword', () => {
  const searchHeadwords = (query) => getHeadwords(searchEntries(source, query, 'auto'));
  expect(searchHeadwords('we need your e-mail')).toEqual(searchHeadwords('we need your email'));
});

test("a verb's particle ranks its phrases above those with another particle", () => {
  const headwords = getHeadwords(searchEntries(source, 'we need to check in', 'auto'));
  expect(headwords.slice(0, 3)).not.toContain('我要退房');
});

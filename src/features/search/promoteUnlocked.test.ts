import { getHeadwords, getRows, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';

let free;

beforeAll(async () => {
  free = await openSearchSource('free');
});

test.each([
  ['the bill', '你好，买单'],
  ['vegetarian', '我吃素'],
  ['bathroom', '厕所'],
  ['pharmacy', '附近有药店吗？'],
])('"%s" has the unlocked %s in its first three rows', (query, expected) => {
  expect(getHeadwords(searchEntries(free, query, 'auto')).slice(0, 3)).toContain(expected);
});

test('the best match stays first when it is locked', () => {
  const [row] = getRows(searchEntries(free, 'pharmacy', 'auto'));
  expect(row.entry).toMatchObject({ hanzi: '药店', isLocked: true });
});

test('unlocked phrases and everyday senses are in the first five rows', () => {
  expect(getHeadwords(searchEntries(free, 'help', 'auto')).slice(0, 5)).toEqual(
    expect.arrayContaining(['帮助', '救命', '你可以帮我吗？']),
  );
});

test('an unlocked minor sense stays below locked everyday senses', () => {
  const headwords = getHeadwords(searchEntries(free, 'time', 'auto'));
  expect(headwords.indexOf('今天')).toBeGreaterThan(headwords.indexOf('次'));
});

test('an unlocked phrase leads those that hold the same keywords', () => {
  expect(getHeadwords(searchEntries(free, 'I need a taxi', 'auto'))[0]).toBe('请帮我叫一辆出租车');
});

describe('with phrasesOnly', () => {
  const searchPhrases = (query) =>
    getRows(searchEntries(free, query, 'auto', { phrasesOnly: true }));

  test.each(['the bill', 'vegetarian', 'I need a taxi'])(
    '"%s" lists every unlocked row before the locked rows',
    (query) => {
      const lockFlags = searchPhrases(query).map(({ entry }) => entry.isLocked);
      expect(lockFlags[0]).toBe(false);
      expect(lockFlags.indexOf(true)).toBe(lockFlags.lastIndexOf(false) + 1);
    },
  );

  test('unlocked matches ranked past the row limit are listed', () => {
    const entries = Array.from({ length: free.entries.rowCount }, (_, rowIndex) =>
      free.entries.getByRow(rowIndex),
    );
    const expected = entries.filter(
      (entry) => entry.isPhrase && !entry.isLocked && /\bplease\b/i.test(entry.senses[0]),
    );
    expect(expected).not.toHaveLength(0);
    expect(searchPhrases('please').map(({ entry }) => entry)).toEqual(
      expect.arrayContaining(expected),
    );
  });
});

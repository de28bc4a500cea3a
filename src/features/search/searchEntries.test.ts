import fc from 'fast-check';

import { formatReading, toPlainPinyin } from '@/src/pinyin/spelling';
import { getHeadwords, getRows, openSearchSource } from '@/test/support/searchSource';

import { markMatch } from './markMatch';
import { searchEntries } from './searchEntries';
import { MAX_ROW_COUNT, SEARCH_DIRECTIONS } from './searchOutcome';

let free;
let full;

beforeAll(async () => {
  [free, full] = await Promise.all([openSearchSource('free'), openSearchSource('full')]);
});

test.each([
  ['no text', '', 'empty'],
  ['invisible text', ' \u200b\u3000', 'empty'],
  ['only punctuation', '?!', 'noMatches'],
  ['random letters', 'qxzjkvw', 'noMatches'],
  ['200 characters', '好'.repeat(200), 'split'],
  ['201 characters', '好'.repeat(201), 'tooLong'],
])('a query of %s has the expected outcome', (_description, query, expected) => {
  expect(searchEntries(full, query, 'auto').kind).toBe(expected);
});

test.each([
  ['zh-en', '龙', '长'],
  ['en-zh', '长', '笼'],
] as const)('direction %s reads "long" as %s and not as %s', (direction, expected, excluded) => {
  const headwords = getHeadwords(searchEntries(full, 'long', direction));
  expect(headwords[0]).toBe(expected);
  expect(headwords).not.toContain(excluded);
});

test.each([
  ['pineapple', '菠萝'],
  ['lobster', '龙虾'],
  ['yoga', '瑜伽'],
  ['penguin', '企鹅'],
  ['giraffe', '长颈鹿'],
  ['hang2zhang3', '行长'],
])('%s finds the everyday word %s', (query, expected) => {
  expect(getHeadwords(searchEntries(full, query, 'auto'))[0]).toBe(expected);
});

test('the phrase filter applies before the row limit', () => {
  const rows = getRows(searchEntries(full, 'wo', 'auto', { phrasesOnly: true }));
  expect(rows.filter(({ entry }) => entry.isPhrase)).toHaveLength(MAX_ROW_COUNT);
});

describe('in the free edition', () => {
  test.each(['羽毛球', 'yumaoqiu', 'badminton'])('%s finds a locked row', (query) => {
    const [row] = getRows(searchEntries(free, query, 'auto'));
    expect(row.entry).toMatchObject({ hanzi: '羽毛球', isLocked: true });
  });

  test('"ni hao" finds the unlocked greeting', () => {
    const [row] = getRows(searchEntries(free, 'ni hao', 'auto'));
    expect(row.entry).toMatchObject({ hanzi: '你好', isLocked: false });
  });
});

describe('every entry', () => {
  function listMisses(createQuery) {
    return Array.from({ length: full.entries.rowCount }).flatMap((_, rowIndex) => {
      const entry = full.entries.getByRow(rowIndex);
      const rows = getRows(searchEntries(full, createQuery(entry), 'zh-en'));
      return rows.some((row) => row.entry.id === entry.id) ? [] : [{ entry, rows }];
    });
  }

  function isDisplacedByHomophones({ entry, rows }) {
    const homophones = rows.filter(
      (row) => toPlainPinyin(row.entry.reading) === toPlainPinyin(entry.reading),
    );
    return homophones.length === MAX_ROW_COUNT;
  }

  test('is found by its characters', () => {
    expect(listMisses((entry) => entry.hanzi).map(({ entry }) => entry.id)).toEqual([]);
  });

  test.each(['marks', 'digits'] as const)(
    'is found by its Pinyin with %s, unless 50 homophones fill the list',
    (toneStyle) => {
      const misses = listMisses((entry) => formatReading(entry.reading, toneStyle));
      expect(
        misses.filter((miss) => !isDisplacedByHomophones(miss)).map(({ entry }) => entry.id),
      ).toEqual([]);
    },
  );
});

describe('any query', () => {
  const fragment = fc.constantFrom(
    ...[
      'ni',
      'hǎo',
      'xi',
      'an',
      'r',
      'lv',
      'u:',
      'to',
      'eat',
      'constructor',
      '好',
      '學',
      '儿',
      '𠮷',
    ],
    ..." '-3059([\\*$|\t\u0301\u0308\u200b\ud800",
  );
  const query = fc.oneof(
    fc.string({ unit: fragment, maxLength: 6 }),
    fc.string({ unit: 'binary' }),
  );

  function assertRows(checkRows) {
    fc.assert(
      fc.property(query, fc.constantFrom(...SEARCH_DIRECTIONS), (text, direction) => {
        checkRows(getRows(searchEntries(full, text, direction)));
      }),
      { numRuns: 1000 },
    );
  }

  test('gives at most 50 rows, all distinct', () => {
    assertRows((rows) => {
      expect(rows.length).toBeLessThanOrEqual(MAX_ROW_COUNT);
      expect(new Set(rows.map(({ entry }) => entry.id)).size).toBe(rows.length);
    });
  });

  test('gives sense marks that are ordered and inside their sense', () => {
    assertRows((rows) => {
      for (const row of rows.slice(0, 5)) {
        const { sense } = markMatch(full.index, row);
        if (!sense) continue;
        const bounds = [
          0,
          ...sense.ranges.flatMap(({ start, end }) => [start, end]),
          row.entry.senses[sense.index].length,
        ];
        expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
      }
    });
  });
});

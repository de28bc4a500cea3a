import { createEntryId } from '@/src/features/dictionary/entry';
import {
  compareEntryIds,
  encodeEntryTable,
  EntryTable,
} from '@/src/features/dictionary/entryTable';
import { DamagedPackError } from '@/src/features/dictionary/packFormat';
import { isReadingOfEntry } from '@/src/features/search/findHeadword';
import { searchEntries } from '@/src/features/search/searchEntries';
import { decodeSearchIndex } from '@/src/features/search/searchIndex';
import { getHeadwords } from '@/test/support/searchSource';

import { buildSearchIndex } from './buildSearchIndex';

const RANGE = { file: 'details.pack', offset: 0, length: 0 };

function createEntry(hanzi, reading, senses, { frequency = 5, tier = 'full', ...details } = {}) {
  const id = createEntryId(hanzi, reading);
  const fields = { id, hanzi, reading, senses, frequency, tier, pos: 'noun', isPhrase: false };
  return { ...fields, traditionalForms: [], details: { examples: [], ...details } };
}

function createSource(compiledEntries, edition = 'full') {
  const sortedEntries = [...compiledEntries].sort(compareEntryIds);
  const { keys, postings } = buildSearchIndex(sortedEntries);
  const rows = sortedEntries.map((entry) => {
    const isLocked = edition === 'free' && entry.tier === 'full';
    return { ...entry, isLocked, clip: RANGE, details: RANGE };
  });
  return {
    index: decodeSearchIndex(keys, postings),
    entries: new EntryTable(encodeEntryTable(rows)),
  };
}

function findHeadwords(entries, query, edition = 'full') {
  return getHeadwords(searchEntries(createSource(entries, edition), query, 'auto'));
}

describe('English grades', () => {
  test('a bound character ranks below a word that stands alone', () => {
    const entries = [
      createEntry('师', 'shi1', ['teacher'], { frequency: 6, isBoundForm: true }),
      createEntry('老师', 'lao3shi1', ['teacher']),
    ];
    expect(findHeadwords(entries, 'teacher')).toEqual(['老师', '师']);
  });

  test('a minor sense of a commoner word ranks below a first sense', () => {
    const entries = [
      createEntry('先生', 'xian1sheng5', ['mister', 'teacher'], { frequency: 5.5 }),
      createEntry('老师', 'lao3shi1', ['teacher']),
    ];
    expect(findHeadwords(entries, 'teacher')).toEqual(['老师', '先生']);
  });

  test('a literary sense ranks below an everyday one', () => {
    const entries = [
      createEntry('明日', 'ming2ri4', ['(literary) tomorrow'], { frequency: 6 }),
      createEntry('明天', 'ming2tian1', ['tomorrow']),
    ];
    expect(findHeadwords(entries, 'tomorrow')).toEqual(['明天', '明日']);
  });

  test('the synonym that the examples use ranks first', () => {
    const examples = [
      { hanzi: '太阳很大。', reading: 'tai4yang2 hen3 da4.', english: 'The sun is big.' },
      ...Array.from('他她它塔塌踏榻獭', (hanzi) => ({
        hanzi,
        reading: 'ta1',
        english: 'Unrelated.',
      })),
    ];
    const entries = [
      createEntry('日', 'ri4', ['sun'], { frequency: 6 }),
      createEntry('太阳', 'tai4yang2', ['sun'], { examples }),
    ];
    expect(findHeadwords(entries, 'sun')).toEqual(['太阳', '日']);
  });

  test('"to" ranks a verb above a commoner noun', () => {
    const entries = [
      createEntry('书', 'shu1', ['book'], { frequency: 7 }),
      createEntry('预订', 'yu4ding4', ['to book']),
    ];
    expect(findHeadwords(entries, 'to book')).toEqual(['预订', '书']);
  });

  test('a closed compound is found by its head', () => {
    expect(findHeadwords([createEntry('手表', 'shou3biao3', ['wristwatch'])], 'watches')).toEqual([
      '手表',
    ]);
  });
});

test('dictionary tones outrank the spoken tones of a commoner word', () => {
  const entries = [
    createEntry('起码', 'qi3ma3', ['at least'], { frequency: 6 }),
    createEntry('骑马', 'qi2ma3', ['to ride']),
  ];
  expect(findHeadwords(entries, 'qi2ma3')).toEqual(['骑马', '起码']);
});

test('Pinyin is not the reading of an entry when another reading fits it better', () => {
  const source = createSource([
    createEntry('东西', 'dong1xi5', ['thing']),
    createEntry('东西', 'dong1xi1', ['east and west']),
  ]);
  expect(isReadingOfEntry(source, source.entries.findById('东西:dong1xi5'), 'dōngxī')).toBe(false);
});

describe('unlocked entries', () => {
  const entries = [
    createEntry('时', 'shi2', ['time'], { frequency: 6 }),
    createEntry('十', 'shi2', ['ten'], { tier: 'free' }),
    createEntry('时间', 'shi2jian1', ['time'], { frequency: 7, tier: 'free' }),
  ];

  test('lead their own rank, and no better one, in the free edition', () => {
    expect(findHeadwords(entries, 'shi', 'free')).toEqual(['十', '时', '时间']);
  });

  test('have no priority in the full edition', () => {
    expect(findHeadwords(entries, 'shi')).toEqual(['时', '十', '时间']);
  });
});

describe('the index files', () => {
  const { keys, postings } = buildSearchIndex([
    createEntry('刷牙', 'shua1ya2', ['to brush the teeth']),
  ]);

  test('hold no readable sense', () => {
    expect(keys).not.toContain('brush the teeth');
  });

  test('are rejected when the keys are truncated', () => {
    expect(() => decodeSearchIndex(keys.slice(0, 20), postings)).toThrow(DamagedPackError);
  });

  test('are rejected when the postings are truncated', () => {
    expect(() => decodeSearchIndex(keys, postings.slice(0, -3))).toThrow(DamagedPackError);
  });
});

test('a verb form ranks the verb above a commoner noun', () => {
  const entries = [
    createEntry('公园', 'gong1yuan2', ['park'], { frequency: 6 }),
    createEntry('停车', 'ting2che1', ['to park']),
  ];
  expect(findHeadwords(entries, 'parking')).toEqual(['停车', '公园']);
});

import { searchEntries } from '@/src/features/search/searchEntries';
import { MAX_ROW_COUNT } from '@/src/features/search/searchOutcome';
import { getHeadwords, openSearchSource } from '@/test/support/searchSource';

import { filterList, indexListEntries } from './filterList';

const LIST_IDS = [
  '水果:shui3guo3',
  '睡觉:shui4jiao4',
  '水:shui3',
  '绿:lü4',
  '长:chang2',
  '图书馆:tu2shu1guan3',
  '网吧:wang3ba1',
];

let source;
let dictionaryIds;

beforeAll(async () => {
  source = await openSearchSource('full');
  dictionaryIds = [...source.entries.getUnlockedIds()];
});

function filterHeadwords(query, entryIds = LIST_IDS, searchSource = source) {
  const rows = filterList(searchSource.index, indexListEntries(searchSource, entryIds), query);
  return rows.map(({ entry }) => entry.hanzi);
}

test('every entry of the pack matches its own reading', () => {
  const unmatchedEntries = indexListEntries(source, dictionaryIds).filter(
    (indexedEntry) =>
      filterList(source.index, [indexedEntry], indexedEntry.entry.reading).length === 0,
  );
  expect(unmatchedEntries).toEqual([]);
});

test.each([
  ['a character inside a word', '书', ['图书馆']],
  ['traditional characters', '圖書', ['图书馆']],
  ['toneless Pinyin, in list order', 'shui', ['水果', '睡觉', '水']],
  ['a tone mark', 'shuǐ', ['水果', '水']],
  ['a tone digit', 'shui4', ['睡觉']],
  ['spaced and capitalized Pinyin', ' Shu Guan ', ['图书馆']],
  ['v for ü', 'lv', ['绿']],
  ['an English word', 'sleep', ['睡觉']],
  ['an English prefix', 'libr', ['图书馆']],
  ['an inflected English word', 'libraries', ['图书馆']],
  ['an accented English word', 'café', ['网吧']],
])('matches %s', (_name, query, expected) => {
  expect(filterHeadwords(query)).toEqual(expected);
});

test.each([
  ['a word outside the list', '茶'],
  ['toned Pinyin that spells an English word', 'lóng'],
  ['English words of different entries', 'green library'],
  ['punctuation', '(.*'],
  ['an overlong query', 'shui'.repeat(5000)],
])('matches nothing for %s', (_name, query) => {
  expect(filterHeadwords(query)).toEqual([]);
});

test('returns every entry that has a character', () => {
  const entryIds = dictionaryIds.filter((entryId) => entryId.includes('子'));
  expect(filterHeadwords('子', entryIds)).toHaveLength(entryIds.length);
});

test.each(['子', 'shi', 'person'])('the matches of %s exceed the row limit of Search', (query) => {
  expect(filterHeadwords(query, dictionaryIds).length).toBeGreaterThan(MAX_ROW_COUNT);
});

test.each(['ni2hao3', "xi'an", 'to eat', 'e-mail', 'colour', 'how much'])(
  'includes the Search results of %s',
  (query) => {
    const expected = getHeadwords(searchEntries(source, query, 'auto'));
    expect(filterHeadwords(query, dictionaryIds)).toEqual(expect.arrayContaining(expected));
  },
);

test('matches a locked entry by its English', async () => {
  expect(filterHeadwords('library', LIST_IDS, await openSearchSource('free'))).toEqual(['图书馆']);
});

test('matches an entry that the pack lacks by its Pinyin', () => {
  expect(filterHeadwords('shuimao', ['水猫:shui3mao1'])).toEqual(['水猫']);
});

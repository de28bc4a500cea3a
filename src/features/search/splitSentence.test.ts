import { getHeadwords, getRows, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';
import { MAX_ROW_COUNT } from './searchOutcome';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

test.each([
  ['a sentence', '他们喜欢学习中文。', '他们 喜欢 学习 中文'],
  ['a traditional sentence', '他們喜歡學習', '他们 喜欢 学习'],
  ['overlapping words', '研究生命', '研究 生命'],
  ['a sentence with a foreign word', '他的iPhone很贵', '他 的 很 贵'],
  ['a sentence with a repeated word', '他问他', '他 问'],
  ['a run of Pinyin', 'tamenxihuanxuexi', '他们 喜欢 学习'],
  ['spaced Pinyin with tones', 'ta1 mai4 shu1', '他 卖 书'],
  ['Pinyin with a half-typed syllable', 'ta men xi huan x', '他们 喜欢'],
])('splits %s', (_description, query, expected) => {
  const outcome = searchEntries(source, query, 'auto');
  expect([outcome.kind, getHeadwords(outcome).join(' ')]).toEqual(['split', expected]);
});

function listReadings(query, hanzi) {
  return getRows(searchEntries(source, query, 'auto'))
    .filter(({ entry }) => entry.hanzi === hanzi)
    .map(({ entry }) => entry.reading);
}

test.each([
  ['我还没还钱', '还', ['hai2', 'huan2']],
  ['我得走了', '得', ['de5', 'dei3', 'de2']],
  ['這條路很長', '长', ['chang2', 'zhang3']],
])('%s lists each common reading of %s', (query, hanzi, expected) => {
  expect(listReadings(query, hanzi)).toEqual(expected);
});

test('rare readings are omitted', () => {
  expect(listReadings('他和我的书', '和')).toEqual(['he2']);
});

test('Pinyin lists only the typed reading', () => {
  expect(listReadings('ta hai2 mai4 shu1', '还')).toEqual(['hai2']);
});

test('other readings do not displace a word at the row limit', () => {
  const characters = Array.from(
    '还得长行重猫狗牛羊马鸡鸭鱼虫鸟山水火木金土日月星云风雨雪花草树叶米面茶酒肉蛋奶糖盐油书笔纸桌椅门窗床',
  );
  expect(characters).toHaveLength(MAX_ROW_COUNT);
  expect(getHeadwords(searchEntries(source, characters.join('，'), 'auto'))).toEqual(characters);
});

test.each(['karaoke', 'manatee'])('the absent English word %s is not split', (query) => {
  expect(searchEntries(source, query, 'auto').kind).toBe('noMatches');
});

test.each([
  ['direction zh-en', 'karaoke', 'zh-en'],
  ['spaces', 'ka rao ke', 'auto'],
  ['tones', 'ka3rao4ke3', 'auto'],
] as const)('improbable Pinyin with %s is split', (_description, query, direction) => {
  expect(searchEntries(source, query, direction).kind).toBe('split');
});

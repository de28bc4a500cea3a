import { getHeadwords, openSearchSource } from '@/test/support/searchSource';

import { searchEntries } from './searchEntries';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

const findHeadwords = (query: string) => getHeadwords(searchEntries(source, query, 'auto'));

test.each([
  ['no tones', 'nihao', '你好'],
  ['marks', 'xuéxí', '学习'],
  ['digits', 'mai3', '买'],
  ['marks and digits', 'gōngyuan2', '公园'],
  ['a mark and a digit on one syllable', 'hǎo3', '好'],
  ['a tone on one syllable', 'tushu1guan', '图书馆'],
  ['0 for the neutral tone', 'yan3jing0', '眼睛'],
  ['the full tone of an unstressed syllable', 'peng2you3', '朋友'],
  ['a stray space', 'pen gyou', '朋友'],
  ['the space of the iOS Pinyin keyboard', 'ni\u2006hao', '你好'],
  ['full-width text', 'ｎｉ３ｈａｏ３', '你好'],
  ['decomposed accents', 'lu\u0308\u0300', '绿'],
  ['ü', 'nü3', '女'],
  ['v for ü', 'nv3', '女'],
  ['u: for ü', 'nu:3', '女'],
  ['u for ü', 'luyou', '旅游'],
  ['u for ü', 'lueduo', '掠夺'],
  ['u for ü and tones', 'lu3you2', '旅游'],
  ['an apostrophe', "xi'an", '西安'],
  ['a curly apostrophe', 'nv’er', '女儿'],
  ['a space as the break', 'xi an', '西安'],
  ['two marks and no break', 'xīān', '西安'],
  ['erhua', 'yidianr', '一点儿'],
  ['the digit after erhua', 'nar3', '哪儿'],
  ['the digit before erhua', 'na3r', '哪儿'],
  ['er for erhua', 'yihuier', '一会儿'],
  ['erhua on a word listed without it', 'menkour', '门口'],
  ['the dictionary tone of 一', 'yi1ding4', '一定'],
  ['the spoken tone of 一', 'yi2ding4', '一定'],
  ['the spoken tone of 不', 'bu2ke4qi', '不客气'],
  ['a raised third tone', 'ni2hao3', '你好'],
  ['a Taiwan reading', 'lese', '垃圾'],
  ['a half-typed last syllable', 'duibuq', '对不起'],
  ['inner syllables', 'maoqiu', '羽毛球'],
  ['simplified characters', '学生', '学生'],
  ['inner characters', '毛球', '羽毛球'],
  ['traditional characters', '學生', '学生'],
  ['traditional characters', '學習', '学习'],
  ['a character that both scripts use', '乾淨', '干净'],
  ['both scripts', '打電话', '打电话'],
  ['Pinyin before a character', 'peng友', '朋友'],
  ['Pinyin after a traditional character', '學xí', '学习'],
])('a query with %s (%s) puts %s first', (_description, query, expected) => {
  expect(findHeadwords(query)[0]).toBe(expected);
});

test('Pinyin without breaks is read in every way', () => {
  expect(findHeadwords('xian')).toEqual(expect.arrayContaining(['先', '西安']));
});

test.each([
  ['hao3', '好', '号'],
  ['hǎo', '好', '号'],
  ['ba4', '爸', '吧'],
  ['lv4', '绿', '路'],
  ["xi'an", '西安', '先'],
])('%s lists %s and not %s', (query, expected, excluded) => {
  expect(findHeadwords(query)).toContain(expected);
  expect(findHeadwords(query)).not.toContain(excluded);
});

test('exact matches precede prefixes, and prefixes precede substrings', () => {
  const extents = findHeadwords('茶').map((hanzi) => {
    if (hanzi === '茶') return 'exact';
    return hanzi.startsWith('茶') ? 'prefix' : 'substring';
  });
  expect(extents.filter((extent, index) => extent !== extents[index - 1])).toEqual([
    'exact',
    'prefix',
    'substring',
  ]);
});

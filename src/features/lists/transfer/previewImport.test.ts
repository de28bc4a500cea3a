import fc from 'fast-check';

import { openSearchSource } from '@/test/support/searchSource';

import { exportList } from './exportList';
import { previewImport } from './previewImport';

const EXPECTED_IDS = ['你好:ni3hao3', '学习:xue2xi2', '长:zhang3'];
let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

async function importIds(text) {
  const { lists } = await previewImport(source, text);
  return lists.flatMap(({ entries }) => entries.map(({ id }) => id));
}

test.each([
  [
    'Pleco text',
    '//Class\n你好[你好]\tni3 hao3\thello\n学习[學習]\txue2//xi2\tto study\n长[長]\tzhang3\tto grow',
  ],
  [
    'Pleco text with an unclosed quote',
    '你好\tni3hao3\t"hi\n学习\txue2xi2\tstudy, learn\n长\tzhang3\tgrow',
  ],
  [
    'Anki text',
    '#separator:tab\n#html:true\n#deck column:1\n中文\t<b>你好</b>[sound:a.mp3]\tnǐ hǎo\n中文\t学习\txuéxí\n中文\t长\t<div>zhǎng</div><div>to grow</div>',
  ],
  [
    'a CSV with a header',
    'Hanzi,Pinyin,English\n你好,nǐhǎo,"hello, hi"\n学习,xuéxí,to study; to learn\n长,zhǎng,to grow',
  ],
  [
    'a CSV with a Chinese title and header',
    '生词\n汉字,拼音,英文\n你好,nǐhǎo,hello\n学习,xuéxí,study\n长,zhǎng,grow',
  ],
  [
    'semicolons with English first',
    'hello, hi;你好;ni3hao3\nstudy, learn;学习;xue2xi2\ngrow;长;zhang3',
  ],
  ['a BOM, CRLF and blank rows', '\ufeff你好,ni3hao3\r\n\r\n,\r\n学习,xue2xi2\r\n长,zhang3\r\n'],
  ['traditional characters', '你好\n學習\n長\tzhǎng'],
  ['a numbered list', '1. 你好 nǐ hǎo hello\n2. 学习\n3. 长 (zhǎng) - to grow'],
  ['Pleco text with quotes on two rows', '你好\tni3hao3\t"hi\n学习\txue2xi2\tstudy"\n长\tzhang3'],
  ['a Chinese lesson column', '第一课,你好,nǐhǎo\n第一课,学习,xuéxí\n动词,长,zhǎng'],
  ['a header in two languages', '汉字,Pinyin,Translation\n你好,,hi\n学习,,study\n长,zhǎng,grow'],
  ['a Chinese title above single words', 'HSK 1 生词\n你好\n学习\n长 zhǎng'],
  ['text before the characters', 'hello 你好\n{{c1::学习}}\nzhǎng 长'],
  ['words on one line', '你好、学习\n长 zhang3'],
])('%s is imported', async (_format, text) => {
  expect(await importIds(text)).toEqual(EXPECTED_IDS);
});

test('a word without Pinyin gets its commonest reading', async () => {
  expect(await importIds('说\n好')).toEqual(['说:shuo1', '好:hao3']);
});

test.each(['有（一）点儿', '有(一)点儿\tyǒu(yì)diǎnr'])(
  '%s keeps its bracketed character',
  async (row) => {
    expect(await importIds(row)).toEqual([expect.stringMatching(/^有一点儿:/)]);
  },
);

test.each(['T恤', 'u盘', 'AA制', '维生素C', '卡拉OK厅'])(
  '%s is skipped and not saved without its letters',
  async (text) => {
    expect(await previewImport(source, text)).toEqual({
      lists: [],
      skippedRows: [{ rowNumber: 1, text, reason: 'unknownWord' }],
    });
  },
);

test.each(['北京Běijīng', 'Beijing北京', '北京 N', '北京HSK1'])(
  '%s is read as 北京',
  async (row) => {
    expect(await importIds(row)).toEqual([expect.stringMatching(/^北京:/)]);
  },
);

test('the English word I is not part of the headword before it', async () => {
  expect(await importIds('我I; me')).toEqual(['我:wo3']);
});

test('a pattern with ellipses gives its words', async () => {
  expect(await importIds('因为……所以……')).toEqual(await importIds('因为\n所以'));
});

test('a tag that ends in a digit is not taken for Pinyin', async () => {
  expect(await importIds('水,water,HSK1,A1')).toEqual(['水:shui3']);
});

test('a word that is also a column label is imported', async () => {
  expect(await importIds('意思,yìsi,meaning')).toEqual(['意思:yi4si5']);
});

test('each Pleco category becomes a list', async () => {
  const { lists } = await previewImport(source, '水\n//Food, drink\n茶\n// HSK/1\n茶');
  expect(lists.map(({ name }) => name)).toEqual(['Imported words', 'Food, drink', 'HSK/1']);
});

test('each skipped row has its number and reason', async () => {
  const { skippedRows } = await previewImport(source, '水\n\n龘龘\n水\tshui1\n水\nnoodles');
  expect(skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason])).toEqual([
    [3, 'unknownWord'],
    [4, 'unknownReading'],
    [5, 'duplicate'],
    [6, 'noHeadword'],
  ]);
});

test('the free edition keeps locked words', async () => {
  const { lists } = await previewImport(await openSearchSource('free'), '水\n图书馆');
  expect(lists[0].entries.map(({ isLocked }) => isLocked)).toEqual([false, true]);
});

test.each([
  ['5 MB', '水'.repeat(2_000_000)],
  ['20,000 rows', '水\n'.repeat(20_001)],
  ['UTF-8', Buffer.from('水\tshui3', 'utf16le').toString()],
])('text that breaks the %s rule is refused', async (expectedMessage, text) => {
  await expect(previewImport(source, text)).rejects.toThrow(expectedMessage);
});

test('no junk around a word loses that word', async () => {
  const junkArbitrary = fc.string({
    unit: fc.constantFrom(...'"\t,;|\n/#:<>[]ab1 🍜'),
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(junkArbitrary, async (junk) => {
      expect(await importIds(`水\n${junk}\n茶`)).toEqual(['水:shui3', '茶:cha2']);
    }),
  );
});

test.each(['pleco', 'anki'])(
  'a %s export of the whole dictionary imports back to the same list',
  async (format) => {
    const entries = Array.from({ length: source.entries.rowCount }, (_, row) =>
      source.entries.getByRow(row),
    ).slice(-19_990);
    const name = 'All, "words" 全部';
    const { lists, skippedRows } = await previewImport(
      source,
      exportList(name, entries, format).text,
    );
    expect(skippedRows).toEqual([]);
    expect(lists.map((list) => list.name)).toEqual([name]);
    expect(
      entries.filter((entry, index) => entry !== lists[0].entries[index]).map(({ id }) => id),
    ).toEqual([]);
  },
);

test('an export has a safe file name', () => {
  expect(exportList('../Trip: 台湾?', [], 'anki').fileName).toBe('Trip-台湾-anki.txt');
});

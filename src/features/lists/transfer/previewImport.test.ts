import fc from 'fast-check';

import { openSearchSource } from '@/test/support/searchSource';

import { exportList } from './exportList';
import { acceptSuggestions } from './importResults';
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

test.each(['T恤', 'u盘', 'AA制', '卡拉OK厅'])(
  '%s is skipped and not saved without its letters',
  async (text) => {
    expect(await previewImport(source, text)).toMatchObject({
      lists: [],
      skippedRows: [{ rowNumber: 1, text, reason: 'unknownWord' }],
    });
  },
);

test.each(['电视TV', 'TV电视', '电视TV\tdiànshì', '电视television'])(
  '%j is read as 电视 and its translation',
  async (row) => {
    expect(await importIds(row)).toEqual(['电视:dian4shi4']);
  },
);

test('a word with other attached letters is suggested without them', async () => {
  expect(await previewImport(source, '维生素C')).toMatchObject({
    lists: [],
    skippedRows: [
      { text: '维生素C', reason: 'attachedLetters', suggestedEntries: [{ hanzi: '维生素' }] },
    ],
  });
});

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

describe('parts of speech', () => {
  test.each([
    ['1. 长 v. zhǎng to grow', '长:zhang3'],
    ['11. 种 [v.] zhòng to plant', '种:zhong4'],
    ['长 (v./n.) zhang3', '长:zhang3'],
    ['长 v.zhǎng', '长:zhang3'],
    ['长 intransitive verb zhǎng', '长:zhang3'],
    ['长\tv. zhǎng to grow', '长:zhang3'],
    ['长\tzhǎng v. to grow', '长:zhang3'],
    ['过 part. guo', '过:guo5'],
    ['地 n. dì ground', '地:di4'],
  ])('the Pinyin after the label in %j selects %s', async (row, expectedId) => {
    expect(await importIds(row)).toEqual([expectedId]);
  });

  test.each([
    ['1. 电台 名 diàntái radio', '电台:dian4tai2'],
    ['电台 名词 radio', '电台:dian4tai2'],
    ['电台 名', '电台:dian4tai2'],
    ['电台\t名', '电台:dian4tai2'],
    ['名. 电台 diàntái', '电台:dian4tai2'],
    ['动/名 长 zhǎng', '长:zhang3'],
    ['1. 水 名', '水:shui3'],
    ['（名）电台', '电台:dian4tai2'],
    ['1. 长 动 zhǎng to grow', '长:zhang3'],
    ['长【动】zhǎng', '长:zhang3'],
    ['长 （动） zhǎng', '长:zhang3'],
    ['长 动/名 zhǎng', '长:zhang3'],
    ['长 动、名 zhǎng', '长:zhang3'],
    ['长 長 動 zhǎng', '长:zhang3'],
    ['1\t名\t细节\tdetail', '细节:xi4jie2'],
    ['【名】,detail,细节', '细节:xi4jie2'],
    ['动/名\t细节\tdetail', '细节:xi4jie2'],
    ['名\t名字\tname', '名字:ming2zi5'],
  ])('the Chinese label in %j is not imported', async (row, expectedId) => {
    expect(await importIds(row)).toEqual([expectedId]);
  });

  test.each([
    ['名', '名:ming2'],
    ['1. 名 量 míng measure word for people', '名:ming2'],
    ['名\tname\t名字', '名:ming2'],
    ['连\tto link\t接起来', '连:lian2'],
    ['动\t你别动！\tto move', '动:dong4'],
    ['第一课,名,míng', '名:ming2'],
    ['1. 动 动 dòng to move', '动:dong4'],
    ['动[動]\tdong4\tto move', '动:dong4'],
    ['动\t数\tshǔ', '数:shu3'],
  ])('the headword of %j is not taken for a label', async (row, expectedId) => {
    expect(await importIds(row)).toEqual([expectedId]);
  });

  test.each([' ', '、', ',', '\t'])('a list separated by %j keeps 名 and 动', async (separator) => {
    const ids = await importIds(['水', '名', '动'].join(separator));
    expect(ids).toEqual(['水:shui3', '名:ming2', '动:dong4']);
  });

  test('a list after an English caption keeps 名', async () => {
    expect(await importIds('Week 1 水 茶 名')).toEqual(['水:shui3', '茶:cha2', '名:ming2']);
  });

  test('a label does not replace an unknown headword', async () => {
    expect(await importIds('名龘 名 míng dá')).toEqual([]);
  });
});

describe('textbook layouts', () => {
  test.each([
    '第1课 生词',
    '第十二课',
    '生词 第1课',
    '第 3 课 我的家',
    'Unit 2 第二单元',
    '第2课\t生词',
    '第2课\n生词\n汉字\t拼音',
  ])('%j between words is a heading', async (heading) => {
    const { lists, skippedRows } = await previewImport(source, `水\tshuǐ\n${heading}\n茶`);
    expect(lists[0].entries.map(({ hanzi }) => hanzi)).toEqual(['水', '茶']);
    expect(skippedRows.map(({ reason }) => reason)).toEqual(
      heading.split('\n').map(() => 'heading'),
    );
  });

  test.each(['第1课,细节,detail', '第1课 细节 xìjié detail'])('%j keeps its word', async (row) => {
    expect(await importIds(row)).toEqual(['细节:xi4jie2']);
  });

  test.each(['10. 吵//架 chǎo//jià v. quarrel', '吵∥架'])('%j is one word', async (row) => {
    expect(await importIds(row)).toEqual(['吵架:chao3jia4']);
  });

  test.each([
    '1. 长 zhǎng v. grow 2. 细节 xìjié n. detail',
    '1、长 zhang3 grow\t21、细节 detail',
    '1\t长\tzhǎng\tgrow\t2\t细节\txìjié\tdetail',
    '7. 长 zhǎng 1. grow 2. increase 8. 细节 xìjié',
  ])('both items of %j are imported', async (row) => {
    expect(await importIds(row)).toEqual(['长:zhang3', '细节:xi4jie2']);
  });

  test.each([
    '长\tzhang3\tverb 1 生长 shēngzhǎng grow 2 增加 zēngjiā increase',
    '#separator:tab\n长\tzhǎng<br>1. 孩子 长大了。<br>2. 树 长高了。',
    '1. 长 zhǎng 1. grow 2. 增加 increase',
    '1,长,zhǎng,grow,2,长大',
  ])('the numbered text inside %j is not imported', async (row) => {
    expect(await importIds(row)).toEqual(['长:zhang3']);
  });
});

describe('a row with an unknown reading', () => {
  async function acceptFirstSuggestion(text) {
    const preview = await previewImport(source, text);
    const [row] = preview.skippedRows;
    return acceptSuggestions(preview, new Map([[row, row.suggestedEntries[0]]]));
  }

  test('suggests each reading of its headword', async () => {
    const { skippedRows } = await previewImport(source, '长 zhàng');
    expect(skippedRows[0].suggestedEntries.map(({ id }) => id)).toEqual(['长:chang2', '长:zhang3']);
  });

  test('is accepted at its position in its own list', async () => {
    const { lists } = await acceptFirstSuggestion('//A\n好\n//B\n茶\n水\tshui1\n米饭');
    const headwords = lists.map(({ entries }) => entries.map(({ hanzi }) => hanzi));
    expect(headwords).toEqual([['好'], ['茶', '水', '米饭']]);
  });

  test('becomes a duplicate if its list has the accepted entry', async () => {
    const { skippedRows } = await acceptFirstSuggestion('水\n水\tshui1');
    expect(skippedRows).toMatchObject([{ rowNumber: 2, reason: 'duplicate' }]);
  });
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

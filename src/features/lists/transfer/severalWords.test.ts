import { openSearchSource } from '@/test/support/searchSource';

import { acceptSuggestions, findFurtherWords } from './importResults';
import { previewImport } from './previewImport';

let source;

beforeAll(async () => {
  source = await openSearchSource('full');
});

/** Returns the headword of each imported entry, and `reason:text` for each skipped text. */
async function listResults(text, searchSource = source) {
  const { results } = await previewImport(searchSource, text);
  return results.map((result) =>
    'entry' in result ? result.entry.hanzi : `${result.reason}:${result.text}`,
  );
}

test.each([
  '苹果 香蕉',
  '苹果、香蕉',
  '苹果/香蕉',
  '• 苹果 • 香蕉',
  '【苹果】【香蕉】',
  '苹果...香蕉...',
  '①苹果 ②香蕉',
  '⑴苹果⑵香蕉',
  '❶苹果 ❷香蕉',
  '１．苹果 ２．香蕉',
  '1 苹果 2 香蕉',
  '一、苹果 二、香蕉',
  '一、苹果\n二、香蕉',
  '（一）苹果 （二）香蕉',
  '十一. 苹果 apple 十二. 香蕉',
  '一、\t苹果\t二、\t香蕉',
  'a. 苹果 b. 香蕉',
  '①苹果 ping2guo3②香蕉',
])('both words of %j are imported', async (row) => {
  expect(await listResults(row)).toEqual(['苹果', '香蕉']);
});

test.each([
  'apple: 苹果 banana: 香蕉',
  '苹果 apple 香蕉 banana',
  '苹果apple香蕉banana',
  'apple 苹果 banana 香蕉',
  '苹果: apple 香蕉: banana',
  '苹果 (apple)、香蕉 (banana)',
  '苹果 pingguo 香蕉 xiangjiao',
  '苹果,apple,香蕉,banana',
  'apple,苹果,banana,香蕉',
  '苹果\tpíngguǒ\tapple\t香蕉\txiāngjiāo\tbanana',
  '苹果\t蘋果\t名\tpíngguǒ\tapple\t香蕉\t香蕉\t名\txiāngjiāo\tbanana',
  '1\t苹果\tpíngguǒ\tapple\t21\t香蕉\txiāngjiāo\tbanana',
])('the second word of %j is offered', async (row) => {
  expect(await listResults(row)).toEqual(['苹果', 'ambiguousWord:香蕉']);
});

test.each(['长 cháng long 长 zhǎng grow', 'cháng 长 zhǎng 长', '长\tcháng\t长\tzhǎng'])(
  'each word of %j gets its own reading',
  async (row) => {
    const preview = await previewImport(source, row);
    const { lists } = acceptSuggestions(preview, findFurtherWords(preview));
    expect(lists[0].entries.map(({ id }) => id)).toEqual(['长:chang2', '长:zhang3']);
  },
);

test.each([
  ['苹果 apple 香蕉', ['苹果', 'ambiguousWord:香蕉']],
  ['高兴 - 快乐', ['高兴', 'ambiguousWord:快乐']],
  ['爸爸/父亲\tfather', ['爸爸', 'ambiguousWord:父亲']],
  ['水果：苹果、香蕉', ['水果', 'ambiguousWord:苹果', 'ambiguousWord:香蕉']],
  ['Fruit,苹果,香蕉,西瓜', ['苹果', 'ambiguousWord:香蕉', 'ambiguousWord:西瓜']],
  ['苹果\tpíngguǒ\tapple\t香蕉\t\tbanana', ['苹果', 'ambiguousWord:香蕉']],
  ['苹果\t香蕉\tpíngguǒ\txiāngjiāo', ['苹果', 'ambiguousWord:香蕉']],
  ['学\txué\tstudy\t学生\txuésheng\tstudent', ['学', 'ambiguousWord:学生']],
  ['苹果,apple,龘龘,dragon', ['苹果', 'unknownWord:龘龘']],
  ['龘龘\tdádá\t苹果\tpíngguǒ', ['unknownWord:龘龘', 'ambiguousWord:苹果']],
  ['苹果、T恤、香蕉', ['苹果', 'unknownWord:T恤', '香蕉']],
])('each word of %j that is not imported is reported', async (row, expectedResults) => {
  expect(await listResults(row)).toEqual(expectedResults);
});

test.each([
  ['a traditional form', '书,shū,book,書'],
  ['a traditional form after a slash', '书/書 shū'],
  ['a repeated headword', '书\t书\tshū\tbook'],
  ['a part of speech', '书\tshu\t名词\tbook'],
  ['a measure word column', '书\tshū\tbook\t本\tběn'],
  ['a labelled measure word', '书 shū book M: 本 běn'],
  ['a CC-CEDICT measure word', '書 书 [shu1] /book/CL:本[ben3],冊|册[ce4],部[bu4]/'],
  ['a definition', '书\tshū\t书籍；图书'],
  ['a definition before the English', '书\tshū\t书籍\tbook'],
  ['a list of circled senses', '书 shū ①书籍 ②文件'],
  ['a cross-reference', '书[書]\tshu1\tbook; see 图书 túshū books'],
  ['a bracketed note', '书 shū book (同 图书)'],
  ['an example', '书\tshū\tbook\t一本书\tyì běn shū\ta book'],
  ['a segmented example', '书 book 例句: 我 看 书。 I read'],
  ['an example with two clauses', '书\tbook\t我有了，谢谢。\tI have one, thanks'],
  ['an example after a tag', '书,book,学校,我看书。,I read'],
  ['an example after a definition', '书,shū,book,书籍,一本书,yì běn shū,a book'],
  ['a tag', '书,book,学校'],
  ['a tag before a level', '书,学校,HSK1'],
  ['a hashtag', '书 book #学校'],
  ['a lesson label', '书,shū,book,第一课'],
])('%s is neither imported nor reported', async (_note, row) => {
  expect(await listResults(row)).toEqual(['书']);
});

test.each(['一、二、三', '十、百', '一、一起、一样'])(
  'each numeral of %j is imported',
  async (row) => {
    expect(await listResults(row)).toEqual(row.split('、'));
  },
);

test('a bracketed numeral at the start of a word is part of it', async () => {
  expect(await listResults('（一）点儿')).toEqual(['一点儿']);
});

test.each([
  ['承担 ～责任 ～费用', '承担'],
  ['妈\tmā\tmother\t女\tnǚ\twoman', '妈'],
  ['美丽\tměilì\tbeautiful\t漂亮\tpiàoliang\tpretty', '美丽'],
  ['合同 hétong 份 fèn', '合同'],
  ['苹果 apple 水果 HSK1 noun', '苹果'],
  ['承担 + 责任', '承担'],
  ['美丽 ≈ 漂亮', '美丽'],
  ['美丽【近】漂亮【反】丑陋', '美丽'],
  ['美丽 měilì beautiful; antonym 丑 chǒu ugly', '美丽'],
  ['美丽 beautiful, more formal than 漂亮 in writing', '美丽'],
  ['河 hé river radical: 水 shuǐ water', '河'],
  ['好 hǎo good = 女 nǚ woman + 子 zǐ child', '好'],
  ['电脑 diànnǎo computer 电 diàn electric 脑 nǎo brain', '电脑'],
  ['犹豫[猶豫]\tyou2yu4\t迟疑 chíyí', '犹豫'],
  ['道歉\tdàoqiàn\tapologize\t对不起！\tDuìbuqǐ!\tSorry!', '道歉'],
])('%j imports only its headword', async (row, expectedHanzi) => {
  const { lists } = await previewImport(source, row);
  expect(lists[0].entries.map(({ hanzi }) => hanzi)).toEqual([expectedHanzi]);
});

test('a breakdown of the headword is ignored', async () => {
  expect(await listResults('学生\txuésheng\tstudent\t学 study 生 born')).toEqual(['学生']);
});

test('a column with repeated values is ignored', async () => {
  expect(await listResults('苹果,apple,水果,fruit\n香蕉,banana,水果,fruit')).toEqual([
    '苹果',
    '香蕉',
  ]);
});

test('a row that is pasted twice keeps its second word', async () => {
  expect(await listResults('水 water 茶 tea\n水 water 茶 tea')).toContain('ambiguousWord:茶');
});

test("an Anki note's other fields are ignored", async () => {
  expect(await listResults('#separator:tab\n大\tdà\tbig\t小\txiǎo\tsmall')).toEqual(['大']);
});

test.each([
  ['汉字,拼音,反义词,拼音', ['大']],
  ['汉字,拼音,汉字,拼音', ['大', 'ambiguousWord:小']],
  ['汉字,拼音', ['大', 'ambiguousWord:小']],
])('the header %s selects %j', async (header, expectedResults) => {
  const [, ...results] = await listResults(`${header}\n大,dà,小,xiǎo`);
  expect(results).toEqual(expectedResults);
});

test('a locked word whose English cannot be compared is reported', async () => {
  const results = await listResults('水,water,图书馆,library', await openSearchSource('free'));
  expect(results).toEqual(['水', 'ambiguousWord:图书馆']);
});

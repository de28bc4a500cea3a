import { correctReadings } from '../cedict/correctReadings';
import { loadCedict } from '../cedict/loadCedict';
import { compileWords } from '../compileWords';
import { formatSentence } from '../sentence';
import { loadTables } from '../tables/loadTables';
import { createWordIndex } from '../wordIndex';
import { annotateSentence } from './annotateSentence';
import { indexSentences, rankSentences } from './sentenceCandidates';
import { createSentenceLexicon } from './sentenceLexicon';

const COMPILE_TIMEOUT_MS = 300_000;

let words;
let lexicon;

beforeAll(async () => {
  const tables = loadTables();
  const cedict = correctReadings(await loadCedict(), tables.readingCorrections);
  words = compileWords(tables, cedict);
  lexicon = createSentenceLexicon(createWordIndex(words), cedict);
}, COMPILE_TIMEOUT_MS);

describe('annotateSentence', () => {
  test.each([
    ['我们得去机场。', 'We have to go to the airport.', 'wo3men5 dei3 qu4 ji1chang3.'],
    ['她唱得很好。', 'She sings well.', 'ta1 chang4 de5 hen3 hao3.'],
    ['她认真地学习。', 'She studies hard.', 'ta1 ren4zhen1 de5 xue2xi2.'],
    ['我还在北京。', "I'm still in Beijing.", 'wo3 hai2 zai4 Bei3jing1.'],
    ['请把伞还我。', 'Please return my umbrella.', 'qing3 ba3 san3 huan2 wo3.'],
    ['这条路很长。', 'This road is long.', 'zhe4 tiao2 lu4 hen3 chang2.'],
    ['我养了两只鸟。', 'I keep two birds.', 'wo3 yang3 le5 liang3 zhi1 niao3.'],
    ['我只喝咖啡。', 'I only drink coffee.', 'wo3 zhi3 he1 ka1fei1.'],
    ['爷爷种了花。', 'Grandpa planted flowers.', 'ye2ye5 zhong4 le5 hua1.'],
    ['我们都会游泳。', 'We can all swim.', 'wo3men5 dou1 hui4 you2yong3.'],
    ['我有三条狗。', 'I have three dogs.', 'wo3 you3 san1 tiao2 gou3.'],
    ['那是一家医院。', 'That is a hospital.', 'na4 shi4 yi1 jia1 yi1yuan4.'],
    ['来了三十五个人。', 'Thirty-five people came.', 'lai2 le5 san1shi2wu3 ge4 ren2.'],
  ])('reads %s', (chinese, english, expected) => {
    expect(formatSentence(annotateSentence({ chinese, english }, lexicon)).reading).toBe(expected);
  });

  test.each([
    ['a polyphone that no rule decides', '草又长了。', 'The lawn needs mowing again.'],
    ['a name that is not in the dictionary', '我认识马大明。', 'I know Ma Daming.'],
    ['a name made of ordinary words', '我去中央公园。', 'I go to Central Park.'],
    ['an uncertain word boundary', '我们之间隔着一条河。', 'We are separated by a river.'],
    ['two words that look like one', '她急着想回家。', 'She is in a hurry to go home.'],
  ])('drops a sentence with %s', (_name, chinese, english) => {
    expect(annotateSentence({ chinese, english }, lexicon)).toBeUndefined();
  });
});

describe('rankSentences', () => {
  function selectExamples(id, sentences) {
    const pairs = sentences.map(([chinese, english]) => ({ chinese, english, credit: 'Author' }));
    const candidates = indexSentences(pairs, lexicon).get(id) ?? [];
    return rankSentences(
      words.find((word) => word.id === id),
      candidates,
    ).map(({ example }) => example);
  }

  test('keeps the credit', () => {
    expect(selectExamples('只:zhi3', [['我只喝咖啡。', 'I only drink coffee.']])).toMatchObject([
      { credit: 'Author' },
    ]);
  });

  test('ignores another reading of the word', () => {
    expect(selectExamples('只:zhi1', [['我只喝咖啡。', 'I only drink coffee.']])).toEqual([]);
  });

  test('ignores the word inside a longer word', () => {
    expect(
      selectExamples('火车:huo3che1', [['火车站很远。', 'The train station is far.']]),
    ).toEqual([]);
  });

  test('keeps the one without a personal name of two near-duplicates', () => {
    const examples = selectExamples('咖啡:ka1fei1', [
      ['汤姆每天都喝咖啡。', 'Tom drinks coffee every day.'],
      ['我每天都喝咖啡。', 'I drink coffee every day.'],
    ]);
    expect(examples.map((example) => example.hanzi)).toEqual(['我每天都喝咖啡。']);
  });
});

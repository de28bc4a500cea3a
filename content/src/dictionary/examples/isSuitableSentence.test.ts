import { isSuitableSentence } from './isSuitableSentence';

test('accepts a short everyday sentence', () => {
  expect(
    isSuitableSentence({ chinese: '我想学习汉语。', english: 'I want to study Chinese.' }),
  ).toBe(true);
});

test.each([
  ['traditional characters', '我想學習漢語。', 'I want to study Chinese.'],
  ['the traditional 著 for 着', '他看著窗外。', 'He is looking outside.'],
  ['Latin letters', '我买了一张CD。', 'I bought a CD.'],
  ['digits', '我有3本书。', 'I have three books.'],
  ['an insult in the Chinese', '他是个笨蛋。', "He isn't bright."],
  ['violence in the English', '他朝我开了一枪。', 'He shot at me.'],
  ['yuan translated as dollars', '这本书五元。', 'This book is five dollars.'],
  ['two sentences', '你好。再见。', 'Hello. Goodbye.'],
])('rejects %s', (_name, chinese, english) => {
  expect(isSuitableSentence({ chinese, english })).toBe(false);
});

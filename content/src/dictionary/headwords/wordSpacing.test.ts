import { addWordSpacing } from './wordSpacing';

const commonWords = ['电话', '车站', '不起', '高速', '公路', '实事', '求是'];
const getFrequency = (word) => (commonWords.includes(word) ? 5 : undefined);

test.each([
  ['打电话', 'da3dian4hua4', { text: 'to phone' }, 'da3 dian4hua4'],
  ['火车站', 'huo3che1zhan4', { text: 'station' }, 'huo3che1zhan4'],
  ['看不起', 'kan4bu5qi3', { text: 'to despise' }, 'kan4bu5qi3'],
  ['高速公路', 'gao1su4gong1lu4', { text: 'highway' }, 'gao1su4 gong1lu4'],
  ['实事求是', 'shi2shi4qiu2shi4', { text: 'realistic', isIdiom: true }, 'shi2shi4qiu2shi4'],
  ['北大', 'Bei3 Da4', { isProperName: true }, 'Bei3da4'],
  ['黄河', 'Huang2 He2', { isProperName: true }, 'Huang2 He2'],
])('spaces %s by the orthography', (hanzi, reading, sense, expected) => {
  expect(addWordSpacing({ hanzi, reading }, sense, getFrequency)).toBe(expected);
});

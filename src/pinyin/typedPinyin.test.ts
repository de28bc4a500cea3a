import { joinSymbols, parseTypedPinyin } from './typedPinyin';

const parseText = (text: string) => parseTypedPinyin(text.normalize('NFD'));

test('a mark gives its letter a tone', () => {
  expect(parseText('hǎo').map((symbol) => symbol.markTone)).toEqual([undefined, 3, undefined]);
});

test('a breve is the third tone', () => {
  expect(parseText('hăo')).toEqual(parseText('hǎo'));
});

test.each([
  ['ma1', 1],
  ['ma5', 5],
  ['ma0', 5],
])('the digit of %s is tone %i', (text, expected) => {
  expect(parseText(text)[1].digitTone).toBe(expected);
});

test.each(['lü', 'lv', 'lǜ'])('%s has the vowel ü', (text) => {
  expect(parseText(text)[1].character).toBe('ü');
});

test.each(['jv', 'qü', 'xv', 'yü'])('the vowel of %s is spelled u', (text) => {
  expect(parseText(text)[1].character).toBe('u');
});

test.each([
  ["xi'an", 'apostrophe'],
  ['xi-an', 'apostrophe'],
  ['xi an', 'space'],
  ['xian', undefined],
])('the break after xi in %s is %s', (text, expected) => {
  expect(parseText(text)[1].breakAfter).toBe(expected);
});

test.each(['3ni', 'ni6', 'ni33', '好3', 'привет'])('%s is not Pinyin', (text) => {
  expect(parseText(text)).toEqual([]);
});

test('joined symbols keep characters and drop tones, breaks and umlauts', () => {
  expect(joinSymbols(parseText('nǚ peng2友'))).toBe('nupeng友');
});

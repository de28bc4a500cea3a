import { createLexicon } from './lexicon';
import { findBaseWordings, getContentWords, parseEnglish } from './parseEnglish';

const lexicon = createLexicon(['colour\tcolor'], ['leaves\tleave\tleaf', 'news\tnews']);

test.each([
  ["you're welcome", 'you are welcome'],
  ['i dont know', 'i do not know'],
  ["can't", 'can not'],
  ["where's", 'where is'],
  ['its', 'its'],
  ['were', 'were'],
  ['well-known', 'well known'],
  ['cafe\u0301', 'cafe'],
  ['colour', 'color'],
])('parses "%s" as "%s"', (text, expected) => {
  expect(parseEnglish(lexicon, text).join(' ')).toBe(expected);
});

test.each([
  ['to take a shower', 'take shower'],
  ['to be late', 'late'],
  ['to be', 'be'],
  ['the', 'the'],
  ['a little', 'a little'],
])('the content words of "%s" are "%s"', (text, expected) => {
  expect(getContentWords(text.split(' ')).join(' ')).toBe(expected);
});

test('an ambiguous form gives one wording for each base form', () => {
  expect(findBaseWordings(lexicon, ['tea', 'leaves'])).toEqual([
    ['tea', 'leave'],
    ['tea', 'leaf'],
  ]);
});

test('a word that only looks inflected has no base wording', () => {
  expect(findBaseWordings(lexicon, ['news'])).toEqual([]);
});

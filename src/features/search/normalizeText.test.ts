import fc from 'fast-check';

import { normalizeText } from './normalizeText';

test.each([
  ['capitals', 'Thank You', 'thank you'],
  ['full-width letters and digits', 'ｎｉ３', 'ni3'],
  ['a curly apostrophe', 'you’re', "you're"],
  ['quotes', '‘water’ “tea”', 'water tea'],
  ['odd spaces', 'ni\u2006hao\u00a0\u3000ma', 'ni hao ma'],
  ['zero-width characters', '\ufeff你\u200b好', '你好'],
  ['Chinese punctuation', '「你好！」', '你好'],
  ['a dash between words', 'tea - water', 'tea water'],
  ['a colon for the umlaut', 'nu:3', 'nu\u03083'],
  ['textbook letter shapes', 'mɑnɡ', 'mang'],
  ['a radical pasted from a PDF', '\u2f08', '人'],
])('normalizes %s', (_description, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('composed and decomposed accents give the same text', () => {
  const accentedText = fc.string({ unit: fc.constantFrom(...'nlāéǐòǜü :') });
  fc.assert(
    fc.property(accentedText, (text) => {
      expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text));
    }),
  );
});

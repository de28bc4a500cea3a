import fc from 'fast-check';

import { parseReading } from './reading';
import { formatReading, locateSyllables, toPlainPinyin } from './spelling';

const syllableArbitrary = fc.record({
  letters: fc.constantFrom(
    ...'a ai an e er ou ba lüe nü jiu gui xiong zhuang shuo yue liao ri qun kuai mei'.split(' '),
  ),
  tone: fc.integer({ min: 1, max: 5 }),
});
const wordArbitrary = fc.array(syllableArbitrary, { minLength: 1, maxLength: 4 });
const joinWord = (word) => word.map(({ letters, tone }) => `${letters}${tone}`).join('');

describe('formatReading with marks', () => {
  test.each([
    ['hao3', 'hǎo'],
    ['xie4', 'xiè'],
    ['gou3', 'gǒu'],
    ['jiu3', 'jiǔ'],
    ['gui4', 'guì'],
    ['shuo1', 'shuō'],
    ['xiong2', 'xióng'],
    ['nü3', 'nǚ'],
    ['lü4', 'l\u01dc'],
    ['lüe4', 'lüè'],
    ['ng2', 'ńg'],
    ['Ou1zhou1', 'Ōuzhōu'],
    ['Xi1an1', "Xī'ān"],
    ['nü3er2', "nǚ'ér"],
    ['na3r5', 'nǎr'],
    ['er2zi5', 'érzi'],
    ['shu1 dai1 zi5', 'shū dāi zi'],
    ['wo3 ai4 ni3', 'wǒ ài nǐ'],
    ['qing3wen4, zai4 na3r5?', 'qǐngwèn, zài nǎr?'],
  ])('%s is written %s', (reading, expected) => {
    expect(formatReading(reading, 'marks')).toBe(expected);
  });

  test('the result is composed Unicode', () => {
    fc.assert(
      fc.property(wordArbitrary, (word) => {
        expect(formatReading(joinWord(word), 'marks')).not.toMatch(/\p{M}/u);
      }),
    );
  });

  test('each full tone gives its own mark, in order', () => {
    fc.assert(
      fc.property(wordArbitrary, (word) => {
        const decomposed = formatReading(joinWord(word), 'marks').normalize('NFD');
        const tones = Array.from(
          decomposed,
          (mark) => '\u0304\u0301\u030c\u0300'.indexOf(mark) + 1,
        );
        const expected = word.map(({ tone }) => tone).filter((tone) => tone !== 5);
        expect(tones.filter(Boolean)).toEqual(expected);
      }),
    );
  });

  test('the letters are unchanged', () => {
    fc.assert(
      fc.property(wordArbitrary, (word) => {
        const decomposed = formatReading(joinWord(word), 'marks').normalize('NFD');
        const letters = decomposed.replace(/\u0304|\u0301|\u030c|\u0300|'/g, '').normalize('NFC');
        expect(letters).toBe(word.map((syllable) => syllable.letters).join(''));
      }),
    );
  });
});

test.each([
  ['xie4xie5', 'xie4xie5'],
  ['yi1dian3r5', 'yi1dianr3'],
  ['nü3er2', 'nü3er2'],
])('formatReading with digits writes %s as %s', (reading, expected) => {
  expect(formatReading(reading, 'digits')).toBe(expected);
});

test('toPlainPinyin drops tones, case, spaces and punctuation', () => {
  expect(toPlainPinyin('Zhong1guo2 lü4cha2?')).toBe('zhongguolvcha');
});

test('parseReading returns the syllables that a reading was made from', () => {
  fc.assert(
    fc.property(fc.array(wordArbitrary, { maxLength: 4 }), (words) => {
      expect(parseReading(words.map(joinWord).join(' '))).toMatchObject(words.flat());
    }),
  );
});

test('formatReading leaves text without tone digits unchanged', () => {
  const textArbitrary = fc.string({ unit: 'binary' }).filter((text) => !/[1-5]/.test(text));
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(formatReading(text, 'marks')).toBe(text);
    }),
  );
});

test.each([
  ['marks', 1, 3, 'shǒujiān'],
  ['marks', 3, 6, 'zài nǎr'],
  ['digits', 2, 4, 'jian1 zai4'],
])('locateSyllables finds %s syllables %i to %i', (toneStyle, start, end, expected) => {
  const reading = 'xi3shou3jian1 zai4 na3r5?';
  const range = locateSyllables(reading, toneStyle, { start, end });
  expect(formatReading(reading, toneStyle).slice(range.start, range.end)).toBe(expected);
});

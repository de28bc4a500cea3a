import { addToneMark } from '@/src/pinyin/spelling';

import { loadGlyphCoverage } from './glyphCoverage';
import { GB2312_HANZI } from '../dictionary/characterSets';

const hasGlyph = loadGlyphCoverage();
const findMissingGlyphs = (characters) =>
  [...characters].filter((character) => !hasGlyph(character));

test('Inter has every Pinyin letter in every tone', () => {
  const letters = [...'aeiouümnAEOMN'].flatMap((letter) =>
    [1, 2, 3, 4, 5].map((tone) => addToneMark(letter, tone)),
  );
  expect(findMissingGlyphs(letters.join(''))).toEqual([]);
});

test('Inter has the symbols of the interface', () => {
  expect(findMissingGlyphs('→←×·…“”’–—€£¥$©')).toEqual([]);
});

test('Noto Sans SC has GB 2312 and Chinese punctuation', () => {
  expect(findMissingGlyphs([...GB2312_HANZI, ...'，。？！、：；（）《》'])).toEqual([]);
});

test('reports a character outside the subsets', () => {
  expect(findMissingGlyphs('龘☃')).toEqual(['龘', '☃']);
});

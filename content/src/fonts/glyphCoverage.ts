import path from 'node:path';

import { type Font, openSync } from 'fontkit';

import {
  CHINESE_FAMILY,
  type FontFamily,
  FONTS_DIRECTORY,
  LATIN_FAMILY,
  needsChineseFont,
} from './fontFiles';

/** Tells whether the font that the app uses for `character` has a glyph for it in every weight. */
export type GlyphCoverage = (character: string) => boolean;

function loadCharacterSets(family: FontFamily): Set<string>[] {
  return Object.keys(family.sourcePaths).map((fileName) => {
    const font = openSync(path.join(FONTS_DIRECTORY, fileName)) as Font;
    const codePoints = font.characterSet.filter((codePoint) =>
      font.hasGlyphForCodePoint(codePoint),
    );
    return new Set(codePoints.map((codePoint) => String.fromCodePoint(codePoint)));
  });
}

export function loadGlyphCoverage(): GlyphCoverage {
  const chineseSets = loadCharacterSets(CHINESE_FAMILY);
  const latinSets = loadCharacterSets(LATIN_FAMILY);
  return (character) =>
    (needsChineseFont(character) ? chineseSets : latinSets).every((set) => set.has(character));
}

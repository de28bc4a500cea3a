import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import {
  CHINESE_FAMILY,
  type FontFamily,
  FONTS_DIRECTORY,
  LATIN_FAMILY,
  needsChineseFont,
} from './fontFiles';

type CodePointRange = [first: number, last: number];

const LATIN_RANGES: CodePointRange[] = [
  [0x0020, 0x024f], // Basic Latin to Latin Extended-B, which has ǎ and ǚ
  [0x02b0, 0x036f], // Modifier letters and combining marks
  [0x1e00, 0x1eff], // Latin Extended Additional, which has ḿ
  [0x2000, 0x206f], // General punctuation
  [0x20a0, 0x20bf], // Currency signs
  [0x2190, 0x21ff], // Arrows
  [0x2212, 0x2212], // Minus sign
];

const CHINESE_RANGES: CodePointRange[] = [
  [0x0020, 0x007e], // ASCII
  [0x00b7, 0x00b7], // Middle dot
  [0x2013, 0x2026], // Dashes, quotation marks and the ellipsis
  [0x3000, 0x301f], // CJK punctuation
  [0xff01, 0xff5e], // Full-width ASCII
  [0xffe5, 0xffe5], // Full-width yuan sign
];

/** The `name` table records that hold the licence text and its URL. */
const LICENCE_NAME_IDS = [13, 14];

function expandRanges(ranges: CodePointRange[]): string[] {
  return ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  );
}

async function writeFamily(
  family: FontFamily,
  characters: string[],
  { noLayoutClosure }: { noLayoutClosure: boolean },
): Promise<void> {
  for (const [fileName, sourcePath] of Object.entries(family.sourcePaths)) {
    const source = await readFile(require.resolve(`${family.packageName}/${sourcePath}`));
    const subset = await subsetFont(source, characters.join(''), {
      targetFormat: 'sfnt',
      preserveNameIds: LICENCE_NAME_IDS,
      noLayoutClosure,
    });
    await writeFile(path.join(FONTS_DIRECTORY, fileName), subset);
  }
  await copyFile(
    require.resolve(`${family.packageName}/LICENSE_FONT`),
    path.join(FONTS_DIRECTORY, family.licenceFileName),
  );
}

/** Writes the app's fonts, each with its fixed ranges and its share of `contentCharacters`. */
export async function writeFontSubsets(contentCharacters: readonly string[]): Promise<void> {
  const latinCharacters = contentCharacters.filter((character) => !needsChineseFont(character));
  const chineseCharacters = contentCharacters.filter(needsChineseFont);
  await mkdir(FONTS_DIRECTORY, { recursive: true });
  await writeFamily(LATIN_FAMILY, [...expandRanges(LATIN_RANGES), ...latinCharacters], {
    noLayoutClosure: false,
  });
  // Without alternate glyphs, no device locale can substitute another region's character shapes.
  await writeFamily(CHINESE_FAMILY, [...expandRanges(CHINESE_RANGES), ...chineseCharacters], {
    noLayoutClosure: true,
  });
}

import { parseReading } from '@/src/pinyin/reading';
import { HANZI_LINE_HEIGHT_RATIO } from '@/src/theme/typography';

/** Keeps rounding in the text engine from wrapping a full line. */
const WIDTH_MARGIN = 0.98;
const MAX_FONT_SIZE = 220;
/** Words are kept whole unless that shrinks the characters below this fraction. */
const MIN_WHOLE_WORD_SIZE_RATIO = 0.8;

interface Area {
  width: number;
  height: number;
}

interface FittedText {
  lines: string[];
  fontSize: number;
}

/** Joins each unit to the group before it when `continuesGroup` says so. */
function groupUnits(
  units: string[],
  continuesGroup: (group: string, unit: string, index: number) => boolean,
): string[] {
  const groups: string[] = [];
  units.forEach((unit, index) => {
    const lastGroup = groups.at(-1);
    if (lastGroup && continuesGroup(lastGroup, unit, index)) groups[groups.length - 1] += unit;
    else groups.push(unit);
  });
  return groups;
}

/** Chinese characters are square, so the largest size that fits follows from counting them. */
function fitUnits(units: string[], area: Area): FittedText {
  const layouts = Array.from(units.join(''), (_, index) => {
    const lines = groupUnits(units, (line, unit) => line.length + unit.length <= index + 1);
    const widthLimit = (area.width * WIDTH_MARGIN) / Math.max(...lines.map((line) => line.length));
    const heightLimit = area.height / (lines.length * HANZI_LINE_HEIGHT_RATIO);
    return { lines, fontSize: Math.floor(Math.min(widthLimit, heightLimit, MAX_FONT_SIZE)) };
  });
  return layouts.reduce((best, layout) => (layout.fontSize > best.fontSize ? layout : best));
}

export function fitCharacters(
  { hanzi, reading }: { hanzi: string; reading: string },
  area: Area,
): FittedText {
  const syllables = parseReading(reading);
  // Punctuation may not start a line, so it stays with the character before it.
  const characters = hanzi.match(/.\p{P}*/gu) ?? [];
  const words = groupUnits(
    characters,
    (_word, _character, index) => syllables[index]?.separator === '',
  );
  const characterLayout = fitUnits(characters, area);
  const wordLayout = fitUnits(words, area);
  return wordLayout.fontSize >= characterLayout.fontSize * MIN_WHOLE_WORD_SIZE_RATIO
    ? wordLayout
    : characterLayout;
}

import { HANZI_LINE_HEIGHT_RATIO } from '@/src/theme/typography';

/** Keeps rounding in the text engine from wrapping a full line. */
const WIDTH_MARGIN = 0.98;
const MAX_FONT_SIZE = 220;

/** Punctuation may not start a line, so it stays with the character before it. */
function breakLines(hanzi: string, charactersPerLine: number): string[] {
  const lines: string[] = [];
  for (const unit of hanzi.match(/.\p{P}*/gu) ?? []) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + unit.length <= charactersPerLine)
      lines[lines.length - 1] += unit;
    else lines.push(unit);
  }
  return lines;
}

/** Chinese characters are square, so the largest size that fits follows from counting them. */
export function fitCharacters(
  hanzi: string,
  area: { width: number; height: number },
): { lines: string[]; fontSize: number } {
  const layouts = Array.from(hanzi, (_, index) => {
    const lines = breakLines(hanzi, index + 1);
    const longestLength = Math.max(...lines.map((line) => line.length));
    const widthLimit = (area.width * WIDTH_MARGIN) / longestLength;
    const heightLimit = area.height / (lines.length * HANZI_LINE_HEIGHT_RATIO);
    return { lines, fontSize: Math.floor(Math.min(widthLimit, heightLimit, MAX_FONT_SIZE)) };
  });
  return layouts.reduce((best, layout) => (layout.fontSize > best.fontSize ? layout : best));
}

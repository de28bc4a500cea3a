export interface HeadwordCandidate {
  hanzi: string;
  /** The row's texts, any of which may be its Pinyin. */
  otherTexts: string[];
}

/** The text before the characters, the characters, Pleco's `[traditional]`, and the text after. */
const HEADWORD_PATTERN =
  /^(\P{Script=Han}*)(\p{Script=Han}[\p{Script=Han}\s，,、。？?！!…]*)(?:[[(（][\p{Script=Han}-]*[\])）])?(.*)$/su;

const MAX_INLINE_PINYIN_WORD_COUNT = 4;
const MAX_COLUMN_COUNT = 20;

/** True when the cell holds a headword and no other letters. It may be numbered or bulleted. */
export function isHeadwordCell(cell: string): boolean {
  const match = HEADWORD_PATTERN.exec(cell);
  return match !== null && !/\p{L}/u.test(`${match[1]}${match[3]}`);
}

/** In "长 zhǎng to grow" and "长 (zhǎng) - to grow", the Pinyin is the first few words. */
function listLeadingTexts(text: string): string[] {
  const words = text.split(/[\s()（）[\]=–—-]+/).filter(Boolean);
  return words
    .slice(0, MAX_INLINE_PINYIN_WORD_COUNT)
    .map((_, index) => words.slice(0, index + 1).join(' '));
}

/**
 * Returns the row's words, each as the cells that could be its headword. A row of nothing but
 * headwords has one word in each cell. Any other row has one word.
 */
export function readHeadwords(cells: readonly string[]): HeadwordCandidate[][] {
  const candidates = cells.flatMap((cell) => {
    const [, textBefore = '', hanzi, textAfter = ''] = HEADWORD_PATTERN.exec(cell) ?? [];
    if (hanzi === undefined) return [];
    const otherTexts = [
      ...listLeadingTexts(textAfter),
      textBefore,
      ...cells.slice(0, MAX_COLUMN_COUNT),
    ];
    return [{ hanzi: hanzi.trim(), otherTexts: otherTexts.filter(Boolean) }];
  });
  if (cells.every(isHeadwordCell)) return candidates.map((candidate) => [candidate]);
  return candidates.length > 0 ? [candidates.slice(0, MAX_COLUMN_COUNT)] : [];
}

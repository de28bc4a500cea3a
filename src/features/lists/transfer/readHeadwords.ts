export interface HeadwordCandidate {
  hanzi: string;
  /** The row's texts, any of which may be its Pinyin. */
  otherTexts: string[];
}

const HANZI_RUN = String.raw`\p{Script=Han}[\p{Script=Han}\s，,、。？?！!…]*`;
/** Letters that belong to the word, as in T恤, u盘 and 卡拉OK, unlike Pinyin or English beside it. */
const LATIN_PREFIX = String.raw`(?<![\p{L}\p{M}])(?:[A-ZＡ-Ｚ]{1,3}|[a-z])`;
const LATIN_SUFFIX = String.raw`(?<=\p{Script=Han})(?!I\b)[A-ZＡ-Ｚ]{1,3}(?![\p{Script=Latin}\p{M}'’\d])\p{Script=Han}*`;
const BRACKETED_HANZI = String.raw`[\[(（][\p{Script=Han}-]*[\])）]`;

/** The text before the headword, the headword, Pleco's `[traditional]`, and the text after. */
const HEADWORD_PATTERN = new RegExp(
  String.raw`^(\P{Script=Han}*?)((?:${LATIN_PREFIX})?${HANZI_RUN}(?:${LATIN_SUFFIX})?)(?:${BRACKETED_HANZI})?(.*)$`,
  'su',
);

/** The HSK lists bracket a character that may be left out: 有（一）点儿. */
const OPTIONAL_HANZI_PATTERN = /[(（](\p{Script=Han})[)）](?=\p{Script=Han})/gu;

const MAX_INLINE_PINYIN_WORD_COUNT = 4;
const MAX_COLUMN_COUNT = 20;

function parseCell(cell: string): RegExpExecArray | null {
  return HEADWORD_PATTERN.exec(cell.replace(OPTIONAL_HANZI_PATTERN, '$1'));
}

/** True when the cell holds a headword and no other letters. It may be numbered or bulleted. */
export function isHeadwordCell(cell: string): boolean {
  const match = parseCell(cell);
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
    const [, textBefore = '', hanzi, textAfter = ''] = parseCell(cell) ?? [];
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

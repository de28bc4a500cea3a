export interface HeadwordCandidate {
  hanzi: string;
  /** The row's texts, any of which may be its Pinyin. */
  otherTexts: string[];
}

/** Numbering or a bullet, the characters, Pleco's `[traditional]`, and whatever follows. */
const HEADWORD_PATTERN =
  /^[^\p{L}]*(\p{Script=Han}[\p{Script=Han}\s，,、。？?！!…]*)(?:[[(（][\p{Script=Han}-]*[\])）])?(.*)$/su;

const COLUMN_LABEL_PATTERN =
  /^(汉字|中文|汉语|简体字?|繁体字?|词|词语|词汇|单词|生词|拼音|英文|英语|意思|释义|翻译|词性|例句|序号|备注|pinyin|english|meaning|definition)$/i;

const MAX_INLINE_PINYIN_WORD_COUNT = 4;
const MAX_PINYIN_COLUMN = 20;

/** True when the cell holds a headword and no other letters. */
export function isHeadwordCell(cell: string): boolean {
  const remainder = HEADWORD_PATTERN.exec(cell)?.[2];
  return remainder !== undefined && !/\p{L}/u.test(remainder);
}

/** Column labels in Chinese are dictionary words too, so they are recognised by name. */
export function isColumnLabelRow(cells: readonly string[]): boolean {
  return cells.length > 1 && cells.every((cell) => COLUMN_LABEL_PATTERN.test(cell));
}

/** Returns the row's headword, or every cell when the row is nothing but headwords. */
export function readHeadwords(cells: readonly string[]): HeadwordCandidate[] {
  const candidates = cells.flatMap((cell) => {
    const [, hanzi, remainder = ''] = HEADWORD_PATTERN.exec(cell) ?? [];
    if (hanzi === undefined) return [];
    // In "长 zhǎng to grow" and "长 (zhǎng) - to grow", the Pinyin leads the remainder.
    const remainderWords = remainder.split(/[\s()（）[\]=–—-]+/).filter(Boolean);
    const leadingTexts = remainderWords
      .slice(0, MAX_INLINE_PINYIN_WORD_COUNT)
      .map((_, index) => remainderWords.slice(0, index + 1).join(' '));
    return [{ hanzi, otherTexts: [...leadingTexts, ...cells.slice(0, MAX_PINYIN_COLUMN)] }];
  });
  return cells.every(isHeadwordCell) ? candidates : candidates.slice(0, 1);
}

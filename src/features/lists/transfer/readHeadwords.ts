import {
  isBracketedPartOfSpeech,
  isPartOfSpeech,
  removePunctuatedPartsOfSpeech,
} from './partOfSpeech';
import {
  listInlinePinyinTexts,
  listLabelledPinyinTexts,
  listLeadingPinyinTexts,
} from './pinyinTexts';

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
export const HEADWORD = `(?:${LATIN_PREFIX})?${HANZI_RUN}(?:${LATIN_SUFFIX})?`;

/** The text before the headword, the headword, Pleco's `[traditional]`, and the text after. */
const HEADWORD_PATTERN = new RegExp(
  String.raw`^(\P{Script=Han}*?)(${HEADWORD})(?:${BRACKETED_HANZI})?(.*)$`,
  'su',
);

/** The HSK lists bracket a character that may be left out: 有（一）点儿. */
const OPTIONAL_HANZI_PATTERN = /[(（](\p{Script=Han})[)）](?=\p{Script=Han})/gu;

/** Textbooks mark where a separable verb splits: 吵//架. */
const SEPARABLE_MARK_PATTERN = /(\p{Script=Han}) ?(?:\/\/|／／|[∥‖]) ?(?=\p{Script=Han})/gu;

const SINGLE_WORD_PATTERN = /^\p{Script=Han}{1,5}$/u;
export const MAX_COLUMN_COUNT = 20;

export function removeTextbookMarks(cell: string): string {
  return removePunctuatedPartsOfSpeech(cell)
    .replace(OPTIONAL_HANZI_PATTERN, '$1')
    .replace(SEPARABLE_MARK_PATTERN, '$1');
}

function parseCell(cell: string): RegExpExecArray | null {
  if (!/\p{Script=Han}/u.test(cell)) return null;
  return HEADWORD_PATTERN.exec(removeTextbookMarks(cell));
}

function isHeadwordOnly(match: RegExpExecArray | null): boolean {
  return match !== null && !/\p{L}/u.test(`${match[1]}${match[3]}`);
}

/** True when the cell holds a headword and no other letters. It may be numbered or bulleted. */
export function isHeadwordCell(cell: string): boolean {
  return isHeadwordOnly(parseCell(cell));
}

/** 名 is a word in "水 名" and "你好 名 动". It is a label in "电台 名", "1. 水 名" and "水 名 shuǐ". */
function isPlainWordList(cells: readonly string[]): boolean {
  const text = cells.join(' ');
  if (/\p{Script=Latin}/u.test(text.replace(/^\P{Script=Han}*/u, ''))) return false;
  const words = text.match(/\p{Script=Han}[\p{Script=Han}/／]*/gu) ?? [];
  if (words.length !== 2 || words.filter(isPartOfSpeech).length !== 1) return true;
  return words.every((word) => word.length === 1) && !/^\d/.test(text);
}

/** "电台 名" gives 电台. "量 动" gives both, because either may be the label. */
function separatePartsOfSpeech(hanzi: string): string[] {
  const tokens = hanzi.split(/[\s，,、]+/).filter(Boolean);
  if (tokens.length < 2 || !/\s/.test(hanzi)) return [hanzi];
  const words = tokens.filter((token) => !isPartOfSpeech(token));
  if (words.length === 0) return tokens;
  // Two words are one headword in both scripts if the labels follow them: 电台 電臺 名.
  const isLabelled = words.length === 1 || (words.length === 2 && words[1] === tokens[1]);
  return isLabelled && words.length < tokens.length ? [words.join(' ')] : [hanzi];
}

/** 名 is a label in "名, 细节, detail", but a word with its example in "名, name, 名字". */
function isLabelOfNextWord(hanzi: string, nextHeadword = ''): boolean {
  return (
    isPartOfSpeech(hanzi) && SINGLE_WORD_PATTERN.test(nextHeadword) && !isPartOfSpeech(nextHeadword)
  );
}

/**
 * Returns the row's words, each as the texts that could be its headword, parts of speech last. A
 * row of nothing but headwords has one word in each cell. Any other row has one word.
 */
export function readHeadwords(row: readonly string[]): HeadwordCandidate[][] {
  const isWordList = isPlainWordList(row);
  const matches = row.map(parseCell);
  const headwords = matches.map((match) => match?.[2]?.trim() ?? '');
  const hasLabel =
    !isWordList && headwords.some((hanzi) => hanzi.split(/\s+/).some(isPartOfSpeech));
  if (!hasLabel && matches.every(isHeadwordOnly)) {
    return headwords.map((hanzi) => [{ hanzi, otherTexts: [] }]);
  }

  const cells = row.slice(0, MAX_COLUMN_COUNT);
  // The start of "xué sheng" would select 学 in a row that has both 学 and 学生.
  const hasOneWord = headwords.filter((hanzi) => hanzi && !isPartOfSpeech(hanzi)).length <= 1;
  const cellTexts = [
    ...cells,
    ...cells.flatMap(listLabelledPinyinTexts),
    ...(hasOneWord ? cells.flatMap(listLeadingPinyinTexts) : []),
  ];
  const words: HeadwordCandidate[] = [];
  const labels: HeadwordCandidate[] = [];
  matches.forEach((match, index) => {
    if (!match) return;
    const [, textBefore = '', hanziRun = '', textAfter = ''] = match;
    const inlineTexts = [textAfter, textBefore].filter((text) => /\p{L}/u.test(text));
    const otherTexts = [
      ...inlineTexts.flatMap(listInlinePinyinTexts),
      ...inlineTexts,
      ...cellTexts,
    ];
    for (const hanzi of hasLabel ? separatePartsOfSpeech(hanziRun.trim()) : [hanziRun.trim()]) {
      const isLabel =
        isBracketedPartOfSpeech(match[0]) || isLabelOfNextWord(hanzi, headwords[index + 1]);
      (isLabel ? labels : words).push({ hanzi, otherTexts });
    }
  });
  const candidates = [...words, ...labels].slice(0, MAX_COLUMN_COUNT);
  return candidates.length > 0 ? [candidates] : [];
}

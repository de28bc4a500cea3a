import type { Entry } from '@/src/features/dictionary/entry';
import type { SearchSource } from '@/src/features/search/searchEntries';

import { checkRowCount } from './importLimits';
import { findEntries, hasMatchingPinyin } from './matchHeadword';
import { isPartOfSpeech } from './partOfSpeech';
import { listInlinePinyinTexts } from './pinyinTexts';
import { HEADWORD, removeTextbookMarks } from './readHeadwords';

/** A run of Chinese text that may be a headword, or a list of them: 香蕉、西瓜. */
export interface RowWord {
  hanzi: string;
  /** `hanzi` itself if it is one headword, or else its parts. Unknown parts have no entries. */
  parts: { hanzi: string; entries: Entry[] }[];
  columnIndex: number;
  /** Indexes into `ScannedRow.line`. */
  startIndex: number;
  endIndex: number;
  /** The start of the first sentence after the word. Later Pinyin and English are the sentence's. */
  sentenceIndex?: number;
}

export interface ScannedRow {
  cells: string[];
  /** `cells` without textbook marks, joined by tabs. */
  line: string;
  /** May be empty for a row with one word. */
  words: RowWord[];
}

const HEADWORD_PATTERN = new RegExp(HEADWORD, 'gu');
const SECOND_RUN_PATTERN = /\p{Script=Han}\P{Script=Han}+\p{Script=Han}/u;
const OPEN_BRACKET_PATTERN = /[(（[【][^)）\]】\t]*$/;
/** The end of the text before a tag, a measure word or a cross-reference. */
const NOTE_PREFIX_PATTERN =
  /(?:#|\bcl:[^\s/]*|\b(?:m:|ant[.:]) ?|\b(?:mw|cl|cf|opp|syn|e\.g|see also|same as|(?:opposite|variant) of|short for)[.:： ]+|量词[:： ]+)$/i;
const NOTE_LABEL_PATTERN = /^(?:量词|例句?|例如)[:：]/;
const FIRST_SENSE_PATTERN = /[^\s\d:：(（]\s*[(（]?(?<![a-z])1[.．、)）]\s*$/;
export const SENTENCE_END_PATTERN = /[。？?！!]$/;
const MAX_UNKNOWN_WORD_LENGTH = 4;
const CONTEXT_LENGTH = 80;

function findParts(source: SearchSource, text: string): RowWord['parts'] {
  const entries = findEntries(source, text);
  if (entries.length > 0) return [{ hanzi: text, entries }];
  // A sentence may have spaces between its words.
  return text
    .split(SENTENCE_END_PATTERN.test(text) ? /[，,、…]+/ : /[\s，,、…]+/)
    .filter((hanzi) => hanzi && !isPartOfSpeech(hanzi))
    .map((hanzi) => ({ hanzi, entries: hanzi === text ? [] : findEntries(source, hanzi) }));
}

/** Recognises most example sentences without a search index lookup, which is slow for long texts. */
function isExampleOf(text: string, word?: RowWord): boolean {
  return word !== undefined && text.includes(word.hanzi) && SENTENCE_END_PATTERN.test(text);
}

function isSentence(word: RowWord, previousWord: RowWord): boolean {
  if (word.hanzi.includes('、') && !word.hanzi.includes(previousWord.hanzi)) return false;
  return word.parts.some(({ hanzi, entries: [entry] }) =>
    hanzi.includes(previousWord.hanzi)
      ? !entry || entry.isPhrase
      : !entry && (hanzi.length > MAX_UNKNOWN_WORD_LENGTH || SENTENCE_END_PATTERN.test(word.hanzi)),
  );
}

/** Equal texts are both scripts of one word too, unless Pinyin or English separates them. */
function isScriptVariant(line: string, word: RowWord, previousWord: RowWord): boolean {
  if (word.hanzi === previousWord.hanzi) {
    return !/\p{L}/u.test(line.slice(previousWord.endIndex, word.startIndex));
  }
  const previousEntries = previousWord.parts.at(-1)?.entries ?? [];
  return word.parts.every(({ entries }) =>
    entries.some((entry) => previousEntries.includes(entry)),
  );
}

function getTextBefore(line: string, { startIndex }: RowWord): string {
  return line.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
}

function getTextAfter(line: string, { endIndex }: RowWord): string {
  return line.slice(endIndex, endIndex + CONTEXT_LENGTH);
}

export function isFollowedByPinyin(source: SearchSource, line: string, word: RowWord): boolean {
  const otherTexts = listInlinePinyinTexts(getTextAfter(line, word));
  return word.parts.some(({ hanzi }) => hasMatchingPinyin(source, { hanzi, otherTexts }));
}

/** True if `word` annotates `previousWord`, or is a part of speech before the first headword. */
function isNote(
  source: SearchSource,
  line: string,
  word: RowWord,
  previousWord?: RowWord,
): boolean {
  if (word.parts.every(({ hanzi }) => isPartOfSpeech(hanzi))) {
    return previousWord
      ? !isFollowedByPinyin(source, line, word)
      : !/^\P{L}*\p{Script=Latin}/u.test(getTextAfter(line, word));
  }
  if (!previousWord) return false;
  const textBefore = getTextBefore(line, word);
  return (
    isScriptVariant(line, word, previousWord) ||
    NOTE_PREFIX_PATTERN.test(textBefore) ||
    NOTE_LABEL_PATTERN.test(line.slice(word.startIndex, word.endIndex + 1)) ||
    (OPEN_BRACKET_PATTERN.test(textBefore) &&
      !OPEN_BRACKET_PATTERN.test(getTextBefore(line, previousWord)))
  );
}

/** Finds the Chinese texts in `cells` that are neither notes on a word nor its numbered senses. */
export function findRowWords(source: SearchSource, cells: string[]): ScannedRow {
  const rawLine = cells.join('\t');
  if (!SECOND_RUN_PATTERN.test(rawLine)) return { cells, line: rawLine, words: [] };

  const texts = cells.map(removeTextbookMarks);
  const line = texts.join('\t');
  const words: RowWord[] = [];
  let cellStartIndex = 0;
  for (const [columnIndex, text] of texts.entries()) {
    for (const match of text.matchAll(HEADWORD_PATTERN)) {
      const hanzi = match[0].trim();
      const startIndex = cellStartIndex + match.index;
      const endIndex = startIndex + hanzi.length;
      const previousWord = words.at(-1);
      const isExample = isExampleOf(hanzi, words[0]) || isExampleOf(hanzi, previousWord);
      const parts = isExample ? [] : findParts(source, hanzi);
      const word = { hanzi, parts, columnIndex, startIndex, endIndex };
      if (previousWord && FIRST_SENSE_PATTERN.test(getTextBefore(line, word))) break;
      if (previousWord && (isExample || isSentence(word, previousWord))) {
        previousWord.sentenceIndex ??= startIndex;
      } else if (!isNote(source, line, word, previousWord)) {
        words.push(word);
      }
      checkRowCount(words.length);
    }
    cellStartIndex += text.length + 1;
  }
  return { cells, line, words };
}

/** Lists the text before the first of `words`, then the text after each, up to any sentence. */
export function listGaps({ line, words }: ScannedRow): string[] {
  const startIndexes = [0, ...words.map((word) => word.endIndex)];
  return startIndexes.map((startIndex, index) =>
    line.slice(startIndex, words[index - 1]?.sentenceIndex ?? words[index]?.startIndex),
  );
}

import { removeLeadingPartsOfSpeech } from './partOfSpeech';

/** A tone mark, or a tone digit after a letter that can end a syllable. */
const TONE_PATTERN = /[aeiouAEO][\u0300-\u030c]|(?:[aeiouvngr]|u:)[1-5]/;
const WORD_SEPARATOR_PATTERN = /[\s()（）[\]【】=–—-]+/;
const MAX_PINYIN_WORD_COUNT = 4;
const MAX_SCANNED_WORD_COUNT = 12;

export function hasTonedPinyin(text: string): boolean {
  return TONE_PATTERN.test(text.normalize('NFD'));
}

function splitWords(text: string): string[] {
  return text.split(WORD_SEPARATOR_PATTERN, MAX_SCANNED_WORD_COUNT).filter(Boolean);
}

function listPrefixes(words: string[]): string[] {
  return words
    .slice(0, MAX_PINYIN_WORD_COUNT)
    .map((_, index) => words.slice(0, index + 1).join(' '));
}

/**
 * Lists what may be Pinyin in the `text` beside a headword: the first few words after any part of
 * speech, then the words from the first toned one. Pinyin after other characters belongs to them.
 */
export function listInlinePinyinTexts(text: string): string[] {
  const [latinText = ''] = removeLeadingPartsOfSpeech(text).split(/\p{Script=Han}/u, 1);
  const words = splitWords(latinText);
  const tonedIndex = words.findIndex(hasTonedPinyin);
  return [...listPrefixes(words), ...(tonedIndex > 0 ? listPrefixes(words.slice(tonedIndex)) : [])];
}

/** Lists what may be Pinyin in a cell that starts with a part of speech: "v. zhǎng to grow". */
export function listLabelledPinyinTexts(cell: string): string[] {
  const text = removeLeadingPartsOfSpeech(cell);
  return text === cell ? [] : listPrefixes(splitWords(text));
}

/** Lists what may be Pinyin in a cell that starts with a toned word: "zhǎng v. to grow". */
export function listLeadingPinyinTexts(cell: string): string[] {
  const spaceIndex = cell.indexOf(' ');
  return spaceIndex > 0 && hasTonedPinyin(cell.slice(0, spaceIndex))
    ? listPrefixes(splitWords(cell))
    : [];
}

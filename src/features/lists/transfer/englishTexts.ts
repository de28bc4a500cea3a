import type { Entry } from '@/src/features/dictionary/entry';

import { hasTonedPinyin } from './pinyinTexts';

const LATIN_WORD_PATTERN = /\p{Script=Latin}[\p{Script=Latin}\p{M}\d]*/gu;
/** Words that say nothing about a meaning: articles, list letters and tags such as HSK1. */
const STOP_WORD_PATTERN = /^(?:to|an|the|of|[^i])$|\d/;

/** Lists the lowercase words of `text` that may be English. Toneless Pinyin is among them. */
function listEnglishWords(text: string): string[] {
  const words = text.toLowerCase().match(LATIN_WORD_PATTERN) ?? [];
  return words.filter((word) => !STOP_WORD_PATTERN.test(word) && !hasTonedPinyin(word));
}

export function hasEnglish(text: string): boolean {
  return listEnglishWords(text).length > 0;
}

/** True if a word of `text` is in the senses of `entry`. A locked entry has no senses. */
export function isMeaningOfEntry(entry: Entry, text: string): boolean {
  if (entry.isLocked) return false;
  const senseWords = listEnglishWords(entry.senses.join(' '));
  return listEnglishWords(text).some((word) => senseWords.includes(word));
}

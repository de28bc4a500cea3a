import { createEntryId } from '@/src/features/dictionary/entry';
import type { Example } from '@/src/features/dictionary/entryDetails';
import type { Lexicon } from '@/src/features/search/lexicon';
import { normalizeText } from '@/src/features/search/normalizeText';
import { parseEnglish } from '@/src/features/search/parseEnglish';
import { extractHanzi, parseReading } from '@/src/pinyin/reading';

import type { CompiledEntry } from '../dictionary/compiledDictionary';
import { groupBy } from '../dictionary/groupBy';

/** From 0 to 1: how regularly the entry is used to translate the English words. */
export type GetTranslationShare = (entryId: string, words: readonly string[]) => number;

/** Added to every sentence count, so that one or two sentences prove little. */
const SMOOTHING_COUNT = 2;

function listSentences(entries: readonly CompiledEntry[]): Example[] {
  const sentences = entries.flatMap(({ hanzi, reading, senses, isPhrase, details }) =>
    isPhrase ? [{ hanzi, reading, english: senses[0] }, ...details.examples] : details.examples,
  );
  return [...new Map(sentences.map((sentence) => [sentence.hanzi, sentence])).values()];
}

function listWordIds({ hanzi, reading }: Example): string[] {
  const characters = extractHanzi(hanzi);
  return reading.split(' ').map((wordReading) => {
    const wordCharacters = characters.splice(0, parseReading(wordReading).length);
    return createEntryId(wordCharacters.join(''), wordReading);
  });
}

/**
 * Both 日 and 太阳 mean "sun", but only 太阳 appears in sentences whose translation says "sun". This
 * counts such agreement over the dictionary's own examples and phrases.
 */
export function measureTranslationShares(
  entries: readonly CompiledEntry[],
  lexicon: Lexicon,
): GetTranslationShare {
  const sentences = listSentences(entries).map((sentence) => {
    const words = parseEnglish(lexicon, normalizeText(sentence.english));
    return new Set([...listWordIds(sentence), ...words, ...words.flatMap(lexicon.findBaseForms)]);
  });
  const occurrencesByToken = groupBy(
    sentences.flatMap((tokens) => Array.from(tokens, (token) => ({ token, tokens }))),
    ({ token }) => token,
  );

  function countSentences(requiredTokens: readonly string[]): number {
    const [rarest = []] = requiredTokens
      .map((token) => occurrencesByToken.get(token) ?? [])
      .sort((first, second) => first.length - second.length);
    if (requiredTokens.length === 1) return rarest.length;
    return rarest.filter(({ tokens }) => requiredTokens.every((token) => tokens.has(token))).length;
  }

  return (entryId, words) => {
    const entryCount = occurrencesByToken.get(entryId)?.length ?? 0;
    const sharedCount = entryCount > 0 ? countSentences([entryId, ...words]) : 0;
    if (sharedCount === 0) return 0;
    // 的 and 我 are in many sentences whatever the English says.
    const chanceShare = entryCount / sentences.length;
    return Math.max(0, sharedCount / (countSentences(words) + SMOOTHING_COUNT) - chanceShare);
  };
}

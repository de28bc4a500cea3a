import type { Lexicon } from './lexicon';

/** Senses and queries go through the same steps, so that their keys agree. */

/** Phone users often omit the apostrophe. It is optional wherever that leaves no other word. */
const CONTRACTIONS: readonly [RegExp, string][] = [
  [/\b(?:can'?t|cannot)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|could|would|should|must|need)n'?t\b/g, '$1 not'],
  [/\bi'?m\b/g, 'i am'],
  [/\b(you|they)re\b|'re\b/g, '$1 are'],
  [/\b(i|you|they)ve\b|'ve\b/g, '$1 have'],
  [/\b(?:(it|he|she)'|(that|there|here|what|where|when|who|how)'?)s\b/g, '$1$2 is'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
];

/** Articles, and the placeholders of dictionary style: "to brush one's teeth", "to tell sb". */
const FILLER_WORDS = new Set(['a', 'an', 'the', 'sb', 'sbs', 'sth', 'ones']);
/** The article is part of these: "a little" is not "little". */
const QUANTIFIERS = new Set(['bit', 'few', 'little', 'lot', 'while']);

export const VERB_KEY_PREFIX = 'to:';
/** "Watch" finds "wristwatch", but a shorter word ends too many others: "pet" in "trumpet". */
export const MIN_COMPOUND_HEAD_LENGTH = 4;

/** Matches each hyphenated compound of a normalized text: "wi-fi", "mother-in-law". */
export const HYPHENATED_COMPOUND_PATTERN = /[a-z]+(?:-[a-z]+)+/g;

/** Splits normalized `text` into unaccented words, in American spelling and uncontracted. */
export function parseEnglish(lexicon: Lexicon, text: string): string[] {
  const uncontracted = CONTRACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  const words = uncontracted.replace(/[\u0300-\u036f']/g, '').match(/[^ -]+/g) ?? [];
  return words.map((word) => lexicon.getStandardForm(word));
}

export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word);
}

export function isInfinitive(words: readonly string[]): boolean {
  return words.length > 1 && words[0] === 'to';
}

/** Drops filler words and a leading "to" or "to be", unless that would leave nothing. */
export function getContentWords(words: readonly string[]): readonly string[] {
  const verb = isInfinitive(words) ? words.slice(1) : words;
  const predicate = verb.length > 1 && verb[0] === 'be' ? verb.slice(1) : verb;
  const contentWords = predicate.filter(
    (word, index) => !isFillerWord(word) || QUANTIFIERS.has(predicate[index + 1] ?? ''),
  );
  return contentWords.length > 0 ? contentWords : predicate;
}

/** The key of a whole gloss. Its words are sorted, so that they match in any order. */
export function createGlossKey(contentWords: readonly string[]): string {
  return [...contentWords].sort().join(' ');
}

/** Returns the wordings of `words` in base forms: "leaves" gives "leaf" and "leave". */
export function findBaseWordings(lexicon: Lexicon, words: readonly string[]): string[][] {
  const baseForms = words.map((word) => lexicon.findBaseForms(word));
  const wordingCount = Math.max(0, ...baseForms.map((forms) => forms.length));
  return Array.from({ length: wordingCount }, (_, formIndex) =>
    words.map((word, index) => baseForms[index]?.[formIndex] ?? baseForms[index]?.[0] ?? word),
  );
}

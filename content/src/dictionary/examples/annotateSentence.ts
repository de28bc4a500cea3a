import { NEUTRAL_TONE, parseReading } from '@/src/pinyin/reading';
import { pinyin } from 'pinyin-pro';

import { isProperName } from '../cedict/loadCedict';
import { segmentText } from '../segmentText';
import { extractStems } from '../senses/glosses';
import type { SentenceWord } from '../sentence';
import {
  hasReadingRules,
  type Neighbor,
  resolvePolyphone,
  type WordContext,
} from './polyphoneRules';
import type { SentencePair } from './readTatoeba';
import type { LexiconWord, SentenceLexicon } from './sentenceLexicon';

/** In Zipf units: a word whose meaning is in the translation is ten times as likely. */
const TRANSLATION_BONUS = 1;

/** A rarer character on its own is probably a fragment of an unknown word or name. */
const MIN_STANDALONE_FREQUENCY = 4.3;

/** These are usually two words (三 个 人, 都 会), so each is one only if the translation says so. */
const COMPOUND_TRANSLATIONS: Record<string, RegExp> = {
  一家: /famil|household/i,
  不得了: /^(?!.*(can't|cannot|couldn't))/i,
  个人: /personal|individual|private/i,
  人们: /^(?!.*\b(old|elderly)\b)/i,
  人家: /household|other people/i,
  十分: /^(?!.*\b(ten|\w+ty|\d+)\b)/i,
  年前: /new year|end of the year/i,
  得了: /enough/i,
  才能: /talent|abilit/i,
  把门: /guard|goal/i,
  把手: /handle|knob/i,
  早就: /already|long|should|ago|always|knew/i,
  有的: /\bsome\b/i,
  的话: /\b(if|unless|permitting)\b/i,
  要是: /\b(if|wish)\b/i,
  都会: /metropol/i,
};

/** At this Zipf frequency a word is common enough to be trusted without its translation. */
const TRUSTED_WORD_FREQUENCY = 5;
const CORE_CHARACTER_FREQUENCY = 5.4;

/** Capitalized English words that are not names in Chinese. */
const NON_NAME_PATTERN =
  /^(\w+days?|January|February|March|April|May|June|July|August|\w+ber|Mrs?|Ms|Dr|Mom|Dad|Internet)$/;

const NUMERAL_PATTERN = /^第?[一二两三四五六七八九十百千万亿]*$/;

/** Reduplication (试试) and A-not-A (去不去) lose tones in ways that depend on the word. */
function hasUnlistedRepetition(words: readonly SentenceWord[]): boolean {
  const spacedText = words.map((word) => word.hanzi + word.punctuation).join(' ');
  return /(^| )(\p{Script=Han}+) \2(?!\p{Script=Han})|(\p{Script=Han}) 不 ?\3/u.test(spacedText);
}

/** Joins the plural suffix to its noun, and the digits of a number up to each unit: sānbǎi èrshíwǔ. */
function joinAffixes(words: readonly SentenceWord[]): SentenceWord[] {
  const joinedWords: SentenceWord[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1);
    const continuesNumber =
      previous &&
      NUMERAL_PATTERN.test(previous.hanzi + word.hanzi) &&
      !/[百千万亿]$/.test(previous.hanzi);
    if (previous?.punctuation === '' && (word.hanzi === '们' || continuesNumber)) {
      previous.hanzi += word.hanzi;
      previous.reading += word.reading;
      previous.punctuation = word.punctuation;
    } else {
      joinedWords.push({ ...word });
    }
  }
  return joinedWords;
}

/** True when pinyin-pro, which knows set phrases, reads the word at `offset` as `reading` too. */
function agreesWithPinyinPro(chinese: string, offset: number, reading: string): boolean {
  const syllables = parseReading(reading.toLowerCase());
  const tokens = pinyin(chinese, { type: 'array', toneType: 'num', toneSandhi: false });
  return syllables.every(
    ({ letters, tone }, index) =>
      tone === NEUTRAL_TONE || tokens[offset + index] === `${letters}${tone}`,
  );
}

function resolveReading(
  hanzi: string,
  word: LexiconWord,
  context: WordContext,
  chinese: string,
): string | undefined {
  if (hasReadingRules(hanzi)) return resolvePolyphone(hanzi, context);
  const [reading, ...otherReadings] = word.readings;
  if (!reading || otherReadings.length > 0) return undefined;
  // The rare readings of the commonest words (说 shuì, 要 yāo) occur only inside compounds.
  const isCertain =
    !word.hasRareReadings ||
    word.frequency >= CORE_CHARACTER_FREQUENCY ||
    agreesWithPinyinPro(chinese, context.precedingText.length, reading);
  return isCertain ? reading : undefined;
}

/** True when `hanzi` may be two words that happen to be adjacent: 着想 in 急着 想 知道. */
function isPossibleCoincidence(hanzi: string, lexicon: SentenceLexicon): boolean {
  const getFrequency = (text: string) => lexicon(text)?.frequency ?? 0;
  return (
    hanzi.length === 2 &&
    getFrequency(hanzi) < TRUSTED_WORD_FREQUENCY &&
    (/[地得着只都还了的]/.test(hanzi) ||
      Array.from(hanzi).every((character) => getFrequency(character) >= CORE_CHARACTER_FREQUENCY))
  );
}

/** True when each name inside the translation is the meaning of a capitalized word. */
function coversEnglishNames(
  english: string,
  words: readonly SentenceWord[],
  lexicon: SentenceLexicon,
): boolean {
  return (english.match(/(?<=[\w,] |M(rs?|s)\. )[A-Z][a-z]+/g) ?? [])
    .filter((name) => !NON_NAME_PATTERN.test(name))
    .flatMap(extractStems)
    .every((stem) =>
      words.some((word) => isProperName(word.reading) && lexicon(word.hanzi)?.stems.has(stem)),
    );
}

/**
 * True when a one-character word may belong with its neighbor. It forms a word with
 * another lone character (原 版), or a very common word with the start of the next one (之 间隔).
 */
function hasUncertainBoundary(
  words: readonly SentenceWord[],
  lexicon: SentenceLexicon,
  isTranslated: (word: LexiconWord) => boolean,
): boolean {
  const getFrequency = (hanzi: string) => lexicon(hanzi)?.frequency ?? 0;
  return words.some(({ hanzi, punctuation }, index) => {
    const nextHanzi = words[index + 1]?.hanzi;
    if (hanzi.length > 1 || punctuation !== '' || !nextHanzi) return false;
    const spanningWord = lexicon(hanzi + nextHanzi.charAt(0));
    if (!spanningWord || NUMERAL_PATTERN.test(hanzi)) return false;
    if (nextHanzi.length > 1)
      return spanningWord.frequency > Math.max(getFrequency(nextHanzi), TRUSTED_WORD_FREQUENCY);
    const minFrequency = isTranslated(spanningWord)
      ? CORE_CHARACTER_FREQUENCY
      : MIN_STANDALONE_FREQUENCY;
    return Math.min(getFrequency(hanzi), getFrequency(nextHanzi)) < minFrequency;
  });
}

/** Splits a sentence into words with readings. Returns undefined when any reading is uncertain. */
export function annotateSentence(
  { chinese, english }: Pick<SentencePair, 'chinese' | 'english'>,
  lexicon: SentenceLexicon,
): SentenceWord[] | undefined {
  const englishStems = extractStems(english);
  const lowerCaseEnglish = english.toLowerCase();
  const isTranslated = (word: LexiconWord) => englishStems.some((stem) => word.stems.has(stem));
  const getFrequency = (hanzi: string) => {
    const word = lexicon(hanzi);
    if (!word || COMPOUND_TRANSLATIONS[hanzi]?.test(english) === false) return undefined;
    if (isTranslated(word)) return word.frequency + (hanzi.length > 1 ? TRANSLATION_BONUS : 0);
    const needsTranslation =
      (word.readings.every(isProperName) && (!word.isEntry || hanzi.length === 1)) ||
      (hanzi.length === 1 &&
        word.frequency < MIN_STANDALONE_FREQUENCY &&
        !word.pos.includes('measure word'));
    return needsTranslation ? undefined : word.frequency;
  };
  const describeNeighbor = (hanzi = ''): Neighbor => ({ hanzi, pos: lexicon(hanzi)?.pos ?? '' });

  const words: SentenceWord[] = [];
  let precedingText = '';
  for (const [, clause = '', punctuation = ''] of chinese.matchAll(/(\p{Script=Han}+)(.?)/gu)) {
    const tokens = segmentText(clause, getFrequency);
    if (!tokens) return undefined;
    for (const [index, hanzi] of tokens.entries()) {
      const word = lexicon(hanzi);
      if (!word || (!isTranslated(word) && isPossibleCoincidence(hanzi, lexicon))) return undefined;
      const context = {
        previous: describeNeighbor(tokens[index - 1]),
        next: describeNeighbor(tokens[index + 1]),
        precedingText,
        english: lowerCaseEnglish,
      };
      const reading = resolveReading(hanzi, word, context, chinese);
      if (!reading) return undefined;
      const trailingPunctuation = index === tokens.length - 1 ? punctuation : '';
      words.push({ hanzi, reading, punctuation: trailingPunctuation });
      precedingText += hanzi + trailingPunctuation;
    }
  }
  const isCertain =
    !hasUnlistedRepetition(words) &&
    !hasUncertainBoundary(words, lexicon, isTranslated) &&
    coversEnglishNames(english, words, lexicon);
  return isCertain ? joinAffixes(words) : undefined;
}

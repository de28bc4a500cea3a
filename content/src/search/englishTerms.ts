import type { Lexicon } from '@/src/features/search/lexicon';
import { normalizeText } from '@/src/features/search/normalizeText';
import {
  getContentWords,
  HYPHENATED_COMPOUND_PATTERN,
  isInfinitive,
  MIN_COMPOUND_HEAD_LENGTH,
  parseEnglish,
} from '@/src/features/search/parseEnglish';
import { isHanzi } from '@/src/pinyin/reading';
import { toPlainPinyin } from '@/src/pinyin/spelling';
import winkLexicon from 'wink-lexicon';

import type { CompiledEntry } from '../dictionary/compiledDictionary';
import { removeParentheticals, splitGlosses, splitLabel } from '../dictionary/senses/glosses';

/** English words that lead to an entry. */
export interface EnglishTerm {
  words: readonly string[];
  isVerb: boolean;
  /** How far the words are from the entry's everyday meaning, in grades. */
  penalty: number;
}

const PENALTIES = {
  /** By index; the last value applies to all later ones. */
  gloss: [0, 2, 3],
  /** The later senses of a longer word are mostly synonyms; those of a character are not. */
  wordSense: [0, 4, 5, 6, 7],
  characterSense: [0, 6, 8, 9, 10],
  restrictedSense: 8,
  /** "Icecream" for "ice cream", "wifi" for "Wi-Fi". */
  closedSpelling: 4,
  /** "Angry" in "to get angry". */
  lightVerbObject: 2,
  /** "Juice" in "fruit juice", "watch" in "wristwatch", "book" in "to book ahead". */
  headWord: 10,
  /** "Fruit" in "fruit juice". */
  otherWord: 14,
  /** A word in parentheses. */
  noteWord: 18,
  /** "Shoe" for "shoes". */
  singular: 2,
  /** "Tire" for "tired". */
  otherBaseForm: 10,
};

const RESTRICTING_LABEL_PATTERN = /literary|old|archaic|dialect|slang|compounds|vulgar/;
/** These verbs add little to their object: Chinese says "to have a fever" in one word. */
const LIGHT_VERBS = new Set(['become', 'feel', 'get', 'have', 'take']);
const ADVERBIAL_PARTICLE_PATTERN = /^(away|back|by|down|in|off|on|out|over|to|up)$/;
/** A longer gloss of a word is a description, which nobody types whole. */
const MAX_WORD_GLOSS_LENGTH = 3;
/** Shorter words split by accident: car-pet, man-date. */
const MIN_COMPOUND_LENGTH = 8;
const MIN_MODIFIER_LENGTH = 3;
/** Suffixes that are spelled like words. Friendship is not a ship. */
const SUFFIXES = new Set([
  'able',
  'ably',
  'ally',
  'hood',
  'less',
  'like',
  'ness',
  'ship',
  'some',
  'ward',
  'wise',
]);

function getIndexPenalty(penalties: number[], index: number): number {
  return penalties[Math.min(index, penalties.length - 1)] ?? 0;
}

function parseWords(lexicon: Lexicon, text: string): string[] {
  return parseEnglish(lexicon, normalizeText(text)).filter((word) => !isHanzi(word));
}

/** Returns the second word of a closed compound, which says what kind of thing it is. */
function findCompoundHead(word: string): string | undefined {
  if (word.length < MIN_COMPOUND_LENGTH || word.endsWith('ing')) return undefined;
  const { wnWords } = winkLexicon;
  for (let index = MIN_MODIFIER_LENGTH; index <= word.length - MIN_COMPOUND_HEAD_LENGTH; index++) {
    const head = word.slice(index);
    if (word.slice(0, index) in wnWords && head in wnWords && !SUFFIXES.has(head)) return head;
  }
  return undefined;
}

function listGlossTerms(glossWords: readonly string[], maxLength: number): EnglishTerm[] {
  const words = getContentWords(glossWords);
  const isVerb = isInfinitive(glossWords);
  const terms = words.map((word): EnglishTerm => ({
    words: [word],
    isVerb: false,
    penalty: PENALTIES.otherWord,
  }));
  if (words.length > 0 && words.length <= maxLength) terms.push({ words, isVerb, penalty: 0 });

  const [first, second] = words;
  const compoundHead = first && !second && !isVerb ? findCompoundHead(first) : undefined;
  if (compoundHead) terms.push({ words: [compoundHead], isVerb, penalty: PENALTIES.headWord });
  if (first && second && words.length === 2) {
    terms.push({ words: [isVerb ? first : second], isVerb, penalty: PENALTIES.headWord });
    if (!isVerb && first + second in winkLexicon.wnWords) {
      terms.push({ words: [first + second], isVerb, penalty: PENALTIES.closedSpelling });
    }
    if (isVerb && LIGHT_VERBS.has(first) && !ADVERBIAL_PARTICLE_PATTERN.test(second)) {
      terms.push({ words: [second], isVerb, penalty: PENALTIES.lightVerbObject });
    }
  }
  return terms;
}

/** Lists the terms of `gloss` as written, and those that closing its hyphenated compounds adds. */
function listSpellingTerms(lexicon: Lexicon, gloss: string, maxLength: number): EnglishTerm[] {
  const terms = listGlossTerms(parseWords(lexicon, gloss), maxLength);
  const text = normalizeText(gloss);
  const compounds = text.match(HYPHENATED_COMPOUND_PATTERN);
  if (!compounds) return terms;
  const parseClosedWords = (source: string) => parseWords(lexicon, source.replaceAll('-', ''));
  const closedCompounds = compounds.flatMap(parseClosedWords);
  const closedTerms = listGlossTerms(parseClosedWords(text), maxLength)
    .filter(({ words }) => words.some((word) => closedCompounds.includes(word)))
    .map((term) => ({ ...term, penalty: term.penalty + PENALTIES.closedSpelling }));
  return [...terms, ...closedTerms];
}

function listBaseFormTerms(lexicon: Lexicon, term: EnglishTerm): EnglishTerm[] {
  const lastWord = term.words.at(-1) ?? '';
  const formPenalty = lastWord.endsWith('s') ? PENALTIES.singular : PENALTIES.otherBaseForm;
  if (term.words.length > 1 && formPenalty !== PENALTIES.singular) return [];
  return lexicon.findBaseForms(lastWord).map((baseForm) => ({
    ...term,
    words: [...term.words.slice(0, -1), baseForm],
    penalty: term.penalty + formPenalty,
  }));
}

/** Lists the glosses and words of the senses of `entry`. The same words may be listed twice. */
export function listEnglishTerms(entry: CompiledEntry, lexicon: Lexicon): EnglishTerm[] {
  const plainPinyin = toPlainPinyin(entry.reading);
  const sensePenalties = entry.hanzi.length > 1 ? PENALTIES.wordSense : PENALTIES.characterSense;
  const terms = entry.senses.flatMap((sense, senseIndex) => {
    const sensePenalty =
      getIndexPenalty(sensePenalties, senseIndex) +
      (RESTRICTING_LABEL_PATTERN.test(splitLabel(sense).label) ? PENALTIES.restrictedSense : 0);
    const maxLength = entry.isPhrase ? Infinity : MAX_WORD_GLOSS_LENGTH;
    const glossTerms = splitGlosses(removeParentheticals(sense)).flatMap((gloss, glossIndex) =>
      listSpellingTerms(lexicon, gloss, maxLength).map((term) => ({
        ...term,
        penalty: term.penalty + sensePenalty + getIndexPenalty(PENALTIES.gloss, glossIndex),
      })),
    );
    const notes = sense.match(/\([^)]*\)/g);
    const noteWords = notes ? parseWords(lexicon, notes.join(' ')) : [];
    const noteTerms = getContentWords(noteWords)
      .filter((word) => !/\d/.test(word))
      .map((word) => ({
        words: [word],
        isVerb: false,
        penalty: sensePenalty + PENALTIES.noteWord,
      }));
    // "Surname Hao" only romanizes 郝. As English it would intrude on every search for hao.
    const romanization = senseIndex > 0 || /surname/i.test(sense) ? plainPinyin : undefined;
    return [...glossTerms, ...noteTerms].filter(({ words }) => words.join(' ') !== romanization);
  });
  return [...terms, ...terms.flatMap((term) => listBaseFormTerms(lexicon, term))];
}

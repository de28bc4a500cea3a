import type { Lexicon } from '@/src/features/search/lexicon';
import { normalizeText } from '@/src/features/search/normalizeText';
import { getContentWords, isInfinitive, parseEnglish } from '@/src/features/search/parseEnglish';
import { isHanzi } from '@/src/pinyin/reading';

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
  sense: [0, 5, 7, 8, 9],
  gloss: [0, 2, 3],
  restrictedSense: 8,
  /** "Angry" in "to get angry". */
  lightVerbObject: 2,
  /** "Juice" in "fruit juice", "book" in "to book ahead". */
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

function getIndexPenalty(penalties: number[], index: number): number {
  return penalties[Math.min(index, penalties.length - 1)] ?? 0;
}

function parseWords(lexicon: Lexicon, text: string): string[] {
  return parseEnglish(lexicon, normalizeText(text)).filter((word) => !isHanzi(word));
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
  if (first && second && words.length === 2) {
    terms.push({ words: [isVerb ? first : second], isVerb, penalty: PENALTIES.headWord });
    if (isVerb && LIGHT_VERBS.has(first) && !ADVERBIAL_PARTICLE_PATTERN.test(second)) {
      terms.push({ words: [second], isVerb, penalty: PENALTIES.lightVerbObject });
    }
  }
  return terms;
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
  const terms = entry.senses.flatMap((sense, senseIndex) => {
    const sensePenalty =
      getIndexPenalty(PENALTIES.sense, senseIndex) +
      (RESTRICTING_LABEL_PATTERN.test(splitLabel(sense).label) ? PENALTIES.restrictedSense : 0);
    const maxLength = entry.isPhrase ? Infinity : MAX_WORD_GLOSS_LENGTH;
    const glossTerms = splitGlosses(removeParentheticals(sense)).flatMap((gloss, glossIndex) =>
      listGlossTerms(parseWords(lexicon, gloss), maxLength).map((term) => ({
        ...term,
        penalty: term.penalty + sensePenalty + getIndexPenalty(PENALTIES.gloss, glossIndex),
      })),
    );
    const noteWords = parseWords(lexicon, sense.match(/\([^)]*\)/g)?.join(' ') ?? '');
    const noteTerms = getContentWords(noteWords).map((word) => ({
      words: [word],
      isVerb: false,
      penalty: sensePenalty + PENALTIES.noteWord,
    }));
    return [...glossTerms, ...noteTerms];
  });
  return [...terms, ...terms.flatMap((term) => listBaseFormTerms(lexicon, term))];
}

import {
  createGlossKey,
  findBaseWordings,
  getContentWords,
  isInfinitive,
  VERB_KEY_PREFIX,
} from './parseEnglish';
import { addPenalty, getCommonnessRank, type Posting } from './posting';
import type { SearchIndex } from './searchIndex';
import { NO_POSTINGS } from './sortedTables';
import { type Candidates, collectMatches, type Match } from './sortMatches';

/** A word with a meaning of its own keeps it: "meeting" is 会议 before it is 见面 "to meet". */
const BASE_FORM_PENALTY = 6;
/** "To book" asks for a verb, so 书 ranks below 预订. */
const NON_VERB_PENALTY = 18;
/** "Parking" is not 公园 "park". Verbs escape this penalty, because the gloss table has them too. */
const VERB_FORM_PENALTY = 24;
const JOINED_WORD_PENALTY = 6;

function mergePostings(lists: readonly { postings: Uint32Array; penalty: number }[]): Uint32Array {
  const merged = new Uint32Array(lists.reduce((sum, list) => sum + list.postings.length, 0));
  let offset = 0;
  for (const { postings, penalty } of lists) {
    merged.set(
      penalty ? postings.map((posting) => addPenalty(posting, penalty)) : postings,
      offset,
    );
    offset += postings.length;
  }
  return merged.sort();
}

/** Finds the entries that have `words` as a whole gloss. */
function findGlossPostings(
  index: SearchIndex,
  words: readonly string[],
  nonVerbPenalty: number,
): Uint32Array {
  const { glosses } = index.tables;
  const contentWords = getContentWords(words);
  const keys = [
    { key: createGlossKey(contentWords), penalty: 0 },
    ...findBaseWordings(index, contentWords).map((wording) => ({
      key: createGlossKey(wording),
      penalty: BASE_FORM_PENALTY,
    })),
  ];
  return mergePostings(
    keys.flatMap(({ key, penalty }) => [
      { postings: glosses.findExact(VERB_KEY_PREFIX + key), penalty },
      { postings: glosses.findExact(key), penalty: penalty + nonVerbPenalty },
    ]),
  );
}

/** True when some sense holds `word` or one of its base forms. */
export function isIndexedWord(index: SearchIndex, word: string): boolean {
  return [word, ...index.findBaseForms(word)].some(
    (form) => index.tables.words.findExact(form).length > 0,
  );
}

/** Finds the entries whose senses hold `word` or one of its base forms. */
export function findWordPostings(index: SearchIndex, word: string): Uint32Array {
  const baseFormPenalty = /(?:ed|ing)$/.test(word) ? VERB_FORM_PENALTY : BASE_FORM_PENALTY;
  return mergePostings(
    [word, ...index.findBaseForms(word)].map((form) => ({
      postings: index.tables.words.findExact(form),
      penalty: form === word ? 0 : baseFormPenalty,
    })),
  );
}

/** Keeps the entries that are in both lists, each graded by the weaker of its two matches. */
function intersectPostings(first: Uint32Array, second: Uint32Array): Uint32Array {
  // Filling the map costs more than reading it, so it holds the shorter list.
  if (first.length > second.length) return intersectPostings(second, first);
  if (first.length === 0) return NO_POSTINGS;
  const firstByRank = new Map<number, Posting>();
  for (const posting of first) {
    const rank = getCommonnessRank(posting);
    if (!firstByRank.has(rank)) firstByRank.set(rank, posting);
  }
  const shared: Posting[] = [];
  for (const posting of second) {
    const other = firstByRank.get(getCommonnessRank(posting));
    if (other !== undefined) shared.push(Math.max(posting, other));
  }
  return Uint32Array.from(shared).sort();
}

/** Compounds are written open or closed ("e-mail"), and Pinyin keyboards space out letters. */
function findJoinedWordPostings(index: SearchIndex, words: readonly string[]): Uint32Array[] {
  const pairLists = words.slice(1).flatMap((secondWord, pairIndex) => {
    const compound = words[pairIndex] + secondWord;
    if (!isIndexedWord(index, compound)) return [];
    const wording = [...words.slice(0, pairIndex), compound, ...words.slice(pairIndex + 2)];
    const wordLists = getContentWords(wording).map((word) => findWordPostings(index, word));
    return [wordLists.reduce(intersectPostings)];
  });
  return words.length > 2 ? [...pairLists, findWordPostings(index, words.join(''))] : pairLists;
}

function* findTiers(index: SearchIndex, words: readonly string[]): Generator<Candidates> {
  const contentWords = getContentWords(words);
  const term = { language: 'en', words: contentWords } as const;
  const lastWord = contentWords.at(-1) ?? '';
  const leadingLists = contentWords.slice(0, -1).map((word) => findWordPostings(index, word));
  const leading = leadingLists.length > 0 ? leadingLists.reduce(intersectPostings) : undefined;
  const requireLeadingWords = (postings: Uint32Array) =>
    leading ? intersectPostings(leading, postings) : postings;

  const nonVerbPenalty = isInfinitive(words) ? NON_VERB_PENALTY : 0;
  const wholeWordPostings = mergePostings([
    { postings: findGlossPostings(index, words, nonVerbPenalty), penalty: 0 },
    { postings: requireLeadingWords(findWordPostings(index, lastWord)), penalty: nonVerbPenalty },
    ...findJoinedWordPostings(index, words).map((postings) => ({
      postings,
      penalty: JOINED_WORD_PENALTY,
    })),
  ]);
  yield { postings: wholeWordPostings, term, isWholeWord: true };
  const prefixPostings = requireLeadingWords(index.tables.words.findByPrefix(lastWord));
  yield { postings: prefixPostings, term, isWholeWord: false };
}

/** Finds entries whose senses hold all of `words`, then those where the last is half-typed. */
export function findEnglish(index: SearchIndex, words: readonly string[]): Match[] {
  return words.length === 0 ? [] : collectMatches(findTiers(index, words));
}

/** Finds the entries that hold all of `words` as whole words and satisfy `isAccepted`. */
export function findWholeEnglishWords(
  index: SearchIndex,
  words: readonly string[],
  isAccepted: (posting: Posting) => boolean,
): Match[] {
  const [wholeWordTier] = findTiers(index, words);
  return wholeWordTier ? collectMatches([{ ...wholeWordTier, isAccepted }]) : [];
}

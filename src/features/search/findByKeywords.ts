import { findWordPostings } from './findEnglish';
import { createGlossKey, getContentWords, VERB_KEY_PREFIX } from './parseEnglish';
import { getCommonnessRank, getGrade, isPhrasePosting, type Posting } from './posting';
import type { SearchIndex } from './searchIndex';
import { type Match, removeDuplicates } from './sortMatches';

interface QueryWord {
  text: string;
  /** Sorted best first. */
  postings: Uint32Array;
}

/** What one entry shares with the query. */
interface Overlap {
  /** The entry's best posting for the first keyword that it holds. */
  posting: Posting;
  sharedWords: string[];
  keywordWeight: number;
}

/** Senses rarely use these words, so their frequency in the index overrates them. */
const STOP_WORDS = new Set(
  `i me my we us our you your he him his she her it its they them their this that these those
  am is are was were be been do does did can could will would shall should may might must
  a an the to of in on at for from with by about and or but so if not some any there very too`.split(
    /\s+/,
  ),
);

/** These frame a request without naming its subject. */
const REQUEST_WORDS = new Set(
  `please want need like have has had get got take give go going find looking buy know think feel
  use tell show bring make where what when how who which why much many here now
  near nearby nearest`.split(/\s+/),
);

/** These stop words change the meaning of a verb: "check in" is not "check out". */
const VERB_PARTICLES = new Set(['in', 'on']);

/** The keywords' own translations follow this many phrases, which keeps them on the first screen. */
const LEADING_PHRASE_COUNT = 3;
/** In grades. It orders the entries that hold the same keywords. */
const SHARED_WORD_BONUS = 3;

/** Returns those of `words` that some sense holds. The last one may be half-typed. */
function findKnownWords(index: SearchIndex, words: readonly string[]): QueryWord[] {
  return words
    .map((text) => {
      const postings = findWordPostings(index, text);
      const isHalfTyped = postings.length === 0 && text === words.at(-1);
      return { text, postings: isHalfTyped ? index.tables.words.findByPrefix(text) : postings };
    })
    .filter(({ postings }) => postings.length > 0);
}

function selectKeywords(knownWords: readonly QueryWord[]): QueryWord[] {
  const keywords = knownWords.filter(({ text }) => !STOP_WORDS.has(text));
  const subjectWords = keywords.filter(({ text }) => !REQUEST_WORDS.has(text));
  return subjectWords.length > 0 ? subjectWords : keywords;
}

function isPhrasalVerb(index: SearchIndex, verb: QueryWord, particle: QueryWord): boolean {
  if (!VERB_PARTICLES.has(particle.text)) return false;
  const key = VERB_KEY_PREFIX + createGlossKey([verb.text, particle.text]);
  return index.tables.glosses.findExact(key).length > 0;
}

/** Lists the entries that hold a keyword, each weighted by inverse document frequency. */
function measureOverlaps(
  index: SearchIndex,
  keywords: readonly QueryWord[],
  knownWords: readonly QueryWord[],
): Overlap[] {
  const overlapsByRank = new Map<number, Overlap>();
  for (const posting of keywords.flatMap(({ postings }) => Array.from(postings))) {
    const rank = getCommonnessRank(posting);
    if (overlapsByRank.has(rank)) continue;
    overlapsByRank.set(rank, { posting, sharedWords: [], keywordWeight: 0 });
  }
  for (const [wordIndex, word] of knownWords.entries()) {
    const { text, postings } = word;
    const isWeighted = keywords.some(
      (keyword) =>
        keyword === word ||
        (keyword === knownWords[wordIndex - 1] && isPhrasalVerb(index, keyword, word)),
    );
    const weight = isWeighted ? Math.log(index.rowIndexes.length / postings.length) : 0;
    for (const posting of postings) {
      const overlap = overlapsByRank.get(getCommonnessRank(posting));
      if (!overlap || overlap.sharedWords.includes(text)) continue;
      overlap.sharedWords.push(text);
      overlap.keywordWeight += weight;
    }
  }
  return Array.from(overlapsByRank.values());
}

function getAdjustedGrade({ posting, sharedWords }: Overlap): number {
  return getGrade(posting) - SHARED_WORD_BONUS * sharedWords.length;
}

function compareOverlaps(first: Overlap, second: Overlap): number {
  return (
    second.keywordWeight - first.keywordWeight ||
    Number(isPhrasePosting(second.posting)) - Number(isPhrasePosting(first.posting)) ||
    getAdjustedGrade(first) - getAdjustedGrade(second) ||
    first.posting - second.posting
  );
}

function createMatch(posting: Posting, words: readonly string[]): Match {
  return { posting, term: { language: 'en', words }, isWholeWord: true };
}

/** Finds the entries that share the most informative words of an English sentence. */
export function findByKeywords(index: SearchIndex, words: readonly string[]): Match[] {
  const distinctWords = Array.from(new Set(getContentWords(words)));
  const knownWords = findKnownWords(index, distinctWords);
  // Mostly unknown words are mistyped Pinyin or another language.
  if (knownWords.length < distinctWords.length / 2) return [];

  const keywords = selectKeywords(knownWords);
  const matches = measureOverlaps(index, keywords, knownWords)
    .sort(compareOverlaps)
    .map(({ posting, sharedWords, keywordWeight }) => ({
      ...createMatch(posting, sharedWords),
      keywordWeight,
    }));
  const phrases = matches.filter(({ posting }) => isPhrasePosting(posting));
  const translations = keywords.flatMap(({ text, postings: [bestPosting] }) =>
    bestPosting === undefined ? [] : [createMatch(bestPosting, [text])],
  );
  return removeDuplicates([...phrases.slice(0, LEADING_PHRASE_COUNT), ...translations, ...matches]);
}

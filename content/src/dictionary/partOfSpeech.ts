import { groupBy } from './groupBy';
import { removeParentheticals, splitGlosses } from './senses/glosses';
import type { PartOfSpeech } from './tables/rowSchemas';

export interface PosEvidence {
  hanzi: string;
  /** The first sense, then the other everyday senses. */
  senses: readonly string[];
  /** The HSK list's tags, which are noisy and not specific to a reading. */
  sourceTags: readonly PartOfSpeech[];
  isProperName: boolean;
  isIdiom: boolean;
}

/** The part of speech that an English gloss usually translates. */
export type GlossLexicon = ReadonlyMap<string, PartOfSpeech>;

/** Wording that states the part of speech. */
const EXPLICIT_PATTERNS: [PartOfSpeech, RegExp][] = [
  ['measure word', /^(\([^)]*\) )?\(?measure word\b/],
  ['name', /^surname [A-Z]/],
  ['onomatopoeia', /\(sound\b|^(the )?sound of /],
  [
    'particle',
    /\b(modal|final|grammatical|question|initial|introductory) particle|^\(?particle (\w+ing|used|for)/,
  ],
  ['interjection', /\b(interjection|exclamation (of|expressing))\b/],
  ['suffix', /^\(?(\w+ )?suffix\b./],
  ['prefix', /^\(?(\w+ )?prefix\b./],
];

const NOUN_FORM_PATTERN =
  /^\w{3,}(tion|sion|ness|ment|ity|ance|ence|ship|ism)$|^(an? )?(kind|type|name|species) of /;

/** Forms of an English gloss, used when neither tags nor the lexicon decide. */
const FORM_PATTERNS: [PartOfSpeech, RegExp][] = [
  ['expression', /[!?]$|^(I|you|it|it's|don't|there is|please|how|what|why)\b/],
  ['verb', /^(cannot|can't|can|unable to|not to|must|should) |\bthere (is|are|will)\b/],
  ['preposition', /^((due|owing|according|thanks) to|because of|regarding|concerning)$/],
  [
    'conjunction',
    /^((even )?(if|though)|although|because|unless|whereas|but|(as long|as soon) as)$/,
  ],
  ['number', /^([\d,]+|(twen|thir|for|fif|six|seven|eigh|nine)(ty|teen)|fourteen|eleven|twelve)$/],
  [
    'adverb',
    /^(\w{3,}(?<!fami|friend|love|lone|live|f|supp|assemb|jel|bel|li)ly|(in|at|on|by|for|from|with|without|as|all|every|once|after) .*)$/,
  ],
  [
    'adjective',
    /^(very|not|too) |^[\w-]{2,}(ous|ful|less|ive|[ai]ble|(?<!f|d)ish|[^e]ed|ical|ic|-free|like)$|^\w+ly \w+(ed|n)$/,
  ],
];

/** Languages, peoples, currencies and the like are capitalized, but are common nouns. */
const CAPITALIZED_NOUN_PATTERN =
  /.[语文话人币元菜餐教徒族字医药剧服装历式茶]$|^(星期|礼拜|周).$|(月|主义)$/;

/** Returns the most frequent of `values`. The earliest one wins a tie. */
function findMode<Value>(values: Iterable<Value>): Value | undefined {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

function getBareGlosses(sense: string): string[] {
  return splitGlosses(removeParentheticals(sense));
}

function isVerbGloss(gloss: string): boolean {
  return /^to (?!(the|a|an|some|one's|this|that|what) )/.test(gloss);
}

/** An English word that takes -ly or -ness, or follows "very", is usually an adjective. */
function listAdjectives(englishText: string): string[] {
  return (englishText.match(/\b[a-z]{4,}(?=(ly|ness)\b)|(?<=\bvery )[a-z]+/g) ?? []).map((stem) =>
    stem.replace(/i$/, 'y'),
  );
}

/**
 * Learns the lexicon from the words that have only one tag besides `verb`, and for other glosses
 * from the word forms in `englishText`.
 */
export function buildGlossLexicon(
  words: readonly PosEvidence[],
  englishText: string,
): GlossLexicon {
  const votes = words.flatMap(({ senses, sourceTags }) => {
    const [tag, ...otherTags] = sourceTags.filter((sourceTag) => sourceTag !== 'verb');
    const isContentWord = tag === 'noun' || tag === 'adjective' || tag === 'adverb';
    if (!isContentWord || otherTags.length > 0) return [];
    return senses
      .slice(0, 2)
      .flatMap(getBareGlosses)
      .map((gloss) => ({ gloss, tag }));
  });
  const lexicon = new Map<string, PartOfSpeech>(
    listAdjectives(englishText).map((gloss) => [gloss, 'adjective']),
  );
  for (const [gloss, glossVotes] of groupBy(votes, (vote) => vote.gloss)) {
    lexicon.set(gloss, findMode(glossVotes.map((vote) => vote.tag)) ?? 'noun');
  }
  return lexicon;
}

function classifyGloss(gloss: string, lexicon: GlossLexicon): PartOfSpeech | undefined {
  if (NOUN_FORM_PATTERN.test(gloss)) return 'noun';
  return lexicon.get(gloss) ?? FORM_PATTERNS.find(([, pattern]) => pattern.test(gloss))?.[0];
}

function classifySense(
  sense: string,
  sourceTags: readonly PartOfSpeech[],
  lexicon: GlossLexicon,
): PartOfSpeech {
  const explicitPos = EXPLICIT_PATTERNS.find(([, pattern]) => pattern.test(sense))?.[0];
  if (explicitPos) return explicitPos;
  const glosses = getBareGlosses(sense);
  const [firstGloss = ''] = glosses;
  if (isVerbGloss(firstGloss)) return 'verb';

  const formPos = sense.startsWith('(of ')
    ? 'adjective'
    : findMode(glosses.flatMap((gloss) => classifyGloss(gloss, lexicon) ?? []));
  if (glosses.every((gloss) => NOUN_FORM_PATTERN.test(gloss))) return 'noun';
  const isDescriptive =
    (glosses.length > 1 || sourceTags.includes('verb')) &&
    glosses.every((gloss) => classifyGloss(gloss, lexicon) === 'adjective');
  if (isDescriptive && sourceTags.every((tag) => tag === 'noun' || tag === 'verb'))
    return 'adjective';
  const possibleTags = sourceTags.filter((tag) => tag !== 'verb' && tag !== 'measure word');
  return possibleTags.find((tag) => tag === formPos) ?? possibleTags[0] ?? formPos ?? 'noun';
}

/** Returns the part of speech of the first sense, and a second one that tags and senses agree on. */
export function inferPartsOfSpeech(word: PosEvidence, lexicon: GlossLexicon): PartOfSpeech[] {
  if (word.isIdiom && word.hanzi.length >= 4) return ['idiom'];
  if (word.isProperName) return [CAPITALIZED_NOUN_PATTERN.test(word.hanzi) ? 'noun' : 'name'];
  const [firstPos = 'noun', ...otherPos] = word.senses.map((sense) =>
    classifySense(sense, word.sourceTags, lexicon),
  );
  if (firstPos === 'expression' && word.hanzi.length === 1) return ['interjection'];
  const secondPos = otherPos.find((pos) => pos !== firstPos && word.sourceTags.includes(pos));
  return secondPos ? [firstPos, secondPos] : [firstPos];
}

import { containsHanzi } from '../characterSets';
import { removeParentheticals, splitGlosses, splitLabel } from './glosses';

/** The length that fits a flashcard and a result row. */
const MAX_FIRST_SENSE_LENGTH = 40;

/** Chinese in a first sense would reveal a quiz answer. `(in 葡萄)` is exempt, as it is the sense. */
function isShortEnough(text: string, maxLength = MAX_FIRST_SENSE_LENGTH): boolean {
  return text.length <= maxLength && !/(?<!\(in \p{Script=Han}*)\p{Script=Han}/u.test(text);
}

const USAGE_LABEL_PATTERN =
  /^\s*\((literary|old|archaic|dialect|Taiwan|derogatory|vulgar|.*slang)\)$/;

/** Each step removes more detail than the one before it. */
const SHORTENING_STEPS: ((gloss: string) => string)[] = [
  (gloss) => removeParentheticals(gloss, containsHanzi),
  (gloss) => gloss.replace(/^(to [^(]+\([^,()]+), [^()]*\)$/, '$1)'),
  (gloss) => removeParentheticals(gloss, (note) => !USAGE_LABEL_PATTERN.test(note)),
  (gloss) =>
    gloss.replace(/(?<!\b(of|in|for|to|as|with|and|or|by|from|notably)) \p{Script=Han}+/gu, ''),
  (gloss) => gloss.replace(/^([^(]{3,}?)(, |: | – | - ).*/, '$1'),
  (gloss) => removeParentheticals(gloss),
  (gloss) =>
    gloss.replace(
      /^(?!to |used )([^(]{4,}?) (used|made|worn|found|such as|which|that|especially|usually|equal|similar|consisting|resembling|mentioned|in (?:ancient|former|modern|present-day|north\w*|south\w*|east|west|central)|including|during|with|between|e\.g\.|i\.e\.) .*/,
      '$1',
    ),
];

/** Removes detail from `gloss` until it has at most `maxLength` characters or no step is left. */
export function shortenGloss(gloss: string, maxLength = MAX_FIRST_SENSE_LENGTH): string {
  return SHORTENING_STEPS.reduce(
    (text, applyStep) => (isShortEnough(text, maxLength) ? text : applyStep(text) || text),
    gloss,
  );
}

/** Returns as many leading glosses of `sense` as fit, or else its first gloss that can be cut to fit. */
function shortenSense(sense: string): string | undefined {
  // An idiom's literal wording is not its meaning.
  const glosses = splitGlosses(sense)
    .filter((gloss) => !splitLabel(gloss).label.includes('literally'))
    .map((gloss) => gloss.replace(/\((in compounds|figurative)\) /g, ''));
  for (let glossCount = glosses.length; glossCount > 0; glossCount--) {
    const text = glosses.slice(0, glossCount).join('; ');
    if (isShortEnough(text)) return text;
  }
  return glosses.map((gloss) => shortenGloss(gloss)).find((gloss) => isShortEnough(gloss));
}

/** Older CC-CEDICT entries list each synonym as a definition: "minute", "tiny", "negligible". */
function joinLeadingSynonyms(candidates: readonly string[]): string | undefined {
  const [first, second] = candidates;
  if (!first || !second || candidates.some((candidate) => candidate.includes(';')))
    return undefined;
  const text = `${first}; ${second}`;
  const haveSameForm = first.startsWith('to ') === second.startsWith('to ');
  return haveSameForm && !/[(,]|measure word|surname/.test(text) && isShortEnough(text)
    ? text
    : undefined;
}

/** Derives a flashcard-length first sense from the earliest of `candidates` that allows one. */
export function createFirstSense(candidates: readonly string[]): string | undefined {
  const synonyms = joinLeadingSynonyms(candidates);
  if (synonyms) return synonyms;
  for (const candidate of candidates) {
    const text = shortenSense(candidate);
    if (text) return text;
  }
  return candidates
    .flatMap(splitGlosses)
    .map((gloss) => shortenGloss(gloss))
    .sort((first, second) => first.length - second.length)[0];
}

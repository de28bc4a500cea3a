import { extractStems, removeParentheticals, splitGlosses } from './glosses';
import type { Sense } from './resolveSenses';

/** Wording of CC-CEDICT senses that add nothing to an entry that already has a first sense. */
const OMITTED_PATTERNS = {
  bareLabel: /^\((meaningless )?(in compounds|interrog\.)\)$/,
  barePointer: /^(also|same as|aka|Taiwanese term for) \p{Script=Han}+$/u,
  crudeWording: /\b(fuck|shit\b|goddamn|penis|prostitute|brothel|orgasm|boobies|hentai|erotic\b)/,
  latinBinomial:
    /^[A-Z][a-z]+(a|[aeiuy]s|um|on|x|o|er) [a-z-]+([aeiou]|[eiun]s|um|x)( var\. \w+| or \w+)?( \([^)]*\))?$/,
  legendaryRuler: /^\w+ \(c\. 2000 BC\)/,
  japaneseSurname: /Japanese surname/,
  unspecifiedName:
    /^\(?((an? |ancient |old )*name (of|for) (an?|one) |(an? |ancient |old |used in )*(place|river|mountain) names?\b)/,
  unspecifiedSound: /^\(?(used in translit|phonetic (character|particle)|dialectal pronunciation)/,
};

/** A first sense that names one of these roles restates the word's only sense with that role. */
const ROLE_PATTERNS = [
  /\bmeasure word\b/,
  /" (radical|component)\b/,
  /\b(unit of|(area|length|weight) unit)\b/,
];

/** A shorter gloss occurs in another by coincidence: "rice" in "rice wine". */
const MIN_RESTATED_STEM_COUNT = 2;

function isSubset(stems: readonly string[], otherStems: readonly string[]): boolean {
  return (
    new Set(stems).size >= MIN_RESTATED_STEM_COUNT &&
    stems.every((stem) => otherStems.includes(stem))
  );
}

/** True when `gloss` rewords `firstSense`, or is one of its glosses with a description added. */
function isRestatement(gloss: string, firstSense: string): boolean {
  // "measure word for rows" shares its words with "row", but states another use.
  if (gloss.includes('measure word') && !firstSense.includes('measure word')) return false;
  const text = removeParentheticals(gloss);
  const stems = extractStems(text);
  return splitGlosses(removeParentheticals(firstSense)).some((firstGloss) => {
    const isVerb = firstGloss.startsWith('to ');
    if (isVerb !== text.startsWith('to ')) return false;
    const isElaboration =
      text.startsWith(`${firstGloss}, `) || isSubset(extractStems(firstGloss), stems);
    return (isElaboration && !isVerb) || isSubset(stems, extractStems(firstSense));
  });
}

/** Returns the CC-CEDICT senses that are shown after `firstSense`. */
export function selectLaterSenses(cedictSenses: readonly Sense[], firstSense: string): Sense[] {
  const restatedSenses = ROLE_PATTERNS.filter((pattern) => pattern.test(firstSense))
    .map((pattern) => cedictSenses.filter(({ text }) => pattern.test(text)))
    .filter((senses) => senses.length === 1)
    .flat();
  return cedictSenses.filter(
    (sense) =>
      !restatedSenses.includes(sense) &&
      sense.kind !== 'slang' &&
      !sense.isFromErhuaBase &&
      !Object.values(OMITTED_PATTERNS).some((pattern) => pattern.test(sense.text)) &&
      // The description of a name identifies it: "Paris, capital of France".
      (sense.kind === 'name' ||
        !splitGlosses(sense.text).every((gloss) => isRestatement(gloss, firstSense))),
  );
}

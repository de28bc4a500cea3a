/** A sense is an optional usage label and one or more glosses: `(informal) dad; father`. */

const LEADING_LABELS_PATTERN = /^(\([^()]*\) )+/;
const REGISTER_LABEL_PATTERN = /^\((informal|figurative|literary|old|archaic|dialect|Taiwan)\) $/;
const PARENTHETICAL_PATTERN = /\s*\((?:[^()]|\([^()]*\))*\)/g;

/** Splits `sense` at the semicolons that are outside parentheses. */
export function splitGlosses(sense: string): string[] {
  return sense.split(/; (?![^()]*\))/);
}

export function splitLabel(sense: string): { label: string; body: string } {
  const label = LEADING_LABELS_PATTERN.exec(sense)?.[0] ?? '';
  return { label, body: sense.slice(label.length) };
}

/** Removes the parentheticals of `text` for which `shouldRemove` is true; by default all. */
export function removeParentheticals(
  text: string,
  shouldRemove: (parenthetical: string) => boolean = () => true,
): string {
  return text.replace(PARENTHETICAL_PATTERN, (match) => (shouldRemove(match) ? '' : match)).trim();
}

/** "to be used to" equals "used to", but a one-word verb differs from its noun: "to shout". */
function normalizeGloss(gloss: string): string {
  return gloss
    .toLowerCase()
    .replace(/^to (be )?(?=\w+ \w)/, '')
    .replace(/^(an?|the) (?!(few|little)\b)/, '')
    .replace(/[^a-z\d]/g, '');
}

/**
 * Removes each gloss that an earlier sense contains, or that differs from a gloss of the first sense
 * only by a parenthetical. Removes a sense that has no gloss left.
 */
export function removeRepeatedGlosses(senses: readonly string[]): string[] {
  const seenGlosses = new Set<string>();
  const getBareKey = (gloss: string) => normalizeGloss(removeParentheticals(gloss) || gloss);
  const firstSenseKeys = splitGlosses(senses[0] ?? '').map(getBareKey);
  return senses.flatMap((sense, index) => {
    const { label, body } = splitLabel(sense);
    const newGlosses: string[] = [];
    for (const gloss of splitGlosses(body)) {
      const key = normalizeGloss(gloss);
      const repeatsFirstSense = index > 0 && firstSenseKeys.includes(getBareKey(gloss));
      if (!seenGlosses.has(key) && !repeatsFirstSense) newGlosses.push(gloss);
      seenGlosses.add(key);
    }
    if (newGlosses.length === 0) return [];
    const text = newGlosses.join('; ');
    // In `(tennis) racket; (cricket) bat`, the leading qualifier belongs to its own gloss only.
    const isLabelOrphaned =
      text.startsWith('(') && !body.startsWith('(') && !REGISTER_LABEL_PATTERN.test(label);
    return [isLabelOrphaned ? text : label + text];
  });
}

const STOP_WORDS = new Set(
  `the and not for with from that this into one someone something etc used word measure especially
  compounds figurative figuratively literally literary informal kind type very make have`.split(
    /\s+/,
  ),
);

/** Returns crude stems of the English content words of `text`, for comparing meanings. */
export function extractStems(text: string): string[] {
  return (text.toLowerCase().match(/[a-z]{3,}/g) ?? [])
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(/(?<=.{3})(ing|ed|ly|es|e|s)$/, '').slice(0, 6));
}

/** Returns the stems of `senses`, ignoring their labels and explanations. */
export function extractSenseStems(senses: readonly string[]): string[] {
  return extractStems(removeParentheticals(senses.join(' ')));
}

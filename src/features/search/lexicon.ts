import { createAliasTable } from './sortedTables';

/** The other forms in which a character or an English word may be typed. */
export interface Lexicon {
  /** Simplifies a traditional character, or respells a British word the American way. */
  getStandardForm(form: string): string;
  /** The base forms of an inflected English word, or its usual synonym: "fridge", "lorry". */
  findBaseForms(word: string): string[];
}

const REGULAR_ENDINGS: readonly [RegExp, string][] = [
  [/^(.{2,})ie[sd]$/, '$1y'],
  [/^(.+(?:ss|x|ch|sh))es$/, '$1'],
  [/^(.{2,}[^su])s$/, '$1'],
  [/^(.{3,})(?:ed|ing)$/, '$1'],
];

/** Right for most English words. The index lists the exceptions: "went", "making", "news". */
export function removeRegularEnding(word: string): string {
  const ending = REGULAR_ENDINGS.find(([pattern]) => pattern.test(word));
  return ending ? word.replace(ending[0], ending[1]) : word;
}

export function createLexicon(
  standardFormLines: readonly string[],
  irregularFormLines: readonly string[],
): Lexicon {
  const findStandardForms = createAliasTable(standardFormLines);
  const findIrregularBaseForms = createAliasTable(irregularFormLines);
  return {
    getStandardForm: (form) => findStandardForms(form)?.[0] ?? form,
    findBaseForms: (word) =>
      (findIrregularBaseForms(word) ?? [removeRegularEnding(word)]).filter((form) => form !== word),
  };
}

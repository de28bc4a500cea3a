/** Broad classes of speech sound, by the part of the syllable in which they occur. */
export const PHONE_GROUPS = {
  pause: ['pause'],
  initial: ['stop', 'aspirate', 'affricate', 'sibilant', 'nasal', 'liquid'],
  head: ['head-i', 'head-u', 'head-a', 'head-e'],
  nucleus: ['nucleus-i', 'nucleus-u', 'nucleus-a', 'nucleus-e'],
  tail: ['tail-i', 'tail-u', 'tail-a', 'tail-e', 'tail-n'],
} as const;

export type PhoneGroup = keyof typeof PHONE_GROUPS;
export type PhoneClass = (typeof PHONE_GROUPS)[PhoneGroup][number];

/** The outputs of the phone network, in order. */
export const PHONE_CLASSES: readonly PhoneClass[] = Object.values(PHONE_GROUPS).flat();

export const PHONE_INDICES_BY_GROUP = new Map(
  Object.entries(PHONE_GROUPS).map(([group, phones]) => [
    group as PhoneGroup,
    phones.map((phone) => PHONE_CLASSES.indexOf(phone)),
  ]),
);

/** A syllable's initial, if it has one, and the three thirds of its final. */
export interface SyllablePhones {
  initial: PhoneClass | null;
  final: [PhoneClass, PhoneClass, PhoneClass];
}

export const VOWELS = ['i', 'u', 'a', 'e'] as const;
type Vowel = (typeof VOWELS)[number];

const INITIAL_PATTERNS: [RegExp, PhoneClass][] = [
  [/^[bdg]/, 'stop'],
  [/^[ptkfh]/, 'aspirate'],
  [/^[zj]/, 'affricate'],
  [/^[cqsx]/, 'sibilant'],
  [/^[mn](?=[aeiouü])/, 'nasal'],
  [/^[lr]/, 'liquid'],
];

/** Rewrites a Pinyin spelling, in order, into the sounds of its final: `you` becomes `ieu`. */
const FINAL_REWRITES: [RegExp, string][] = [
  [/^([zcs]h?|r)i/, 'e'],
  [/^[jqxy]u|ü/, 'i'],
  [/^yi?/, 'i'],
  [/^wu?/, 'u'],
  [/^[^aeiou]+/, ''],
  [/^iu/, 'ieu'],
  [/^u([in])/, 'ue$1'],
  [/^ian$/, 'ien'],
  [/ao/, 'au'],
  [/ong/, 'un'],
  [/^o$/, 'ue'],
  [/o/g, 'e'],
  [/(ng?)?r$/, 'e'],
];

/** Tells whether `initial` is m, n, l or r, which are voiced. */
export function isSonorant(initial?: PhoneClass | null): boolean {
  return initial === 'nasal' || initial === 'liquid';
}

/** `letters` is one syllable of lower-case Pinyin, with `ü` and any erhua `r`. */
export function getSyllablePhones(letters: string): SyllablePhones {
  const sounds = FINAL_REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    letters,
  );
  const vowels = (sounds.match(/[iuae]/g) ?? ['e']) as [Vowel, ...Vowel[]];
  const nucleus = vowels.find((vowel) => vowel === 'a' || vowel === 'e') ?? vowels[0];
  const tail = sounds.includes('n') ? 'n' : vowels.at(-1)!;
  return {
    initial: INITIAL_PATTERNS.find(([pattern]) => pattern.test(letters))?.[1] ?? null,
    final: [`head-${vowels[0]}`, `nucleus-${nucleus}`, `tail-${tail}`],
  };
}

/**
 * A reading is numbered Pinyin with one token per character, syllables joined within a word and
 * words spaced: `qing3wen4, xi3shou3jian1 zai4 na3r5?`. Tone 5 is neutral and `r5` is the erhua
 * suffix. Every other spelling is derived from this one.
 */

export type Tone = 1 | 2 | 3 | 4 | 5;

export const NEUTRAL_TONE = 5;

export interface Syllable {
  /** Letters as written, with `ü` and any capital. */
  letters: string;
  tone: Tone;
  /** Spaces and punctuation between the previous syllable and this one. Empty inside a word. */
  separator: string;
}

const SYLLABLE_PATTERN = /([^a-zü]*)([a-zü]+)([1-5])/gi;
const HANZI_PATTERN = /\p{Script=Han}/u;

export function parseReading(reading: string): Syllable[] {
  return Array.from(
    reading.matchAll(SYLLABLE_PATTERN),
    ([, separator = '', letters = '', tone]) => ({
      letters,
      tone: Number(tone) as Tone,
      separator,
    }),
  );
}

/** Rewrites each syllable of `reading` and keeps its spaces and punctuation. */
export function replaceSyllables(
  reading: string,
  formatSyllable: (syllable: Syllable, index: number) => string,
): string {
  let index = 0;
  return reading.replace(
    SYLLABLE_PATTERN,
    (_match, separator: string, letters: string, tone: string) =>
      separator + formatSyllable({ letters, tone: Number(tone) as Tone, separator }, index++),
  );
}

/** The suffix 儿 colours the syllable before it (哪儿 nǎr) and is not a syllable of its own. */
export function isErhuaSuffix(syllable: Syllable): boolean {
  return syllable.letters === 'r';
}

export function isHanzi(character: string): boolean {
  return HANZI_PATTERN.test(character);
}

/** Returns the Chinese characters of `text`, one for each token of its reading. */
export function extractHanzi(text: string): string[] {
  return Array.from(text).filter(isHanzi);
}

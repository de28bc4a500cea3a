import { NEUTRAL_TONE, parseReading, replaceSyllables, type Tone } from './reading';

export type ToneStyle = 'marks' | 'digits';

/** Combining macron, acute, caron and grave. */
export const COMBINING_TONE_MARKS = { 1: '\u0304', 2: '\u0301', 3: '\u030c', 4: '\u0300' } as const;

/**
 * The mark goes on a or e, on the o of ou, and otherwise on the last vowel. The interjections
 * m, n and ng have no vowel and carry it on the nasal.
 */
const MARKED_LETTER_PATTERNS = [/[ae]/i, /o(?=u)/i, /[iouü](?![iouü])/i, /[mn]/i];

export function addToneMark(letters: string, tone: Tone): string {
  const pattern = MARKED_LETTER_PATTERNS.find((candidate) => candidate.test(letters));
  if (tone === NEUTRAL_TONE || !pattern) return letters;
  return letters.replace(pattern, `$&${COMBINING_TONE_MARKS[tone]}`).normalize('NFC');
}

function formatWithMarks(reading: string): string {
  return replaceSyllables(reading, ({ letters, tone, separator }, index) => {
    // Inside a word, a syllable that starts with a, e or o takes an apostrophe: Xī'ān, not Xīān.
    const needsApostrophe = index > 0 && separator === '' && /^[aeo]/i.test(letters);
    return (needsApostrophe ? "'" : '') + addToneMark(letters, tone);
  });
}

function formatWithDigits(reading: string): string {
  return reading.replace(/([1-5])r5/g, 'r$1');
}

/** Formats a reading for display: `na3r5` becomes `nǎr` or `nar3`. */
export function formatReading(reading: string, toneStyle: ToneStyle): string {
  return toneStyle === 'marks' ? formatWithMarks(reading) : formatWithDigits(reading);
}

/** Returns the lower-case ASCII letters of a reading, with `v` for `ü`: `nü3er2` becomes `nver`. */
export function toPlainPinyin(reading: string): string {
  return parseReading(reading)
    .map((syllable) => syllable.letters)
    .join('')
    .toLowerCase()
    .replaceAll('ü', 'v');
}

/** Returns where the syllables `start` up to `end` of `reading` lie in its formatted text. */
export function locateSyllables(
  reading: string,
  toneStyle: ToneStyle,
  { start, end }: { start: number; end: number },
): { start: number; end: number } {
  const syllables = parseReading(reading);
  const measurePrefix = (syllableCount: number) => {
    const tokens = syllables
      .slice(0, syllableCount)
      .map(({ separator, letters, tone }) => `${separator}${letters}${tone}`);
    return formatReading(tokens.join(''), toneStyle).length;
  };
  return {
    start: measurePrefix(start) + (syllables[start]?.separator.length ?? 0),
    end: measurePrefix(end),
  };
}

import { isHanzi, NEUTRAL_TONE, type Tone } from './reading';
import { COMBINING_TONE_MARKS } from './spelling';

/**
 * One letter or Chinese character of typed text. Typed Pinyin is not cut into syllables, because
 * the cut is ambiguous (xian is 先 or 西安) and only a dictionary reading can decide it.
 */
export interface TypedSymbol {
  /** A lower-case letter, `ü`, or a Chinese character. */
  character: string;
  isHanzi: boolean;
  /** The tone of a mark on this letter. */
  markTone?: Tone;
  /** The tone of a digit after this letter. A digit also ends its syllable. */
  digitTone?: Tone;
  /** An apostrophe or a hyphen always ends a syllable; a space may be a stray one. */
  breakAfter?: 'apostrophe' | 'space';
}

const COMBINING_DIAERESIS = '\u0308';
const COMBINING_BREVE = '\u0306';

const MARK_TONES = new Map<string, Tone>([
  [COMBINING_TONE_MARKS[1], 1],
  [COMBINING_TONE_MARKS[2], 2],
  [COMBINING_TONE_MARKS[3], 3],
  [COMBINING_TONE_MARKS[4], 4],
  // Many fonts and keyboards lack the caron, so the third tone is often written with a breve.
  [COMBINING_BREVE, 3],
]);

/** Returns false when `modifier` has no meaning after `symbol`. */
function applyModifier(symbol: TypedSymbol, modifier: string): boolean {
  if (modifier === ' ') {
    symbol.breakAfter ??= 'space';
  } else if (modifier === "'" || modifier === '-') {
    symbol.breakAfter = 'apostrophe';
  } else if (modifier === COMBINING_DIAERESIS && symbol.character === 'u') {
    symbol.character = 'ü';
  } else if (MARK_TONES.has(modifier) && !symbol.isHanzi) {
    symbol.markTone = MARK_TONES.get(modifier);
  } else if ('012345'.includes(modifier) && !symbol.isHanzi && !symbol.digitTone) {
    symbol.digitTone = (Number(modifier) || NEUTRAL_TONE) as Tone;
  } else {
    return false;
  }
  return true;
}

/**
 * Keyboards spell ü as v. After j, q, x and y it is written without its dots, because a plain u
 * never follows them.
 */
function respellUmlaut(text: string): string {
  return text.replace(/v/g, `u${COMBINING_DIAERESIS}`).replace(/([jqxy]u)\u0308/g, '$1');
}

/**
 * Parses Pinyin, Chinese characters or a mix of both. `text` must be lower-case and decomposed.
 * Returns no symbols when it holds anything else, such as a digit that is not a tone.
 */
export function parseTypedPinyin(text: string): TypedSymbol[] {
  const symbols: TypedSymbol[] = [];
  for (const character of respellUmlaut(text)) {
    const isLetter = character >= 'a' && character <= 'z';
    const previous = symbols[symbols.length - 1];
    if (isLetter || isHanzi(character)) symbols.push({ character, isHanzi: !isLetter });
    else if (!previous || !applyModifier(previous, character)) return [];
  }
  return symbols;
}

export function hasTone(symbol: TypedSymbol): boolean {
  return symbol.markTone !== undefined || symbol.digitTone !== undefined;
}

/** Joins `symbols` without tones or breaks, and with u for ü. */
export function joinSymbols(symbols: readonly TypedSymbol[]): string {
  return symbols
    .map((symbol) => symbol.character)
    .join('')
    .replaceAll('ü', 'u');
}

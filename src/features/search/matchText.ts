import type { Tone } from '@/src/pinyin/reading';
import type { TypedSymbol } from '@/src/pinyin/typedPinyin';

/**
 * Index keys hold neither tones nor syllable breaks. Those are checked against an entry's match
 * text, which gives each character with its letters and its accepted tones, the dictionary tone
 * first: `你ni32好hao3`. Other spellings of the entry follow the main one after a space.
 */

export interface MatchSyllable {
  hanzi: string;
  letters: string;
  tones: Tone[];
}

export function formatMatchText(spellings: readonly MatchSyllable[][]): string {
  const formatSyllable = ({ hanzi, letters, tones }: MatchSyllable) =>
    hanzi + letters + tones.join('');
  return spellings.map((syllables) => syllables.map(formatSyllable).join('')).join(' ');
}

/**
 * - `literal`: the whole main spelling, in dictionary tones, with a break at every typed space.
 * - `exact`, `prefix`, `substring`: that part of any spelling, in any accepted tones.
 */
export type MatchExtent = 'literal' | 'exact' | 'prefix' | 'substring';

const LETTER = '[a-zü]';
const HANZI = '[^a-zü1-5 ]+';
const TONES = '[1-5]+';

const ANCHORS: Record<MatchExtent, { start: string; end: string }> = {
  literal: { start: '^', end: `${TONES}(?= |$)` },
  exact: { start: '(?:^| )', end: `${TONES}(?= |$)` },
  prefix: { start: '(?:^| )', end: '' },
  substring: { start: '', end: '' },
};

/** The pattern for what lies between two typed symbols in a match text. */
function createGapSource(previous: TypedSymbol, next: TypedSymbol, isLiteral: boolean): string {
  if (next.isHanzi) return TONES;
  const endsSyllable =
    previous.isHanzi ||
    previous.breakAfter === 'apostrophe' ||
    (previous.breakAfter === 'space' && isLiteral);
  return endsSyllable ? TONES + HANZI : `(?:${TONES}${HANZI})?`;
}

/** Lookaheads that check the tone of the syllable in which `symbol` lies. */
function createToneSource(
  symbol: TypedSymbol,
  following: readonly TypedSymbol[],
  isLiteral: boolean,
): string {
  const otherTones = isLiteral ? '' : '[1-5]*';
  const digitSource = symbol.digitTone ? `(?=${otherTones}${symbol.digitTone})` : '';
  if (!symbol.markTone) return digitSource;
  // A syllable has one mark, so it ends before the next: xīān is 西安 and never 先.
  const nextMarkIndex = following.findIndex(({ markTone }) => markTone);
  const letterCount = nextMarkIndex < 0 ? '*' : `{0,${nextMarkIndex}}`;
  return `(?=${LETTER}${letterCount}${otherTones}${symbol.markTone})${digitSource}`;
}

/** Creates the pattern that finds `symbols` in a match text, from the start of a syllable. */
export function createMatchPattern(symbols: readonly TypedSymbol[], extent: MatchExtent): RegExp {
  const isLiteral = extent === 'literal';
  const sources = symbols.map((symbol, index) => {
    const previous = symbols[index - 1];
    const gap = previous ? createGapSource(previous, symbol, isLiteral) : '';
    if (symbol.isHanzi) return `${gap}${symbol.character}${LETTER}+`;
    const tone = createToneSource(symbol, symbols.slice(index + 1), isLiteral);
    // Many keyboards have no ü, so a typed u stands for both.
    const letter = symbol.character === 'u' ? '[uü]' : symbol.character;
    return (previous ? gap : HANZI) + letter + tone;
  });
  return new RegExp(ANCHORS[extent].start + sources.join('') + ANCHORS[extent].end);
}

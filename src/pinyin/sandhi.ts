import {
  extractHanzi,
  isErhuaSuffix,
  NEUTRAL_TONE,
  parseReading,
  replaceSyllables,
  type Tone,
} from './reading';

/** A syllable as it is pronounced: erhua is merged in and the tone is the spoken one. */
export interface SpokenSyllable {
  /** One character, or two with the erhua suffix. */
  hanzi: string;
  /** Lower-case letters, ending in `r` with erhua. */
  letters: string;
  tone: Tone;
  dictionaryTone: Tone;
  startsWord: boolean;
  /** True at the start and after punctuation. Tones do not affect each other across a pause. */
  startsClause: boolean;
}

const DIGITS = '〇零一二三四五六七八九十';
/** 一 ends a unit and keeps its tone in 统一, 唯一, 万一, 之一, 初一, 周一 and their compounds. */
const YI_UNIT_PREFIXES = '统唯惟单专独万之初周期拜';
/** 一 means "first" and keeps its tone in 一月, 一号, 一楼, 一等座, 一年级 and decimals. */
const YI_ORDINAL_PATTERN = /^一(月|号|楼|等|级|线|年级|季度|点[〇零一二三四五六七八九](?![十点]))/;
/** Numerals, determiners and 往 are said as one unit with the next word: 两碗, 往左. */
const PROCLITICS = '两五九几每哪往';
/** Third-tone syllables that still raise a preceding third tone when unstressed: 哪里 náli. */
const UNSTRESSED_THIRD_TONE_PATTERN = /.[里法虎鼠手点起]|小姐|想想|等等|走走/;

function mergeErhua(hanzi: string, reading: string): SpokenSyllable[] {
  const characters = extractHanzi(hanzi);
  const syllables: SpokenSyllable[] = [];
  parseReading(reading).forEach((syllable, index) => {
    const character = characters[index] ?? '';
    const previous = syllables.at(-1);
    if (previous && isErhuaSuffix(syllable)) {
      previous.hanzi += character;
      previous.letters += syllable.letters;
      return;
    }
    syllables.push({
      hanzi: character,
      letters: syllable.letters.toLowerCase(),
      tone: syllable.tone,
      dictionaryTone: syllable.tone,
      startsWord: index === 0 || syllable.separator !== '',
      startsClause: index === 0 || /[,.?!:;…]/.test(syllable.separator),
    });
  });
  return syllables;
}

function splitClauses(syllables: SpokenSyllable[]): SpokenSyllable[][] {
  const clauses: SpokenSyllable[][] = [];
  for (const syllable of syllables) {
    if (syllable.startsClause) clauses.push([]);
    clauses.at(-1)?.push(syllable);
  }
  return clauses;
}

/** 一 keeps its first tone at the end of a word, as a digit of a number, and as an ordinal. */
function keepsFirstTone(clause: SpokenSyllable[], index: number): boolean {
  const [current, next] = clause.slice(index);
  const previous = clause[index - 1];
  if (!current || !next) return true;
  if (previous && !current.startsWord) {
    if (next.startsWord || YI_UNIT_PREFIXES.includes(previous.hanzi)) return true;
  }
  if (previous && `第${DIGITS}`.includes(previous.hanzi)) return true;
  const precedingText = clause
    .slice(0, index)
    .map((syllable) => syllable.hanzi)
    .join('');
  if (precedingText.endsWith('地下')) return true;
  // In 大一号 and 小一号, 一 counts sizes.
  if (/[大小]$/.test(precedingText)) return false;
  const remainingText = clause
    .slice(index)
    .map((syllable) => syllable.hanzi)
    .join('');
  return DIGITS.includes(next.hanzi) || YI_ORDINAL_PATTERN.test(remainingText);
}

/** 不 and 一 rise before a fourth tone, and 一 falls before the other tones. */
function applyBuYiSandhi(clause: SpokenSyllable[]): void {
  clause.forEach((syllable, index) => {
    const next = clause[index + 1];
    const precedesFourthTone = next?.dictionaryTone === 4 || next?.hanzi === '个';
    if (syllable.hanzi === '不' && syllable.tone === 4 && precedesFourthTone) {
      syllable.tone = 2;
    }
    if (syllable.hanzi === '一' && syllable.letters === 'yi' && syllable.tone === 1) {
      if (!keepsFirstTone(clause, index)) syllable.tone = precedesFourthTone ? 2 : 4;
    }
  });
}

/**
 * A third tone rises before another third tone. The rule applies inside words first (展览馆 2-2-3),
 * then between words from the end of the clause (我也很好 2-3-2-3).
 */
function applyThirdToneSandhi(clause: SpokenSyllable[]): void {
  const pairs = clause.flatMap((current, index) => {
    const next = clause[index + 1];
    return next && current.tone === 3 ? [{ current, next }] : [];
  });
  const boundPairs = pairs.filter(
    ({ current, next }) => !next.startsWord || PROCLITICS.includes(current.hanzi),
  );
  const otherPairs = pairs.filter((pair) => !boundPairs.includes(pair)).reverse();
  for (const { current, next } of [...boundPairs, ...otherPairs]) {
    const isUnstressedThirdTone =
      next.tone === NEUTRAL_TONE && UNSTRESSED_THIRD_TONE_PATTERN.test(current.hanzi + next.hanzi);
    if (next.tone === 3 || isUnstressedThirdTone) current.tone = 2;
  }
}

export function getSpokenSyllables(hanzi: string, reading: string): SpokenSyllable[] {
  const syllables = mergeErhua(hanzi, reading);
  for (const clause of splitClauses(syllables)) {
    applyBuYiSandhi(clause);
    applyThirdToneSandhi(clause);
  }
  return syllables;
}

/** Returns `reading` with its tones as spoken: 你好 `ni3hao3` becomes `ni2hao3`. */
export function toSpokenReading(hanzi: string, reading: string): string {
  const spokenTones = getSpokenSyllables(hanzi, reading).map((syllable) => syllable.tone);
  return replaceSyllables(reading, (syllable, index) => {
    const tone = index > 0 && isErhuaSuffix(syllable) ? NEUTRAL_TONE : spokenTones.shift();
    return `${syllable.letters}${tone}`;
  });
}

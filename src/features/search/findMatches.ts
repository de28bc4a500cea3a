import { isHanzi } from '@/src/pinyin/reading';
import { hasTone, type TypedSymbol } from '@/src/pinyin/typedPinyin';

import { findByKeywords } from './findByKeywords';
import { findChinese, parseChinese } from './findChinese';
import {
  correctSpelling,
  findByEnglishTypo,
  findByInitials,
  findByPinyinTypo,
  findBySimilarSound,
} from './findCloseMatches';
import { findEnglish, isIndexedWord } from './findEnglish';
import { mergeLanguages } from './mergeLanguages';
import { normalizeText } from './normalizeText';
import { HYPHENATED_COMPOUND_PATTERN, parseEnglish } from './parseEnglish';
import { getCommonnessRank } from './posting';
import type { SearchIndex } from './searchIndex';
import type { ResultKind, SearchDirection } from './searchOutcome';
import type { Match } from './sortMatches';
import { spellNumber } from './spellNumber';
import { getSplitCost, splitSentence } from './splitSentence';

export interface MatchList {
  kind: ResultKind;
  matches: Match[];
}

interface ParsedQuery {
  /** The normalized query, or nothing when the direction excludes Chinese. */
  chineseText: string;
  symbols: TypedSymbol[];
  /** The normalized query, or nothing when it is not read as English. */
  englishText: string;
  words: string[];
}

/** About the vocabulary of HSK 1 to 5. */
const EVERYDAY_WORD_COUNT = 3000;
/** Chinese sentences cost about 2 a letter. "Karaoke", split into 卡, 绕 and 可, costs 4. */
const MAX_PINYIN_COST_PER_LETTER = 3.5;

function parseQuery(index: SearchIndex, query: string, direction: SearchDirection): ParsedQuery {
  const text = normalizeText(query);
  const chineseText = direction === 'en-zh' ? '' : text;
  const englishText = direction === 'zh-en' || isHanzi(text) ? '' : spellNumber(text);
  return {
    chineseText,
    symbols: parseChinese(index, chineseText),
    englishText,
    words: parseEnglish(index, englishText),
  };
}

function findAsTyped(index: SearchIndex, { symbols, words }: ParsedQuery): Match[] {
  const chinese = findChinese(index, symbols);
  // A tone mark makes lóng Pinyin. Café has one too, but matches no reading.
  if (chinese.length > 0 && symbols.some(hasTone)) return chinese;
  return mergeLanguages(chinese, findEnglish(index, words));
}

/** True when `split` cuts what may be English words into an improbable run of syllables. */
function isSplitOfEnglish(split: readonly Match[], { symbols, words }: ParsedQuery): boolean {
  if (words.length === 0 || split.length <= words.length || symbols.some(hasTone)) return false;
  return getSplitCost(split) / symbols.length > MAX_PINYIN_COST_PER_LETTER;
}

/** Closes each compound that is indexed, so that "e-mail" is one keyword and not "e" and "mail". */
function closeCompounds(index: SearchIndex, text: string): string {
  return text.replace(HYPHENATED_COMPOUND_PATTERN, (compound) => {
    const closedSpelling = compound.replaceAll('-', '');
    return isIndexedWord(index, closedSpelling) ? closedSpelling : compound;
  });
}

function findAlternatives(index: SearchIndex, query: ParsedQuery): MatchList {
  const { chineseText, symbols, englishText, words } = query;
  const split: MatchList = { kind: 'split', matches: splitSentence(index, chineseText) };
  if (isHanzi(chineseText)) return split;

  const initials = findByInitials(index, symbols);
  if (initials.length > 0) return { kind: 'close', matches: initials };

  const similarSounds = findBySimilarSound(index, symbols);
  const corrections = mergeLanguages(
    similarSounds.length > 0 ? similarSounds : findByPinyinTypo(index, symbols),
    findByEnglishTypo(index, words),
  );
  // Nearly every syllable is a word, so most slips can also be split: zongguo into 总 and 过.
  const isSlipLikelier =
    similarSounds.length > 0 ||
    corrections.some(({ posting }) => getCommonnessRank(posting) < EVERYDAY_WORD_COUNT);
  const isPinyin = split.matches.length > 0 && !isSplitOfEnglish(split.matches, query);
  if (isPinyin && !isSlipLikelier) return split;
  if (corrections.length > 0) return { kind: 'close', matches: corrections };

  const sentence = parseEnglish(index, closeCompounds(index, englishText));
  return { kind: 'close', matches: findByKeywords(index, correctSpelling(index, sentence)) };
}

/** Finds and ranks the matches of `query` from the index alone, without reading any entry. */
export function findMatches(
  index: SearchIndex,
  query: string,
  direction: SearchDirection,
): MatchList {
  const parsedQuery = parseQuery(index, query, direction);
  const matches = findAsTyped(index, parsedQuery);
  return matches.length > 0 ? { kind: 'matches', matches } : findAlternatives(index, parsedQuery);
}

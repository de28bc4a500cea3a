import { getCommonnessRank, getGrade, MAX_EVERYDAY_GRADE } from './posting';
import { type Match, removeDuplicates } from './sortMatches';

/** Toneless Pinyin is the vaguer query, so its word must be this many times commoner to lead. */
const PINYIN_LEAD_FACTOR = 3;
/** Even a weak English match gets a row this early, which is still above the keyboard. */
const WEAK_ENGLISH_INDEX = 3;
/** In rarer entries, a weak English match is mostly a romanized name: "Wei River" for wei. */
const MAX_WEAK_ENGLISH_RANK = 12_000;

function interleave(leading: readonly Match[], trailing: readonly Match[]): Match[] {
  const merged: Match[] = [];
  leading.forEach((match, index) => {
    const other = trailing[index];
    merged.push(match);
    if (other) merged.push(other);
  });
  return merged.concat(trailing.slice(leading.length));
}

function mergeTier(chinese: readonly Match[], english: readonly Match[]): readonly Match[] {
  const [bestChinese] = chinese;
  const [bestEnglish] = english;
  if (!bestChinese) return english;
  if (!bestEnglish) return chinese;

  const englishRank = getCommonnessRank(bestEnglish.posting);
  const everydayEnglish = english.filter(({ posting }) => getGrade(posting) <= MAX_EVERYDAY_GRADE);
  if (everydayEnglish.length === 0) {
    if (englishRank > MAX_WEAK_ENGLISH_RANK) return chinese.concat(english);
    return chinese
      .slice(0, WEAK_ENGLISH_INDEX)
      .concat(bestEnglish, chinese.slice(WEAK_ENGLISH_INDEX), english.slice(1));
  }
  const chineseRank = getCommonnessRank(bestChinese.posting);
  // Equal ranks are one entry whose English name is its Pinyin, such as Beijing.
  const isEnglishLikelier =
    englishRank !== chineseRank && englishRank < chineseRank * PINYIN_LEAD_FACTOR;
  const leaders = isEnglishLikelier
    ? interleave(everydayEnglish, chinese)
    : interleave(chinese, everydayEnglish);
  return leaders.concat(english.slice(everydayEnglish.length));
}

/**
 * "Long", "can" and "women" are both English and Pinyin, so the two lists alternate, led by the
 * one with the likelier best word. Whole words of either language precede partial matches.
 */
export function mergeLanguages(chinese: Match[], english: Match[]): Match[] {
  if (chinese.length === 0) return english;
  if (english.length === 0) return chinese;
  const isWholeWord = (match: Match) => match.isWholeWord;
  const isPartial = (match: Match) => !match.isWholeWord;
  const wholeWords = mergeTier(chinese.filter(isWholeWord), english.filter(isWholeWord));
  const partials = mergeTier(chinese.filter(isPartial), english.filter(isPartial));
  return removeDuplicates(wholeWords.concat(partials));
}

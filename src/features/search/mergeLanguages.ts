import { getCommonnessRank, getGrade } from './posting';
import { type Match, removeDuplicates } from './sortMatches';

/** An English match above this grade is a minor sense or a rare word. */
const MAX_EVERYDAY_GRADE = 14;

function interleave(leading: readonly Match[], trailing: readonly Match[]): Match[] {
  const paired = leading.flatMap((match, index) => [match, ...trailing.slice(index, index + 1)]);
  return [...paired, ...trailing.slice(leading.length)];
}

function mergeTier(chinese: readonly Match[], english: readonly Match[]): Match[] {
  const [bestChinese] = chinese;
  const [bestEnglish] = english;
  if (!bestChinese || !bestEnglish) return [...chinese, ...english];
  const isEnglishLikelier =
    getGrade(bestEnglish.posting) <= MAX_EVERYDAY_GRADE &&
    getCommonnessRank(bestEnglish.posting) < getCommonnessRank(bestChinese.posting);
  return isEnglishLikelier ? interleave(english, chinese) : interleave(chinese, english);
}

/**
 * "Long", "can" and "women" are both English and Pinyin, so the two lists alternate, led by the
 * one with the commoner best word. Whole words of either language precede partial matches.
 */
export function mergeLanguages(chinese: Match[], english: Match[]): Match[] {
  if (chinese.length === 0) return english;
  if (english.length === 0) return chinese;
  const isWholeWord = (match: Match) => match.isWholeWord;
  const isPartial = (match: Match) => !match.isWholeWord;
  return removeDuplicates([
    ...mergeTier(chinese.filter(isWholeWord), english.filter(isWholeWord)),
    ...mergeTier(chinese.filter(isPartial), english.filter(isPartial)),
  ]);
}

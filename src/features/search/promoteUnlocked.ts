import { findWholeEnglishWords } from './findEnglish';
import {
  getGrade,
  getMatchRank,
  isPhrasePosting,
  MAX_EVERYDAY_GRADE,
  type Posting,
} from './posting';
import type { SearchIndex } from './searchIndex';
import { MAX_ROW_COUNT } from './searchOutcome';
import { type Match, removeDuplicates } from './sortMatches';

interface PromotionOptions {
  isUnlocked: (posting: Posting) => boolean;
  phrasesOnly: boolean;
}

/** The rows before this index stay, because the word that was meant may be a locked one. */
const PROMOTED_ROW_INDEX = 2;
/** With the rows that stay, this many fill the screen above the keyboard. */
const MAX_PROMOTED_ROW_COUNT = 3;

function isWholeEnglishWord({ term, isWholeWord }: Match): boolean {
  return term.language === 'en' && isWholeWord;
}

/** True for a phrase or an everyday sense that holds every word of the query. */
function isDirectAnswer({ posting, keywordWeight }: Match): boolean {
  if (keywordWeight !== undefined) return false;
  return isPhrasePosting(posting) || getGrade(posting) <= MAX_EVERYDAY_GRADE;
}

function getGroupKey({ term, isWholeWord, posting, keywordWeight }: Match): string {
  // Phrases that hold the same keywords are of equal rank, whatever stop words they share.
  if (keywordWeight !== undefined && isPhrasePosting(posting)) return `keywords ${keywordWeight}`;
  const wordCount = term.language === 'en' ? term.words.length : 0;
  return `${term.language} ${wordCount} ${isWholeWord} ${getMatchRank(posting)}`;
}

/** Matches of equal rank in one language trade positions, so that the unlocked ones lead. */
function breakTies(matches: Match[], unlocked: Match[], locked: Match[]): Match[] {
  const groups = new Map<string, Match[]>();
  for (const match of [...unlocked, ...locked]) {
    const key = getGroupKey(match);
    groups.set(key, [...(groups.get(key) ?? []), match]);
  }
  return matches.map((match) => groups.get(getGroupKey(match))?.shift() ?? match);
}

/** Repeats the English lookup for unlocked entries if the row limit cut off whole-word matches. */
function findUnlockedPastLimit(
  index: SearchIndex,
  matches: readonly Match[],
  isUnlocked: PromotionOptions['isUnlocked'],
): Match[] {
  if (!matches[MAX_ROW_COUNT - 1]?.isWholeWord) return [];
  const term = matches.find(isWholeEnglishWord)?.term;
  return term?.language === 'en' ? findWholeEnglishWords(index, term.words, isUnlocked) : [];
}

/** Locked rows show no English, so this moves the rows that a free user can read ahead of them. */
export function promoteUnlocked(
  index: SearchIndex,
  matches: Match[],
  { isUnlocked, phrasesOnly }: PromotionOptions,
): Match[] {
  const locked = matches.filter(({ posting }) => !isUnlocked(posting));
  if (locked.length === 0) return matches;
  const unlocked = matches.filter(({ posting }) => isUnlocked(posting));
  const sorted = breakTies(matches, unlocked, locked);
  if (sorted[0]?.term.language !== 'en') return sorted;

  const answers = [
    ...unlocked.filter(isWholeEnglishWord),
    ...findUnlockedPastLimit(index, matches, isUnlocked),
  ];
  if (phrasesOnly) return removeDuplicates([...answers, ...sorted]);
  const leadingMatches = removeDuplicates([
    ...sorted.slice(0, PROMOTED_ROW_INDEX),
    ...answers.filter(isDirectAnswer),
    ...answers.slice(0, 1),
  ]).slice(0, PROMOTED_ROW_INDEX + MAX_PROMOTED_ROW_COUNT);
  return removeDuplicates([...leadingMatches, ...sorted]);
}

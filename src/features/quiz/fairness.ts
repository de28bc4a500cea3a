import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { extractHanzi, NEUTRAL_TONE } from '@/src/pinyin/reading';
import { getSpokenSyllables } from '@/src/pinyin/sandhi';

import { toCanonicalSynonym } from './englishSynonyms';
import type { QuestionType } from './quizOptions';

const FUNCTION_WORDS = new Set(
  `a an the to of in on at for with by and or as be is are am do does s d m ll re ve it i me my you
   your one someone somebody something please`.split(/\s+/),
);

/** Splits senses into their near synonyms, without notes: "(formal) to eat; food" → eat, food. */
function extractGlosses(senses: readonly string[]): string[] {
  return senses
    .flatMap((sense) =>
      sense
        .toLowerCase()
        .replace(/\(.*?\)/g, '')
        .split(';'),
    )
    .map((gloss) =>
      gloss
        .replace(/[^a-z0-9]+/g, ' ')
        .trim()
        .replace(/^(to be|to|an?|the) /, ''),
    )
    .filter(Boolean);
}

/** Cuts words to a common stem, so that "happy" and "happiness" count as one meaning. */
function extractStems(senses: readonly string[]): string[] {
  const words =
    senses
      .join(' ')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return words
    .filter((word) => !FUNCTION_WORDS.has(word))
    .map((word) => toCanonicalSynonym(word).replace(/s$/, '').slice(0, 4));
}

/** Returns the fraction of the shorter list that also occurs in the longer one. */
function measureOverlap(first: readonly string[], second: readonly string[]): number {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  return shorter.filter((item) => longer.includes(item)).length / (shorter.length || 1);
}

function hasSharedMeaning(first: UnlockedEntry, second: UnlockedEntry): boolean {
  // Synonyms often share one character or one English word (明天, 明日). Different phrases do
  // too, so they count as alike only when most of one recurs in the other.
  const maxOverlap = first.isPhrase ? 0.6 : 0;
  return (
    measureOverlap(extractGlosses(first.senses), extractGlosses(second.senses)) > 0 ||
    measureOverlap(extractHanzi(first.hanzi), extractHanzi(second.hanzi)) > maxOverlap ||
    measureOverlap(extractStems([first.senses[0]]), extractStems(second.senses)) > maxOverlap ||
    measureOverlap(extractStems([second.senses[0]]), extractStems(first.senses)) > maxOverlap
  );
}

/** A learner cannot reliably tell a neutral tone from the full tone that it weakens. */
function hasSameSound(first: UnlockedEntry, second: UnlockedEntry): boolean {
  const firstSyllables = getSpokenSyllables(first.hanzi, first.reading);
  const secondSyllables = getSpokenSyllables(second.hanzi, second.reading);
  return (
    firstSyllables.length === secondSyllables.length &&
    firstSyllables.every(({ letters, tone }, index) => {
      const other = secondSyllables[index];
      return (
        letters === other?.letters &&
        (tone === other.tone || [tone, other.tone].includes(NEUTRAL_TONE))
      );
    })
  );
}

/** True when a learner could defend either entry as the answer to the other's question. */
export function areConfusable(
  first: UnlockedEntry,
  second: UnlockedEntry,
  type: QuestionType,
): boolean {
  return hasSharedMeaning(first, second) || (type === 'audio' && hasSameSound(first, second));
}

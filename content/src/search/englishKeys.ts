import { createEntryId } from '@/src/features/dictionary/entry';
import type { Lexicon } from '@/src/features/search/lexicon';
import { createGlossKey, VERB_KEY_PREFIX } from '@/src/features/search/parseEnglish';

import type { WordForms } from './buildWordForms';
import { getCommonness } from './commonness';
import { listEnglishTerms } from './englishTerms';
import type { IndexKey } from './indexKey';
import type { GetTranslationShare } from './translationShares';
import type { CompiledEntry } from '../dictionary/compiledDictionary';

interface EnglishContext extends Pick<WordForms, 'britishSpellings'> {
  lexicon: Lexicon;
  getTranslationShare: GetTranslationShare;
}

/** Words at least this common are equally everyday; see `getCommonness`. */
const EVERYDAY_COMMONNESS = 7;
const PENALTY_PER_ZIPF_UNIT = 3;
const BOUND_FORM_PENALTY = 6;
/** Most modern words have two characters. One that no HSK list has is rarely used alone. */
const UNLISTED_CHARACTER_PENALTY = 3;
const LISTED_CHARACTER_PENALTY = 1;
/** A container that counts things is named with a suffix: 一杯茶 "a cup of tea", but 杯子 "cup". */
const MEASURE_WORD_PENALTY = 5;
/** For an entry that no example uses as the translation of the words. */
const UNATTESTED_PENALTY = 12;

/** How far the headword is from an everyday word that stands alone, in grades. */
function getHeadwordPenalty(entry: CompiledEntry): number {
  const { isBoundForm, hsk2Level, hsk3Level } = entry.details;
  const rarityPenalty =
    Math.max(0, EVERYDAY_COMMONNESS - getCommonness(entry)) * PENALTY_PER_ZIPF_UNIT;
  if (isBoundForm) return rarityPenalty + BOUND_FORM_PENALTY;
  if (entry.hanzi.length > 1) return rarityPenalty;
  if (entry.senses.slice(1).some((sense) => sense.startsWith('measure word')))
    return rarityPenalty + MEASURE_WORD_PENALTY;
  const isListed = hsk2Level !== undefined || hsk3Level !== undefined;
  return rarityPenalty + (isListed ? LISTED_CHARACTER_PENALTY : UNLISTED_CHARACTER_PENALTY);
}

export function listEnglishKeys(
  entry: CompiledEntry,
  { lexicon, britishSpellings, getTranslationShare }: EnglishContext,
): IndexKey[] {
  const headwordPenalty = getHeadwordPenalty(entry);
  // Sentences spell the corrected reading, which after an erratum is not the one in `entry.id`.
  const wordId = createEntryId(entry.hanzi, entry.reading);
  return listEnglishTerms(entry, lexicon).flatMap(({ words, isVerb, penalty }) => {
    const usagePenalty = UNATTESTED_PENALTY * (1 - Math.sqrt(getTranslationShare(wordId, words)));
    const grade = Math.round(penalty + headwordPenalty + usagePenalty);
    const key = createGlossKey(words);
    const keys: IndexKey[] = words.length === 1 ? [{ table: 'words', key, grade }] : [];
    // The lexicon respells only whole words, so a half-typed "favouri" needs a key of its own.
    const britishKey = britishSpellings.get(key);
    if (britishKey) keys.push({ table: 'words', key: britishKey, grade });
    if (isVerb) keys.push({ table: 'glosses', key: VERB_KEY_PREFIX + key, grade });
    else if (words.length > 1) keys.push({ table: 'glosses', key, grade });
    return keys;
  });
}

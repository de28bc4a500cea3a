import { BASE_FORM_PENALTY } from '@/src/features/search/findEnglish';
import { normalizeText } from '@/src/features/search/normalizeText';
import {
  createGlossKey,
  findBaseWordings,
  getContentWords,
  isInfinitive,
  parseEnglish,
  VERB_KEY_PREFIX,
} from '@/src/features/search/parseEnglish';
import type { Lexicon } from '@/src/features/search/searchIndex';

import { getCommonness } from './commonness';
import type { IndexKey } from './indexKey';
import type { CompiledEntry } from '../dictionary/compiledDictionary';

export function listEnglishKeys(entry: CompiledEntry, lexicon: Lexicon): IndexKey[] {
  const keys: IndexKey[] = [];
  const entryGrade =
    Math.round(Math.max(0, 7 - Math.max(2, getCommonness(entry))) * 3) +
    (entry.details.isBoundForm ? 6 : 0);
  const addWords = (words: readonly string[], grade: number) => {
    for (const word of words) {
      keys.push({ table: 'words', key: word, grade });
      for (const key of lexicon.findBaseForms(word)) {
        keys.push({ table: 'words', key, grade: grade + BASE_FORM_PENALTY });
      }
    }
  };
  entry.senses.forEach((sense, senseIndex) => {
    const senseGrade = entryGrade + (senseIndex === 0 ? 0 : 4 + Math.min(senseIndex, 4));
    addWords(parseEnglish(lexicon, normalizeText(sense)), senseGrade + 20);
    const glosses = sense.replace(/\([^)]*\)/g, ' ').split(';');
    glosses.forEach((gloss, glossIndex) => {
      const words = parseEnglish(lexicon, normalizeText(gloss));
      if (words.length === 0) return;
      const contentWords = getContentWords(words);
      const grade = senseGrade + Math.min(glossIndex * 2, 3);
      const prefix = isInfinitive(words) ? VERB_KEY_PREFIX : '';
      keys.push({ table: 'glosses', key: prefix + createGlossKey(contentWords), grade });
      for (const wording of findBaseWordings(lexicon, contentWords)) {
        const key = prefix + createGlossKey(wording);
        keys.push({ table: 'glosses', key, grade: grade + BASE_FORM_PENALTY });
      }
      addWords(contentWords, grade + (contentWords.length === 1 ? 0 : 12));
    });
  });
  return keys;
}

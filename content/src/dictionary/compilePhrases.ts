import { extractHanzi } from '@/src/pinyin/reading';

import type { CompiledEntry } from './compiledDictionary';
import { createEmptyDetails } from './compileWords';
import { removeRepeatedGlosses } from './senses/glosses';
import { formatSentence, parseSentence } from './sentence';
import { type ContentTables, indexRowsById } from './tables/loadTables';
import type { WordKey } from './tables/rowSchemas';
import { findWord, type WordIndex } from './wordIndex';

const MIN_PHRASE_FREQUENCY = 2.5;
const MAX_PHRASE_FREQUENCY = 4.5;
const FREQUENCY_PENALTY_PER_WORD = 0.3;

/** A phrase is rarer than its rarest word, and rarer the more words it has. */
function estimateFrequency(words: readonly WordKey[], wordIndex: WordIndex): number {
  const frequencies = words.map((word) => findWord(wordIndex, word)?.frequency ?? 0);
  const estimate = Math.min(...frequencies) - FREQUENCY_PENALTY_PER_WORD * words.length;
  return Number(
    Math.min(Math.max(estimate, MIN_PHRASE_FREQUENCY), MAX_PHRASE_FREQUENCY).toFixed(2),
  );
}

function removePunctuation(text: string): string {
  return extractHanzi(text).join('');
}

/** Compiles the phrase book. A phrase with the id of a word includes that word's content. */
export function compilePhrases(
  categories: ContentTables['categories'],
  wordIndex: WordIndex,
): CompiledEntry[] {
  const rowsById = indexRowsById(
    'phrases',
    categories.flatMap(({ id, phrases }) => phrases.map((row) => ({ ...row, categoryId: id }))),
  );
  const idsByHanzi = new Map(
    Array.from(rowsById, ([id, row]) => [removePunctuation(row.hanzi), id]),
  );

  return Array.from(rowsById, ([id, row]): CompiledEntry => {
    const resolveLink = (hanzi: string) => {
      const linkedId = idsByHanzi.get(removePunctuation(hanzi));
      if (!linkedId) throw new Error(`${id}: dangling link to the phrase ${hanzi}`);
      return linkedId;
    };
    const words = parseSentence(row);
    const sameWord = wordIndex.get(removePunctuation(row.hanzi))?.find((word) => word.id === id);
    const [, ...otherSenses] = removeRepeatedGlosses([...row.english, ...(sameWord?.senses ?? [])]);
    const wordTiles = words.map((word, index) => ({
      hanzi: word.hanzi,
      reading: word.reading,
      gloss: row.glosses[index] ?? '',
      entryId: findWord(wordIndex, word)?.id,
    }));
    return {
      id,
      ...formatSentence(words),
      isPhrase: true,
      tier: sameWord?.tier === 'free' ? 'free' : row.tier,
      pos: 'phrase',
      senses: [row.english[0], ...otherSenses],
      frequency: sameWord?.frequency || estimateFrequency(words, wordIndex),
      readingShare: sameWord?.readingShare ?? 'main',
      traditionalForms: sameWord?.traditionalForms ?? [],
      details: {
        ...(sameWord?.details ?? createEmptyDetails()),
        // A one-word phrase gets character tiles in `linkEntries`, as a word does.
        components: words.length > 1 ? wordTiles : [],
        phraseCategoryId: row.categoryId,
        usageNote: row.note,
        region: row.region,
        counterpartId: row.counterpart && resolveLink(row.counterpart),
        replyIds: row.replies.map(resolveLink),
      },
    };
  });
}

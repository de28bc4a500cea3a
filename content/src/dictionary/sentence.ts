import { extractHanzi } from '@/src/pinyin/reading';

import type { WordKey } from './tables/rowSchemas';

export interface SentenceWord extends WordKey {
  /** The full-width punctuation after the word. */
  punctuation: string;
}

/** Splits the space-separated `hanzi` and `reading` cells of a phrase or example row into words. */
export function parseSentence({ hanzi, reading }: WordKey): SentenceWord[] {
  const readings = reading.split(' ');
  return hanzi.split(' ').map((token, index) => {
    const word = extractHanzi(token).join('');
    return { hanzi: word, reading: readings[index] ?? '', punctuation: token.slice(word.length) };
  });
}

function convertPunctuationToAscii(punctuation: string): string {
  return punctuation.replace('。', '.').replace('、', ',').replace('……', '…').normalize('NFKC');
}

/** Returns unspaced characters, and a word-spaced reading with the same punctuation in ASCII. */
export function formatSentence(words: readonly SentenceWord[]): WordKey {
  return {
    hanzi: words.map((word) => word.hanzi + word.punctuation).join(''),
    reading: words
      .map((word) => word.reading + convertPunctuationToAscii(word.punctuation))
      .join(' '),
  };
}

const MAX_WORD_LENGTH = 7;

/** Zipf 9 corresponds to a probability of 1. */
const MAX_ZIPF_FREQUENCY = 9;

/**
 * Splits Chinese `text` into the most probable sequence of words under a unigram model.
 * `getFrequency` returns a word's Zipf frequency, or undefined for a non-word. Returns undefined
 * when no sequence of words covers `text`.
 */
export function segmentText(
  text: string,
  getFrequency: (word: string) => number | undefined,
): string[] | undefined {
  const bestPaths: ({ cost: number; words: string[] } | undefined)[] = [{ cost: 0, words: [] }];
  for (let end = 1; end <= text.length; end++) {
    for (let start = Math.max(0, end - MAX_WORD_LENGTH); start < end; start++) {
      const prefixPath = bestPaths[start];
      const word = text.slice(start, end);
      const frequency = getFrequency(word);
      if (!prefixPath || frequency === undefined) continue;
      const cost = prefixPath.cost + MAX_ZIPF_FREQUENCY - frequency;
      if (cost < (bestPaths[end]?.cost ?? Infinity)) {
        bestPaths[end] = { cost, words: [...prefixPath.words, word] };
      }
    }
  }
  return bestPaths[text.length]?.words;
}

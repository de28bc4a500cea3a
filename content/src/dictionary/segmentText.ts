const MAX_WORD_LENGTH = 5;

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
  // The cost of the best segmentation of each prefix, and the start index of its last word.
  const costs = [0, ...Array<number>(text.length).fill(Infinity)];
  const startIndexes = Array<number>(text.length + 1).fill(0);
  for (let end = 1; end <= text.length; end++) {
    for (let start = Math.max(0, end - MAX_WORD_LENGTH); start < end; start++) {
      const frequency = getFrequency(text.slice(start, end));
      if (frequency === undefined) continue;
      const cost = (costs[start] ?? Infinity) + MAX_ZIPF_FREQUENCY - frequency;
      if (cost < (costs[end] ?? Infinity)) {
        costs[end] = cost;
        startIndexes[end] = start;
      }
    }
  }
  if (costs[text.length] === Infinity) return undefined;

  const words: string[] = [];
  for (let end = text.length; end > 0; end = startIndexes[end] ?? 0) {
    words.unshift(text.slice(startIndexes[end], end));
  }
  return words;
}

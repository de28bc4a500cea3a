/** Returns a number from 0 up to but excluding 1. */
export type Random = () => number;

/** A lazy Fisher-Yates shuffle: drawing a few items from a long array costs only those draws. */
export function* iterateShuffled<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const swappedIndexes = new Map<number, number>();
  for (let index = 0; index < items.length; index++) {
    const drawnIndex = index + Math.floor(random() * (items.length - index));
    yield items[swappedIndexes.get(drawnIndex) ?? drawnIndex] as Item;
    swappedIndexes.set(drawnIndex, swappedIndexes.get(index) ?? index);
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return [...iterateShuffled(items, random)];
}

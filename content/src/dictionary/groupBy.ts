/** Equivalent of `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the most frequent of `values`. The earliest one wins a tie. */
export function findMode<Value>(values: Iterable<Value>): Value | undefined {
  const groups = [...groupBy(values, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

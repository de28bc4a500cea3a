/** Returns a function that calls `computeValue` once for each distinct key. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key)!;
  };
}

/** Returns the index of the first of `sortedKeys` that does not sort before `key`. */
export function findLowerBound(sortedKeys: readonly string[], key: string): number {
  let start = 0;
  let end = sortedKeys.length;
  while (start < end) {
    const middle = (start + end) >>> 1;
    if ((sortedKeys[middle] ?? '') < key) start = middle + 1;
    else end = middle;
  }
  return start;
}

const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns "1 card" or "1,200 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

/** Returns "3 of 20" for index 2. */
export function formatPosition(index: number, totalCount: number): string {
  return `${formatNumber(index + 1)} of ${formatNumber(totalCount)}`;
}

/** "7 of 150 entries unlocked", or "150 entries" when none is locked. */
export function formatUnlockedCount(unlockedCount: number, totalCount: number): string {
  const total = formatEntryCount(totalCount);
  return unlockedCount === totalCount
    ? total
    : `${formatNumber(unlockedCount)} of ${total} unlocked`;
}

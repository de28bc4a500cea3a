import { startOfDay } from 'date-fns/startOfDay';

import type { Lookup } from './lookupStorage';

/** Keeps the order of `lookups`, and lists an entry once for each day. */
export function groupLookupsByDay(
  lookups: readonly Lookup[],
): { time: number; entryIds: string[] }[] {
  const entryIdsByDay = new Map<number, Set<string>>();
  for (const { entryId, viewedAt } of lookups) {
    const time = startOfDay(viewedAt).getTime();
    entryIdsByDay.set(time, (entryIdsByDay.get(time) ?? new Set<string>()).add(entryId));
  }
  return Array.from(entryIdsByDay, ([time, entryIds]) => ({ time, entryIds: [...entryIds] }));
}

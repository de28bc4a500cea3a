import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { type Box, type LeitnerCard } from './leitner';

const FORECAST_DAY_COUNT = 7;

export function countCardsPerBox(cards: readonly LeitnerCard[]): Record<Box, number> {
  const counts = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const card of cards) counts[card.box]++;
  return counts;
}

export function findNextDueTime(cards: readonly LeitnerCard[]): number | undefined {
  if (cards.length === 0) return undefined;
  return cards.reduce((earliest, card) => Math.min(earliest, card.dueAt), Infinity);
}

/** Counts the cards due on each of the next seven local days. Overdue cards count for today. */
export function forecastDueCards(
  cards: readonly LeitnerCard[],
  now: number,
): { day: Date; cardCount: number }[] {
  const days = Array.from({ length: FORECAST_DAY_COUNT }, (_, offset) => {
    const day = startOfDay(addDays(now, offset));
    return { day, endTime: addDays(day, 1).getTime(), cardCount: 0 };
  });
  for (const { dueAt } of cards) {
    const dueDay = days.find(({ endTime }) => dueAt < endTime);
    if (dueDay) dueDay.cardCount++;
  }
  return days;
}

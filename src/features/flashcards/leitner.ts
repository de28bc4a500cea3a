import { millisecondsInDay } from 'date-fns/constants';

export const BOXES = [1, 2, 3, 4, 5] as const;

export type Box = (typeof BOXES)[number];

export const BOX_INTERVAL_DAYS: Record<Box, number> = { 1: 0, 2: 1, 3: 3, 4: 7, 5: 14 };

export interface LeitnerCard {
  entryId: string;
  box: Box;
  dueAt: number;
  /** Null for a new card, which is not stored until its first review. */
  lastReviewedAt: number | null;
  lapses: number;
}

export function createNewCard(entryId: string, now: number): LeitnerCard {
  return { entryId, box: 1, dueAt: now, lastReviewedAt: null, lapses: 0 };
}

export function isNewCard(card: LeitnerCard): boolean {
  return card.lastReviewedAt === null;
}

export function isDue(card: LeitnerCard, now: number): boolean {
  return card.dueAt <= now;
}

export function getNextBox(box: Box, isKnown: boolean): Box {
  return isKnown ? (Math.min(box + 1, BOXES.length) as Box) : 1;
}

export function reviewCard(card: LeitnerCard, isKnown: boolean, now: number): LeitnerCard {
  const box = getNextBox(card.box, isKnown);
  return {
    entryId: card.entryId,
    box,
    dueAt: now + BOX_INTERVAL_DAYS[box] * millisecondsInDay,
    lastReviewedAt: now,
    lapses: isKnown ? card.lapses : card.lapses + 1,
  };
}

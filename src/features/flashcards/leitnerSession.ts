import { createNewCard, isDue, isNewCard, type LeitnerCard } from './leitner';

/** A missed card returns after this many other cards. */
const RETRY_DISTANCE = 4;
const REVIEWS_PER_BREAK = 20;

export interface LeitnerSession {
  /** The cards still to review. The first is on screen. */
  queue: LeitnerCard[];
  /** The source's other cards: not due, or known in this session. */
  scheduledCards: LeitnerCard[];
  knownCount: number;
  missedCount: number;
}

/** Cards already being learned come first, the most overdue leading; new ones follow in order. */
export function createLeitnerSession(
  entryIds: readonly string[],
  storedCards: readonly LeitnerCard[],
  now: number,
): LeitnerSession {
  const cardsByEntryId = new Map(storedCards.map((card) => [card.entryId, card]));
  const cards = entryIds.map(
    (entryId) => cardsByEntryId.get(entryId) ?? createNewCard(entryId, now),
  );
  const learningCards = cards
    .filter((card) => !isNewCard(card) && isDue(card, now))
    .sort((first, second) => first.dueAt - second.dueAt);
  return {
    queue: [...learningCards, ...cards.filter(isNewCard)],
    scheduledCards: cards.filter((card) => !isDue(card, now)),
    knownCount: 0,
    missedCount: 0,
  };
}

export function findNewlyDueCards(session: LeitnerSession, now: number): LeitnerCard[] {
  return session.scheduledCards.filter((card) => isDue(card, now));
}

/** Replaces the first card of the queue with its reviewed state. */
export function advanceSession(session: LeitnerSession, reviewedCard: LeitnerCard): LeitnerSession {
  const queue = session.queue.slice(1);
  if (reviewedCard.box > 1) {
    // Cards that fell due during the session join it. The review time is the current time.
    const now = reviewedCard.lastReviewedAt ?? 0;
    const firstNewIndex = queue.findIndex(isNewCard);
    queue.splice(
      firstNewIndex < 0 ? queue.length : firstNewIndex,
      0,
      ...findNewlyDueCards(session, now),
    );
    return {
      ...session,
      queue,
      scheduledCards: [...session.scheduledCards.filter((card) => !isDue(card, now)), reviewedCard],
      knownCount: session.knownCount + 1,
    };
  }
  queue.splice(RETRY_DISTANCE, 0, reviewedCard);
  return { ...session, queue, missedCount: session.missedCount + 1 };
}

export function countReviews(session: LeitnerSession): number {
  return session.knownCount + session.missedCount;
}

export function isBreakDue(session: LeitnerSession): boolean {
  const reviewCount = countReviews(session);
  return reviewCount > 0 && reviewCount % REVIEWS_PER_BREAK === 0 && session.queue.length > 0;
}

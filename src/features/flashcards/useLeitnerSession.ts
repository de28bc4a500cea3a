import { useState } from 'react';

import type { Queryable } from '@/src/device/database/database';
import { useUserDataMutation } from '@/src/features/storage/useUserData';

import { readCards, saveCard } from './cardStorage';
import { type LeitnerCard, reviewCard } from './leitner';
import { advanceSession, createLeitnerSession, type LeitnerSession } from './leitnerSession';

interface SessionHistory {
  session: LeitnerSession;
  /** The state before the last answer, while that answer can be undone. */
  previousSession?: LeitnerSession;
}

export async function loadLeitnerSession(
  entryIds: string[],
  { database }: { database: Queryable },
): Promise<LeitnerSession> {
  return createLeitnerSession(entryIds, await readCards(database), Date.now());
}

/** The session moves on only after an answer is stored, so a failed write loses nothing. */
export function useLeitnerSession(initialSession: LeitnerSession) {
  const [{ session, previousSession }, setHistory] = useState<SessionHistory>({
    session: initialSession,
  });
  const { mutate, isPending } = useUserDataMutation('cards', saveCard);

  function commitCard(card: LeitnerCard, history: SessionHistory): void {
    if (!isPending) mutate(card, { onSuccess: () => setHistory(history) });
  }

  function answerCard(card: LeitnerCard, isKnown: boolean): void {
    const reviewedCard = reviewCard(card, isKnown, Date.now());
    commitCard(reviewedCard, {
      session: advanceSession(session, reviewedCard),
      previousSession: session,
    });
  }

  function undoAnswer(): void {
    const previousCard = previousSession?.queue[0];
    if (previousCard) commitCard(previousCard, { session: previousSession });
  }

  return { session, canUndo: previousSession !== undefined, answerCard, undoAnswer };
}

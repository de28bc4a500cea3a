import { useState } from 'react';

import type { Queryable } from '@/src/device/database/database';
import { recordStudyDay } from '@/src/features/history/studyDays';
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

/** The next card shows while the answer is being stored. A failed write brings the card back. */
export function useLeitnerSession(initialSession: LeitnerSession) {
  const [history, setHistory] = useState<SessionHistory>({
    session: initialSession,
  });
  const { session, previousSession } = history;
  const { mutateAsync, isPending } = useUserDataMutation('cards', saveCard);

  function commitCard(card: LeitnerCard, nextHistory: SessionHistory): void {
    setHistory(nextHistory);
    mutateAsync(card).catch(() => setHistory(history));
  }

  function answerCard(card: LeitnerCard, isKnown: boolean): void {
    const reviewedCard = reviewCard(card, isKnown, Date.now());
    recordStudyDay();
    commitCard(reviewedCard, {
      session: advanceSession(session, reviewedCard),
      previousSession: session,
    });
  }

  function undoAnswer(): void {
    const previousCard = previousSession?.queue[0];
    if (previousCard) commitCard(previousCard, { session: previousSession });
  }

  return {
    session,
    canUndo: previousSession !== undefined,
    isSaving: isPending,
    answerCard,
    undoAnswer,
  };
}

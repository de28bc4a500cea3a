import type { Queryable, Transaction } from '@/src/device/database/database';
import { queryJsonArray } from '@/src/device/database/queryJsonArray';

import { type Box, isNewCard, type LeitnerCard } from './leitner';

type CardRow = [string, Box, number, number | null, number];

export async function readCards(database: Queryable): Promise<LeitnerCard[]> {
  const rows = await queryJsonArray<CardRow>(
    database,
    `SELECT json_group_array(json_array(entry_id, box, due_at, last_reviewed_at, lapses)) AS json
     FROM leitner_cards`,
  );
  return rows.map(([entryId, box, dueAt, lastReviewedAt, lapses]) => ({
    entryId,
    box,
    dueAt,
    lastReviewedAt,
    lapses,
  }));
}

/** Saving a new card deletes its row, which undoes the card's first review. */
export async function saveCard(transaction: Transaction, card: LeitnerCard): Promise<void> {
  if (isNewCard(card)) {
    await transaction.run('DELETE FROM leitner_cards WHERE entry_id = ?', [card.entryId]);
    return;
  }
  await transaction.run(
    `INSERT OR REPLACE INTO leitner_cards (entry_id, box, due_at, last_reviewed_at, lapses)
     VALUES (?, ?, ?, ?, ?)`,
    [card.entryId, card.box, card.dueAt, card.lastReviewedAt, card.lapses],
  );
}

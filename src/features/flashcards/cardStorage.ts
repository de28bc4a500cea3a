import type { Queryable, Transaction } from '@/src/device/database/database';
import { queryJsonArray } from '@/src/device/database/queryJsonArray';

import { isNewCard, type LeitnerCard } from './leitner';

export function readCards(database: Queryable): Promise<LeitnerCard[]> {
  return queryJsonArray(
    database,
    `SELECT json_group_array(json_object(
       'entryId', entry_id, 'box', box, 'dueAt', due_at,
       'lastReviewedAt', last_reviewed_at, 'lapses', lapses
     )) AS json FROM leitner_cards`,
  );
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

import { FULL_EDITION_PRODUCT_ID, type VerifyResponse } from '@/src/api/schemas';
import type { Queryable, Transaction } from '@/src/device/database/database';

/** `attempted` means that the store's purchase sheet was opened, so the user may have paid. */
export type Ownership = 'none' | 'attempted' | 'owned';

export async function readOwnership(database: Queryable): Promise<Ownership> {
  const [row] = await database.query<{ owned: number }>(
    'SELECT owned FROM entitlements WHERE product_id = ?',
    [FULL_EDITION_PRODUCT_ID],
  );
  if (!row) return 'none';
  return row.owned ? 'owned' : 'attempted';
}

export async function savePurchaseAttempt(transaction: Transaction): Promise<void> {
  await transaction.run('INSERT OR IGNORE INTO entitlements (product_id, owned) VALUES (?, 0)', [
    FULL_EDITION_PRODUCT_ID,
  ]);
}

export async function saveEntitlement(
  transaction: Transaction,
  { transactionId, verifiedAt }: VerifyResponse & { owned: true },
): Promise<void> {
  await transaction.run(
    'INSERT OR REPLACE INTO entitlements (product_id, owned, transaction_id, verified_at) VALUES (?, 1, ?, ?)',
    [FULL_EDITION_PRODUCT_ID, transactionId, verifiedAt],
  );
}

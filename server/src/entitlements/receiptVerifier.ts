import type { VerifyRequest } from '@/src/api/schemas';

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.tingshuo';

export interface StoreTransaction {
  /** Identical for every receipt of one purchase. */
  transactionId: string;
  environment: 'production' | 'sandbox';
}

/**
 * Resolves to the transaction that `request.receipt` proves, or to null when it proves no current
 * purchase of `request.productId`. Rejects whenever the store's answer is unknown.
 */
export type ReceiptVerifier = (request: VerifyRequest) => Promise<StoreTransaction | null>;

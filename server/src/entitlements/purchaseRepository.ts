import type { VerifyRequest } from '@/src/api/schemas';

import type { StoreTransaction } from './receiptVerifier';

export type VerifiedPurchase = StoreTransaction & Pick<VerifyRequest, 'platform' | 'productId'>;

export interface PurchaseRepository {
  /** Idempotent: resolves to the time at which `purchase` was first recorded. */
  recordPurchase(purchase: VerifiedPurchase): Promise<Date>;
  /** Rejects when the underlying storage is unusable. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

import type { PurchaseRepository } from '@/server/src/entitlements/purchaseRepository';

export function createMemoryPurchaseRepository(): PurchaseRepository {
  const verificationTimes = new Map<string, Date>();

  return {
    async recordPurchase({ platform, environment, transactionId }) {
      const key = `${platform}:${environment}:${transactionId}`;
      const firstVerifiedAt = verificationTimes.get(key) ?? new Date();
      verificationTimes.set(key, firstVerifiedAt);
      return firstVerifiedAt;
    },
    async checkHealth() {},
    async close() {},
  };
}

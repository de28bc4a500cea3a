import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { purchases } from './schema';
import type { PurchaseRepository } from '../entitlements/purchaseRepository';

const DATABASE_TIMEOUT_MS = 5_000;

export function createPostgresPurchaseRepository(
  databaseUrl: string,
  logger: Logger,
): PurchaseRepository {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without this listener, a database restart would crash the process.
  pool.on('error', (error) => logger.warn({ reason: error.message }, 'Database connection lost'));
  const database = drizzle(pool);

  return {
    async recordPurchase(purchase) {
      const [row] = await database
        .insert(purchases)
        .values(purchase)
        .onConflictDoUpdate({
          target: [purchases.platform, purchases.environment, purchases.transactionId],
          set: { lastVerifiedAt: sql`now()` },
        })
        .returning({ firstVerifiedAt: purchases.firstVerifiedAt });
      if (!row) throw new Error(`Upsert of transaction ${purchase.transactionId} returned no row`);
      return row.firstVerifiedAt;
    },

    async checkHealth() {
      try {
        await database.select().from(purchases).limit(1);
      } catch (cause) {
        throw new Error('Cannot read table "purchases"; check DATABASE_URL and run db:migrate', {
          cause,
        });
      }
    },

    close: () => pool.end(),
  };
}

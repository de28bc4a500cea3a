import { pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const purchases = pgTable(
  'purchases',
  {
    platform: text('platform', { enum: ['ios', 'android'] }).notNull(),
    environment: text('environment', { enum: ['production', 'sandbox'] }).notNull(),
    transactionId: text('transaction_id').notNull(),
    productId: text('product_id').notNull(),
    firstVerifiedAt: timestamp('first_verified_at', { withTimezone: true }).notNull().defaultNow(),
    lastVerifiedAt: timestamp('last_verified_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.platform, table.environment, table.transactionId] })],
);

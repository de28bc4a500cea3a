import path from 'node:path';

import type { AppOptions } from '@/server/src/app';
import { getSameOriginPackBaseUrl } from '@/server/src/packs/packRoutes';
import { pino } from 'pino';

import { verifyLocalReceipt } from './localReceiptVerifier';
import { createMemoryPurchaseRepository } from './memoryPurchaseRepository';

/** Options for a server that depends on neither a store nor a database. */
export function createLocalAppOptions(overrides: Partial<AppOptions> = {}): AppOptions {
  return {
    logger: pino({ level: 'silent' }),
    verifiers: { ios: verifyLocalReceipt, android: verifyLocalReceipt },
    purchaseRepository: createMemoryPurchaseRepository(),
    packDirectory: path.join(__dirname, '../packs'),
    getPackBaseUrl: getSameOriginPackBaseUrl,
    corsOrigins: '*',
    trustedProxyCount: 0,
    ...overrides,
  };
}

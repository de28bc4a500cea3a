import type { ReceiptVerifier } from '@/server/src/entitlements/receiptVerifier';

import { LOCAL_RECEIPT } from './localReceipt';

export const verifyLocalReceipt: ReceiptVerifier = async ({ receipt }) =>
  receipt === LOCAL_RECEIPT ? { transactionId: 'local-transaction', environment: 'sandbox' } : null;

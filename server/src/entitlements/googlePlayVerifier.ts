import { createHash } from 'node:crypto';

import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { APP_ID, type ReceiptVerifier } from './receiptVerifier';

export interface GooglePlayOptions {
  serviceAccount: { client_email: string; private_key: string };
  fetchImplementation: typeof fetch;
}

type ProductsApi = androidpublisher_v3.Resource$Purchases$Products;

interface PurchaseKey {
  packageName: string;
  productId: string;
  token: string;
}

const REQUEST_TIMEOUT_MS = 5_000;
/** URL normalization removes these path segments, which would change the requested endpoint. */
const DOT_SEGMENT_PATTERN = /^\.\.?$/;
const PURCHASE_STATE_PURCHASED = 0;
const PURCHASE_TYPE_TEST = 0;
const ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED = 1;

/**
 * Matches the errors that concern the purchase token. The HTTP status alone is ambiguous: a revoked
 * service account key is also a 400, and an unknown package name is also a 404.
 */
const tokenErrorSchema = z.object({
  response: z.object({
    data: z.object({
      error: z.object({
        errors: z
          .array(
            z.object({
              reason: z.enum([
                'invalid',
                'productNotOwnedByUser',
                'purchaseTokenDoesNotMatchPackageName',
                'purchaseTokenDoesNotMatchProductId',
                'purchaseTokenMismatch',
                'purchaseTokenNoLongerValid',
                'purchaseTokenNotFound',
              ]),
            }),
          )
          .min(1),
      }),
    }),
  }),
});

export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const authClient = new auth.JWT({
    email: options.serviceAccount.client_email,
    key: options.serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: {
      fetchImplementation: options.fetchImplementation,
      timeout: REQUEST_TIMEOUT_MS,
    },
  });
  const productsApi = androidpublisher({ version: 'v3', auth: authClient }).purchases.products;

  return async ({ productId, receipt }) => {
    if (DOT_SEGMENT_PATTERN.test(receipt)) return null;
    const purchaseKey = { packageName: APP_ID, productId, token: receipt };
    const purchase = await fetchPurchase(productsApi, purchaseKey);
    if (purchase?.purchaseState !== PURCHASE_STATE_PURCHASED) return null;
    if (purchase.productId && purchase.productId !== productId) return null;

    if (purchase.acknowledgementState !== ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED) {
      await acknowledgePurchase(productsApi, purchaseKey);
    }
    return {
      // A purchase made with a promo code has no order ID.
      transactionId: purchase.orderId || createHash('sha256').update(receipt).digest('hex'),
      environment: purchase.purchaseType === PURCHASE_TYPE_TEST ? 'sandbox' : 'production',
    };
  };
}

/** Returns null when Google Play rejects `purchaseKey.token`. */
async function fetchPurchase(
  productsApi: ProductsApi,
  purchaseKey: PurchaseKey,
): Promise<androidpublisher_v3.Schema$ProductPurchase | null> {
  try {
    const { data } = await productsApi.get(purchaseKey);
    if (typeof data.purchaseState !== 'number') {
      throw new Error('Google Play response has no purchaseState');
    }
    return data;
  } catch (error) {
    if (tokenErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}

/** Google Play refunds a purchase that stays unacknowledged for three days. */
async function acknowledgePurchase(
  productsApi: ProductsApi,
  purchaseKey: PurchaseKey,
): Promise<void> {
  try {
    // HTTP 409 means that a concurrent request is updating the same purchase.
    await productsApi.acknowledge(
      { ...purchaseKey, requestBody: {} },
      { retryConfig: { httpMethodsToRetry: ['POST'], statusCodesToRetry: [[409, 409]] } },
    );
  } catch (error) {
    const purchase = await fetchPurchase(productsApi, purchaseKey);
    if (purchase?.acknowledgementState !== ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED) throw error;
  }
}

import { z } from 'zod';

export const FULL_EDITION_PRODUCT_ID = 'app.tingshuo.full';

export const verifyRequestSchema = z.object({
  productId: z.string().min(1).max(200),
  platform: z.enum(['ios', 'android']),
  /** A StoreKit 2 signed transaction (JWS) or a Google Play purchase token. */
  receipt: z.string().min(1).max(20_000),
});

export const verifyResponseSchema = z.discriminatedUnion('owned', [
  z.object({ owned: z.literal(true), transactionId: z.string(), verifiedAt: z.iso.datetime() }),
  z.object({ owned: z.literal(false), transactionId: z.null(), verifiedAt: z.null() }),
]);

export const packInfoSchema = z.object({
  version: z.int().positive(),
  entryCount: z.int().positive(),
  bytesTotal: z.int().positive(),
  sha256: z.hash('sha256'),
  url: z.url({ protocol: /^https?$/ }),
});

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type PackInfo = z.infer<typeof packInfoSchema>;

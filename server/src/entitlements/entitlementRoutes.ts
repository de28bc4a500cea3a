import {
  FULL_EDITION_PRODUCT_ID,
  type VerifyRequest,
  verifyRequestSchema,
  type VerifyResponse,
} from '@/src/api/schemas';
import express, { Router } from 'express';
import { stdSerializers } from 'pino';
import { z } from 'zod';

import type { PurchaseRepository } from './purchaseRepository';
import type { ReceiptVerifier } from './receiptVerifier';
import { sendError, sendUnavailable } from '../http/errorResponses';
import { createRateLimiter } from '../http/rateLimiter';

export interface EntitlementOptions {
  verifiers: Record<VerifyRequest['platform'], ReceiptVerifier>;
  purchaseRepository: PurchaseRepository;
  verificationTimeoutMs?: number;
}

export const VERIFICATIONS_PER_MINUTE = 300;
/** Below the app's own 15 s timeout, so that the app receives the 503. */
const DEFAULT_VERIFICATION_TIMEOUT_MS = 10_000;
const BODY_SIZE_LIMIT = '32kb';
const NOT_OWNED: VerifyResponse = { owned: false, transactionId: null, verifiedAt: null };

export function createEntitlementRoutes(options: EntitlementOptions): Router {
  const { verificationTimeoutMs = DEFAULT_VERIFICATION_TIMEOUT_MS } = options;

  return Router().post(
    '/verify',
    createRateLimiter(VERIFICATIONS_PER_MINUTE),
    express.json({ limit: BODY_SIZE_LIMIT }),
    async (request, response) => {
      const body = verifyRequestSchema.safeParse(request.body);
      if (!body.success) return sendError(response, 400, z.prettifyError(body.error));

      try {
        const verification = verifyEntitlement(options, body.data);
        response.json(await applyTimeout(verification, verificationTimeoutMs));
      } catch (error) {
        const { platform, receipt } = body.data;
        request.log.error({ platform, reason: redactError(error, receipt) }, 'Verification failed');
        sendUnavailable(response, 'Verification is temporarily unavailable');
      }
    },
  );
}

async function verifyEntitlement(
  { verifiers, purchaseRepository }: EntitlementOptions,
  request: VerifyRequest,
): Promise<VerifyResponse> {
  const { platform, productId } = request;
  if (productId !== FULL_EDITION_PRODUCT_ID) return NOT_OWNED;

  const transaction = await verifiers[platform](request);
  if (!transaction) return NOT_OWNED;

  const purchase = { ...transaction, platform, productId };
  const verifiedAt = await purchaseRepository.recordPurchase(purchase);
  return {
    owned: true,
    transactionId: transaction.transactionId,
    verifiedAt: verifiedAt.toISOString(),
  };
}

function applyTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Keeps only the message, without `receipt`: Google's request URLs contain the purchase token. */
function redactError(error: unknown, receipt: string): string {
  const message = error instanceof Error ? stdSerializers.err(error).message : String(error);
  return message.replaceAll(receipt, '[receipt]').replace(/https?:\/\/\S+/g, '[url]');
}

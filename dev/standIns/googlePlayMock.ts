import { generateKeyPairSync } from 'node:crypto';

import type { GooglePlayOptions } from '@/server/src/entitlements/googlePlayVerifier';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import express, { type Response } from 'express';

import { startLoopbackServer } from './loopbackServer';

interface ApiError {
  status: number;
  reason: string;
}

interface GooglePlayState {
  purchasesByToken: Map<string, androidpublisher_v3.Schema$ProductPurchase>;
  isKeyRevoked: boolean;
  /** When set, every purchase lookup fails with this error. */
  lookupError: ApiError | null;
  /** Each acknowledge request consumes one error before any can succeed. */
  acknowledgeErrors: ApiError[];
  acknowledgeRequestCount: number;
}

const ACCESS_TOKEN = 'mock-access-token';
const PURCHASE_PATH =
  '/androidpublisher/v3/applications/app.tingshuo/purchases/products/:productId/tokens/:token';
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Serves Google's OAuth token endpoint and the purchases.products resource on loopback. */
export async function startGooglePlayMock() {
  const state: GooglePlayState = {
    purchasesByToken: new Map(),
    isKeyRevoked: false,
    lookupError: null,
    acknowledgeErrors: [],
    acknowledgeRequestCount: 0,
  };
  const app = express();

  app.post(['/token', '/oauth2/v4/token'], (_request, response) => {
    if (state.isKeyRevoked) return response.status(400).json({ error: 'invalid_grant' });
    return response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 });
  });

  app.use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`) return next();
    sendApiError(response, { status: 401, reason: 'required' });
  });

  app.get(PURCHASE_PATH, ({ params }, response) => {
    if (state.lookupError) return sendApiError(response, state.lookupError);
    const purchase = state.purchasesByToken.get(params.token);
    if (!purchase) return sendApiError(response, { status: 400, reason: 'invalid' });
    if (purchase.productId !== params.productId) {
      return sendApiError(response, { status: 400, reason: 'purchaseTokenDoesNotMatchProductId' });
    }
    response.json(purchase);
  });

  app.post<{ token: string }>(`${PURCHASE_PATH}\\:acknowledge`, ({ params }, response) => {
    state.acknowledgeRequestCount += 1;
    const scriptedError = state.acknowledgeErrors.shift();
    if (scriptedError) return sendApiError(response, scriptedError);
    const purchase = state.purchasesByToken.get(params.token);
    if (purchase?.acknowledgementState !== 0) {
      return sendApiError(response, { status: 400, reason: 'invalidPurchaseState' });
    }
    purchase.acknowledgementState = 1;
    response.sendStatus(204);
  });

  const server = await startLoopbackServer(app);
  const verifierOptions: GooglePlayOptions = {
    serviceAccount: {
      client_email: 'verifier@example.com',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
    // Replaces the origin of every request, so that none leaves loopback.
    fetchImplementation: (url, init) => fetch(server.origin + new URL(String(url)).pathname, init),
  };
  return { state, verifierOptions, stop: server.stop };
}

function sendApiError(response: Response, { status, reason }: ApiError): void {
  const errors = [{ domain: 'androidpublisher', reason, message: reason }];
  response.status(status).json({ error: { code: status, message: reason, errors } });
}

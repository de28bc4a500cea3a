import { generateKeyPairSync } from 'node:crypto';

import type { AppStoreOptions } from '@/server/src/entitlements/appStoreVerifier';
import { APP_ID } from '@/server/src/entitlements/receiptVerifier';
import {
  APIError,
  AppStoreServerAPIClient,
  type Environment,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import express from 'express';
import nodeFetch from 'node-fetch';

import { startLoopbackServer } from './loopbackServer';
import { createTransactionSigner } from './transactionSigner';

interface AppStoreState {
  transactions: JWSTransactionDecodedPayload[];
  /** When set, every request fails with this HTTP status. */
  errorStatus: number | null;
}

/** Serves the App Store Server API's Get Transaction Info endpoint on loopback. */
export async function startAppStoreMock() {
  const signer = await createTransactionSigner();
  const state: AppStoreState = { transactions: [], errorStatus: null };

  const app = express();
  app.get('/:environment/inApps/v1/transactions/:transactionId', ({ params }, response) => {
    if (state.errorStatus) return response.sendStatus(state.errorStatus);
    const transaction = state.transactions.find(
      ({ environment, transactionId }) =>
        environment === params.environment && transactionId === params.transactionId,
    );
    return transaction
      ? response.json({ signedTransactionInfo: signer.signTransaction(transaction) })
      : response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
  });
  const server = await startLoopbackServer(app);

  const verifierOptions: AppStoreOptions = {
    rootCertificates: [signer.rootCertificate],
    appAppleId: 1234567890,
    createApiClient: (environment) => createLoopbackApiClient(server.origin, environment),
  };
  return { state, verifierOptions, signTransaction: signer.signTransaction, stop: server.stop };
}

function createLoopbackApiClient(
  origin: string,
  environment: Environment,
): AppStoreServerAPIClient {
  class LoopbackApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path: string) {
      return nodeFetch(`${origin}/${environment}${path}`);
    }
  }
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signingKey = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return new LoopbackApiClient(signingKey, 'key-id', 'issuer-id', APP_ID, environment);
}

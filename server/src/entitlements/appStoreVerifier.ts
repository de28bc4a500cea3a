import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { APP_ID, type ReceiptVerifier } from './receiptVerifier';

export interface AppStoreOptions {
  rootCertificates: Buffer[];
  appAppleId: number;
  createApiClient(environment: Environment): AppStoreServerAPIClient;
}

interface EnvironmentClients {
  apiClient: AppStoreServerAPIClient;
  signatureVerifier: SignedDataVerifier;
}

/**
 * Online checks compare certificate expiry with the current date, which rejects a receipt that a
 * device has cached for years. The live transaction lookup provides freshness instead.
 */
const ENABLE_ONLINE_CHECKS = false;

const receiptClaimsSchema = z.object({
  bundleId: z.literal(APP_ID),
  // The API client inserts this value into a URL path without encoding it.
  transactionId: z.string().regex(/^\d+$/),
  // The library skips signature checks in its Xcode and LocalTesting environments.
  environment: z.enum([Environment.PRODUCTION, Environment.SANDBOX]),
});

/** Accepts both environments, because App Review and TestFlight buy in the sandbox. */
export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  const clientsByEnvironment = {
    [Environment.PRODUCTION]: createClients(options, Environment.PRODUCTION),
    [Environment.SANDBOX]: createClients(options, Environment.SANDBOX),
  };

  return async ({ productId, receipt }) => {
    const claims = decodeUnverifiedClaims(receipt);
    if (!claims) return null;
    const clients = clientsByEnvironment[claims.environment];

    // The lookup reveals refunds issued after signing. It precedes the signature check so that
    // wrong root certificates fail on Apple's own response instead of refusing a valid receipt.
    const transaction = await fetchTransaction(clients, claims.transactionId);
    if (!(await isAuthenticReceipt(clients, receipt))) return null;
    if (!transaction?.originalTransactionId) {
      throw new Error(`App Store has no record yet of signed transaction ${claims.transactionId}`);
    }

    if (transaction.productId !== productId) return null;
    if (transaction.revocationDate !== undefined) return null;
    return {
      transactionId: transaction.originalTransactionId,
      environment: claims.environment === Environment.PRODUCTION ? 'production' : 'sandbox',
    };
  };
}

function createClients(options: AppStoreOptions, environment: Environment): EnvironmentClients {
  return {
    apiClient: options.createApiClient(environment),
    signatureVerifier: new SignedDataVerifier(
      options.rootCertificates,
      ENABLE_ONLINE_CHECKS,
      environment,
      APP_ID,
      options.appAppleId,
    ),
  };
}

function decodeUnverifiedClaims(receipt: string): z.infer<typeof receiptClaimsSchema> | null {
  const [, payload = ''] = receipt.split('.');
  try {
    return receiptClaimsSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
  } catch {
    return null;
  }
}

/** Checks the certificate chain, the signature, the bundle identifier and the environment. */
async function isAuthenticReceipt(clients: EnvironmentClients, receipt: string): Promise<boolean> {
  try {
    await clients.signatureVerifier.verifyAndDecodeTransaction(receipt);
    return true;
  } catch (error) {
    if (error instanceof VerificationException) return false;
    throw error;
  }
}

/** Returns the transaction's current state, or null when `transactionId` is unknown to Apple. */
async function fetchTransaction(
  { apiClient, signatureVerifier }: EnvironmentClients,
  transactionId: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    const { signedTransactionInfo = '' } = await apiClient.getTransactionInfo(transactionId);
    return await signatureVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  } catch (error) {
    // Both of the library's exception classes have an empty message.
    if (error instanceof APIException) {
      if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) return null;
      if (error.apiError === APIError.INVALID_TRANSACTION_ID) return null;
      throw new Error(
        `App Store responded with HTTP ${error.httpStatusCode}, errorCode ${error.apiError}`,
      );
    }
    if (error instanceof VerificationException) {
      throw new Error(
        `App Store response failed verification (${VerificationStatus[error.status]}); check APPLE_ROOT_CERTIFICATE_FILES`,
      );
    }
    throw error;
  }
}

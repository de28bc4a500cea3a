import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { pino } from 'pino';

import { createPostgresPurchaseRepository } from './database/postgresPurchaseRepository';
import { createAppStoreVerifier } from './entitlements/appStoreVerifier';
import { createGooglePlayVerifier } from './entitlements/googlePlayVerifier';
import { APP_ID } from './entitlements/receiptVerifier';
import { exitWithError } from './exitWithError';
import { parseSettings, settingsSchema } from './settings';
import { registerShutdownHandlers, startServer } from './startServer';

async function main(): Promise<void> {
  const settings = parseSettings(settingsSchema, process.env);
  const logger = pino({ level: settings.LOG_LEVEL });

  const purchaseRepository = createPostgresPurchaseRepository(settings.DATABASE_URL, logger);
  await purchaseRepository.checkHealth();

  const appStoreVerifier = createAppStoreVerifier({
    rootCertificates: settings.APPLE_ROOT_CERTIFICATE_FILES,
    appAppleId: settings.APPLE_APP_ID,
    createApiClient: (environment) =>
      new AppStoreServerAPIClient(
        settings.APPLE_PRIVATE_KEY_FILE,
        settings.APPLE_KEY_ID,
        settings.APPLE_ISSUER_ID,
        APP_ID,
        environment,
      ),
  });
  const googlePlayVerifier = createGooglePlayVerifier({
    serviceAccount: settings.GOOGLE_SERVICE_ACCOUNT_FILE,
    fetchImplementation: fetch,
  });

  const server = await startServer({
    host: settings.HOST,
    port: settings.PORT,
    logger,
    purchaseRepository,
    verifiers: { ios: appStoreVerifier, android: googlePlayVerifier },
    packDirectory: settings.PACK_DIRECTORY,
    getPackBaseUrl: () => settings.PACK_BASE_URL,
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  });
  registerShutdownHandlers(server);
}

main().catch(exitWithError);

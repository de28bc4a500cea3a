import { migrateDatabase } from '@/server/src/database/migrateDatabase';
import { createPostgresPurchaseRepository } from '@/server/src/database/postgresPurchaseRepository';
import { exitWithError } from '@/server/src/exitWithError';
import { parseSettings, settingsSchema } from '@/server/src/settings';
import { registerShutdownHandlers, startServer } from '@/server/src/startServer';
import { pino } from 'pino';

import { createLocalAppOptions } from './standIns/localAppOptions';

const devSettingsSchema = settingsSchema
  .pick({ HOST: true, PORT: true, DATABASE_URL: true })
  .partial({ DATABASE_URL: true });

async function main(): Promise<void> {
  const settings = parseSettings(devSettingsSchema, process.env);
  const logger = pino({ level: 'warn' });
  const options = createLocalAppOptions({ logger });
  if (settings.DATABASE_URL) {
    await migrateDatabase(settings.DATABASE_URL);
    options.purchaseRepository = createPostgresPurchaseRepository(settings.DATABASE_URL, logger);
  }

  const server = await startServer({ ...options, host: settings.HOST, port: settings.PORT });
  registerShutdownHandlers(server);
  const storage = settings.DATABASE_URL ? 'PostgreSQL' : 'memory';
  console.log(`Dev server listening on port ${server.port}, recording purchases in ${storage}.`);
}

main().catch(exitWithError);

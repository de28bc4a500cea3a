import { migrateDatabase } from './database/migrateDatabase';
import { exitWithError } from './exitWithError';
import { parseSettings, settingsSchema } from './settings';

async function main(): Promise<void> {
  const settings = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  await migrateDatabase(settings.DATABASE_URL);
  console.log('The database schema is up to date.');
}

main().catch(exitWithError);

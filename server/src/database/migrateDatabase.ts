import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../drizzle');
const CONNECTION_TIMEOUT_MS = 10_000;

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    // Serializes replicas that deploy concurrently. Disconnecting releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('tingshuo_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

import { randomBytes } from 'node:crypto';

import { describe } from '@jest/globals';
import { Client } from 'pg';

/** Skips the suite when DATABASE_URL is unset, except in CI, where the suite then fails. */
export function describeWithDatabase(name: string, defineTests: () => void): void {
  if (process.env.DATABASE_URL || process.env.CI) return describe(name, defineTests);
  process.stderr.write(`Skipping "${name}": set DATABASE_URL to a PostgreSQL server to run it.\n`);
  describe.skip(name, defineTests);
}

/** Creates an empty database beside the one at DATABASE_URL, whose own data stays untouched. */
export async function createTemporaryDatabase() {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) throw new Error('DATABASE_URL is required when CI is set');

  const name = `tingshuo_test_${randomBytes(8).toString('hex')}`;
  await runQuery(serverUrl, `CREATE DATABASE ${name}`);
  const url = serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

  return {
    url,
    runQuery: (statement: string) => runQuery(url, statement),
    drop: () => runQuery(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

async function runQuery(connectionString: string, statement: string): Promise<unknown[]> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOCAL_RECEIPT } from '@/dev/standIns/localReceipt';
import request from 'supertest';

import { migrateDatabase } from './database/migrateDatabase';
import { writePackFixture } from '../test/packFixture';
import { spawnServer } from '../test/serverProcess';
import { writeSettingsFixture } from '../test/settingsFixture';
import { createTemporaryDatabase, describeWithDatabase } from '../test/temporaryDatabase';

const ENTRY_PATH = 'server/src/main.ts';

test('exits and names every missing setting', async () => {
  await expect(spawnServer(ENTRY_PATH)).rejects.toThrow(/code 1.*DATABASE_URL.*APPLE_KEY_ID/s);
});

describeWithDatabase('production entry point', () => {
  let directory;
  let database;
  let variables;
  let server;

  beforeEach(async () => {
    database = await createTemporaryDatabase();
    directory = mkdtempSync(path.join(tmpdir(), 'tingshuo-server-'));
    variables = { ...writeSettingsFixture(directory), DATABASE_URL: database.url };
  });

  afterEach(async () => {
    await server?.terminate();
    await database.drop();
    rmSync(directory, { recursive: true });
  });

  async function deployServer() {
    await migrateDatabase(database.url);
    server = await spawnServer(ENTRY_PATH, variables);
  }

  test('exits when the database is not migrated', async () => {
    await expect(spawnServer(ENTRY_PATH, variables)).rejects.toThrow(/code 1.*db:migrate/s);
  });

  test('starts after concurrent migrations', async () => {
    await Promise.all([migrateDatabase(database.url), deployServer()]);
    await request(server.origin).get('/health').expect(200);
  });

  test('builds the pack URL from PACK_BASE_URL', async () => {
    writePackFixture(directory, 7);
    await deployServer();
    const { body } = await request(server.origin).get('/packs/full');
    expect(body.url).toBe('https://cdn.example.com/packs/full-7.zip');
  });

  test('refuses the local receipt', async () => {
    await deployServer();
    // An iOS receipt that is not a JWS is refused without a request to the store.
    await request(server.origin)
      .post('/entitlements/verify')
      .send({ productId: 'app.tingshuo.full', platform: 'ios', receipt: LOCAL_RECEIPT })
      .expect(200, { owned: false, transactionId: null, verifiedAt: null });
  });

  test('exits with code 0 on SIGTERM', async () => {
    await deployServer();
    await request(server.origin).get('/health').expect(200);
    expect(await server.terminate()).toBe(0);
  });
});

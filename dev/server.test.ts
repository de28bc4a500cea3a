import { spawnServer } from '@/server/test/serverProcess';
import { createTemporaryDatabase, describeWithDatabase } from '@/server/test/temporaryDatabase';
import request from 'supertest';

import { LOCAL_RECEIPT } from './standIns/localReceipt';

const PURCHASE = { productId: 'app.tingshuo.full', platform: 'android', receipt: LOCAL_RECEIPT };

async function verifyOnDevServer(variables) {
  const server = await spawnServer('dev/server.ts', variables);
  try {
    return (await request(server.origin).post('/entitlements/verify').send(PURCHASE)).body;
  } finally {
    await server.terminate();
  }
}

test('accepts the local receipt without DATABASE_URL', async () => {
  expect(await verifyOnDevServer({})).toMatchObject({ owned: true });
});

describeWithDatabase('dev server with DATABASE_URL', () => {
  let database;
  beforeEach(async () => {
    database = await createTemporaryDatabase();
  });
  afterEach(() => database.drop());

  test('migrates the database and records the purchase in it', async () => {
    await verifyOnDevServer({ DATABASE_URL: database.url });
    const rows = await database.runQuery('SELECT platform FROM purchases');
    expect(rows).toEqual([{ platform: 'android' }]);
  });
});

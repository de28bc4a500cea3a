import { once } from 'node:events';
import { PassThrough } from 'node:stream';

import { createLocalAppOptions } from '@/dev/standIns/localAppOptions';
import { LOCAL_RECEIPT } from '@/dev/standIns/localReceipt';
import { pino } from 'pino';
import request from 'supertest';

import { migrateDatabase } from './migrateDatabase';
import { createPostgresPurchaseRepository } from './postgresPurchaseRepository';
import { createTemporaryDatabase, describeWithDatabase } from '../../test/temporaryDatabase';
import { createApp } from '../app';

const PURCHASE = {
  platform: 'ios',
  environment: 'production',
  transactionId: '1001',
  productId: 'app.tingshuo.full',
};

describeWithDatabase('PostgreSQL purchase repository', () => {
  let database;
  let logStream;
  let purchaseRepository;
  let app;

  beforeEach(async () => {
    database = await createTemporaryDatabase();
    await migrateDatabase(database.url);
    logStream = new PassThrough();
    purchaseRepository = createPostgresPurchaseRepository(database.url, pino(logStream));
    app = createApp(createLocalAppOptions({ purchaseRepository }));
  });

  afterEach(async () => {
    await purchaseRepository.close();
    await database.drop();
  });

  function postVerification() {
    return request(app)
      .post('/entitlements/verify')
      .send({ productId: 'app.tingshuo.full', platform: 'ios', receipt: LOCAL_RECEIPT });
  }

  function selectRows() {
    return database.runQuery('SELECT * FROM purchases');
  }

  test('repeated verification gives one row and one response', async () => {
    const firstResponse = await postVerification().expect(200);
    await postVerification().expect(200, firstResponse.body);
    expect(await selectRows()).toMatchObject([{ transaction_id: 'local-transaction' }]);
  });

  test('concurrent verifications give one row and one response', async () => {
    const requests = Array.from({ length: 50 }, () => postVerification().expect(200));
    const responses = await Promise.all(requests);
    expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
    expect(await selectRows()).toHaveLength(1);
  });

  test.each([{ platform: 'android' }, { environment: 'sandbox' }, { transactionId: "1'2" }])(
    'a purchase that differs by %j gets its own row',
    async (overrides) => {
      await purchaseRepository.recordPurchase(PURCHASE);
      await purchaseRepository.recordPurchase({ ...PURCHASE, ...overrides });
      expect(await selectRows()).toHaveLength(2);
    },
  );

  test('a repeated migration keeps existing rows', async () => {
    await purchaseRepository.recordPurchase(PURCHASE);
    await migrateDatabase(database.url);
    expect(await selectRows()).toHaveLength(1);
  });

  test('reconnects after the database closes a connection', async () => {
    const firstVerifiedAt = await purchaseRepository.recordPurchase(PURCHASE);
    const disconnectWarning = once(logStream, 'data');
    await database.runQuery(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
    await disconnectWarning;
    expect(await purchaseRepository.recordPurchase(PURCHASE)).toEqual(firstVerifiedAt);
  });

  test('verification returns 503 while the database is unavailable', async () => {
    await database.drop();
    await postVerification().expect(503);
  });

  test('the health route returns 503 while the database is unavailable', async () => {
    await database.drop();
    await request(app).get('/health').expect(503);
  });
});

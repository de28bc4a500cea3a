import { createLocalAppOptions } from '@/dev/standIns/localAppOptions';
import request from 'supertest';

import { startServer } from './startServer';

const PURCHASE = { productId: 'app.tingshuo.full', platform: 'ios', receipt: 'receipt' };
const LOOPBACK = { host: '127.0.0.1', port: 0 };

test('stop completes an active request before closing the repository', async () => {
  const options = createLocalAppOptions();
  const recordPurchase = jest.spyOn(options.purchaseRepository, 'recordPurchase');
  const close = jest.spyOn(options.purchaseRepository, 'close');
  options.verifiers.ios = async () => {
    server.stop();
    await new Promise(setImmediate);
    return { transactionId: '1', environment: 'production' };
  };
  const server = await startServer({ ...options, ...LOOPBACK });

  const origin = `http://127.0.0.1:${server.port}`;
  await request(origin).post('/entitlements/verify').send(PURCHASE).expect(200);
  await server.stop();

  expect(recordPurchase.mock.invocationCallOrder[0]).toBeLessThan(
    close.mock.invocationCallOrder[0],
  );
});

test('rejects when the port is in use', async () => {
  const options = { ...createLocalAppOptions(), ...LOOPBACK };
  const server = await startServer(options);
  await expect(startServer({ ...options, port: server.port })).rejects.toThrow('EADDRINUSE');
  await server.stop();
});

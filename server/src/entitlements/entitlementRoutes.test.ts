import { createLocalAppOptions } from '@/dev/standIns/localAppOptions';
import { LOCAL_RECEIPT } from '@/dev/standIns/localReceipt';
import { verifyResponseSchema } from '@/src/api/schemas';
import { pino } from 'pino';
import request from 'supertest';

import { createApp } from '../app';
import { VERIFICATIONS_PER_MINUTE } from './entitlementRoutes';

const PURCHASE = { productId: 'app.tingshuo.full', platform: 'ios', receipt: LOCAL_RECEIPT };
const NOT_OWNED = { owned: false, transactionId: null, verifiedAt: null };

function createTestApp(overrides = {}) {
  return createApp(createLocalAppOptions(overrides));
}

function postVerification(app, body = PURCHASE) {
  return request(app).post('/entitlements/verify').type('json').send(body);
}

describe('verification', () => {
  test('returns an owned entitlement in the shared schema', async () => {
    const { body } = await postVerification(createTestApp()).expect(200);
    expect(body).toMatchObject({ owned: true, transactionId: 'local-transaction' });
    expect(verifyResponseSchema.parse(body)).toEqual(body);
  });

  test("uses the verifier of the request's platform", async () => {
    const verifiers = { ios: jest.fn(), android: jest.fn().mockResolvedValue(null) };
    const purchase = { ...PURCHASE, platform: 'android' };
    await postVerification(createTestApp({ verifiers }), purchase);
    expect(verifiers.android).toHaveBeenCalledWith(purchase);
    expect(verifiers.ios).not.toHaveBeenCalled();
  });

  test.each([{ receipt: 'other' }, { productId: 'other' }])('refuses %j', async (overrides) => {
    await postVerification(createTestApp(), { ...PURCHASE, ...overrides }).expect(200, NOT_OWNED);
  });

  test('returns 503 when the store fails', async () => {
    const verifiers = { ios: jest.fn().mockRejectedValue(new Error('ECONNRESET')) };
    await postVerification(createTestApp({ verifiers })).expect(503).expect('Retry-After', '5');
  });

  test('returns 503 when the store times out', async () => {
    const verifiers = { ios: () => new Promise(() => {}) };
    await postVerification(createTestApp({ verifiers, verificationTimeoutMs: 1 })).expect(503);
  });
});

describe('input validation', () => {
  test.each([
    ['platform', 'web'],
    ['receipt', ''],
    ['receipt', 42],
    ['productId', undefined],
  ])('names the field when %s is %j', async (field, value) => {
    const response = await postVerification(createTestApp(), { ...PURCHASE, [field]: value });
    expect(response.status).toBe(400);
    expect(response.body.error).toContain(field);
  });

  test.each(['', '{', '[]', 'null'])('returns 400 for the body %j', async (body) => {
    await postVerification(createTestApp(), body).expect(400).expect('Content-Type', /json/);
  });

  test('accepts a receipt of the maximum length', async () => {
    const purchase = { ...PURCHASE, receipt: 'a'.repeat(20_000) };
    await postVerification(createTestApp(), purchase).expect(200);
  });

  test('returns 413 for a body over the size limit', async () => {
    const purchase = { ...PURCHASE, receipt: 'a'.repeat(40_000) };
    await postVerification(createTestApp(), purchase).expect(413);
  });
});

describe('rate limit', () => {
  function postForwardedVerification(app, clientAddress) {
    return postVerification(app).set('X-Forwarded-For', clientAddress);
  }

  async function createExhaustedApp(trustedProxyCount) {
    const app = createTestApp({ trustedProxyCount });
    for (let count = 0; count < VERIFICATIONS_PER_MINUTE; count++) {
      await postForwardedVerification(app, '192.0.2.1').expect(200);
    }
    return app;
  }

  test('returns 429 with Retry-After past the limit', async () => {
    const app = await createExhaustedApp(1);
    await postForwardedVerification(app, '192.0.2.1').expect(429).expect('Retry-After', /^\d+$/);
  });

  test('counts each client behind a trusted proxy separately', async () => {
    await postForwardedVerification(await createExhaustedApp(1), '192.0.2.2').expect(200);
  });

  test('ignores X-Forwarded-For without a trusted proxy', async () => {
    await postForwardedVerification(await createExhaustedApp(0), '192.0.2.2').expect(429);
  });
});

describe('the log omits the receipt', () => {
  let logOutput;
  const logger = pino({}, { write: (line) => (logOutput += line) });
  beforeEach(() => {
    logOutput = '';
  });

  test('of a successful verification', async () => {
    await postVerification(createTestApp({ logger }));
    expect(logOutput).toContain('"statusCode":200');
    expect(logOutput).not.toContain(LOCAL_RECEIPT);
  });

  test('of a malformed body', async () => {
    await postVerification(createTestApp({ logger }), `{"receipt":"${LOCAL_RECEIPT}"`);
    expect(logOutput).toContain('"statusCode":400');
    expect(logOutput).not.toContain(LOCAL_RECEIPT);
  });

  test('quoted by a store error', async () => {
    const error = Object.assign(new Error(`Lookup of ${LOCAL_RECEIPT} failed`), {
      config: { url: `/tokens/${LOCAL_RECEIPT}` },
    });
    const verifiers = { ios: jest.fn().mockRejectedValue(error) };
    await postVerification(createTestApp({ logger, verifiers }));
    expect(logOutput).toContain('Lookup of [receipt] failed');
    expect(logOutput).not.toContain(LOCAL_RECEIPT);
  });
});

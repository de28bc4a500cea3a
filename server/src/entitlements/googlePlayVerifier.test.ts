import { createHash } from 'node:crypto';

import { startGooglePlayMock } from '@/dev/standIns/googlePlayMock';

import { createGooglePlayVerifier } from './googlePlayVerifier';

const PURCHASE_TOKEN = 'abcdefgh.AO-J1Oy_token';
const EXPECTED_TRANSACTION = { transactionId: 'GPA.1234-5678', environment: 'production' };

let googlePlay;
let purchase;

beforeEach(async () => {
  googlePlay = await startGooglePlayMock();
  purchase = {
    orderId: 'GPA.1234-5678',
    productId: 'app.tingshuo.full',
    purchaseState: 0,
    acknowledgementState: 0,
  };
  googlePlay.state.purchasesByToken.set(PURCHASE_TOKEN, purchase);
});
afterEach(() => googlePlay.stop());

function verifyReceipt(receipt = PURCHASE_TOKEN) {
  const verifier = createGooglePlayVerifier(googlePlay.verifierOptions);
  return verifier({ platform: 'android', productId: 'app.tingshuo.full', receipt });
}

describe('accepts', () => {
  test('a completed purchase, identified by its order ID', async () => {
    expect(await verifyReceipt()).toEqual(EXPECTED_TRANSACTION);
  });

  test("a license tester's purchase as a sandbox purchase", async () => {
    purchase.purchaseType = 0;
    expect((await verifyReceipt()).environment).toBe('sandbox');
  });

  test('a promo code purchase, identified by the hash of its token', async () => {
    delete purchase.orderId;
    const expectedId = createHash('sha256').update(PURCHASE_TOKEN).digest('hex');
    expect((await verifyReceipt()).transactionId).toBe(expectedId);
  });
});

describe('acknowledgement', () => {
  test('is sent for a new purchase', async () => {
    await verifyReceipt();
    expect(purchase.acknowledgementState).toBe(1);
  });

  test('is not repeated on a second verification', async () => {
    await verifyReceipt();
    await verifyReceipt();
    expect(googlePlay.state.acknowledgeRequestCount).toBe(1);
  });

  test('is not sent for a pending purchase', async () => {
    purchase.purchaseState = 2;
    await verifyReceipt();
    expect(googlePlay.state.acknowledgeRequestCount).toBe(0);
  });

  test('tolerates concurrent verifications', async () => {
    const transactions = await Promise.all([verifyReceipt(), verifyReceipt(), verifyReceipt()]);
    expect(transactions).toEqual(Array(3).fill(EXPECTED_TRANSACTION));
  });

  test('is retried after a conflict', async () => {
    googlePlay.state.acknowledgeErrors = [{ status: 409, reason: 'concurrentUpdate' }];
    await verifyReceipt();
    expect(purchase.acknowledgementState).toBe(1);
  });

  test('fails the verification when the purchase stays unacknowledged', async () => {
    googlePlay.state.acknowledgeErrors = [{ status: 500, reason: 'backendError' }];
    await expect(verifyReceipt()).rejects.toThrow('backendError');
  });
});

describe('refuses', () => {
  test.each([
    ['refunded', 1],
    ['pending', 2],
  ])('a %s purchase', async (_name, purchaseState) => {
    purchase.purchaseState = purchaseState;
    expect(await verifyReceipt()).toBeNull();
  });

  test('a purchase of another product', async () => {
    purchase.productId = 'app.tingshuo.other';
    expect(await verifyReceipt()).toBeNull();
  });

  test.each(['unknown', `${PURCHASE_TOKEN}?a=b`, '收据/1', '..'])('the token %s', async (token) => {
    expect(await verifyReceipt(token)).toBeNull();
  });

  test.each([
    { status: 400, reason: 'purchaseTokenDoesNotMatchPackageName' },
    { status: 404, reason: 'purchaseTokenNotFound' },
    { status: 410, reason: 'purchaseTokenNoLongerValid' },
  ])('a token rejected with $reason', async (error) => {
    googlePlay.state.lookupError = error;
    expect(await verifyReceipt()).toBeNull();
  });
});

describe('throws', () => {
  test.each([
    { status: 401, reason: 'permissionDenied' },
    { status: 403, reason: 'accessNotConfigured' },
    { status: 404, reason: 'applicationNotFound' },
    { status: 503, reason: 'backendError' },
  ])('when Google Play responds with $reason', async (error) => {
    googlePlay.state.lookupError = error;
    await expect(verifyReceipt()).rejects.toThrow(error.reason);
  });

  test('when the service account key is revoked', async () => {
    googlePlay.state.isKeyRevoked = true;
    await expect(verifyReceipt()).rejects.toThrow('invalid_grant');
  });

  test('when the response has no purchase state', async () => {
    delete purchase.purchaseState;
    await expect(verifyReceipt()).rejects.toThrow('purchaseState');
  });

  test('when Google Play is unreachable', async () => {
    googlePlay.stop();
    await expect(verifyReceipt()).rejects.toBeInstanceOf(Error);
  });
});

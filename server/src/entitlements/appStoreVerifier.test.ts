import { startAppStoreMock } from '@/dev/standIns/appStoreMock';
import { createTransactionSigner } from '@/dev/standIns/transactionSigner';

import { createAppStoreVerifier } from './appStoreVerifier';

const TRANSACTION = {
  transactionId: '2001',
  originalTransactionId: '1001',
  bundleId: 'app.tingshuo',
  productId: 'app.tingshuo.full',
  environment: 'Production',
  signedDate: Date.parse('2023-06-01'),
};

let appStore;

beforeEach(async () => {
  appStore = await startAppStoreMock();
  appStore.state.transactions = [TRANSACTION];
});
afterEach(() => appStore.stop());

function verifyReceipt(receipt = appStore.signTransaction(TRANSACTION), optionOverrides = {}) {
  const verifier = createAppStoreVerifier({ ...appStore.verifierOptions, ...optionOverrides });
  return verifier({ platform: 'ios', productId: 'app.tingshuo.full', receipt });
}

function issueReceipt(overrides) {
  const transaction = { ...TRANSACTION, ...overrides };
  appStore.state.transactions = [transaction];
  return appStore.signTransaction(transaction);
}

describe('accepts', () => {
  test('a production purchase, identified by its original transaction', async () => {
    expect(await verifyReceipt()).toEqual({ transactionId: '1001', environment: 'production' });
  });

  test('a sandbox purchase from App Review or TestFlight', async () => {
    const receipt = issueReceipt({ environment: 'Sandbox' });
    expect(await verifyReceipt(receipt)).toEqual({ transactionId: '1001', environment: 'sandbox' });
  });

  test('a receipt whose certificate expired after signing', async () => {
    const expiredSigner = await createTransactionSigner(new Date('2024-01-01'));
    const rootCertificates = [
      ...appStore.verifierOptions.rootCertificates,
      expiredSigner.rootCertificate,
    ];
    const receipt = expiredSigner.signTransaction(TRANSACTION);
    expect((await verifyReceipt(receipt, { rootCertificates })).transactionId).toBe('1001');
  });
});

describe('refuses', () => {
  test.each([
    { bundleId: 'com.example.other' },
    { productId: 'app.tingshuo.other' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { transactionId: 'not-a-number' },
  ])('a transaction with %j', async (overrides) => {
    expect(await verifyReceipt(issueReceipt(overrides))).toBeNull();
  });

  test('a purchase refunded after its receipt was signed', async () => {
    const receipt = appStore.signTransaction(TRANSACTION);
    appStore.state.transactions = [{ ...TRANSACTION, revocationDate: Date.parse('2023-07-01') }];
    expect(await verifyReceipt(receipt)).toBeNull();
  });

  test.each(['2001', '9999'])('transaction %s under an untrusted root', async (transactionId) => {
    const untrustedSigner = await createTransactionSigner();
    const receipt = untrustedSigner.signTransaction({ ...TRANSACTION, transactionId });
    expect(await verifyReceipt(receipt)).toBeNull();
  });

  test('a payload that does not match its signature', async () => {
    const [header, payload] = appStore.signTransaction(TRANSACTION).split('.');
    const [, , signature] = appStore.signTransaction({ ...TRANSACTION, quantity: 2 }).split('.');
    expect(await verifyReceipt(`${header}.${payload}.${signature}`)).toBeNull();
  });

  test.each(['receipt', 'a.b.c', '..', '收据'])('the malformed receipt %s', async (receipt) => {
    expect(await verifyReceipt(receipt)).toBeNull();
  });
});

describe('throws', () => {
  test.each([401, 429, 500])('when the App Store responds with HTTP %i', async (status) => {
    appStore.state.errorStatus = status;
    await expect(verifyReceipt()).rejects.toThrow(`HTTP ${status}`);
  });

  test('when the App Store is unreachable', async () => {
    appStore.stop();
    await expect(verifyReceipt()).rejects.toThrow('ECONNREFUSED');
  });

  test('when an authentic transaction is not yet visible in the API', async () => {
    appStore.state.transactions = [];
    await expect(verifyReceipt()).rejects.toThrow('no record yet');
  });

  test('when the configured root certificate is wrong', async () => {
    const { rootCertificate } = await createTransactionSigner();
    const receipt = appStore.signTransaction(TRANSACTION);
    await expect(verifyReceipt(receipt, { rootCertificates: [rootCertificate] })).rejects.toThrow(
      'APPLE_ROOT_CERTIFICATE_FILES',
    );
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createLocalBilling } from './localBilling';
import { LOCAL_RECEIPT } from './standIns/localReceipt';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PURCHASE = { productId: 'app.tingshuo.full', platform: Platform.OS, receipt: LOCAL_RECEIPT };

function restorePurchase(outcome) {
  return createLocalBilling(outcome).restore({ isUserInitiated: true });
}

beforeEach(() => AsyncStorage.clear());

test('returns a fixed price', async () => {
  expect(await createLocalBilling('success').getPrice()).toBe('$9.99');
});

test.each([
  ['success', { status: 'purchased', purchase: PURCHASE }],
  ['owned', { status: 'purchased', purchase: PURCHASE }],
  ['cancelled', { status: 'cancelled' }],
  ['pending', { status: 'pending' }],
])('buy follows the outcome %s', async (outcome, expected) => {
  expect(await createLocalBilling(outcome).buy()).toEqual(expected);
});

test('buy rejects for the outcome error', async () => {
  await expect(createLocalBilling('error').buy()).rejects.toThrow('Local billing failed');
});

test('restore finds nothing before a purchase', async () => {
  expect(await restorePurchase('success')).toBeNull();
});

test.each(['cancelled', 'pending'])(
  'restore finds nothing after a %s purchase',
  async (outcome) => {
    await createLocalBilling(outcome).buy();
    expect(await restorePurchase(outcome)).toBeNull();
  },
);

test('restore finds a purchase made by an earlier instance', async () => {
  await createLocalBilling('success').buy();
  expect(await restorePurchase('success')).toEqual(PURCHASE);
});

test('restore finds the purchase of an account that already owns the product', async () => {
  expect(await restorePurchase('owned')).toEqual(PURCHASE);
});

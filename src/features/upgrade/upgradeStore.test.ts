import { createUpgradeHarness, describeActivePack } from '@/test/support/upgradeHarness';

let phone;

beforeEach(async () => {
  phone = await createUpgradeHarness();
});

afterEach(() => jest.useRealTimers());

test('a purchase stores the verified entitlement', async () => {
  await phone.buyAndWait();
  expect(await phone.device.database.query('SELECT * FROM entitlements')).toEqual([
    {
      product_id: 'app.tingshuo.full',
      owned: 1,
      transaction_id: 'transaction-1',
      verified_at: '2027-01-08T12:00:00.000Z',
    },
  ]);
});

test.each(['buy', 'restore'])('%s does not reach the store while offline', async (action) => {
  phone.device.network.isOnline.mockResolvedValue(false);
  expect(await phone.getState()[action]()).toBe('offline');
  expect(phone.billing[action]).not.toHaveBeenCalled();
});

test.each([
  ['an unreachable backend', 'offline', () => (phone.backend.isFailing = true)],
  ['a captive portal', 'offline', () => (phone.backend.captivePortalPath = '/')],
  ['a refused receipt', 'notFound', () => (phone.backend.isRefusing = true)],
  [
    'a cancelled purchase',
    'cancelled',
    () => phone.billing.buy.mockResolvedValue({ status: 'cancelled' }),
  ],
  [
    'a pending purchase',
    'pending',
    () => phone.billing.buy.mockResolvedValue({ status: 'pending' }),
  ],
  ['a store error', 'storeFailed', () => phone.billing.buy.mockRejectedValue(new Error('Store'))],
])('%s ends as %s and unlocks nothing', async (_name, expected, arrange) => {
  arrange();
  expect(await phone.getState().buy()).toBe(expected);
  expect(phone.getState()).toMatchObject({
    ownership: 'attempted',
    pack: { state: 'absent' },
    activity: 'idle',
  });
});

test('a backend slower than 15 s counts as offline', async () => {
  jest.useFakeTimers();
  phone.backend.delayMs = 15_001;
  const outcome = phone.getState().buy();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toBe('offline');
  expect(phone.getState().ownership).not.toBe('owned');
});

test('a double tap opens one purchase', async () => {
  await Promise.all([phone.buyAndWait(), phone.getState().buy()]);
  expect(phone.billing.buy).toHaveBeenCalledTimes(1);
});

test('restoring without a purchase finds none', async () => {
  expect(await phone.getState().restore()).toBe('notFound');
});

test('restoring a purchase installs the pack', async () => {
  phone.billing.isPurchased = true;
  await phone.getState().restore();
  expect(await phone.waitForPack()).toEqual({ state: 'installed' });
});

test('a payment made just before the network dropped is honoured at the next launch', async () => {
  phone.backend.isFailing = true;
  await phone.getState().buy();
  phone.backend.isFailing = false;
  expect(await phone.relaunchAndWait()).toEqual({ state: 'installed' });
  expect(phone.billing.buy).toHaveBeenCalledTimes(1);
});

test('a user who never tapped Buy is not looked up in the store', async () => {
  await phone.relaunchAndWait();
  expect(phone.billing.restore).not.toHaveBeenCalled();
});

test('an owner keeps the full edition offline', async () => {
  await phone.buyAndWait();
  phone.device.network.isOnline.mockResolvedValue(false);
  expect(await phone.relaunchAndWait()).toEqual({ state: 'installed' });
  expect(describeActivePack()).toBe('full 1');
});

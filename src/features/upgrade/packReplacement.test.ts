import { useToastStore } from '@/src/features/toast/toastStore';
import {
  createUpgradeHarness,
  describeActivePack,
  publishVersion2,
} from '@/test/support/upgradeHarness';

const INSTALLED = { state: 'installed' };

afterEach(() => jest.useRealTimers());

async function createPhoneAfterCorruptUpdate() {
  const phone = await createUpgradeHarness();
  await phone.buyAndWait();
  await publishVersion2(phone, { replacedFiles: { 'entries.pack': null } });
  await phone.relaunchAndWait();
  phone.backend.requestedOffsets = [];
  return phone;
}

test('a newer version replaces the installed pack', async () => {
  const phone = await createUpgradeHarness();
  await phone.buyAndWait();
  await publishVersion2(phone);
  await phone.relaunchAndWait();
  expect(describeActivePack()).toBe('full 2');
  expect(await phone.device.files.listDirectory('packs')).toHaveLength(1);
});

test('a newer version is not downloaded over mobile data', async () => {
  const phone = await createUpgradeHarness();
  phone.device.network.isWifiOrEthernet.mockResolvedValue(false);
  await phone.buyAndWait();
  await publishVersion2(phone);
  await phone.relaunchAndWait();
  expect(describeActivePack()).toBe('full 1');
});

test('a failed update leaves the installed pack in use', async () => {
  const phone = await createPhoneAfterCorruptUpdate();
  expect(phone.getState().pack).toEqual(INSTALLED);
  await phone.launchApp();
  expect(describeActivePack()).toBe('full 1');
});

test('a corrupt update is not downloaded again at the next launch', async () => {
  const phone = await createPhoneAfterCorruptUpdate();
  await phone.relaunchAndWait();
  expect(phone.backend.requestedOffsets).toEqual([]);
});

test('a corrupt update is tried again after a week', async () => {
  const phone = await createPhoneAfterCorruptUpdate();
  jest.useFakeTimers({ now: Date.now() + 8 * 86_400_000, advanceTimers: true });
  await phone.relaunchAndWait();
  expect(phone.backend.requestedOffsets).toEqual([0]);
});

test('an update that a network change cuts off does not continue on the new network', async () => {
  const phone = await createUpgradeHarness();
  await phone.buyAndWait();
  await publishVersion2(phone);
  Object.assign(phone.backend, { stallAtByte: 100, requestedOffsets: [] });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  phone.getState().synchronizeEdition();
  await jest.advanceTimersByTimeAsync(5000);
  await phone.getState().synchronizeEdition();
  await jest.advanceTimersByTimeAsync(10_001);
  expect(phone.backend.requestedOffsets).toEqual([0]);
});

test('downloading again resumes at the next launch after a cut', async () => {
  const phone = await createUpgradeHarness();
  await phone.buyAndWait();
  Object.assign(phone.backend, { cutAtByte: 100, requestedOffsets: [] });
  await phone.retryDownload();
  phone.backend.cutAtByte = Infinity;
  await phone.relaunchAndWait();
  expect(phone.backend.requestedOffsets).toEqual([0, 100]);
});

test('a corrupt update is installed once it is published again with other bytes', async () => {
  const phone = await createPhoneAfterCorruptUpdate();
  await publishVersion2(phone);
  await phone.relaunchAndWait();
  expect(describeActivePack()).toBe('full 2');
});

test.each([
  ['a full disk', /^Not enough storage/, ({ device }) => (device.files.capacityBytes = 0)],
  ['a captive portal', /^You're offline/, ({ backend }) => (backend.captivePortalPath = '/packs')],
])(
  'downloading again with %s names the cause and offers Retry',
  async (_name, message, causeFailure) => {
    const phone = await createUpgradeHarness();
    await phone.buyAndWait();
    causeFailure(phone);
    expect(await phone.retryDownload()).toEqual(INSTALLED);
    expect(useToastStore.getState().toast).toMatchObject({
      message: expect.stringMatching(message),
      action: { label: 'Retry' },
    });
  },
);

test.each(['manifest.pack', 'entries.pack', 'audio-00.pack'])(
  'a damaged %s falls back to the free pack and offers a download',
  async (fileName) => {
    const phone = await createUpgradeHarness();
    await phone.buyAndWait();
    await phone.device.files.writeBytes(
      phone.device.files.listPaths('packs').find((path) => path.endsWith(fileName)),
      Buffer.from('x'),
    );
    expect(await phone.relaunchAndWait()).toEqual({ state: 'failed', failure: 'damaged' });
    expect(describeActivePack()).toBe('free');
    expect(await phone.retryDownload()).toEqual(INSTALLED);
  },
);

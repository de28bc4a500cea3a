import fc from 'fast-check';

import { insertList, readListEntryIds } from '@/src/features/lists/listStorage';
import { createSmallArchive } from '@/test/support/testPacks';
import {
  createUpgradeHarness,
  describeActivePack,
  publishVersion2,
} from '@/test/support/upgradeHarness';

const RANGE_BYTES = 4 * 1024 * 1024;
const TWO_RANGES = { audioByteCount: RANGE_BYTES + 1000 };
const INSTALLED = { state: 'installed' };

afterEach(() => jest.useRealTimers());

/** Makes one call of `method` hang, as if the app died there, and resolves at that call. */
function killAt(target, method, callNumber = 1) {
  const original = target[method];
  let callCount = 0;
  return new Promise((resolve) => {
    target[method] = (...args) => {
      if (++callCount < callNumber) return original(...args);
      target[method] = original;
      resolve();
      return new Promise(() => {});
    };
  });
}

test('the pack moves through the states of the spec', async () => {
  const phone = await createUpgradeHarness();
  const states = new Set();
  phone.subscribe(({ pack }) => states.add(pack.state));
  await phone.buyAndWait();
  expect([...states]).toEqual(['absent', 'downloading', 'verifying', 'installed']);
  expect(describeActivePack()).toBe('full 1');
});

test('the archive is fetched in ranges and deleted afterwards', async () => {
  const phone = await createUpgradeHarness(TWO_RANGES);
  await phone.buyAndWait();
  expect(phone.backend.requestedOffsets).toEqual([0, RANGE_BYTES]);
  expect(phone.device.files.listPaths('downloads')).toEqual([]);
});

test('a cut at any byte resumes from that byte', async () => {
  const archive = await createSmallArchive();
  await fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), async (cutAtByte) => {
      const phone = await createUpgradeHarness();
      phone.backend.cutAtByte = cutAtByte;
      expect(await phone.retryDownload()).toMatchObject({ state: 'paused' });
      phone.backend.cutAtByte = Infinity;
      expect(await phone.retryDownload()).toEqual(INSTALLED);
      expect(phone.backend.requestedOffsets).toEqual([0, cutAtByte]);
    }),
    { numRuns: 40 },
  );
});

test('retrying while offline keeps the progress', async () => {
  const phone = await createUpgradeHarness(TWO_RANGES);
  phone.backend.cutAtByte = RANGE_BYTES;
  await phone.retryDownload();
  phone.device.network.isOnline.mockResolvedValue(false);
  expect(await phone.retryDownload()).toMatchObject({ state: 'paused', bytesDone: RANGE_BYTES });
});

test('a stall pauses the download after 15 s', async () => {
  const phone = await createUpgradeHarness();
  phone.backend.stallAtByte = 100;
  jest.useFakeTimers();
  const pack = phone.retryDownload();
  await jest.advanceTimersByTimeAsync(15_001);
  expect(await pack).toMatchObject({ state: 'paused' });
});

test('a request that stalled across a reconnection is repeated without Retry', async () => {
  const phone = await createUpgradeHarness();
  phone.backend.stallAtByte = 100;
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  await phone.getState().buy();
  await jest.advanceTimersByTimeAsync(5000);
  phone.backend.stallAtByte = Infinity;
  await phone.getState().synchronizeEdition();
  await jest.advanceTimersByTimeAsync(10_001);
  expect(phone.backend.requestedOffsets).toEqual([0, 100]);
});

test('a 200 in answer to a range completes a partial download', async () => {
  const phone = await createUpgradeHarness(TWO_RANGES);
  phone.backend.cutAtByte = 500;
  await phone.buyAndWait();
  Object.assign(phone.backend, { cutAtByte: Infinity, ignoresRange: true });
  expect(await phone.retryDownload()).toEqual(INSTALLED);
});

test('a pack that is still being built is waited for', async () => {
  const phone = await createUpgradeHarness();
  phone.backend.isPreparingPack = true;
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
  await phone.getState().buy();
  await jest.advanceTimersByTimeAsync(180_000);
  phone.backend.isPreparingPack = false;
  await jest.advanceTimersByTimeAsync(5000);
  expect(await phone.waitForPack()).toEqual(INSTALLED);
});

test('a double tap on Retry downloads once', async () => {
  const phone = await createUpgradeHarness();
  await Promise.all([phone.retryDownload(), phone.retryDownload()]);
  expect(phone.backend.requestedOffsets).toEqual([0]);
});

const CORRUPT = { state: 'failed', failure: 'corrupt' };

test.each([
  ['a wrong checksum', CORRUPT, async () => ({ advertisedSha256: 'a'.repeat(64) })],
  ['a file that is no archive', CORRUPT, async () => ({ archive: Buffer.from('not a zip') })],
  [
    'an archive that lacks a file',
    CORRUPT,
    async () => ({
      archive: await createSmallArchive({ replacedFiles: { 'audio-00.pack': null } }),
    }),
  ],
  [
    'an archive with a short file',
    CORRUPT,
    async () => ({
      archive: await createSmallArchive({ replacedFiles: { 'audio-00.pack': 'x' } }),
    }),
  ],
  [
    'a malformed manifest',
    CORRUPT,
    async () => ({
      archive: await createSmallArchive({ replacedFiles: { 'manifest.pack': '{' } }),
    }),
  ],
  [
    "a captive portal's page for the description",
    { state: 'paused' },
    async () => ({ captivePortalPath: '/packs' }),
  ],
  [
    "a captive portal's page for the archive",
    { state: 'paused' },
    async () => ({ captivePortalPath: '.zip' }),
  ],
])(
  '%s leaves the free pack and user data intact, and Retry recovers',
  async (_name, expected, createFault) => {
    const phone = await createUpgradeHarness();
    await phone.device.database.transact((transaction) =>
      insertList(transaction, { id: 'food', name: 'Food', entryIds: ['水:shui3'] }, 0),
    );
    const healthyBackend = { ...phone.backend };
    Object.assign(phone.backend, await createFault());
    expect(await phone.buyAndWait()).toMatchObject(expected);
    expect(describeActivePack()).toBe('free');

    Object.assign(phone.backend, healthyBackend);
    expect(await phone.retryDownload()).toEqual(INSTALLED);
    expect(await readListEntryIds(phone.device.database)).toEqual(['水:shui3']);
  },
);

test('an archive cannot write outside its directory', async () => {
  const manifest = {
    formatVersion: 1,
    id: 'full',
    version: 1,
    entryCount: 1,
    fileSizes: { '../escape.pack': 1 },
  };
  const phone = await createUpgradeHarness({
    replacedFiles: { 'manifest.pack': JSON.stringify(manifest), '../escape.pack': 'x' },
  });
  expect(await phone.buyAndWait()).toEqual(CORRUPT);
  expect([...phone.device.files.contents.keys()]).toEqual([]);
});

test('a pack that changes midway fails, and Retry installs the new one', async () => {
  const phone = await createUpgradeHarness(TWO_RANGES);
  phone.backend.onArchiveRequest = () =>
    (phone.backend.version = phone.backend.requestedOffsets.length > 1 ? 2 : 1);
  expect(await phone.buyAndWait()).toEqual({ state: 'failed', failure: 'changed' });
  await publishVersion2(phone);
  await phone.retryDownload();
  expect(describeActivePack()).toBe('full 2');
});

test('too little disk is reported before anything is downloaded', async () => {
  const phone = await createUpgradeHarness();
  phone.device.files.capacityBytes = phone.backend.archive.length;
  expect(await phone.buyAndWait()).toEqual({ state: 'failed', failure: 'storage' });
  expect(phone.backend.requestedOffsets).toEqual([]);
});

test('a disk that fills while unpacking keeps the archive for Retry', async () => {
  const phone = await createUpgradeHarness();
  phone.backend.onArchiveRequest = () =>
    (phone.device.files.capacityBytes = phone.backend.archive.length + 500);
  expect(await phone.buyAndWait()).toEqual({ state: 'failed', failure: 'storage' });
  phone.device.files.capacityBytes = Infinity;
  expect(await phone.retryDownload()).toEqual(INSTALLED);
  expect(phone.backend.requestedOffsets).toEqual([0]);
});

test.each([
  ['verifying the receipt', ({ backend }) => killAt(backend.client, 'verifyPurchase')],
  ['asking for the pack', ({ backend }) => killAt(backend.client, 'getPackInfo')],
  ['downloading', ({ backend }) => killAt(backend.client, 'fetchPackRange', 2)],
  ['checking the archive', ({ device }) => killAt(device, 'computeSha256')],
  ['unpacking', ({ device }) => killAt(device.files, 'writeBytes', 5)],
  ['cleaning up', ({ device }) => killAt(device.files, 'deletePath')],
])(
  'after a kill while %s, the next launch finishes without fetching a byte twice',
  async (_name, waitForKill) => {
    const phone = await createUpgradeHarness(TWO_RANGES);
    const killed = waitForKill(phone);
    phone.getState().buy();
    await killed;
    expect(await phone.relaunchAndWait()).toEqual(INSTALLED);
    expect(phone.backend.requestedOffsets).toEqual([0, RANGE_BYTES]);
    expect(phone.device.files.contents.size).toBe(4);
  },
);

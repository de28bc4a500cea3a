import AsyncStorage from '@react-native-async-storage/async-storage';

import { getActiveDictionary } from '@/src/features/dictionary/dictionaryStore';
import { isPackBusy } from '@/src/features/upgrade/packStatus';
import { createUpgradeStore } from '@/src/features/upgrade/upgradeStore';

import { createFakeBilling, createTestDevice } from './testDevice';
import { createSmallArchive } from './testPacks';
import { createFakeBackend } from '../fakeBackend';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** A phone with the app's upgrade store running. `launchApp` starts the app again on its storage. */
export async function createUpgradeHarness(archiveOptions?) {
  await AsyncStorage.clear();
  let store;
  const harness = {
    device: createTestDevice(),
    billing: createFakeBilling(),
    backend: createFakeBackend(await createSmallArchive(archiveOptions)),
    getState: () => store.getState(),
    subscribe: (listener) => store.subscribe(listener),
    async launchApp() {
      store = createUpgradeStore({ ...harness, backend: harness.backend.client });
      await store.getState().initializeEdition();
    },
    async waitForPack() {
      while (isPackBusy(store.getState().pack)) await new Promise(setImmediate);
      return store.getState().pack;
    },
    async buyAndWait() {
      await store.getState().buy();
      return harness.waitForPack();
    },
    async retryDownload() {
      await store.getState().downloadPack();
      return store.getState().pack;
    },
    async relaunchAndWait() {
      await harness.launchApp();
      await store.getState().synchronizeEdition();
      return harness.waitForPack();
    },
  };
  await harness.launchApp();
  return harness;
}

/** Returns "free" or "full 2". */
export function describeActivePack() {
  const { id, version } = getActiveDictionary().manifest;
  return id === 'free' ? id : `${id} ${version}`;
}

export async function publishVersion2(phone, options = {}) {
  Object.assign(phone.backend, {
    version: 2,
    archive: await createSmallArchive({ version: 2, ...options }),
  });
}

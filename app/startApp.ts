import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import type { Backend } from '@/src/api/backend';
import type { Billing } from '@/src/device/billing';
import { AlreadyOpenError, type Device } from '@/src/device/device';
import { getActiveDictionary } from '@/src/features/dictionary/dictionaryStore';
import { loadStudyDays } from '@/src/features/history/studyDays';
import { prefetchLookups } from '@/src/features/history/useLookups';
import { loadPlayerPositions } from '@/src/features/player/playerPositions';
import { createPlayerStore } from '@/src/features/player/playerStore';
import { deleteTakesWithoutFiles } from '@/src/features/pronunciation/takes/takeStorage';
import { createSearchSourceQuery } from '@/src/features/search/useSearchSource';
import { loadSettings } from '@/src/features/settings/settings';
import { createQueryClient } from '@/src/features/storage/createQueryClient';
import { loadStudyPreferences } from '@/src/features/study/studyPreferences';
import { createUpgradeStore } from '@/src/features/upgrade/upgradeStore';
import { fontAssets } from '@/src/theme/fontAssets';

export interface AppDependencies {
  device: Device;
  billing: Billing;
  backend: Backend;
}

/** Creates the app's stores. `ready` resolves once the first screen has all that it needs. */
function createAppRuntime(dependencies: AppDependencies) {
  const queryClient = createQueryClient();
  const upgradeStore = createUpgradeStore(dependencies);
  const playerStore = createPlayerStore(dependencies.device);

  async function loadSearchSource(): Promise<void> {
    const query = createSearchSourceQuery(getActiveDictionary());
    try {
      await queryClient.fetchQuery(query);
    } catch (error) {
      if (getActiveDictionary().manifest.id === 'free') throw error;
      // A new download of the same version has the same query key.
      queryClient.removeQueries(query);
      await upgradeStore.getState().fallBackToFreePack(error);
    }
  }

  async function openContent(): Promise<void> {
    if (!(await dependencies.device.acquireInstanceLock())) {
      throw new AlreadyOpenError('Another instance holds the storage lock');
    }
    await Promise.all([
      upgradeStore.getState().initializeEdition(),
      prefetchLookups(queryClient, dependencies.device.database),
    ]);
    await loadSearchSource();
  }

  async function loadAll(): Promise<void> {
    await Promise.all([
      openContent(),
      loadAsync({ ...fontAssets, ...Ionicons.font }),
      loadSettings(),
      loadStudyPreferences(),
      loadStudyDays(),
      loadPlayerPositions(),
    ]);
    // A failure leaves takes that say "Audio unavailable" until the next launch.
    deleteTakesWithoutFiles(dependencies.device).catch(() => undefined);
  }

  return { queryClient, upgradeStore, playerStore, ready: loadAll() };
}

const runtimesByDevice = new WeakMap<Device, ReturnType<typeof createAppRuntime>>();

/**
 * Android remounts the app in the same JavaScript runtime after a change of font size or language.
 * The playlist and the download in progress have to carry over.
 */
export function startApp(dependencies: AppDependencies) {
  const runtime = runtimesByDevice.get(dependencies.device) ?? createAppRuntime(dependencies);
  runtimesByDevice.set(dependencies.device, runtime);
  return runtime;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

import type { Backend } from '@/src/api/backend';
import type { Billing } from '@/src/device/billing';
import type { Device } from '@/src/device/device';
import { getActiveDictionary } from '@/src/features/dictionary/dictionaryStore';
import { loadStudyDays } from '@/src/features/history/studyDays';
import { createPlayerStore } from '@/src/features/player/playerStore';
import { createSearchSourceQuery } from '@/src/features/search/useSearchSource';
import { loadSettings } from '@/src/features/settings/settings';
import { createQueryClient } from '@/src/features/storage/createQueryClient';
import { loadStudyPreferences } from '@/src/features/study/studyPreferences';
import { createUpgradeStore } from '@/src/features/upgrade/upgradeStore';
import { AlreadyOpenError } from '@/src/screens/recovery/RecoveryScreen';
import { fontAssets } from '@/src/theme/fontAssets';

export interface AppDependencies {
  device: Device;
  billing: Billing;
  backend: Backend;
}

/** Creates the app's stores. `ready` resolves once the first screen has all that it needs. */
export function startApp(dependencies: AppDependencies) {
  const queryClient = createQueryClient();
  const upgradeStore = createUpgradeStore(dependencies);
  const playerStore = createPlayerStore(dependencies.device);

  async function openContent(): Promise<void> {
    if (!(await dependencies.device.acquireInstanceLock())) {
      throw new AlreadyOpenError('Another instance holds the storage lock');
    }
    await upgradeStore.getState().initialize();
    await queryClient.prefetchQuery(createSearchSourceQuery(getActiveDictionary()));
  }

  async function loadAll(): Promise<void> {
    await Promise.all([
      openContent(),
      loadAsync({ ...fontAssets, ...Ionicons.font }),
      loadSettings(),
      loadStudyPreferences(),
      loadStudyDays(),
    ]);
  }

  return { queryClient, upgradeStore, playerStore, ready: loadAll() };
}

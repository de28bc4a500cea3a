import { createContext, use, useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useIsAppActive } from '@/src/device/useIsAppActive';
import { useIsOnline } from '@/src/device/useIsOnline';

import type { UpgradeStore } from './upgradeStore';

export const UpgradeContext = createContext<StoreApi<UpgradeStore> | null>(null);

export function useUpgrade<Selected>(selector: (state: UpgradeStore) => Selected): Selected {
  const store = use(UpgradeContext);
  if (!store) throw new Error('useUpgrade was called outside UpgradeContext');
  return useStore(store, selector);
}

export function useIsOwner(): boolean {
  return useUpgrade((state) => state.ownership === 'owned');
}

/** Synchronises at launch, on returning to the app and when the connection comes back. */
export function useUpgradeSync(): void {
  const synchronizeEdition = useUpgrade((state) => state.synchronizeEdition);
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isAppActive) void synchronizeEdition();
  }, [isAppActive, isOnline, synchronizeEdition]);
}

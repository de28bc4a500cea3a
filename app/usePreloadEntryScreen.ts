import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { getActiveDictionary } from '@/src/features/dictionary/dictionaryStore';

/** Lets the first screen finish drawing. */
const PRELOAD_DELAY_MS = 300;
const SAMPLE_ENTRY_ID = '水:shui3';

/** Mounts an Entry as an inactive route, so that the first lookup does not wait for its modules. */
export function usePreloadEntryScreen(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  isNavigationReady: boolean,
): void {
  useEffect(() => {
    if (!isNavigationReady || !getActiveDictionary().entries.findIntactById(SAMPLE_ENTRY_ID))
      return;
    const timer = setTimeout(
      () => navigation.preload('Entry', { entryId: SAMPLE_ENTRY_ID, isPreloaded: true }),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, isNavigationReady]);
}

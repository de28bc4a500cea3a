import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';

import { DownloadBanner } from '@/src/components/DownloadBanner';
import { usePlaylistSync } from '@/src/features/player/usePlaylistSync';
import { useUpgradeSync } from '@/src/features/upgrade/useUpgrade';
import { darkColors } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

import { linking } from './linking';
import { RootStack } from './RootStack';
import { usePreloadEntryScreen } from './usePreloadEntryScreen';

export function Navigation() {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [isOnUpgradeScreen, setIsOnUpgradeScreen] = useState(false);
  useUpgradeSync();
  usePlaylistSync();
  usePreloadEntryScreen(navigationRef, isReady);

  const theme = {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.tabBar,
      border: colors.border,
    },
  };
  const trackRoute = () =>
    setIsOnUpgradeScreen(navigationRef.getCurrentRoute()?.name === 'Upgrade');

  return (
    <>
      {!isOnUpgradeScreen && <DownloadBanner />}
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={{ enabled: false }}
        onReady={() => {
          setIsReady(true);
          trackRoute();
        }}
        onStateChange={trackRoute}
      >
        <RootStack />
      </NavigationContainer>
    </>
  );
}

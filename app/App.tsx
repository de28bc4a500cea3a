import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { DeviceContext } from '@/src/device/device';
import { PlayerContext } from '@/src/features/player/usePlayer';
import { UpgradeContext } from '@/src/features/upgrade/useUpgrade';
import { RecoveryScreen } from '@/src/screens/recovery/RecoveryScreen';

import { AppFrame } from './AppFrame';
import { Navigation } from './Navigation';
import { type AppDependencies, startApp } from './startApp';

void SplashScreen.preventAutoHideAsync();

export function App(dependencies: AppDependencies) {
  const [{ queryClient, upgradeStore, playerStore, ready }] = useState(() =>
    startApp(dependencies),
  );
  return (
    <DeviceContext value={dependencies.device}>
      <QueryClientProvider client={queryClient}>
        <UpgradeContext value={upgradeStore}>
          <PlayerContext value={playerStore}>
            <AppFrame>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <StartupGate ready={ready} />
              </ErrorBoundary>
            </AppFrame>
          </PlayerContext>
        </UpgradeContext>
      </QueryClientProvider>
    </DeviceContext>
  );
}

/** Renders nothing, and keeps the splash screen, until `ready` settles. */
function StartupGate({ ready }: { ready: Promise<void> }) {
  const [result, setResult] = useState<PromiseSettledResult<void>>();

  useEffect(() => {
    void Promise.allSettled([ready]).then(([settledResult]) => {
      setResult(settledResult);
      SplashScreen.hide();
    });
  }, [ready]);

  if (!result) return null;
  return result.status === 'rejected' ? <RecoveryScreen error={result.reason} /> : <Navigation />;
}

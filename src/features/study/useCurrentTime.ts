import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsAppActive } from '@/src/device/useIsAppActive';

const REFRESH_INTERVAL_MS = 30_000;

/** The time, refreshed while the screen is visible, so that due counts and dates stay current. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    const refreshTime = () => setNow(Date.now());
    refreshTime();
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, isAppActive]);

  return now;
}

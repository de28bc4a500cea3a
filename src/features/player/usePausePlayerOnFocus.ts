import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlayer } from './usePlayer';

/** For a screen that plays its own audio and has no mini player to pause a list with. */
export function usePausePlayerOnFocus(): void {
  const isFocused = useIsFocused();
  const sendEvent = usePlayer((state) => state.sendEvent);
  useEffect(() => {
    if (isFocused) sendEvent('pause');
  }, [isFocused, sendEvent]);
}

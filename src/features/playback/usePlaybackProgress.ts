import { useEffect, useState } from 'react';

import { useDevice } from '@/src/device/device';

import { useIsPlaying } from './audioFocus';

const POLL_INTERVAL_MS = 33;

/** Returns the played fraction of the sound with this key, or null when it is not playing. */
export function usePlaybackProgress(key: string): number | null {
  const { audioOutput } = useDevice();
  const isPlaying = useIsPlaying(key);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setProgress(audioOutput.getProgress()), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setProgress(0);
    };
  }, [isPlaying, audioOutput]);

  return isPlaying ? progress : null;
}

import { useDevice } from '@/src/device/device';
import { useSettings } from '@/src/features/settings/settings';

import { loadEntryClip } from './loadClip';
import { type PlaybackResult, playSound } from './playSound';

/** The entry's id is the audio focus key. `rate` defaults to the speed in Settings. */
export function usePlayEntry(): (entryId: string, rate?: number) => Promise<PlaybackResult> {
  const { audioOutput } = useDevice();
  const speed = useSettings((settings) => settings.speed);

  return (entryId, rate) =>
    playSound(audioOutput, {
      key: entryId,
      rate: rate ?? speed,
      loadSound: () => loadEntryClip(entryId),
    });
}

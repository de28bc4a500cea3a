import { useDevice } from '@/src/device/device';
import { type PlaybackResult, playSound } from '@/src/features/playback/playSound';

import type { Take } from './takeStorage';

/** The take's id is the audio focus key. */
export function usePlayTake(): (take: Take, rate: number) => Promise<PlaybackResult> {
  const { audioOutput, files } = useDevice();
  return (take, rate) =>
    playSound(audioOutput, {
      key: take.id,
      rate,
      loadSound: async () => ({ bytes: await files.readBytes(take.filePath), format: 'wav' }),
    });
}

import type { PressableProps } from 'react-native';

import { useDevice } from '@/src/device/device';

import { preloadEntryClip } from './loadClip';
import { usePlayEntry } from './usePlayEntry';

type PlayPressProps = Pick<PressableProps, 'onPressIn' | 'onPress'>;

/**
 * Returns a factory for the props of a pressable that plays an entry. Touch-down loads the clip, and
 * release plays it.
 */
export function usePlayPressProps(): (entryId: string, rate?: number) => PlayPressProps {
  const { audioOutput } = useDevice();
  const playEntry = usePlayEntry();
  return (entryId, rate) => ({
    onPressIn: () => preloadEntryClip(audioOutput, entryId),
    onPress: () => playEntry(entryId, rate),
  });
}

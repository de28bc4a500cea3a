import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import { useIsPlaying } from '@/src/features/playback/audioFocus';
import { usePlayPressProps } from '@/src/features/playback/usePlayPressProps';

import { IconButton } from './IconButton';

export function PlayButton({ entry, isDisabled }: { entry: UnlockedEntry; isDisabled?: boolean }) {
  const getPlayProps = usePlayPressProps();
  const isPlaying = useIsPlaying(entry.id);
  return (
    <IconButton
      icon={isPlaying ? 'volume-high' : 'volume-medium-outline'}
      label={`Play ${entry.hanzi}`}
      isAccent={isPlaying}
      disabled={isDisabled}
      {...getPlayProps(entry.id)}
    />
  );
}

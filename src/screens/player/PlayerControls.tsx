import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/IconButton';
import type { PlayerState } from '@/src/features/player/playerMachine';
import { usePlayer } from '@/src/features/player/usePlayer';
import { radii } from '@/src/theme/metrics';

export function PlayerControls({
  player: { status, isShuffled, isRepeating },
}: {
  player: PlayerState;
}) {
  const sendEvent = usePlayer((state) => state.sendEvent);
  const isPlaying = status === 'playing';
  return (
    <View style={styles.controls}>
      <IconButton
        icon="shuffle"
        label="Shuffle"
        role="switch"
        aria-checked={isShuffled}
        isAccent={isShuffled}
        onPress={() => sendEvent('toggleShuffle')}
      />
      <IconButton icon="play-skip-back" label="Previous" onPress={() => sendEvent('previous')} />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={30}
        label={isPlaying ? 'Pause' : 'Play'}
        isAccent
        onPress={() => sendEvent(isPlaying ? 'pause' : 'play')}
        style={styles.mainButton}
      />
      <IconButton icon="play-skip-forward" label="Next" onPress={() => sendEvent('next')} />
      <IconButton
        icon="repeat"
        label="Repeat"
        role="switch"
        aria-checked={isRepeating}
        isAccent={isRepeating}
        onPress={() => sendEvent('toggleRepeat')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  mainButton: { width: 68, height: 68, borderRadius: radii.round },
});

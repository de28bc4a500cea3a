import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { usePlayer, usePlayerEntry } from '@/src/features/player/usePlayer';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { formatPosition } from './formatCount';
import { IconButton } from './IconButton';

export function MiniPlayer() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { player, sendEvent, closePlayer } = usePlayer((state) => state);
  const entry = usePlayerEntry();
  if (!player) return null;
  const isPlaying = player.status === 'playing';

  return (
    <View testID="mini-player" style={[layout.row, styles.bar]}>
      <FlatPressable
        accessibilityHint="Opens the player"
        onPress={() => navigation.navigate('Player')}
        style={layout.fill}
      >
        <AppText variant="strong" numberOfLines={1}>
          {entry?.hanzi} · {entry?.senses[0]}
        </AppText>
        <AppText variant="hint" color="secondaryText" numberOfLines={1}>
          {formatPosition(player.entryIndex, player.order.length)} · {player.playlist.title}
        </AppText>
      </FlatPressable>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause list' : 'Resume list'}
        isAccent
        onPress={() => sendEvent(isPlaying ? 'pause' : 'play')}
      />
      <IconButton icon="close" label="Stop list" onPress={closePlayer} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

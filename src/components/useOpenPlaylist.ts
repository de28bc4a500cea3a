import { useNavigation } from '@react-navigation/native';

import type { PlayerStore } from '@/src/features/player/playerStore';
import { usePlayer } from '@/src/features/player/usePlayer';

/** Starts or resumes a playlist and opens the Player screen. */
export function useOpenPlaylist(): PlayerStore['openPlaylist'] {
  const navigation = useNavigation();
  const openPlaylist = usePlayer((state) => state.openPlaylist);
  return (playlist, startEntryId) => {
    openPlaylist(playlist, startEntryId);
    navigation.navigate('Player');
  };
}

import { useNavigation } from '@react-navigation/native';

import type { Playlist } from '@/src/features/player/playerMachine';
import { usePlayer } from '@/src/features/player/usePlayer';

/** Starts or resumes a playlist and opens the Player screen. */
export function useOpenPlaylist(): (playlist: Playlist) => void {
  const navigation = useNavigation();
  const openPlaylist = usePlayer((state) => state.openPlaylist);
  return (playlist) => {
    openPlaylist(playlist);
    navigation.navigate('Player');
  };
}

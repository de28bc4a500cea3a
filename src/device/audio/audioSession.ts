import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Every field is given, because iOS resets omitted ones to their defaults. */
export function applyPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Android pauses for calls and shows lock-screen controls only when it holds audio focus.
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  });
}

/** Longer than the gap between consecutive sounds, so that they share one activation. */
const SESSION_RELEASE_DELAY_MS = 1000;
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Deactivates the iOS audio session once it is idle, which lets other apps' audio resume. */
export function scheduleSessionRelease(): void {
  // Android abandons audio focus by itself, and there this call would disable all later playback.
  if (Platform.OS !== 'ios') return;
  cancelSessionRelease();
  releaseTimer = setTimeout(() => void setIsAudioActiveAsync(false), SESSION_RELEASE_DELAY_MS);
}

export function cancelSessionRelease(): void {
  clearTimeout(releaseTimer);
}

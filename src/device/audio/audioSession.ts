import { setAudioModeAsync } from 'expo-audio';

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

/** expo-audio deactivates the iOS session 100 ms after a clip, which would stop a new recording. */
const SESSION_RELEASE_DELAY_MS = 150;
let sessionReleasedAt = 0;

export function markClipEnded(): void {
  sessionReleasedAt = Date.now() + SESSION_RELEASE_DELAY_MS;
}

export async function waitForSessionRelease(): Promise<void> {
  const delayMs = Math.min(sessionReleasedAt - Date.now(), SESSION_RELEASE_DELAY_MS);
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

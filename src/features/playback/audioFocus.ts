import { create } from 'zustand';

/** A clip, the list player or the microphone: whichever is using the audio hardware. */
export interface AudioFocusOwner {
  /** Lets a button tell whether its own sound is playing. */
  key: string;
  /** Must stop the owner's sound or recording. */
  onFocusLoss(): void;
}

const useAudioFocusStore = create<{ owner: AudioFocusOwner | null }>(() => ({ owner: null }));

/** Stops the current owner, so that only one sound plays at a time anywhere in the app. */
export function acquireAudioFocus(owner: AudioFocusOwner): void {
  const previousOwner = useAudioFocusStore.getState().owner;
  if (previousOwner === owner) return;
  previousOwner?.onFocusLoss();
  useAudioFocusStore.setState({ owner });
}

export function releaseAudioFocus(owner: AudioFocusOwner): void {
  if (hasAudioFocus(owner)) useAudioFocusStore.setState({ owner: null });
}

export function hasAudioFocus(owner: AudioFocusOwner): boolean {
  return useAudioFocusStore.getState().owner === owner;
}

export function useIsPlaying(key: string): boolean {
  return useAudioFocusStore(({ owner }) => owner?.key === key);
}

import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/**
 * The height that scrolling content has to add below itself. Android's edge-to-edge window does not
 * shrink for the keyboard, and `automaticallyAdjustKeyboardInsets` exists only on iOS.
 */
export function useKeyboardInset(): number {
  return useSyncExternalStore(subscribeToKeyboard, () =>
    Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
}

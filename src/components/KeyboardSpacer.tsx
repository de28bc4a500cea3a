import { View } from 'react-native';

import { useKeyboardInset } from '@/src/device/keyboard';

/** Ends scrolling content, so that its last rows can be brought above the keyboard. */
export function KeyboardSpacer() {
  const height = useKeyboardInset();
  return height > 0 && <View testID="keyboard-spacer" style={{ height }} />;
}

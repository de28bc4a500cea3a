import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { KeyboardSpacer } from './KeyboardSpacer';

test('takes the height of the keyboard on Android only', () => {
  render(<KeyboardSpacer />);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 280 } }));
  expect(screen.queryByTestId('keyboard-spacer')?.props.style.height).toBe(
    Platform.select({ android: 280 }),
  );
});

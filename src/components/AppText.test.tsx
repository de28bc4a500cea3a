import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FontScaleContext } from '@/src/device/fontScale';

import { AppText } from './AppText';

function renderLimitedText(fontScale) {
  render(
    <FontScaleContext value={fontScale}>
      <AppText maxFontSizeMultiplier={1.25}>text</AppText>
    </FontScaleContext>,
  );
  return screen.getByText('text');
}

test('leaves scaling to the system below the limit', () => {
  expect(renderLimitedText(1.15)).toHaveStyle({ fontSize: 16, lineHeight: 24 });
});

test('sets the limited size and line height itself on Android', () => {
  expect(renderLimitedText(2)).toHaveStyle(
    Platform.select({
      android: { fontSize: 20, lineHeight: 30 },
      ios: { fontSize: 16, lineHeight: 24 },
    }),
  );
});

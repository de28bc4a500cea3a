import { useIsFocused, useTheme } from '@react-navigation/native';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { INVISIBLE_STYLE } from './invisibleStyle';

/**
 * With `card`, a browser collapses covered screens, and their virtualised lists then measure every
 * row as empty. Transparent screens keep their layout and are made invisible instead.
 */
export const STACK_PRESENTATION = 'transparentModal';

function HiddenWhenCovered({ children }: { children: ReactElement }) {
  const backgroundColor = useTheme().colors.background;
  const isFocused = useIsFocused();
  // Hiding restyles every descendant, so it waits until the screen on top has been drawn.
  const isVisible = useDeferredValue(isFocused) || isFocused;
  return (
    <View style={[{ flex: 1, backgroundColor }, !isVisible && INVISIBLE_STYLE]}>{children}</View>
  );
}

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <HiddenWhenCovered>{children}</HiddenWhenCovered>;
}

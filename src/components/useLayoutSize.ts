import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `onLayout` to a view. The size is 0 by 0 until the view is laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: layout.width, height: layout.height });
  }
  return { ...size, onLayout };
}

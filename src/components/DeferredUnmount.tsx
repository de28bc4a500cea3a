import { useDeferredValue } from 'react';
import { View, type ViewProps } from 'react-native';

import { layout } from '@/src/theme/layout';

/** When `children` go, hides them at once and unmounts them after that change has been committed. */
export function DeferredUnmount({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const deferredChildren = useDeferredValue(children);
  return <View style={[style, !children && layout.hidden]}>{children || deferredChildren}</View>;
}

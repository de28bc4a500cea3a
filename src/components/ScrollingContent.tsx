import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { layout } from '@/src/theme/layout';

/** A screen's scrolling column of cards. */
export function ScrollingContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[layout.screenContent, layout.grow, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

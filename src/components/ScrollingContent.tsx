import { ScrollView, type ScrollViewProps } from 'react-native';

import { layout } from '@/src/theme/layout';

/** A screen's scrolling column of cards. */
export function ScrollingContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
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

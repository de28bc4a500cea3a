import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/src/theme/layout';
import { sizes, spacing } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { MiniPlayer } from './MiniPlayer';

const LEAVE_BUTTONS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimize' },
} as const;

interface StackScreenProps {
  title: string;
  leaveButton?: keyof typeof LEAVE_BUTTONS;
  actions?: ReactNode;
  /** Stays at the bottom, within reach of the thumb. */
  footer?: ReactNode;
  /** Change it when other buttons replace the footer's. */
  footerKey?: string;
  /** For screens that the learner browses while a list plays. */
  showsMiniPlayer?: boolean;
  children?: ReactNode;
}

/** The second tap of a double tap that opened or uncovered the screen was not aimed at it. */
function ScreenChangeGuard() {
  return useIsFocused() && <DoubleTapGuard />;
}

/** The frame of a screen that covers the tabs. */
export function StackScreen({
  title,
  leaveButton = 'back',
  actions,
  footer,
  footerKey,
  showsMiniPlayer,
  children,
}: StackScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingBottom: insets.bottom }]}>
      <View style={[layout.row, styles.bar]}>
        <IconButton {...LEAVE_BUTTONS[leaveButton]} onPress={() => navigation.goBack()} />
        <AppText
          variant="heading"
          role="heading"
          aria-level={1}
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.25}
          style={layout.fill}
        >
          {title}
        </AppText>
        <View style={[layout.row, styles.actions]}>{actions}</View>
      </View>
      <View style={layout.fill}>{children}</View>
      {footer && (
        <View style={[layout.stack, styles.bar]}>
          {footer}
          <DoubleTapGuard key={footerKey} />
        </View>
      )}
      {showsMiniPlayer && <MiniPlayer />}
      <ScreenChangeGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.control },
  actions: { minWidth: sizes.control },
});

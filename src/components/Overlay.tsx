import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim behind a sheet or a dialog. */
export function Overlay({ onClose, style, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.column, style, { paddingTop: insets.top + spacing.xl }]}>
        {children}
        <ToastHost isAtTop />
      </View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, pointerEvents: 'box-none' },
}));

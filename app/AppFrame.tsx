import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';

import { ToastHost } from '@/src/components/ToastHost';
import { FontScaleContext } from '@/src/device/fontScale';
import { darkColors, lightColors } from '@/src/theme/colors';
import { sizes } from '@/src/theme/metrics';
import { ColorsContext } from '@/src/theme/useColors';

/** The themed, centred column below the status bar that holds every screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const { fontScale } = useWindowDimensions();

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors]);

  return (
    <ColorsContext value={colors}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <GestureHandlerRootView style={[styles.window, { backgroundColor: colors.backdrop }]}>
          <SafeAreaView
            role="main"
            edges={['top', 'left', 'right']}
            style={[styles.column, { backgroundColor: colors.page }]}
          >
            <FontScaleContext value={fontScale}>
              {children}
              <ToastHost />
            </FontScaleContext>
          </SafeAreaView>
        </GestureHandlerRootView>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, overflow: 'hidden' },
});

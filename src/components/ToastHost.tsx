import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { hideToast, type Toast, useToastStore } from '@/src/features/toast/toastStore';
import { radii, shadows, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar with the mini player above it, and any screen's footer. */
const BOTTOM_OFFSET = 136;

/** A native modal covers the root view, so each modal mounts a host and the newest one draws. */
const useMountedHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** `isAtTop` keeps the toast off a sheet's rows. */
export function ToastHost({ isAtTop = false }: { isAtTop?: boolean }) {
  const hostId = useId();
  const isTopHost = useMountedHosts(({ ids }) => ids.at(-1) === hostId);
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    useMountedHosts.setState(({ ids }) => ({ ids: [...ids, hostId] }));
    return () =>
      useMountedHosts.setState(({ ids }) => ({ ids: ids.filter((id) => id !== hostId) }));
  }, [hostId]);

  return isTopHost && toast ? <ToastView toast={toast} isAtTop={isAtTop} /> : null;
}

function ToastView({ toast, isAtTop }: { toast: Toast; isAtTop: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="alert"
      style={[
        styles.toast,
        !action && styles.nonInteractive,
        isAtTop ? { top: insets.top + spacing.sm } : { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <AppText variant="small" color="onAccent" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
    boxShadow: shadows.accent,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.control },
}));

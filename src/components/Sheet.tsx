import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/src/theme/layout';
import { radii, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalHost } from './ModalHost';
import { Overlay } from './Overlay';

const SLIDE_TIMING = { duration: 220 };
const CLOSING_DRAG_DISTANCE = 60;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** While `dialog` is set, it is shown in place of the sheet. */
export function Sheet({ dialog, ...sheetProps }: SheetProps & { dialog?: ReactNode }) {
  return (
    <ModalHost title={sheetProps.title} onRequestClose={sheetProps.onClose}>
      {dialog || <SheetPanel {...sheetProps} />}
    </ModalHost>
  );
}

function SheetPanel({ title, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(160);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isReleased) => {
      if (isReleased && translationY > CLOSING_DRAG_DISTANCE) onClose();
      else offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={[layout.row, styles.header]}>
              <AppText
                variant="heading"
                role="heading"
                aria-level={2}
                numberOfLines={2}
                style={layout.fill}
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  header: { paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
  content: { gap: spacing.control, padding: spacing.card, paddingTop: spacing.xs },
}));

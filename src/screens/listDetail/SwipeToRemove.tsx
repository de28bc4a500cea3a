import { type ReactNode, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { layout } from '@/src/theme/layout';
import { sizes, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

const REMOVE_DISTANCE = 96;
/** A row that is still there after this time failed to be removed, and slides back. */
const RETURN_DELAY_MS = 800;

interface SwipeToRemoveProps {
  /** Changes when the list recycles this row for another item. */
  itemKey: string;
  onRemove(): void;
  children(isSwiping: boolean): ReactNode;
}

export function SwipeToRemove({ itemKey, onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  const isSwiping = swipedKey === itemKey;
  const offsetX = useSharedValue(0);
  const rowPosition = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useLayoutEffect(() => offsetX.set(0), [itemKey, offsetX]);

  const gesture = Gesture.Pan()
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setSwipedKey, itemKey))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      const slideBack = withTiming(0, { duration: 160 }, () => scheduleOnRN(setSwipedKey, null));
      if (isCompleted && translationX < -REMOVE_DISTANCE) {
        const slideOut = withTiming(-sizes.maxContentWidth, { duration: 160 });
        offsetX.set(withSequence(slideOut, withDelay(RETURN_DELAY_MS, slideBack)));
        scheduleOnRN(onRemove);
      } else {
        offsetX.set(slideBack);
      }
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={[layout.row, styles.action]}>
            <Icon name="trash-outline" color="onAccent" />
            <AppText variant="button" color="onAccent" maxFontSizeMultiplier={1}>
              Remove
            </AppText>
          </View>
        )}
        <Animated.View style={[isSwiping && styles.swipedRow, rowPosition]}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  action: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingRight: spacing.gutter,
    backgroundColor: colors.error,
  },
  swipedRow: { backgroundColor: colors.page },
}));

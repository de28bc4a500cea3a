import { type ReactNode, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/src/components/Card';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

interface FlipCardProps {
  /** Changes with each card, which then starts unscrolled. */
  cardKey: number;
  isFlipped: boolean;
  onFlip(): void;
  front: ReactNode;
  /**
   * Leave it out until the first flip, so that a screen reader cannot reach the answer. Without it
   * the front is shown at once, as for the next card.
   */
  back: ReactNode;
  /** Shown below `back`, outside the area that flips the card. */
  backFooter: ReactNode;
}

export function FlipCard({ cardKey, isFlipped, onFlip, front, back, backFooter }: FlipCardProps) {
  const degrees = useSharedValue(0);
  const hasBack = Boolean(back);
  useLayoutEffect(
    () => degrees.set(hasBack ? withTiming(isFlipped ? 180 : 0, { duration: 320 }) : 0),
    [degrees, isFlipped, hasBack],
  );

  const backFace = hasBack && (
    <CardFace
      scrollKey={cardKey}
      degrees={degrees}
      offsetDegrees={-180}
      isHidden={!isFlipped}
      onPress={onFlip}
      footer={backFooter}
    >
      {back}
    </CardFace>
  );
  // The last card's back is turned away at once, and unmounted after the next card has been drawn.
  const deferredBackFace = useDeferredValue(backFace);

  return (
    <View style={layout.fill}>
      <CardFace
        scrollKey={cardKey}
        degrees={degrees}
        offsetDegrees={0}
        isHidden={isFlipped}
        onPress={onFlip}
      >
        {front}
      </CardFace>
      {backFace || deferredBackFace}
    </View>
  );
}

interface CardFaceProps {
  scrollKey: number;
  degrees: SharedValue<number>;
  offsetDegrees: number;
  isHidden: boolean;
  onPress(): void;
  footer?: ReactNode;
  children: ReactNode;
}

function CardFace({
  scrollKey,
  degrees,
  offsetDegrees,
  isHidden,
  onPress,
  footer,
  children,
}: CardFaceProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  const rotationStyle = useAnimatedStyle(() => {
    const faceDegrees = degrees.get() + offsetDegrees;
    return {
      opacity: Math.abs(faceDegrees) < 90 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${faceDegrees}deg` }],
    };
  });

  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[styles.face, { zIndex: isHidden ? 0 : 1 }, rotationStyle]}
    >
      <Card style={styles.card}>
        <ScrollView ref={scrollViewRef} contentContainerStyle={layout.grow}>
          <Pressable
            role="button"
            accessibilityHint="Flips the card"
            disabled={isHidden}
            onPress={onPress}
            style={styles.content}
          >
            {children}
          </Pressable>
          {footer}
        </ScrollView>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: 0 },
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.card },
});

import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Card } from '@/src/components/Card';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

interface FlipCardProps {
  isFlipped: boolean;
  onFlip(): void;
  front: ReactNode;
  back: ReactNode;
}

export function FlipCard({ isFlipped, onFlip, front, back }: FlipCardProps) {
  return (
    <View style={styles.container}>
      <CardFace testID="card-front" degrees={isFlipped ? 180 : 0} onPress={onFlip}>
        {front}
      </CardFace>
      <CardFace testID="card-back" degrees={isFlipped ? 0 : -180} onPress={onFlip}>
        {isFlipped && back}
      </CardFace>
    </View>
  );
}

interface CardFaceProps {
  testID: string;
  /** 0 when the face is turned to the learner. */
  degrees: number;
  onPress(): void;
  children: ReactNode;
}

function CardFace({ testID, degrees, onPress, children }: CardFaceProps) {
  const isHidden = degrees !== 0;
  const rotation = useDerivedValue(() => withTiming(degrees, { duration: 320 }));
  const turnStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(rotation.get()) < 90 ? 1 : 0,
    transform: [{ perspective: 1200 }, { rotateY: `${rotation.get()}deg` }],
  }));

  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[styles.face, { zIndex: isHidden ? 0 : 1 }, turnStyle]}
    >
      <Card style={styles.card}>
        <ScrollView contentContainerStyle={layout.grow}>
          <Pressable
            testID={testID}
            role="button"
            accessibilityHint="Flips the card"
            disabled={isHidden}
            onPress={onPress}
            style={styles.content}
          >
            {children}
          </Pressable>
        </ScrollView>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  face: { position: 'absolute', inset: 0 },
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.card },
});

import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { formatBoxInterval } from '@/src/components/BoxCounts';
import { RaisedPressable } from '@/src/components/RaisedPressable';
import { type Box, getNextBox } from '@/src/features/flashcards/leitner';
import { useColors } from '@/src/theme/useColors';

export const GRADE_BUTTON_HEIGHT = 60;

interface GradeButtonProps {
  box: Box;
  isKnown: boolean;
  onPress(): void;
}

/** Shows the interval that the answer leads to. */
export function GradeButton({ box, isKnown, onPress }: GradeButtonProps) {
  const colors = useColors();
  const color = isKnown ? 'success' : 'error';
  return (
    <RaisedPressable
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[`${color}Fill`], borderColor: colors[color] },
      ]}
    >
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1.4}>
        {isKnown ? 'Knew it' : "Didn't"}
      </AppText>
      <AppText variant="hint" color={color} maxFontSizeMultiplier={1.4}>
        {formatBoxInterval(getNextBox(box, isKnown))}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: GRADE_BUTTON_HEIGHT },
});

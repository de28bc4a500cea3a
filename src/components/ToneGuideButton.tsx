import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TONES } from '@/src/features/pronunciation/toneDescriptions';
import { radii, spacing } from '@/src/theme/metrics';
import { useColors } from '@/src/theme/useColors';

import { RaisedPressable } from './RaisedPressable';

/** The legend of the tone colours. */
export function ToneGuideButton() {
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <RaisedPressable
      aria-label="Tone guide"
      onPress={() => navigation.navigate('ToneGuide')}
      style={styles.button}
    >
      {TONES.map((tone) => (
        <View key={tone} style={[styles.dot, { backgroundColor: colors[`tone${tone}`] }]} />
      ))}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.md },
  dot: { width: 9, height: 9, borderRadius: radii.round },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TONES } from '@/src/features/pronunciation/toneDescriptions';
import { radii, spacing } from '@/src/theme/metrics';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { RaisedPressable } from './RaisedPressable';

/** The legend of the tone colours. */
export function ToneGuideButton() {
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <RaisedPressable onPress={() => navigation.navigate('ToneGuide')} style={styles.button}>
      <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.25}>
        Tone guide
      </AppText>
      <View style={styles.legend}>
        {TONES.map((tone) => (
          <View key={tone} style={[styles.dot, { backgroundColor: colors[`tone${tone}`] }]} />
        ))}
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { gap: 3, paddingHorizontal: spacing.md },
  legend: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});

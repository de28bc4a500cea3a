import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { FlatPressable } from '@/src/components/FlatPressable';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

/** Longer lists start collapsed, so that Play stays on the first screen. */
const COLLAPSED_SENSE_COUNT = 4;

export function SenseList({ senses }: { senses: readonly string[] }) {
  const [isExpanded, setIsExpanded] = useState(senses.length <= COLLAPSED_SENSE_COUNT + 1);
  return (
    <View style={layout.tightStack}>
      {(isExpanded ? senses : senses.slice(0, COLLAPSED_SENSE_COUNT)).map((sense, index) => (
        <View key={index} style={styles.sense}>
          <AppText variant="label" color="caption" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant={index === 0 ? 'lead' : 'body'} selectable style={layout.fill}>
            {sense}
          </AppText>
        </View>
      ))}
      {!isExpanded && (
        <FlatPressable onPress={() => setIsExpanded(true)}>
          <AppText variant="button" color="secondaryText">
            Show all {senses.length} meanings
          </AppText>
        </FlatPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sense: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  number: { minWidth: 18 },
});

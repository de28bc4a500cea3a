import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { HanziText } from '@/src/components/HanziText';
import { Icon } from '@/src/components/Icon';
import { RaisedPressable } from '@/src/components/RaisedPressable';
import type { Entry } from '@/src/features/dictionary/entry';
import { usePlayEntry } from '@/src/features/playback/usePlayEntry';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';
import { hanziSizes } from '@/src/theme/typography';

/** One tap says the phrase aloud and puts it on a card to hold up. */
export function EssentialTile({ label, entry }: { label: string; entry: Entry }) {
  const navigation = useNavigation();
  const playEntry = usePlayEntry();

  function presentPhrase() {
    void playEntry(entry.id);
    navigation.navigate('Show', { entryId: entry.id });
  }

  return (
    <RaisedPressable shape="tile" onPress={presentPhrase} style={[layout.halfWidth, styles.tile]}>
      <AppText variant="button" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <View style={styles.phrase}>
        <Icon name="volume-medium-outline" size={16} color="secondaryText" />
        <HanziText
          hanzi={entry.hanzi}
          reading={entry.reading}
          size={hanziSizes.caption}
          style={layout.fill}
        />
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', gap: 2 },
  phrase: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { HanziText } from '@/src/components/HanziText';
import { IconButton } from '@/src/components/IconButton';
import { PinyinText } from '@/src/components/PinyinText';
import { StackScreen } from '@/src/components/StackScreen';
import { UnlockedEntryGate } from '@/src/components/UnlockedEntryGate';
import { useLayoutSize } from '@/src/components/useLayoutSize';
import { CHINESE_LANGUAGE_PROPS } from '@/src/device/chineseLanguage';
import { useKeepAwake } from '@/src/device/useKeepAwake';
import type { Entry } from '@/src/features/dictionary/entry';
import { SLOW_RATE } from '@/src/features/playback/playSound';
import { usePlayPressProps } from '@/src/features/playback/usePlayPressProps';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

import { fitCharacters } from './fitCharacters';
import type { ScreenProps } from '../routes';

export function ShowScreen({ route, navigation }: ScreenProps<'Show'>) {
  const getPlayProps = usePlayPressProps();
  const { entryId } = route.params;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <UnlockedEntryGate entryId={entryId}>
      {(entry) => (
        <StackScreen
          title="Show"
          leaveButton="close"
          actions={
            <IconButton
              icon="book-outline"
              label="Open entry"
              onPress={() => navigation.popTo('Entry', { entryId })}
            />
          }
          footer={
            <>
              <View>
                <PinyinText
                  reading={entry.reading}
                  variant="strong"
                  isCentered
                  maxFontSizeMultiplier={1.25}
                />
                <AppText color="secondaryText" isCentered maxFontSizeMultiplier={1.25}>
                  {entry.senses[0]}
                </AppText>
              </View>
              <View style={layout.wrappingRow}>
                <Button
                  label="Play"
                  icon="volume-high"
                  kind="primary"
                  {...getPlayProps(entryId)}
                  style={styles.play}
                />
                <Button label="Slow" {...getPlayProps(entryId, SLOW_RATE)} style={layout.grow} />
              </View>
            </>
          }
        >
          <FittedCharacters entry={entry} />
        </StackScreen>
      )}
    </UnlockedEntryGate>
  );
}

function FittedCharacters({ entry }: { entry: Entry }) {
  const { width, height, onLayout } = useLayoutSize();
  const { lines, fontSize } = fitCharacters(entry, { width, height });
  return (
    <View onLayout={onLayout} style={styles.area}>
      <View testID="shown-characters" accessible {...CHINESE_LANGUAGE_PROPS}>
        {fontSize > 0 &&
          lines.map((line, index) => (
            <HanziText key={index} hanzi={line} size={fontSize} maxFontSizeMultiplier={1} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
  },
  play: { flexGrow: 4, minHeight: 68 },
});

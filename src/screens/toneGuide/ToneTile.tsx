import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { HanziText } from '@/src/components/HanziText';
import { Icon } from '@/src/components/Icon';
import { PinyinText } from '@/src/components/PinyinText';
import { RaisedPressable } from '@/src/components/RaisedPressable';
import { useDevice } from '@/src/device/device';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { useIsPlaying } from '@/src/features/playback/audioFocus';
import { loadClip } from '@/src/features/playback/loadClip';
import { playSound } from '@/src/features/playback/playSound';
import { TONE_DESCRIPTIONS } from '@/src/features/pronunciation/toneDescriptions';
import type { Tone } from '@/src/pinyin/reading';
import { layout } from '@/src/theme/layout';
import { radii, spacing } from '@/src/theme/metrics';
import { hanziSizes } from '@/src/theme/typography';
import { useColors } from '@/src/theme/useColors';

const BAR_SIZE = 8;

export function ToneTile({ tone }: { tone: Tone }) {
  const colors = useColors();
  const { audioOutput } = useDevice();
  const example = useDictionary().catalog.toneExamples[tone - 1];
  const key = `tone${tone}` as const;
  const isPlaying = useIsPlaying(key);
  const { name, shape, description, pitchLevels } = TONE_DESCRIPTIONS[tone];
  if (!example) return null;

  return (
    <RaisedPressable
      shape="tile"
      onPress={() =>
        playSound(audioOutput, { key, rate: 1, loadSound: () => loadClip(example.clip) })
      }
      style={[styles.tile, isPlaying && { borderColor: colors[key] }]}
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="label" color={key}>
            {shape}
          </AppText>
        </View>
        <View style={styles.bars}>
          {pitchLevels.map((level, index) => (
            <View
              key={index}
              style={[styles.bar, { height: level * BAR_SIZE, backgroundColor: colors[key] }]}
            />
          ))}
        </View>
      </View>
      <AppText variant="small" color="secondaryText">
        {description}
      </AppText>
      <View style={layout.row}>
        <HanziText hanzi={example.hanzi} reading={example.reading} size={hanziSizes.sentence} />
        <View style={layout.fill}>
          <PinyinText reading={example.reading} variant="strong" />
          <AppText variant="small" color="secondaryText">
            {example.sense}
          </AppText>
        </View>
        <Icon name={isPlaying ? 'volume-high' : 'volume-medium-outline'} size={24} color={key} />
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, padding: spacing.gutter },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, height: 5 * BAR_SIZE },
  bar: { width: BAR_SIZE, borderRadius: radii.round },
});

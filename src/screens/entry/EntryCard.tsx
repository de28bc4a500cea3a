import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Divider } from '@/src/components/Divider';
import { Headword } from '@/src/components/Headword';
import { Notice } from '@/src/components/Notice';
import { Overline } from '@/src/components/Section';
import { Tag } from '@/src/components/Tag';
import { ToneGuideButton } from '@/src/components/ToneGuideButton';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import type { EntryDetails } from '@/src/features/dictionary/entryDetails';
import { formatHskLevel } from '@/src/features/lists/readyMadeLists';
import { REGION_NAMES } from '@/src/features/phrasebook/phraseBook';
import { useIsPlaying } from '@/src/features/playback/audioFocus';
import { SLOW_RATE } from '@/src/features/playback/playSound';
import { usePlayPressProps } from '@/src/features/playback/usePlayPressProps';
import { useFormatReading } from '@/src/features/settings/useFormatReading';
import { getSpokenSyllables, toSpokenReading } from '@/src/pinyin/sandhi';
import { layout } from '@/src/theme/layout';
import { sizes, spacing } from '@/src/theme/metrics';

import { SenseList } from './SenseList';

function listTags({ hsk2Level, hsk3Level, region, isBoundForm }: EntryDetails): string[] {
  return [
    hsk2Level && formatHskLevel(2, hsk2Level),
    hsk3Level && formatHskLevel(3, hsk3Level),
    region && REGION_NAMES[region],
    isBoundForm && 'Used inside longer words',
  ].filter((tag) => typeof tag === 'string');
}

function describeAudio(entry: UnlockedEntry, { audioKind, speakers }: EntryDetails): string {
  const names = speakers.join(', ');
  if (audioKind === 'whole') return `Recorded by ${names}`;
  // A lone neutral or erhua syllable is reshaped from the recording of a full syllable.
  return getSpokenSyllables(entry.hanzi, entry.reading).length === 1
    ? `Adapted from a recording by ${names}`
    : `Joined word by word from recordings by ${names}`;
}

export function EntryCard({
  entry,
  details,
}: {
  entry: UnlockedEntry;
  details: EntryDetails | undefined;
}) {
  const getPlayProps = usePlayPressProps();
  const isPlaying = useIsPlaying(entry.id);
  const formatReading = useFormatReading();
  const spokenReading = toSpokenReading(entry.hanzi, entry.reading);
  const tags = details ? listTags(details) : [];

  return (
    <Card>
      <View>
        <View style={[layout.row, styles.header]}>
          <Overline style={layout.fill}>{entry.pos}</Overline>
          {details && <ToneGuideButton />}
        </View>
        <Headword entry={entry} isSelectable />
        {spokenReading !== entry.reading && (
          <AppText variant="small" color="secondaryText">
            Spoken as {formatReading(spokenReading)}
          </AppText>
        )}
        {details?.taiwanReading !== undefined && (
          <AppText variant="small" color="secondaryText">
            In Taiwan: {formatReading(details.taiwanReading)}
          </AppText>
        )}
      </View>
      <View style={layout.wrappingRow}>
        <Button
          label="Play"
          icon={isPlaying ? 'volume-high' : 'volume-medium-outline'}
          kind="primary"
          {...getPlayProps(entry.id)}
          style={styles.play}
        />
        <Button
          label="Slow"
          icon="hourglass-outline"
          {...getPlayProps(entry.id, SLOW_RATE)}
          style={layout.grow}
        />
      </View>
      <AppText variant="hint" color="caption" style={styles.credit}>
        {details && describeAudio(entry, details)}
      </AppText>
      <Divider />
      <SenseList key={entry.id} senses={entry.senses} />
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
      )}
      {details?.usageNote !== undefined && <Notice kind="info" message={details.usageNote} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  play: { flexGrow: 3 },
  credit: { minHeight: 17 },
});

import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Notice } from '@/src/components/Notice';
import { PlayButton } from '@/src/components/PlayButton';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import type { NativeProfile } from '@/src/features/pronunciation/analysis/nativeProfile';
import { describeTake } from '@/src/features/pronunciation/describeTake';
import type { TakeReport } from '@/src/features/pronunciation/takes/useTakes';
import { getSpokenSyllables } from '@/src/pinyin/sandhi';
import { layout } from '@/src/theme/layout';
import { radii, spacing } from '@/src/theme/metrics';
import { createStylesHook } from '@/src/theme/useColors';

import { fitPitchAxis } from './contourPath';
import { PitchChart } from './PitchChart';

/** Longer phrases continue on further lines of the chart. */
const MAX_COLUMN_COUNT = 5;

interface TonesCardProps {
  entry: UnlockedEntry;
  nativeProfile: NativeProfile;
  report: TakeReport | undefined;
  isRecorderBusy: boolean;
}

export function TonesCard({ entry, nativeProfile, report, isRecorderBusy }: TonesCardProps) {
  const styles = useStyles();
  const syllables = getSpokenSyllables(entry.hanzi, entry.reading);
  const columns = syllables.map((syllable, index) => ({
    syllable,
    nativeContour: nativeProfile.contours[index] ?? [],
    takeContour: report?.contours[index] ?? [],
    verdict: report?.problem ? undefined : report?.verdicts?.[index],
  }));
  const axis = fitPitchAxis([...nativeProfile.contours, ...(report?.contours ?? [])]);
  const lineCount = Math.ceil(columns.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(columns.length / lineCount);

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="strong">{entry.senses[0]}</AppText>
          <View aria-hidden style={styles.legend}>
            <View style={styles.nativeSwatch} />
            <AppText variant="hint" color="secondaryText">
              Native
            </AppText>
            <View style={styles.takeSwatch} />
            <AppText variant="hint" color="secondaryText">
              You
            </AppText>
          </View>
        </View>
        <PlayButton entry={entry} isDisabled={isRecorderBusy} />
      </View>
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <PitchChart
          key={lineIndex}
          columns={columns.slice(lineIndex * columnCount, (lineIndex + 1) * columnCount)}
          columnCount={columnCount}
          axis={axis}
          isCompact={columns.length >= MAX_COLUMN_COUNT}
        />
      ))}
      {report &&
        describeTake(syllables, report).map((notice, index) => <Notice key={index} {...notice} />)}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nativeSwatch: {
    width: 20,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.tone1,
    opacity: 0.45,
  },
  takeSwatch: {
    width: 20,
    height: 3,
    marginLeft: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
}));

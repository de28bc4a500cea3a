import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { formatSeconds } from '@/src/components/formatTime';
import { IconButton } from '@/src/components/IconButton';
import type { UnlockedEntry } from '@/src/features/dictionary/entry';
import type { EntryDetails } from '@/src/features/dictionary/entryDetails';
import { SLOW_RATE } from '@/src/features/playback/playSound';
import { usePlaybackProgress } from '@/src/features/playback/usePlaybackProgress';
import { usePlayEntry } from '@/src/features/playback/usePlayEntry';
import type { Take } from '@/src/features/pronunciation/takes/takeStorage';
import { usePlayTake } from '@/src/features/pronunciation/takes/usePlayTake';
import type { ColorName } from '@/src/theme/colors';
import { layout } from '@/src/theme/layout';

import { Waveform } from './Waveform';

interface WaveformsCardProps {
  entry: UnlockedEntry;
  details: EntryDetails;
  take: Take | undefined;
  takeWaveform: number[] | undefined;
  isRecorderBusy: boolean;
}

export function WaveformsCard({
  entry,
  details,
  take,
  takeWaveform,
  isRecorderBusy,
}: WaveformsCardProps) {
  const playEntry = usePlayEntry();
  const playTake = usePlayTake();
  const [isSlow, setIsSlow] = useState(false);
  const rate = isSlow ? SLOW_RATE : 1;
  const { waveform, durationMs } = details.nativeProfile;
  const noTakeText = isRecorderBusy ? '' : 'No take yet';

  async function playBoth() {
    if ((await playEntry(entry.id, rate)) === 'finished' && take) await playTake(take, rate);
  }

  return (
    <Card>
      <WaveformRow
        title="Native"
        detail={`${details.audioKind === 'joined' ? 'word by word · ' : ''}${formatSeconds(durationMs)}`}
        playLabel="Play native"
        soundKey={entry.id}
        bars={waveform}
        color="tone1"
        onPlay={isRecorderBusy ? undefined : () => playEntry(entry.id, rate)}
      />
      <WaveformRow
        title="You"
        detail={take ? formatSeconds(take.durationMs) : noTakeText}
        playLabel="Play mine"
        soundKey={take?.id ?? ''}
        bars={takeWaveform ?? waveform.map(() => 0)}
        color={takeWaveform ? 'text' : 'controlBorder'}
        onPlay={isRecorderBusy || !take ? undefined : () => playTake(take, rate)}
      />
      <View style={layout.wrappingRow}>
        <Button
          label="Play both"
          icon="swap-vertical"
          disabled={isRecorderBusy || !take}
          onPress={playBoth}
          style={layout.grow}
        />
        <Button
          label="Slow"
          icon={isSlow ? 'checkmark' : 'hourglass-outline'}
          role="switch"
          aria-checked={isSlow}
          kind={isSlow ? 'primary' : 'secondary'}
          onPress={() => setIsSlow(!isSlow)}
          style={layout.grow}
        />
      </View>
    </Card>
  );
}

interface WaveformRowProps {
  title: string;
  detail: string;
  playLabel: string;
  soundKey: string;
  bars: readonly number[];
  color: ColorName;
  onPlay: (() => void) | undefined;
}

function WaveformRow({
  title,
  detail,
  playLabel,
  soundKey,
  bars,
  color,
  onPlay,
}: WaveformRowProps) {
  const progress = usePlaybackProgress(soundKey);
  return (
    <View style={layout.row}>
      <IconButton
        icon="play"
        label={playLabel}
        isAccent={progress !== null}
        disabled={!onPlay}
        onPress={onPlay}
      />
      <View style={layout.fill}>
        <View style={styles.labels}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="hint" color="caption">
            {detail}
          </AppText>
        </View>
        <View style={layout.row}>
          <Waveform bars={bars} color={color} progress={progress} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});

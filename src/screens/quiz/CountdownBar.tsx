import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { ProgressBar } from '@/src/components/ProgressBar';
import { layout } from '@/src/theme/layout';
import { spacing } from '@/src/theme/metrics';

const TICK_INTERVAL_MS = 33;
const WARNING_SECONDS = 3;

interface CountdownBarProps {
  limitMs: number;
  isRunning: boolean;
  getElapsedMs(): number;
}

export function CountdownBar({ limitMs, isRunning, getElapsedMs }: CountdownBarProps) {
  const [remainingMs, setRemainingMs] = useState(limitMs);

  useEffect(() => {
    const updateRemainingTime = () => setRemainingMs(Math.max(limitMs - getElapsedMs(), 0));
    updateRemainingTime();
    if (!isRunning) return;
    const timer = setInterval(updateRemainingTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, limitMs, getElapsedMs]);

  const remainingSeconds = Math.ceil(remainingMs / 1000);
  const color = remainingSeconds <= WARNING_SECONDS ? 'error' : 'accent';
  return (
    <View style={[layout.row, styles.countdown]}>
      <View style={layout.fill}>
        <ProgressBar label="Time left" fraction={remainingMs / limitMs} color={color} />
      </View>
      <AppText variant="label" color={color} style={styles.seconds}>
        {remainingSeconds} s
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  seconds: { minWidth: 30, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

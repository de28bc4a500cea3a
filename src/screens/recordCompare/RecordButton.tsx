import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/src/components/AppText';
import { formatSeconds } from '@/src/components/formatTime';
import { Icon } from '@/src/components/Icon';
import { RaisedPressable } from '@/src/components/RaisedPressable';
import { MAX_TAKE_MS } from '@/src/features/pronunciation/takes/captureTake';
import type { RecorderState } from '@/src/features/pronunciation/takes/useRecorder';
import { layout } from '@/src/theme/layout';
import { radii, spacing } from '@/src/theme/metrics';
import { useColors } from '@/src/theme/useColors';

import { Waveform } from './Waveform';

const RING_SIZE = 48;
const RING_RADIUS = 22;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const METER_BAR_COUNT = 24;
/** `onPress` follows the release of a hold within this time. */
const RELEASE_WINDOW_MS = 300;

const LABELS = {
  idle: 'Hold to record',
  recording: 'Stop recording',
  saving: 'Checking your tones…',
};

interface RecordButtonProps {
  state: RecorderState;
  onStart(): void;
  onStop(): void;
}

export function RecordButton({ state, onStart, onStop }: RecordButtonProps) {
  const colors = useColors();
  const releaseTimeRef = useRef(-Infinity);
  const isRecording = state.phase === 'recording';
  const label = state.phase === 'saving' && state.report ? 'Saving…' : LABELS[state.phase];
  const toggleRecording = isRecording ? onStop : onStart;

  function handlePressIn() {
    releaseTimeRef.current = Infinity;
    onStart();
  }

  function handlePressOut() {
    releaseTimeRef.current = performance.now();
    onStop();
  }

  /** TalkBack and browser screen readers press without holding. VoiceOver sends its own event. */
  function handlePress() {
    if (performance.now() - releaseTimeRef.current > RELEASE_WINDOW_MS) toggleRecording();
  }

  return (
    <RaisedPressable
      isAccent
      aria-label={label}
      accessibilityHint={isRecording ? undefined : 'Double-tap to start, and again to stop'}
      pressRetentionOffset={200}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}
      onAccessibilityTap={toggleRecording}
      style={[
        styles.button,
        isRecording && { backgroundColor: colors.error, borderColor: colors.error },
      ]}
    >
      <View style={[layout.row, styles.content]}>
        <ProgressRing fraction={isRecording ? state.elapsedMs / MAX_TAKE_MS : 0} />
        {isRecording ? (
          <>
            <Waveform
              bars={[...Array<number>(METER_BAR_COUNT).fill(0), ...state.levels].slice(
                -METER_BAR_COUNT,
              )}
              color="onAccent"
            />
            <AppText variant="button" color="onAccent" style={styles.time}>
              {formatSeconds(state.elapsedMs)}
            </AppText>
          </>
        ) : (
          <AppText
            variant="heading"
            color="onAccent"
            isCentered
            maxFontSizeMultiplier={1.25}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </View>
    </RaisedPressable>
  );
}

function ProgressRing({ fraction }: { fraction: number }) {
  const colors = useColors();
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    stroke: colors.onAccent,
    strokeWidth: 3,
  };
  return (
    <View style={[layout.centered, styles.ring]}>
      <View style={styles.ringDrawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} opacity={0.25} />
          <Circle {...circle} strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]} />
        </Svg>
      </View>
      <Icon name="mic" size={22} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.round, padding: spacing.sm, userSelect: 'none' },
  // The content changes under the finger, so the touch has to belong to the button itself.
  content: { alignSelf: 'stretch', pointerEvents: 'none' },
  ring: { width: RING_SIZE, height: RING_SIZE },
  ringDrawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  label: { flex: 1, marginRight: spacing.xl },
  time: { minWidth: RING_SIZE, paddingRight: spacing.sm, fontVariant: ['tabular-nums'] },
});

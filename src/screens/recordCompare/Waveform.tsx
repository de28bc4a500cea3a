import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useLayoutSize } from '@/src/components/useLayoutSize';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

const HEIGHT = 40;

interface WaveformProps {
  /** Heights from 0 to 100. */
  bars: readonly number[];
  color: ColorName;
  /** The playhead's position from 0 to 1, or null when nothing plays. */
  progress?: number | null;
}

export function Waveform({ bars, color, progress = null }: WaveformProps) {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const barPitch = width / bars.length;
  const barWidth = barPitch * 0.6;
  const segments = bars.map((level, index) => {
    const length = Math.max(((HEIGHT - barWidth) * level) / 100, 0.1);
    return `M${(index + 0.5) * barPitch} ${(HEIGHT - length) / 2}v${length}`;
  });
  const stroke = { stroke: colors[color], strokeWidth: barWidth, strokeLinecap: 'round' } as const;

  return (
    <View onLayout={onLayout} style={styles.waveform}>
      <Svg width={width} height={HEIGHT} style={styles.drawing}>
        <Path d={segments.join('')} {...stroke} opacity={progress === null ? 1 : 0.3} />
        {progress !== null && (
          <>
            <Path
              d={segments.slice(0, Math.ceil(progress * bars.length) || 1).join('')}
              {...stroke}
            />
            <Line
              testID="playhead"
              x1={progress * width}
              x2={progress * width}
              y1={0}
              y2={HEIGHT}
              stroke={colors.text}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flex: 1, height: HEIGHT },
  drawing: { position: 'absolute' },
});

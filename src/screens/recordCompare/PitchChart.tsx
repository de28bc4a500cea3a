import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { useLayoutSize } from '@/src/components/useLayoutSize';
import type { ToneVerdict } from '@/src/features/pronunciation/analysis/verdict';
import { TONE_DESCRIPTIONS } from '@/src/features/pronunciation/toneDescriptions';
import type { SpokenSyllable } from '@/src/pinyin/sandhi';
import { layout } from '@/src/theme/layout';
import { radii } from '@/src/theme/metrics';
import { createStylesHook, useColors } from '@/src/theme/useColors';

import { createContourPath, type PitchAxis } from './contourPath';
import { SyllableLabel } from './SyllableLabel';

const GRID_LINE_FRACTIONS = [0.2, 0.5, 0.8];
const MAX_CONTOUR_WIDTH = 150;

interface PitchColumn {
  syllable: SpokenSyllable;
  nativeContour: readonly (number | null)[];
  takeContour: readonly (number | null)[];
  verdict: ToneVerdict | undefined;
}

interface PitchChartProps {
  columns: PitchColumn[];
  /** May exceed the number of `columns` on a phrase's last line. */
  columnCount: number;
  axis: PitchAxis;
  isCompact: boolean;
}

/** Each syllable has a column of its own, which aligns the two speakers in time. */
export function PitchChart({ columns, columnCount, axis, isCompact }: PitchChartProps) {
  const colors = useColors();
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const height = isCompact ? 84 : 140;
  const bandWidth = isCompact ? 10 : 18;
  const columnWidth = width / columnCount;
  const contourWidth = Math.min(columnWidth * 0.85 - bandWidth, MAX_CONTOUR_WIDTH);
  const shapes = columns.map(({ syllable }) => TONE_DESCRIPTIONS[syllable.tone].shape);

  return (
    <View style={layout.tightStack}>
      <View
        accessible
        role="img"
        aria-label={`Pitch chart. ${shapes.join('. ')}.`}
        onLayout={onLayout}
        style={[styles.plot, { height }]}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {GRID_LINE_FRACTIONS.map((fraction) => (
              <Line
                key={fraction}
                x1={0}
                x2={width}
                y1={height * fraction}
                y2={height * fraction}
                stroke={colors.border}
                strokeDasharray={[3, 5]}
              />
            ))}
            {columns.map(({ syllable, nativeContour, takeContour }, index) => {
              const area = {
                left: (index + 0.5) * columnWidth - contourWidth / 2,
                top: bandWidth / 2,
                width: contourWidth,
                height: height - bandWidth,
              };
              return (
                <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
                  <Path
                    d={createContourPath(nativeContour, axis, area)}
                    stroke={colors[`tone${syllable.tone}`]}
                    strokeWidth={bandWidth}
                    opacity={0.45}
                  />
                  <Path
                    testID="take-contour"
                    d={createContourPath(takeContour, axis, area)}
                    stroke={colors.text}
                    strokeWidth={3}
                  />
                </G>
              );
            })}
          </Svg>
        )}
      </View>
      <View style={styles.labels}>
        {columns.map(({ syllable, verdict }, index) => (
          <View key={index} style={{ width: `${100 / columnCount}%` }}>
            <SyllableLabel
              syllable={syllable}
              verdict={verdict}
              isCompact={isCompact || columnCount > 3}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  plot: { borderRadius: radii.button, backgroundColor: colors.page, overflow: 'hidden' },
  labels: { flexDirection: 'row' },
}));

import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { AppText } from '@/src/components/AppText';
import { FlatPressable } from '@/src/components/FlatPressable';
import { type ChartedQuizScore, getScorePercent } from '@/src/features/quiz/quizResultStorage';
import { textVariants } from '@/src/theme/typography';
import { useColors } from '@/src/theme/useColors';

const CHART_HEIGHT = 136;
const PLOT_TOP = 26;
const PLOT_HEIGHT = 100;
const GRID_PERCENTS = [0, 50, 100];

function getY(percent: number): number {
  return PLOT_TOP + PLOT_HEIGHT * (1 - percent / 100);
}

interface ScoreColumnProps {
  score: ChartedQuizScore;
  previousPercent: number | undefined;
  nextPercent: number | undefined;
  width: number;
}

/** One point of the chart, with its half of the line to each neighbour. */
export function ScoreColumn({ score, previousPercent, nextPercent, width }: ScoreColumnProps) {
  const colors = useColors();
  const navigation = useNavigation();
  const percent = getScorePercent(score);
  const centerX = width / 2;
  const startX = previousPercent === undefined ? centerX : 0;
  const endX = nextPercent === undefined ? centerX : width;
  const linePoints = [
    `${startX},${getY((percent + (previousPercent ?? percent)) / 2)}`,
    `${centerX},${getY(percent)}`,
    `${endX},${getY((percent + (nextPercent ?? percent)) / 2)}`,
  ].join(' ');

  return (
    <FlatPressable
      aria-label={`${score.isRetry ? 'Retry, ' : ''}${percent}% on ${format(score.takenAt, 'PP')}`}
      onPress={() => navigation.navigate('QuizResult', { resultId: score.id })}
      style={{ width }}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Polygon
          points={`${startX},${getY(0)} ${linePoints} ${endX},${getY(0)}`}
          fill={colors.accentFill}
        />
        {GRID_PERCENTS.map((gridPercent) => (
          <Line
            key={gridPercent}
            x1={0}
            x2={width}
            y1={getY(gridPercent)}
            y2={getY(gridPercent)}
            stroke={colors.border}
          />
        ))}
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="square"
        />
        <Circle
          cx={centerX}
          cy={getY(percent)}
          r={6}
          fill={score.isRetry ? colors.card : colors.accent}
          stroke={score.isRetry ? colors.accent : colors.card}
          strokeWidth={2}
        />
        <SvgText
          x={centerX}
          y={getY(percent) - 12}
          textAnchor="middle"
          fill={colors.text}
          fontFamily={textVariants.tab.fontFamily}
          fontSize={textVariants.tab.fontSize}
        >
          {`${percent}%`}
        </SvgText>
      </Svg>
      <AppText variant="tab" color="caption" isCentered maxFontSizeMultiplier={1.1}>
        {score.isRetry ? 'Retry' : format(score.takenAt, 'MMM d')}
      </AppText>
    </FlatPressable>
  );
}

import { FlatList, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { EmptyState } from '@/src/components/EmptyState';
import { formatCount } from '@/src/components/formatCount';
import { useLayoutSize } from '@/src/components/useLayoutSize';
import { computeMean } from '@/src/features/pronunciation/signal/statistics';
import { getScorePercent, readQuizScores } from '@/src/features/quiz/quizResultStorage';
import { useUserDataQuery } from '@/src/features/storage/useUserData';
import { sizes } from '@/src/theme/metrics';

import { ScoreColumn } from './ScoreColumn';

/** A line chart that scrolls sideways, one column for each quiz, and opens at the newest. */
export function QuizScoresCard() {
  const scores = useUserDataQuery(['quizResults', 'scores'], readQuizScores);
  const { width, onLayout } = useLayoutSize();
  if (!scores) return null;

  if (scores.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="trending-up"
          title="No quiz scores yet"
          message="Finish a quiz to start your chart."
        />
      </Card>
    );
  }

  const percents = scores.map(getScorePercent);
  // A retry repeats questions whose answers were just shown, so it would inflate the average.
  const firstAttempts = scores.filter(({ isRetry }) => !isRetry);
  const averagePercent = Math.round(computeMean(firstAttempts.map(getScorePercent)));
  const visibleCount = Math.min(scores.length, Math.floor(width / sizes.control));
  const columnWidth = Math.floor(width / visibleCount);

  return (
    <Card title="Quiz scores">
      <AppText variant="small" color="secondaryText">
        {formatCount(firstAttempts.length, 'quiz', 'quizzes')} · {averagePercent}% on average. Tap a
        point to open its result.
      </AppText>
      <View onLayout={onLayout}>
        {visibleCount > 0 && (
          <FlatList
            key={`${scores.length} ${columnWidth}`}
            horizontal
            data={scores}
            initialScrollIndex={scores.length - visibleCount}
            initialNumToRender={visibleCount}
            windowSize={3}
            getItemLayout={(_, index) => ({
              index,
              length: columnWidth,
              offset: index * columnWidth,
            })}
            renderItem={({ item, index }) => (
              <ScoreColumn
                score={item}
                previousPercent={percents[index - 1]}
                nextPercent={percents[index + 1]}
                width={columnWidth}
              />
            )}
          />
        )}
      </View>
    </Card>
  );
}

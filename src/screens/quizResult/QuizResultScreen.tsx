import { useState } from 'react';
import { View } from 'react-native';

import { AddToListSheet } from '@/src/components/AddToListSheet';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { EntryListSection } from '@/src/components/EntryListSection';
import { formatDayAndTime, formatDuration } from '@/src/components/formatTime';
import { NotFoundScreen } from '@/src/components/NotFoundScreen';
import { Notice } from '@/src/components/Notice';
import { ProgressBar } from '@/src/components/ProgressBar';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { Overline } from '@/src/components/Section';
import { StackScreen } from '@/src/components/StackScreen';
import { StatTiles } from '@/src/components/StatTiles';
import { QUESTION_TYPE_NAMES } from '@/src/features/quiz/quizOptions';
import {
  getScorePercent,
  type QuizResult,
  readQuizResult,
} from '@/src/features/quiz/quizResultStorage';
import { useUserDataQuery } from '@/src/features/storage/useUserData';
import type { StudySource } from '@/src/features/study/studySource';
import { useCurrentTime } from '@/src/features/study/useCurrentTime';
import { useSourceName } from '@/src/features/study/useStudySource';
import { layout } from '@/src/theme/layout';

import type { ScreenProps } from '../routes';

export function QuizResultScreen({ route, navigation }: ScreenProps<'QuizResult'>) {
  const { resultId } = route.params;
  const result = useUserDataQuery(['quizResults', resultId], (database) =>
    readQuizResult(database, resultId),
  );
  const [isAddingToList, setIsAddingToList] = useState(false);
  if (result === undefined) return null;
  if (result === null) return <NotFoundScreen message="This quiz result isn't on this phone." />;
  const { missedEntryIds, secondsPerQuestion, type: questionType } = result;

  function retryMissed() {
    navigation.navigate('Quiz', {
      source: `missed:${resultId}`,
      questionCount: missedEntryIds.length,
      secondsPerQuestion,
      questionType,
    });
  }

  return (
    <StackScreen
      title="Quiz result"
      leaveButton="close"
      footer={<Button label="Done" kind="primary" onPress={() => navigation.goBack()} />}
    >
      <ScrollingContent>
        <ScoreCard result={result} />
        {missedEntryIds.length > 0 && (
          <View style={layout.wrappingRow}>
            <Button label="Retry missed" icon="refresh" onPress={retryMissed} style={layout.grow} />
            <Button
              label="Add missed to list"
              icon="bookmark-outline"
              onPress={() => setIsAddingToList(true)}
              style={layout.grow}
            />
          </View>
        )}
        <EntryListSection title="Missed" entryIds={missedEntryIds} />
      </ScrollingContent>
      {isAddingToList && (
        <AddToListSheet
          entryIds={missedEntryIds}
          suggestedName="Missed in quizzes"
          onClose={() => setIsAddingToList(false)}
        />
      )}
    </StackScreen>
  );
}

function ScoreCard({ result }: { result: QuizResult }) {
  const now = useCurrentTime();
  const sourceName = useSourceName(result.source as StudySource);
  const percent = getScorePercent(result);
  return (
    <Card>
      <Overline>{formatDayAndTime(result.takenAt, now)}</Overline>
      <View>
        <AppText variant="display">{percent}%</AppText>
        <AppText variant="small" color="secondaryText">
          {sourceName} · {QUESTION_TYPE_NAMES[result.type]}
        </AppText>
      </View>
      <ProgressBar label="Share of right answers" fraction={percent / 100} />
      <StatTiles
        statistics={[
          { label: 'Score', value: `${result.correct}/${result.questionCount}` },
          { label: 'Time taken', value: formatDuration(result.durationMs) },
        ]}
      />
      {result.missedEntryIds.length === 0 && (
        <Notice kind="success" message="Nothing missed. 太棒了！" />
      )}
    </Card>
  );
}

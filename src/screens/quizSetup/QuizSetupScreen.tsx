import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { ChoiceRow } from '@/src/components/ChoiceRow';
import { EmptySourceScreen } from '@/src/components/EmptySourceScreen';
import { formatCount, formatEntryCount } from '@/src/components/formatCount';
import { OptionRow } from '@/src/components/OptionRow';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { StackScreen } from '@/src/components/StackScreen';
import {
  QUESTION_COUNTS,
  QUESTION_TYPE_NAMES,
  QUESTION_TYPES,
  type QuestionType,
  SECONDS_PER_QUESTION,
} from '@/src/features/quiz/quizOptions';
import { updateStudyPreferences, useStudyPreferences } from '@/src/features/study/studyPreferences';
import { useSourceName, useStudySession } from '@/src/features/study/useStudySource';

import type { ScreenProps } from '../routes';

const COUNT_OPTIONS = QUESTION_COUNTS.map((value) => ({ value, label: `${value}` }));
const TIME_OPTIONS = SECONDS_PER_QUESTION.map((value) => ({
  value,
  label: value === null ? 'Off' : `${value} s`,
}));
const TYPE_DETAILS: Record<QuestionType, string> = {
  'zh-en': 'Read the characters, pick the meaning',
  'en-zh': 'Read the meaning, pick the characters',
  audio: 'Listen, then pick the meaning',
};

export function QuizSetupScreen({ route, navigation }: ScreenProps<'QuizSetup'>) {
  const { source } = route.params;
  const sourceName = useSourceName(source);
  const entryCount = useStudySession(source, (entryIds) => entryIds.length);
  const { questionCount, secondsPerQuestion, questionType } = useStudyPreferences();
  if (entryCount === undefined) return null;
  if (entryCount === 0) return <EmptySourceScreen title="Quiz" />;

  return (
    <StackScreen
      title="Quiz"
      footer={
        <Button
          label="Start quiz"
          kind="primary"
          onPress={() =>
            navigation.replace('Quiz', { source, questionCount, secondsPerQuestion, questionType })
          }
        />
      }
    >
      <ScrollingContent>
        <Card title={sourceName}>
          <OptionRow
            label="Questions"
            options={COUNT_OPTIONS}
            value={questionCount}
            onChange={(value) => updateStudyPreferences({ questionCount: value })}
          />
          {entryCount < questionCount && (
            <AppText variant="small" color="secondaryText">
              With {formatEntryCount(entryCount)} to ask about, you will get{' '}
              {formatCount(entryCount, 'question')}.
            </AppText>
          )}
          <OptionRow
            label="Time per question"
            options={TIME_OPTIONS}
            value={secondsPerQuestion}
            onChange={(value) => updateStudyPreferences({ secondsPerQuestion: value })}
          />
          <View role="radiogroup" aria-label="Question type">
            <AppText variant="strong">Question type</AppText>
            {QUESTION_TYPES.map((type) => (
              <ChoiceRow
                key={type}
                role="radio"
                label={QUESTION_TYPE_NAMES[type]}
                detail={TYPE_DETAILS[type]}
                isChecked={type === questionType}
                onPress={() => updateStudyPreferences({ questionType: type })}
              />
            ))}
          </View>
        </Card>
      </ScrollingContent>
    </StackScreen>
  );
}

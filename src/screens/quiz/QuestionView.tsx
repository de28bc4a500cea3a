import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DoubleTapGuard } from '@/src/components/DoubleTapGuard';
import { ScrollingContent } from '@/src/components/ScrollingContent';
import { useIsAppActive } from '@/src/device/useIsAppActive';
import { usePlayEntry } from '@/src/features/playback/usePlayEntry';
import type { Question } from '@/src/features/quiz/createQuestions';
import type { QuizOptions } from '@/src/features/quiz/quizOptions';
import type { QuizResponse } from '@/src/features/quiz/quizSession';
import { useQuestionClock } from '@/src/features/quiz/useQuestionClock';
import { spacing } from '@/src/theme/metrics';

import { ChoiceButton, type ChoiceMark } from './ChoiceButton';
import { CountdownBar } from './CountdownBar';
import { PromptCard } from './PromptCard';
import { useIsShortScreen } from './useIsShortScreen';

interface QuestionViewProps {
  question: Question;
  options: QuizOptions;
  response: QuizResponse | undefined;
  isPaused: boolean;
  onRespond(response: QuizResponse): void;
}

export function QuestionView({
  question: { answer, choices },
  options,
  response,
  isPaused,
  onRespond,
}: QuestionViewProps) {
  const { questionType, secondsPerQuestion } = options;
  const playEntry = usePlayEntry();
  const isShortScreen = useIsShortScreen();
  const isAppActive = useIsAppActive();
  const [isPromptPlaying, setIsPromptPlaying] = useState(questionType === 'audio');
  const limitMs = secondsPerQuestion === null ? null : secondsPerQuestion * 1000;
  const isRunning = isAppActive && !isPaused && !isPromptPlaying && !response;
  const getElapsedMs = useQuestionClock({
    limitMs,
    isRunning,
    onTimeout: (elapsedMs) => onRespond({ chosenId: null, elapsedMs }),
  });

  const playPrompt = useEffectEvent(() => playEntry(answer.id));
  useEffect(() => {
    if (isPromptPlaying) void playPrompt().then(() => setIsPromptPlaying(false));
  }, [isPromptPlaying]);

  function getMark(choiceId: string): ChoiceMark {
    if (!response) return 'open';
    if (choiceId === answer.id) return 'right';
    return choiceId === response.chosenId ? 'wrong' : 'other';
  }

  // Once answered, a short screen drops the unrelated phrases to make room for the Next button.
  const shownChoices = choices.filter(
    (choice) => !(isShortScreen && answer.isPhrase && getMark(choice.id) === 'other'),
  );

  return (
    <>
      {limitMs !== null && (
        <CountdownBar limitMs={limitMs} isRunning={isRunning} getElapsedMs={getElapsedMs} />
      )}
      <ScrollingContent contentContainerStyle={styles.content}>
        <PromptCard answer={answer} questionType={questionType} response={response} />
        {shownChoices.map((choice) => (
          <ChoiceButton
            key={choice.id}
            entry={choice}
            showsChinese={questionType === 'en-zh'}
            mark={getMark(choice.id)}
            onPress={() => onRespond({ chosenId: choice.id, elapsedMs: getElapsedMs() })}
          />
        ))}
      </ScrollingContent>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
});

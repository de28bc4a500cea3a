import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/src/components/Button';
import { EmptySourceScreen } from '@/src/components/EmptySourceScreen';
import { formatPosition } from '@/src/components/formatCount';
import { LeaveConfirmation } from '@/src/components/LeaveConfirmation';
import { StackScreen } from '@/src/components/StackScreen';
import { usePausePlayerOnFocus } from '@/src/features/player/usePausePlayerOnFocus';
import { createQuestions, type Question } from '@/src/features/quiz/createQuestions';
import { isQuizComplete } from '@/src/features/quiz/quizSession';
import { useQuizSession } from '@/src/features/quiz/useQuizSession';
import { useStudySession } from '@/src/features/study/useStudySource';

import { QuestionView } from './QuestionView';
import type { ScreenProps } from '../routes';
import { useIsShortScreen } from './useIsShortScreen';

export function QuizScreen(screenProps: ScreenProps<'Quiz'>) {
  const { source, questionCount, questionType } = screenProps.route.params;
  const questions = useStudySession(source, (entryIds, { dictionary }) =>
    createQuestions(entryIds, questionCount, {
      entries: dictionary.entries,
      questionType,
      random: Math.random,
    }),
  );
  return questions ? <Quiz questions={questions} {...screenProps} /> : null;
}

function Quiz({ questions, route, navigation }: ScreenProps<'Quiz'> & { questions: Question[] }) {
  const { source, ...options } = route.params;
  const { session, submitResponse, showNextQuestion, finishQuiz } = useQuizSession(
    questions,
    source,
    options,
  );
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const isShortScreen = useIsShortScreen();
  usePausePlayerOnFocus();
  const question = questions[session.questionIndex];
  const response = session.responses[session.questionIndex];
  const isComplete = isQuizComplete(session);

  // A retry returns to the result screen below it. Without one, `popTo` replaces this screen.
  const showResult = (resultId: string) => navigation.popTo('QuizResult', { resultId });

  // Leaving a complete quiz shows its result. If the result cannot be saved, the quiz still closes.
  usePreventRemove(isComplete && questions.length > 0, ({ data: { action } }) => {
    const leaveQuiz = () => navigation.dispatch(action);
    const isOpeningResult = action.type === 'POP_TO';
    if (isOpeningResult) leaveQuiz();
    else finishQuiz(showResult, leaveQuiz);
  });

  if (!question) return <EmptySourceScreen title="Quiz" />;

  return (
    <StackScreen
      title={`Question ${formatPosition(session.questionIndex, questions.length)}`}
      leaveButton="close"
      footer={
        isComplete ? (
          <Button label="See result" kind="primary" onPress={() => finishQuiz(showResult)} />
        ) : (
          (response || !isShortScreen) && (
            <Button label="Next" kind="primary" disabled={!response} onPress={showNextQuestion} />
          )
        )
      }
    >
      <QuestionView
        key={session.questionIndex}
        question={question}
        options={options}
        response={response}
        isPaused={isConfirmingLeave}
        onRespond={(newResponse) => submitResponse(question, newResponse)}
      />
      <LeaveConfirmation
        isEnabled={!isComplete}
        title="Leave this quiz?"
        message="An unfinished quiz isn't scored or saved."
        leaveLabel="Leave"
        onOpenChange={setIsConfirmingLeave}
      />
    </StackScreen>
  );
}

import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useDevice } from '@/src/device/device';
import { recordStudyDay } from '@/src/features/history/studyDays';
import { usePlayEntry } from '@/src/features/playback/usePlayEntry';
import { useUserDataMutation } from '@/src/features/storage/useUserData';

import type { Question } from './createQuestions';
import type { QuizOptions } from './quizOptions';
import { saveQuizResult } from './quizResultStorage';
import {
  addResponse,
  createQuizSession,
  isQuizComplete,
  type QuizResponse,
  scoreQuiz,
  showNextQuestion,
} from './quizSession';

export function useQuizSession(questions: Question[], source: string, options: QuizOptions) {
  const { createUuid, playHaptic } = useDevice();
  const playEntry = usePlayEntry();
  // A store updates synchronously, so two taps in one frame see each other.
  const [store] = useState(() => createStore(() => createQuizSession(questions)));
  const [resultId] = useState(createUuid);
  const { mutate: saveResult } = useUserDataMutation('quizResults', (transaction, _input, now) =>
    saveQuizResult(transaction, {
      ...scoreQuiz(store.getState()),
      id: resultId,
      source,
      type: options.questionType,
      secondsPerQuestion: options.secondsPerQuestion,
      takenAt: now,
    }),
  );

  function submitResponse({ answer }: Question, response: QuizResponse): void {
    const session = addResponse(store.getState(), response);
    if (session === store.getState()) return;
    store.setState(session);
    playHaptic(response.chosenId === answer.id ? 'success' : 'error');
    void playEntry(answer.id);
    if (isQuizComplete(session)) {
      recordStudyDay();
      saveResult();
    }
  }

  return {
    session: useStore(store),
    submitResponse,
    showNextQuestion: () => store.setState(showNextQuestion),
    /** Calls `onSaved` once the result is stored, repeating a write that failed, or else `onError`. */
    finishQuiz: (onSaved: (resultId: string) => void, onError?: () => void) =>
      saveResult(undefined, { onSuccess: () => onSaved(resultId), onError }),
  };
}

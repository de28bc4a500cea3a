import type { Question } from './createQuestions';

export interface QuizResponse {
  /** Null when the time ran out. */
  chosenId: string | null;
  elapsedMs: number;
}

export interface QuizSession {
  questions: Question[];
  questionIndex: number;
  responses: QuizResponse[];
}

export function createQuizSession(questions: Question[]): QuizSession {
  return { questions, questionIndex: 0, responses: [] };
}

/** Only a question's first response counts, be it a tap or the timeout. */
export function addResponse(session: QuizSession, response: QuizResponse): QuizSession {
  if (session.responses.length > session.questionIndex) return session;
  return { ...session, responses: [...session.responses, response] };
}

/** Moves to the first unanswered question, so a double tap cannot skip one. */
export function showNextQuestion(session: QuizSession): QuizSession {
  return {
    ...session,
    questionIndex: Math.min(session.responses.length, session.questions.length - 1),
  };
}

export function isQuizComplete(session: QuizSession): boolean {
  return session.responses.length === session.questions.length;
}

export function scoreQuiz({ questions, responses }: QuizSession) {
  const missedEntryIds = questions
    .filter(({ answer }, index) => responses[index]?.chosenId !== answer.id)
    .map(({ answer }) => answer.id);
  return {
    questionCount: questions.length,
    correct: questions.length - missedEntryIds.length,
    durationMs: Math.round(responses.reduce((total, { elapsedMs }) => total + elapsedMs, 0)),
    missedEntryIds,
  };
}

import { getScorePercent } from './quizResultStorage';
import { addResponse, createQuizSession, scoreQuiz, showNextQuestion } from './quizSession';

const NEW_SESSION = createQuizSession([...'abc'].map((id) => ({ answer: { id } })));

test('a timeout just after a tap does not count', () => {
  const session = addResponse(NEW_SESSION, { chosenId: 'a', elapsedMs: 9999 });
  expect(addResponse(session, { chosenId: null, elapsedMs: 10_000 })).toBe(session);
});

test('a double tap on Next skips no question', () => {
  const session = addResponse(NEW_SESSION, { chosenId: 'a', elapsedMs: 1 });
  expect(showNextQuestion(showNextQuestion(session)).questionIndex).toBe(1);
});

test('wrong and timed-out questions are both missed', () => {
  const session = ['a', 'x', null].reduce(
    (current, chosenId) => showNextQuestion(addResponse(current, { chosenId, elapsedMs: 1000 })),
    NEW_SESSION,
  );
  expect(scoreQuiz(session)).toEqual({
    questionCount: 3,
    correct: 1,
    durationMs: 3000,
    missedEntryIds: ['b', 'c'],
  });
});

test.each([
  [2, 3, 67],
  [1, 8, 13],
  [0, 5, 0],
])('%i of %i is %i%%', (correct, questionCount, expected) => {
  expect(getScorePercent({ correct, questionCount })).toBe(expected);
});

import { reviewCard } from './leitner';
import { advanceSession, createLeitnerSession, isBreakDue } from './leitnerSession';

const NOW = 1000;
const createStoredCard = (entryId, dueAt) => ({
  entryId,
  box: 2,
  dueAt,
  lastReviewedAt: 0,
  lapses: 0,
});
const getQueueText = (session) => session.queue.map(({ entryId }) => entryId).join('');
const answerFirstCard = (session, isKnown) =>
  advanceSession(session, reviewCard(session.queue[0], isKnown, NOW));

test('cards being learned come before new ones, the most overdue first', () => {
  const session = createLeitnerSession(
    [...'abcd'],
    [createStoredCard('c', 900), createStoredCard('d', 100)],
    NOW,
  );
  expect(getQueueText(session)).toBe('dcab');
});

test('a card that is not due is left out', () => {
  expect(getQueueText(createLeitnerSession([...'ab'], [createStoredCard('a', NOW + 1)], NOW))).toBe(
    'b',
  );
});

test('a card that falls due during the session joins it', () => {
  const session = createLeitnerSession([...'ab'], [createStoredCard('a', NOW)], NOW - 1);
  expect(getQueueText(answerFirstCard(session, true))).toBe('a');
});

test('a card that falls due during the session precedes the new cards', () => {
  const session = createLeitnerSession([...'abcd'], [createStoredCard('a', NOW)], NOW - 1);
  expect(getQueueText(answerFirstCard(session, true))).toBe('acd');
});

test.each([
  ['abcdefg', 'bcdeafg'],
  ['ab', 'ba'],
  ['a', 'a'],
])('missing the first card of %s gives %s', (entryIds, expected) => {
  expect(getQueueText(answerFirstCard(createLeitnerSession([...entryIds], [], NOW), false))).toBe(
    expected,
  );
});

test('a break is offered every 20 answers, but not after the last card', () => {
  let session = createLeitnerSession(
    Array.from({ length: 60 }, (_, index) => `${index}`),
    [],
    NOW,
  );
  const breakPoints = [];
  while (session.queue.length > 0) {
    session = answerFirstCard(session, true);
    if (isBreakDue(session)) breakPoints.push(session.knownCount);
  }
  expect(breakPoints).toEqual([20, 40]);
});

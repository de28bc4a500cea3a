import fc from 'fast-check';

import { forecastDueCards } from './cardStatistics';
import { createNewCard, isDue, reviewCard } from './leitner';

const DAY_MS = 86_400_000;
const timeArbitrary = fc.integer({ min: 0, max: 2 ** 42 });
const cardArbitrary = fc.record({
  entryId: fc.constant('水:shui3'),
  box: fc.integer({ min: 1, max: 5 }),
  dueAt: timeArbitrary,
  lastReviewedAt: timeArbitrary,
  lapses: fc.nat(99),
});

test('a new card starts in box 1 and is due at once', () => {
  expect(createNewCard('水:shui3', 500)).toMatchObject({ box: 1, dueAt: 500, lapses: 0 });
});

test.each([
  [1, 2, 1],
  [2, 3, 3],
  [3, 4, 7],
  [4, 5, 14],
  [5, 5, 14],
])('"Knew it" moves box %i to box %i, due in %i days', (box, expectedBox, dayCount) => {
  fc.assert(
    fc.property(cardArbitrary, timeArbitrary, (card, now) => {
      expect(reviewCard({ ...card, box }, true, now)).toEqual({
        ...card,
        box: expectedBox,
        dueAt: now + dayCount * DAY_MS,
        lastReviewedAt: now,
      });
    }),
  );
});

test('"Didn\'t" returns any card to box 1 and adds a lapse', () => {
  fc.assert(
    fc.property(cardArbitrary, timeArbitrary, (card, now) => {
      expect(reviewCard(card, false, now)).toEqual({
        ...card,
        box: 1,
        dueAt: now,
        lastReviewedAt: now,
        lapses: card.lapses + 1,
      });
    }),
  );
});

test('a card is due from its due time on', () => {
  expect([999, 1000].map((now) => isDue({ dueAt: 1000 }, now))).toEqual([false, true]);
});

test('the forecast counts overdue cards for today and leaves out later weeks', () => {
  const cards = [1, 8, 9, 14, 15].map((day) => ({ dueAt: new Date(2027, 0, day, 23).getTime() }));
  expect(
    forecastDueCards(cards, new Date(2027, 0, 8, 12).getTime()).map(({ cardCount }) => cardCount),
  ).toEqual([2, 1, 0, 0, 0, 0, 1]);
});

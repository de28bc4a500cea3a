import { fitEntryRows } from './fitEntryRows';

function createRows(rowCount, isLocked = false) {
  return Array.from({ length: rowCount }, () => ({ entry: { hanzi: '水', isLocked } }));
}

test('rows that fit leave no remaining height', () => {
  expect(fitEntryRows(createRows(3), 570, 1)).toEqual({ rowCount: 3, remainingHeight: 0 });
});

test.each([
  ['unlocked rows', createRows(50), 1, 8],
  ['locked rows, which have no English', createRows(50, true), 1, 11],
  ['rows with small text', createRows(50), 0.8, 9],
  ['rows with large text, which may not grow', createRows(50), 2, 8],
])('570 points are filled with %s', (_name, rows, fontScale, expectedCount) => {
  expect(fitEntryRows(rows, 570, fontScale).rowCount).toBe(expectedCount);
});

test('the remaining height covers the rows beyond the viewport', () => {
  expect(fitEntryRows(createRows(10), 570, 1).remainingHeight).toBe(2 * 74);
});

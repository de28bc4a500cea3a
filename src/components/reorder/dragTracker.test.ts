import { createDragTracker } from './dragTracker';

const GEOMETRY = {
  rowCount: 20,
  viewportHeight: 400,
  getRowLayout: (index) => ({ y: index * 50, height: 50 }),
};

function startDrag({ scrollOffset = 0, fromY, toY }, geometry = GEOMETRY) {
  const tracker = createDragTracker();
  tracker.setScrollOffset(scrollOffset);
  tracker.startDrag(fromY, geometry);
  tracker.moveRow(toY);
  return tracker;
}

test('indexes account for the scroll offset', () => {
  expect(startDrag({ scrollOffset: 200, fromY: 25, toY: 130 }).getDrag(GEOMETRY)).toEqual({
    fromIndex: 4,
    toIndex: 6,
    rowHeight: 50,
  });
});

test('indexes account for rows of different heights', () => {
  const rowLayouts = [
    { y: 0, height: 150 },
    { y: 150, height: 40 },
    { y: 190, height: 120 },
    { y: 310, height: 40 },
  ];
  const geometry = { ...GEOMETRY, rowCount: 4, getRowLayout: (index) => rowLayouts[index] };
  expect(startDrag({ fromY: 170, toY: 300 }, geometry).getDrag(geometry)).toEqual({
    fromIndex: 1,
    toIndex: 2,
    rowHeight: 40,
  });
});

test('a gesture below the last row drags nothing', () => {
  const geometry = { ...GEOMETRY, rowCount: 2 };
  expect(startDrag({ fromY: 300, toY: 10 }, geometry).getDrag(geometry)).toBeNull();
});

test('the list scrolls down at its bottom edge', () => {
  expect(startDrag({ fromY: 25, toY: 390 }).getEdgeScrollOffset(GEOMETRY)).toBeGreaterThan(0);
});

test('the list scrolls up at its top edge', () => {
  expect(
    startDrag({ scrollOffset: 200, fromY: 225, toY: 10 }).getEdgeScrollOffset(GEOMETRY),
  ).toBeLessThan(200);
});

test('the list does not scroll past its end', () => {
  expect(
    startDrag({ scrollOffset: 600, fromY: 25, toY: 390 }).getEdgeScrollOffset(GEOMETRY),
  ).toBeNull();
});

import { createContourPath, fitPitchAxis } from './contourPath';

const AREA = { left: 0, top: 0, width: 100, height: 240 };

test('keeps one axis for contours of an ordinary range', () => {
  expect(fitPitchAxis([[3, null, -4]])).toEqual(fitPitchAxis([[6, -8]]));
});

test('widens the axis to hold every contour', () => {
  expect(
    fitPitchAxis([
      [11, 2],
      [null, -12],
    ]),
  ).toEqual({ top: 11, bottom: -12 });
});

test('keeps the slope of a contour above the ordinary range', () => {
  const fallingContour = [12, 9];
  const path = createContourPath(fallingContour, { top: 12, bottom: -12 }, AREA);
  expect(path).toBe('M0 0Q100 30 100 30');
});

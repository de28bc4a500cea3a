import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DoubleBuffer } from './DoubleBuffer';

const DELAY_MS = 150;

function createBuffer(value, warmUpValue) {
  return (
    <DoubleBuffer
      value={value}
      warmUpValue={warmUpValue}
      delayMs={DELAY_MS}
      renderContent={(bufferValue) => <Text testID="content">{bufferValue}</Text>}
    />
  );
}

function changeValue(value, elapsedMs) {
  screen.rerender(createBuffer(value));
  act(() => jest.advanceTimersByTime(elapsedMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(createBuffer('first'));
});

afterEach(() => jest.useRealTimers());

test('keeps the old content visible during the delay', () => {
  changeValue('second', DELAY_MS - 1);
  expect(screen.getByTestId('content')).toHaveTextContent('first');
});

test('renders the new content during the delay', () => {
  changeValue('second', 1);
  expect(screen.getByText('second', { includeHiddenElements: true })).not.toBeVisible();
});

test('shows the new content after the delay', () => {
  changeValue('second', DELAY_MS);
  expect(screen.getByTestId('content')).toHaveTextContent('second');
});

test('restarts the delay when the value changes again', () => {
  changeValue('second', DELAY_MS - 1);
  changeValue('third', DELAY_MS - 1);
  expect(screen.getByTestId('content')).toHaveTextContent('first');
});

test('does not swap when the value returns to the visible one', () => {
  changeValue('second', DELAY_MS - 1);
  changeValue('first', DELAY_MS);
  expect(screen.getByTestId('content')).toHaveTextContent('first');
});

test('never shows the warm-up value', () => {
  screen.rerender(createBuffer('first', 'warm-up'));
  act(() => jest.runAllTimers());
  expect(screen.getByTestId('content')).toHaveTextContent('first');
});

test('replaces the warm-up value before the first swap', () => {
  screen.rerender(createBuffer('second', 'warm-up'));
  act(() => jest.runAllTimers());
  expect(screen.getByTestId('content')).toHaveTextContent('second');
});

test('swaps without waiting for a timer when rendering leaves less than a frame of the delay', async () => {
  screen.rerender(createBuffer('second'));
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + DELAY_MS - 10);
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByTestId('content')).toHaveTextContent('second');
});

import { renderHook } from '@testing-library/react-native';

import { useQuestionClock } from './useQuestionClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderClock(limitMs) {
  const onTimeout = jest.fn();
  const hook = renderHook((isRunning) => useQuestionClock({ limitMs, isRunning, onTimeout }), {
    initialProps: true,
  });
  return { onTimeout, setIsRunning: hook.rerender, getElapsedMs: () => hook.result.current() };
}

test('time in the background does not count', () => {
  const { onTimeout, setIsRunning } = renderClock(10_000);
  jest.advanceTimersByTime(4000);
  setIsRunning(false);
  jest.advanceTimersByTime(60_000);
  setIsRunning(true);
  jest.advanceTimersByTime(5999);
  expect(onTimeout).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('an untimed question is still measured', () => {
  const { getElapsedMs } = renderClock(null);
  jest.advanceTimersByTime(90_000);
  expect(getElapsedMs()).toBe(90_000);
});

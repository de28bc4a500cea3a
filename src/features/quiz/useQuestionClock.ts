import { useEffect, useEffectEvent, useRef } from 'react';

interface QuestionClockOptions {
  /** Null when the question is untimed. */
  limitMs: number | null;
  isRunning: boolean;
  onTimeout(elapsedMs: number): void;
}

/** Measures real time while `isRunning`, and returns a function that reads the elapsed time. */
export function useQuestionClock({
  limitMs,
  isRunning,
  onTimeout,
}: QuestionClockOptions): () => number {
  const accumulatedMsRef = useRef(0);
  const startTimeRef = useRef<number | null>(null);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isRunning) return;
    const startTime = performance.now();
    startTimeRef.current = startTime;
    const timer =
      limitMs === null
        ? undefined
        : setTimeout(() => handleTimeout(limitMs), limitMs - accumulatedMsRef.current);
    return () => {
      clearTimeout(timer);
      accumulatedMsRef.current += performance.now() - startTime;
      startTimeRef.current = null;
    };
  }, [isRunning, limitMs]);

  return () =>
    accumulatedMsRef.current +
    (startTimeRef.current === null ? 0 : performance.now() - startTimeRef.current);
}

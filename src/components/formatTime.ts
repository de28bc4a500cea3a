import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function formatDay(time: number, now: number): string {
  const pattern = isSameYear(time, now) ? 'EEE, MMM d' : 'MMM d, yyyy';
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(time, now)] ?? format(time, pattern);
}

export function formatDayAndTime(time: number, now: number): string {
  return `${formatDay(time, now)} at ${format(time, 'h:mm\u00a0a')}`;
}

/** Returns minutes and seconds: "1:05". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

export function formatNextReview(dueTime: number, now: number): string {
  return `Next review: ${formatDayAndTime(dueTime, now)}`;
}

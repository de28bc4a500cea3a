import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date without a time zone: `2027-01-08`. */
export type LocalDate = string;

export function toLocalDate(time: number | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Counts in UTC, where every day has 24 hours. */
export function shiftLocalDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/**
 * A streak is alive if it reaches yesterday. After a flight west its last day can lie ahead of
 * today, by two dates at most.
 */
const LAST_DAY_OFFSETS = [2, 1, 0, -1];

export function countStreak(studyDays: ReadonlySet<LocalDate>, today: LocalDate): number {
  const lastDay = LAST_DAY_OFFSETS.map((offset) => shiftLocalDate(today, offset)).find((date) =>
    studyDays.has(date),
  );
  let dayCount = 0;
  while (lastDay && studyDays.has(shiftLocalDate(lastDay, -dayCount))) dayCount++;
  return dayCount;
}

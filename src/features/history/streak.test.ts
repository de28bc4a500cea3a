import fc from 'fast-check';

import { countStreak, shiftLocalDate, toLocalDate } from './streak';

const HOUR_MS = 3_600_000;
const TIME_ZONES = [
  'Asia/Shanghai',
  'America/Los_Angeles',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const zoneArbitrary = fc.constantFrom(
  ...TIME_ZONES.map((timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone }).format),
);
const timeArbitrary = fc
  .integer({ min: 0, max: 2 * 365 * 24 })
  .map((hours) => Date.UTC(2026, 0, 1) + hours * HOUR_MS);

/** The local dates of studying every 20 hours up to `endTime`, which misses no day. */
function createStudyDays(formatLocalDate, endTime, sessionCount) {
  return new Set(
    Array.from({ length: sessionCount }, (_, index) =>
      formatLocalDate(endTime - index * 20 * HOUR_MS),
    ),
  );
}

test.each([
  ['no study days', [], 0],
  ['days up to today', ['2027-01-07', '2027-01-08'], 2],
  ['days up to yesterday', ['2027-01-06', '2027-01-07'], 2],
  ['a missed yesterday', ['2027-01-05', '2027-01-06'], 0],
  ['an earlier gap', ['2027-01-05', '2027-01-07', '2027-01-08'], 2],
  ['a day from a wrongly set clock', ['2027-01-08', '2031-01-01', '2031-01-02'], 1],
])('the streak with %s', (_name, studyDays, expected) => {
  expect(countStreak(new Set(studyDays), '2027-01-08')).toBe(expected);
});

test('a session at 00:30 belongs to that local date', () => {
  expect(toLocalDate(new Date(2026, 6, 1, 0, 30))).toBe('2026-07-01');
});

test('dates shift across a leap day', () => {
  expect(shiftLocalDate('2028-03-01', -1)).toBe('2028-02-29');
});

test('daily study is one unbroken streak across summer time in any zone', () => {
  fc.assert(
    fc.property(
      zoneArbitrary,
      timeArbitrary,
      fc.integer({ min: 1, max: 250 }),
      (formatLocalDate, now, sessionCount) => {
        const studyDays = createStudyDays(formatLocalDate, now, sessionCount);
        expect(countStreak(studyDays, formatLocalDate(now))).toBe(studyDays.size);
      },
    ),
  );
});

test('a flight from Shanghai to any zone leaves the streak as it was', () => {
  const formatShanghaiDate = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Shanghai' }).format;
  fc.assert(
    fc.property(zoneArbitrary, timeArbitrary, (formatArrivalDate, now) => {
      const studyDays = createStudyDays(formatShanghaiDate, now, 12);
      expect(countStreak(studyDays, formatArrivalDate(now))).toBe(studyDays.size);
    }),
  );
});

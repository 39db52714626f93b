import { DAY_MS, HOUR_MS, MINUTE_MS } from './timeUnits';
import { convertUtcToWallClock, convertWallClockToUtc } from './wallClock';

/** The years for which the computed positions are valid. */
export const YEAR_RANGE = { min: 1900, max: 2100 };

const MIN_WALL_CLOCK_MS = Date.UTC(YEAR_RANGE.min, 0, 1);
const MAX_WALL_CLOCK_MS = Date.UTC(YEAR_RANGE.max + 1, 0, 1) - MINUTE_MS;

/** A local date and time in the Gregorian calendar. */
export interface DateTimeFields {
  year: number;
  /** 0 is January. */
  monthIndex: number;
  day: number;
  hour: number;
  minute: number;
}

export type DateTimeField = keyof DateTimeFields;

/** Limits `utcMs` to `YEAR_RANGE` in `timeZone`. */
export const clampTime = (utcMs: number, timeZone: string): number => {
  const wallClockMs = convertUtcToWallClock(utcMs, timeZone);
  if (wallClockMs < MIN_WALL_CLOCK_MS) return convertWallClockToUtc(MIN_WALL_CLOCK_MS, timeZone);
  if (wallClockMs > MAX_WALL_CLOCK_MS) return convertWallClockToUtc(MAX_WALL_CLOCK_MS, timeZone);
  return utcMs;
};

/** An hour is 3,600 s, also across a clock change. */
export const addHours = (utcMs: number, hourCount: number): number => utcMs + hourCount * HOUR_MS;

/** Keeps the wall clock, so a day across a clock change is not 24 hours. */
export const addDays = (utcMs: number, dayCount: number, timeZone: string): number => {
  const wallClockMs = convertUtcToWallClock(utcMs, timeZone) + dayCount * DAY_MS;
  const resultUtcMs = convertWallClockToUtc(wallClockMs, timeZone);
  // A zone that crossed the date line skipped a whole day, which resolves back to `utcMs`.
  return resultUtcMs === utcMs ? utcMs + dayCount * DAY_MS : resultUtcMs;
};

export const countDaysInMonth = (year: number, monthIndex: number): number =>
  new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();

export const getDateTimeFields = (utcMs: number, timeZone: string): DateTimeFields => {
  const wallClock = new Date(convertUtcToWallClock(utcMs, timeZone));
  return {
    year: wallClock.getUTCFullYear(),
    monthIndex: wallClock.getUTCMonth(),
    day: wallClock.getUTCDate(),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
};

/** Applies `changes` to the local time of `utcMs`. A day past the month's end becomes its last. */
export const replaceDateTimeFields = (
  utcMs: number,
  changes: Partial<DateTimeFields>,
  timeZone: string,
): number => {
  const fields = { ...getDateTimeFields(utcMs, timeZone), ...changes };
  const day = Math.min(fields.day, countDaysInMonth(fields.year, fields.monthIndex));
  const wallClockMs = Date.UTC(fields.year, fields.monthIndex, day, fields.hour, fields.minute);
  return convertWallClockToUtc(wallClockMs, timeZone);
};

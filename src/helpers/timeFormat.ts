import { MINUTE_MS } from './timeUnits';
import { convertUtcToWallClock, getLocalDayIndex } from './wallClock';

type UtcFormatter = (utcMs: number) => string;

/** The examples are for en-GB with a 24-hour clock. Seconds are truncated, as a clock does. */
export interface TimeFormat {
  /** `23:10` */
  formatTime: UtcFormatter;
  /** `23` */
  formatHour: UtcFormatter;
  /** `15 Jan 2027` */
  formatDate: UtcFormatter;
  /** `15 Jan` */
  formatMonthDay: UtcFormatter;
  /** `Fri` */
  formatWeekday: UtcFormatter;
  /** `Jan` */
  formatMonth: UtcFormatter;
  /** `January 2027` */
  formatMonthYear: UtcFormatter;
  /** `UTC+5:45` */
  formatUtcOffset: UtcFormatter;
  /** `23:10`, or `02:03 (16 Jan)` if `utcMs` is not on the local day of `referenceUtcMs`. */
  formatEventTime: (utcMs: number, referenceUtcMs: number) => string;
  isSameDay: (firstUtcMs: number, secondUtcMs: number) => boolean;
}

// On Hermes, constructing a formatter calls into the platform and takes milliseconds.
const intlFormatCache = new Map<string, Intl.DateTimeFormat>();

/** Returns a function that formats a `wallClockMs`, and builds its formatter on first use. */
const createWallClockFormatter = (
  locale: string,
  options: Intl.DateTimeFormatOptions,
): ((wallClockMs: number) => string) => {
  const cacheKey = JSON.stringify([locale, options]);
  return (wallClockMs) => {
    let intlFormat = intlFormatCache.get(cacheKey);
    if (!intlFormat) {
      // The date picker is Gregorian, so the names must be too, whatever the locale's calendar.
      intlFormat = new Intl.DateTimeFormat(locale, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
      intlFormatCache.set(cacheKey, intlFormat);
    }
    return intlFormat.format(wallClockMs);
  };
};

const formatOffset = (offsetMs: number): string => {
  const totalMinutes = Math.round(Math.abs(offsetMs) / MINUTE_MS);
  if (totalMinutes === 0) return 'UTC';
  const minutes = totalMinutes % 60;
  const minutesText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMs < 0 ? '−' : '+'}${Math.floor(totalMinutes / 60)}${minutesText}`;
};

export const createTimeFormat = (
  timeZone: string,
  { locale, uses24HourClock }: { locale: string; uses24HourClock: boolean },
): TimeFormat => {
  const createFormatter = (options: Intl.DateTimeFormatOptions): UtcFormatter => {
    const formatWallClock = createWallClockFormatter(locale, options);
    return (utcMs) => formatWallClock(convertUtcToWallClock(utcMs, timeZone));
  };
  // Not through Intl: with `hourCycle: 'h23'`, Hermes on Android writes 00:05 as 24:05.
  const format24HourTime: UtcFormatter = (utcMs) =>
    new Date(convertUtcToWallClock(utcMs, timeZone)).toISOString().slice(11, 16);
  const formatTime = uses24HourClock
    ? format24HourTime
    : createFormatter({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
  const formatMonthDay = createFormatter({ day: 'numeric', month: 'short' });
  const isSameDay = (firstUtcMs: number, secondUtcMs: number): boolean =>
    getLocalDayIndex(firstUtcMs, timeZone) === getLocalDayIndex(secondUtcMs, timeZone);

  return {
    formatTime,
    formatHour: uses24HourClock
      ? (utcMs) => format24HourTime(utcMs).slice(0, 2)
      : createFormatter({ hour: 'numeric', hourCycle: 'h12' }),
    formatDate: createFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatMonthDay,
    formatWeekday: createFormatter({ weekday: 'short' }),
    formatMonth: createFormatter({ month: 'short' }),
    formatMonthYear: createFormatter({ month: 'long', year: 'numeric' }),
    formatUtcOffset: (utcMs) => formatOffset(convertUtcToWallClock(utcMs, timeZone) - utcMs),
    formatEventTime: (utcMs, referenceUtcMs) =>
      isSameDay(utcMs, referenceUtcMs)
        ? formatTime(utcMs)
        : `${formatTime(utcMs)} (${formatMonthDay(utcMs)})`,
    isSameDay,
  };
};

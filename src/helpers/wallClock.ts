import moment, { type MomentZone } from 'moment-timezone';

import { DAY_MS, MINUTE_MS } from './timeUnits';

// A `wallClockMs` is a local date and time, encoded as if it were UTC: read it with `getUTC*`.
// Offsets come from bundled data, because the zone list of an old phone can be out of date.

const getZone = (timeZone: string): MomentZone => {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone is not a bundled IANA identifier: ${timeZone}`);
  return zone;
};

export const convertUtcToWallClock = (utcMs: number, timeZone: string): number =>
  utcMs - Math.round(getZone(timeZone).utcOffset(utcMs) * MINUTE_MS);

/** A skipped `wallClockMs` moves forward by the gap; a repeated one gives its first occurrence. */
export const convertWallClockToUtc = (wallClockMs: number, timeZone: string): number =>
  wallClockMs + Math.round(getZone(timeZone).parse(wallClockMs) * MINUTE_MS);

/** Returns the local date as a count of days since 1970-01-01. */
export const getLocalDayIndex = (utcMs: number, timeZone: string): number =>
  Math.floor(convertUtcToWallClock(utcMs, timeZone) / DAY_MS);

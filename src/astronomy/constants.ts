export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MS_PER_JULIAN_YEAR = 365.25 * MS_PER_DAY;

export const J2000_UTC_MS = Date.UTC(2000, 0, 1, 12);

export { KM_PER_AU } from 'astronomy-engine';

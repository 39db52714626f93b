import { DAY_MS } from '@/helpers/timeUnits';

export const JULIAN_YEAR_MS = 365.25 * DAY_MS;

export const J2000_UTC_MS = Date.UTC(2000, 0, 1, 12);

export { KM_PER_AU } from 'astronomy-engine';

import type { TimeInterval } from './timeSearch';
import { findPositiveIntervals } from './timeSearch';
import type { Track } from './track';

/** The airless altitude of the Sun's center at which each twilight ends in the evening. */
export const TWILIGHT_LIMITS_DEG = { civil: -6, nautical: -12, astronomical: -18 } as const;

export type TwilightKind = keyof typeof TWILIGHT_LIMITS_DEG;
export type SkyPhase = 'day' | TwilightKind | 'night';

export const getSkyPhase = (sunTrack: Track, utcMs: number): SkyPhase => {
  if (sunTrack.getHorizonClearanceDeg(utcMs) > 0) return 'day';

  const altitudeDeg = sunTrack.getAirlessAltitudeDeg(utcMs);
  if (altitudeDeg > TWILIGHT_LIMITS_DEG.civil) return 'civil';
  if (altitudeDeg > TWILIGHT_LIMITS_DEG.nautical) return 'nautical';
  if (altitudeDeg > TWILIGHT_LIMITS_DEG.astronomical) return 'astronomical';
  return 'night';
};

/** Returns the parts of `interval` in which the Sun is below the limit of the twilight `kind`. */
export const findDuskToDawnIntervals = (
  sunTrack: Track,
  kind: TwilightKind,
  interval: TimeInterval,
): TimeInterval[] =>
  findPositiveIntervals(
    (utcMs) => TWILIGHT_LIMITS_DEG[kind] - sunTrack.getAirlessAltitudeDeg(utcMs),
    interval,
  );

import { getBody } from '@/catalog/bodies';

import { MOON_QUARTERS } from '../moonPhase';
import type { TimeFunction, TimeInterval } from '../timeSearch';
import { findAngleCrossing } from './angleSearch';
import type { GeocentricEphemeris } from './geocentricEphemeris';
import type { MoonQuarterEvent, SeasonEvent } from './types';

/** In the order of the Sun's longitude, 90° apart. */
const SEASONS = ['marchEquinox', 'juneSolstice', 'septemberEquinox', 'decemberSolstice'] as const;

export const findMoonQuarters = (
  ephemeris: GeocentricEphemeris,
  interval: TimeInterval,
): MoonQuarterEvent[] => {
  const getPhaseDeg: TimeFunction = (utcMs) => ephemeris.getLongitudeFromSunDeg('moon', utcMs);
  return MOON_QUARTERS.flatMap((quarter, index) => {
    const utcMs = findAngleCrossing(getPhaseDeg, 90 * index, interval);
    return utcMs === null ? [] : { kind: 'moonQuarter', utcMs, object: getBody('moon'), quarter };
  });
};

export const findSeasons = (
  ephemeris: GeocentricEphemeris,
  interval: TimeInterval,
): SeasonEvent[] => {
  const getLongitudeDeg: TimeFunction = (utcMs) => ephemeris.getPosition('sun', utcMs).longitudeDeg;
  return SEASONS.flatMap((season, index) => {
    const utcMs = findAngleCrossing(getLongitudeDeg, 90 * index, interval);
    return utcMs === null ? [] : { kind: 'season', utcMs, object: getBody('sun'), season };
  });
};

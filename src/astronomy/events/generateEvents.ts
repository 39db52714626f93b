import { DAY_MS } from '@/helpers/timeUnits';
import type { Catalog } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { JULIAN_YEAR_MS } from '../constants';
import type { TimeInterval } from '../timeSearch';
import { isWithinInterval, listGridIntervals } from '../timeSearch';
import { findMoonQuarters, findSeasons } from './calendarEvents';
import { searchEclipse } from './eclipses';
import { createGeocentricEphemeris } from './geocentricEphemeris';
import { findMeteorShowers } from './meteorShowers';
import { findConjunctions, findGreatestElongations, findOppositions } from './planetEvents';
import type { SkyEvent } from './types';

/** Short enough that no searched quantity has two roots or two extrema in one step. */
const STEP_MS = 4 * DAY_MS;

/** Yields the result of one short search at a time. */
function* runSearches(
  catalog: Catalog,
  period: TimeInterval,
  position: GeoPosition,
): Generator<SkyEvent[], void> {
  const ephemeris = createGeocentricEphemeris();
  for (const interval of listGridIntervals(period, STEP_MS)) {
    const moonQuarters = findMoonQuarters(ephemeris, interval);
    yield [
      ...moonQuarters,
      ...findSeasons(ephemeris, interval),
      ...findMeteorShowers(ephemeris, interval, catalog.constellations),
    ];
    yield [
      ...findOppositions(ephemeris, interval),
      ...findGreatestElongations(ephemeris, interval),
    ];
    yield findConjunctions(ephemeris, interval);
    for (const quarter of moonQuarters) yield* searchEclipse(ephemeris, quarter, position);
  }
}

/**
 * Searches the 12 months from `startUtcMs` in a few hundred short steps, nearest dates first. Run
 * as many steps as fit a frame. Each step yields all events found so far, in chronological order:
 * the same array until an event is added. An eclipse in progress at `startUtcMs` is included.
 */
export function* generateEvents(
  catalog: Catalog,
  startUtcMs: number,
  position: GeoPosition,
  durationMs = JULIAN_YEAR_MS,
): Generator<SkyEvent[], void> {
  const period = { startUtcMs, endUtcMs: startUtcMs + durationMs };
  const isInPeriod = (event: SkyEvent): boolean =>
    isWithinInterval(event.utcMs, period) ||
    ('span' in event && isWithinInterval(startUtcMs, event.span));

  // An eclipse in the period can belong to a new or full Moon just outside it.
  const searchPeriod = {
    startUtcMs: period.startUtcMs - DAY_MS,
    endUtcMs: period.endUtcMs + DAY_MS,
  };
  let events: SkyEvent[] = [];
  for (const foundEvents of runSearches(catalog, searchPeriod, position)) {
    const newEvents = foundEvents.filter(isInPeriod);
    if (newEvents.length > 0) {
      events = [...events, ...newEvents].sort((first, second) => first.utcMs - second.utcMs);
    }
    yield events;
  }
}

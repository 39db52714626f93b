import { getBody } from '@/catalog/bodies';
import { DAY_MS, HOUR_MS } from '@/helpers/timeUnits';
import type { GeoPosition } from '@/types/place';

import type { TimeInterval } from './timeSearch';
import {
  createIntervalAround,
  findPositiveIntervals,
  getMidpointUtcMs,
  splitInterval,
} from './timeSearch';
import type { Track } from './track';
import { createTrack } from './track';
import type { SkyPhase, TwilightKind } from './twilight';
import { findDuskToDawnIntervals, getSkyPhase } from './twilight';

export interface SkyPhaseInterval extends TimeInterval {
  phase: SkyPhase;
}

export interface Night {
  /** Polar if the Sun neither sets nor rises between the two noons. */
  kind: 'normal' | 'polarDay' | 'polarNight';
  /**
   * From sunset to sunrise. Noon replaces a missing end, and a polar day has the 12 hours around
   * midnight. `computeNight` returns this same night for every time of the span.
   */
  span: TimeInterval;
  /** For timelines and curves: `span` with up to an hour of daylight at each end. */
  window: TimeInterval;
  sunsetUtcMs: number | null;
  sunriseUtcMs: number | null;
  /** When the Sun is lowest. */
  midnightUtcMs: number;
  /** From the end of each twilight to its return; `astronomical` is full darkness. */
  duskToDawn: Record<TwilightKind, TimeInterval | null>;
  /** Consecutive intervals that cover `window`. */
  skyPhases: SkyPhaseInterval[];
  /** The parts of `window` with the Moon up. */
  moonUpIntervals: TimeInterval[];
  /** The parts of full darkness with the Moon down. */
  moonlessIntervals: TimeInterval[];
}

type NightBounds = Pick<Night, 'kind' | 'span' | 'sunsetUtcMs' | 'sunriseUtcMs'> & {
  noonToNoon: TimeInterval;
};

const WINDOW_MARGIN_MS = HOUR_MS;
const POLAR_DAY_SPAN_RADIUS_MS = 6 * HOUR_MS;

const getDurationMs = ({ startUtcMs, endUtcMs }: TimeInterval): number => endUtcMs - startUtcMs;

/** There is more than one interval only near a pole, where the Sun is not highest at noon. */
const selectLongest = (intervals: TimeInterval[]): TimeInterval | null =>
  intervals.sort((first, second) => getDurationMs(second) - getDurationMs(first))[0] ?? null;

const findDownIntervals = (track: Track, interval: TimeInterval): TimeInterval[] =>
  findPositiveIntervals((utcMs) => -track.getHorizonClearanceDeg(utcMs), interval);

const findNoon = (sunTrack: Track, meanNoonUtcMs: number): number =>
  sunTrack.findTransits(createIntervalAround(meanNoonUtcMs, HOUR_MS))[0] ?? meanNoonUtcMs;

const findBoundsAfter = (sunTrack: Track, meanNoonUtcMs: number): NightBounds => {
  // Consecutive polar nights must not share an instant, so each ends 1 ms before noon.
  const noonToNoon = {
    startUtcMs: findNoon(sunTrack, meanNoonUtcMs),
    endUtcMs: findNoon(sunTrack, meanNoonUtcMs + DAY_MS) - 1,
  };
  const sunDown = selectLongest(findDownIntervals(sunTrack, noonToNoon));
  if (!sunDown) {
    const span = createIntervalAround(getMidpointUtcMs(noonToNoon), POLAR_DAY_SPAN_RADIUS_MS);
    return { kind: 'polarDay', span, sunsetUtcMs: null, sunriseUtcMs: null, noonToNoon };
  }

  const sunsetUtcMs = sunDown.startUtcMs > noonToNoon.startUtcMs ? sunDown.startUtcMs : null;
  const sunriseUtcMs = sunDown.endUtcMs < noonToNoon.endUtcMs ? sunDown.endUtcMs : null;
  const kind = sunsetUtcMs === null && sunriseUtcMs === null ? 'polarNight' : 'normal';
  return { kind, span: sunDown, sunsetUtcMs, sunriseUtcMs, noonToNoon };
};

/** Returns the bounds of the first night that has not ended at `utcMs`. */
const findCurrentBounds = (sunTrack: Track, utcMs: number, longitudeDeg: number): NightBounds => {
  // True noon is up to 17 minutes from mean noon, so the search starts at least an hour back.
  const noonOffsetMs = (0.5 - longitudeDeg / 360) * DAY_MS;
  const dayIndex = Math.floor((utcMs - HOUR_MS - noonOffsetMs) / DAY_MS);
  const meanNoonUtcMs = dayIndex * DAY_MS + noonOffsetMs;
  const bounds = findBoundsAfter(sunTrack, meanNoonUtcMs);
  return utcMs <= bounds.span.endUtcMs ? bounds : findBoundsAfter(sunTrack, meanNoonUtcMs + DAY_MS);
};

/** Returns the night in progress at `utcMs`, or the coming one if the Sun has risen. */
export const computeNight = (utcMs: number, position: GeoPosition): Night => {
  const sunTrack = createTrack(getBody('sun'), position);
  const moonTrack = createTrack(getBody('moon'), position);
  const { noonToNoon, ...bounds } = findCurrentBounds(sunTrack, utcMs, position.longitudeDeg);
  const window = {
    startUtcMs: Math.max(bounds.span.startUtcMs - WINDOW_MARGIN_MS, noonToNoon.startUtcMs),
    endUtcMs: Math.min(bounds.span.endUtcMs + WINDOW_MARGIN_MS, noonToNoon.endUtcMs),
  };

  const findDuskToDawn = (kind: TwilightKind): TimeInterval | null =>
    selectLongest(findDuskToDawnIntervals(sunTrack, kind, noonToNoon));
  const darkness = findDuskToDawn('astronomical');
  const duskToDawn = {
    civil: findDuskToDawn('civil'),
    nautical: findDuskToDawn('nautical'),
    astronomical: darkness,
  };
  const phaseChangesUtcMs = [
    bounds.sunsetUtcMs,
    bounds.sunriseUtcMs,
    ...Object.values(duskToDawn).flatMap((part) => (part ? [part.startUtcMs, part.endUtcMs] : [])),
  ].filter((changeUtcMs) => changeUtcMs !== null);

  return {
    ...bounds,
    window,
    midnightUtcMs: getMidpointUtcMs(noonToNoon),
    duskToDawn,
    skyPhases: splitInterval(window, phaseChangesUtcMs).map((part) => ({
      ...part,
      phase: getSkyPhase(sunTrack, getMidpointUtcMs(part)),
    })),
    moonUpIntervals: findPositiveIntervals(moonTrack.getHorizonClearanceDeg, window),
    moonlessIntervals: darkness ? findDownIntervals(moonTrack, darkness) : [],
  };
};

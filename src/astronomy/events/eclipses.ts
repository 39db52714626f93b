import { MathUtils } from 'three';

import { getBody } from '@/catalog/bodies';
import { HOUR_MS } from '@/helpers/timeUnits';
import type { GeoPosition } from '@/types/place';

import type { TimeFunction, TimeInterval } from '../timeSearch';
import { createIntervalAround, findMinimum, findPositiveIntervals, findRoot } from '../timeSearch';
import { createTrack } from '../track';
import type { EclipseGeometry } from './eclipseGeometry';
import { computeLunarGeometry, computeSolarGeometry } from './eclipseGeometry';
import type { GeocentricEphemeris } from './geocentricEphemeris';
import type { EclipseEvent, EclipseStage, MoonQuarterEvent } from './types';

/** The depth of each phase is positive while the phase lasts. */
type DepthFunction = (geometry: EclipseGeometry) => number;

/** The peak is within this time of the new or full Moon, and every contact of the peak. */
const SEARCH_RADIUS_MS = 4 * HOUR_MS;
/** No eclipse happens anywhere if the Moon passes farther from the line of the Sun and Earth. */
const MAX_MISALIGNMENT_DEG = 1.7;

const getOuterDepthDeg: DepthFunction = (geometry) =>
  geometry.outerRadiusDeg + geometry.eclipsedRadiusDeg - geometry.separationDeg;

const getPartialDepthDeg: DepthFunction = (geometry) =>
  geometry.coverRadiusDeg + geometry.eclipsedRadiusDeg - geometry.separationDeg;

const getCentralDepthDeg: DepthFunction = (geometry) =>
  Math.abs(geometry.coverRadiusDeg - geometry.eclipsedRadiusDeg) - geometry.separationDeg;

const classifyStage = (
  geometry: EclipseGeometry,
  isSolar: boolean,
): Omit<EclipseStage, 'utcMs'> => {
  const diameterDeg = 2 * geometry.eclipsedRadiusDeg;
  const magnitude = getPartialDepthDeg(geometry) / diameterDeg;
  if (magnitude < 0 && !isSolar) {
    return { eclipseKind: 'penumbral', magnitude: getOuterDepthDeg(geometry) / diameterDeg };
  }
  if (getCentralDepthDeg(geometry) <= 0) return { eclipseKind: 'partial', magnitude };

  const diameterRatio = geometry.coverRadiusDeg / geometry.eclipsedRadiusDeg;
  return {
    eclipseKind: diameterRatio < 1 ? 'annular' : 'total',
    magnitude: isSolar ? diameterRatio : magnitude,
  };
};

/** Returns the interval around `peakUtcMs` in which `getDepthDeg` is positive. */
const findContacts = (getDepthDeg: TimeFunction, peakUtcMs: number): TimeInterval | null => {
  if (getDepthDeg(peakUtcMs) <= 0) return null;

  const searchInterval = createIntervalAround(peakUtcMs, SEARCH_RADIUS_MS);
  const startUtcMs = findRoot(getDepthDeg, { ...searchInterval, endUtcMs: peakUtcMs });
  const endUtcMs = findRoot(getDepthDeg, { ...searchInterval, startUtcMs: peakUtcMs });
  return startUtcMs === null || endUtcMs === null ? null : { startUtcMs, endUtcMs };
};

/** Returns the time within `intervals` that is nearest to `utcMs`. */
const findNearestTime = (intervals: TimeInterval[], utcMs: number): number | undefined =>
  intervals
    .map(({ startUtcMs, endUtcMs }) => MathUtils.clamp(utcMs, startUtcMs, endUtcMs))
    .sort((first, second) => Math.abs(first - utcMs) - Math.abs(second - utcMs))[0];

const getVisibility = (
  upIntervals: TimeInterval[],
  phase: TimeInterval,
): EclipseEvent['visibility'] => {
  if (upIntervals.length === 0) return 'none';
  const isAlwaysUp = upIntervals.some(
    ({ startUtcMs, endUtcMs }) => startUtcMs <= phase.startUtcMs && endUtcMs >= phase.endUtcMs,
  );
  return isAlwaysUp ? 'whole' : 'part';
};

/**
 * Yields the eclipse at `moonQuarter`, if there is one, as seen from `position`. Each empty result
 * before it ends one part of the search, so that the caller can pause.
 */
export function* searchEclipse(
  ephemeris: GeocentricEphemeris,
  moonQuarter: MoonQuarterEvent,
  position: GeoPosition,
): Generator<EclipseEvent[], void> {
  const elongationDeg = ephemeris.getSeparationDeg('sun', 'moon', moonQuarter.utcMs);
  if (Math.min(elongationDeg, 180 - elongationDeg) > MAX_MISALIGNMENT_DEG) return;

  const isSolar = moonQuarter.quarter === 'new';
  const getGeometry = (utcMs: number): EclipseGeometry =>
    isSolar
      ? computeSolarGeometry(position, utcMs)
      : computeLunarGeometry(
          ephemeris.getPosition('sun', utcMs).vector,
          ephemeris.getPosition('moon', utcMs).vector,
        );
  const peakUtcMs = findMinimum(
    (utcMs) => getGeometry(utcMs).separationDeg ** 2,
    createIntervalAround(moonQuarter.utcMs, SEARCH_RADIUS_MS),
  );
  if (peakUtcMs === null) return;
  yield [];

  const findPhase = (getDepthDeg: DepthFunction): TimeInterval | null =>
    findContacts((utcMs) => getDepthDeg(getGeometry(utcMs)), peakUtcMs);
  const span = findPhase(getOuterDepthDeg);
  if (!span) return;
  yield [];

  const object = getBody(isSolar ? 'sun' : 'moon');
  const track = createTrack(object, position);
  const upIntervals = findPositiveIntervals(track.getHorizonClearanceDeg, span);
  if (isSolar && upIntervals.length === 0) return;

  const getStage = (utcMs: number): EclipseStage => ({
    utcMs,
    ...classifyStage(getGeometry(utcMs), isSolar),
  });
  const partialPhase = isSolar ? span : findPhase(getPartialDepthDeg);
  const eclipse: EclipseEvent = {
    kind: isSolar ? 'solarEclipse' : 'lunarEclipse',
    object,
    ...getStage(findNearestTime(upIntervals, peakUtcMs) ?? peakUtcMs),
    visibility: getVisibility(upIntervals, partialPhase ?? span),
    peak: getStage(peakUtcMs),
    span,
    partialPhase,
    centralPhase: findPhase(getCentralDepthDeg),
  };
  yield [eclipse];
}

import { Search } from 'astronomy-engine';

import { HOUR_MS, MINUTE_MS } from '@/helpers/timeUnits';

import { createEngineTime } from './engine';

export interface TimeInterval {
  startUtcMs: number;
  endUtcMs: number;
}

export type TimeFunction = (utcMs: number) => number;

const ROOT_TOLERANCE_S = 0.2;
const MAX_ITERATION_COUNT = 100;

const ALTITUDE_STEP_MS = 2 * HOUR_MS;
/** In one step, from the Earth's rotation and the Moon's own motion. */
const MAX_ALTITUDE_CHANGE_DEG = 32;
/** Between any time and a culmination near the horizon, one step away. */
const MAX_CULMINATION_CHANGE_DEG = 9;

export const createIntervalAround = (utcMs: number, radiusMs: number): TimeInterval => ({
  startUtcMs: utcMs - radiusMs,
  endUtcMs: utcMs + radiusMs,
});

export const getMidpointUtcMs = ({ startUtcMs, endUtcMs }: TimeInterval): number =>
  Math.round((startUtcMs + endUtcMs) / 2);

/** Both ends belong to the interval. */
export const isWithinInterval = (utcMs: number, { startUtcMs, endUtcMs }: TimeInterval): boolean =>
  utcMs >= startUtcMs && utcMs <= endUtcMs;

/** Returns consecutive intervals that cover `interval`. Cut times outside it are ignored. */
export const splitInterval = (
  { startUtcMs, endUtcMs }: TimeInterval,
  cutTimesUtcMs: number[],
): TimeInterval[] => {
  const cuts = cutTimesUtcMs
    .filter((utcMs) => utcMs > startUtcMs && utcMs < endUtcMs)
    .sort((first, second) => first - second);
  return [startUtcMs, ...cuts].map((utcMs, index) => ({
    startUtcMs: utcMs,
    endUtcMs: cuts[index] ?? endUtcMs,
  }));
};

/**
 * Returns the intervals between multiples of `stepMs` that overlap `interval`. A search on this
 * fixed grid gives an event the same time, wherever the search starts.
 */
export const listGridIntervals = (interval: TimeInterval, stepMs: number): TimeInterval[] => {
  const firstIndex = Math.floor(interval.startUtcMs / stepMs);
  const count = Math.ceil(interval.endUtcMs / stepMs) - firstIndex;
  return Array.from({ length: count }, (_, index) => ({
    startUtcMs: (firstIndex + index) * stepMs,
    endUtcMs: (firstIndex + index + 1) * stepMs,
  }));
};

/** Returns when `evaluate` changes sign, or null if it has the same sign at both ends. */
export const findRoot = (evaluate: TimeFunction, interval: TimeInterval): number | null => {
  const startValue = evaluate(interval.startUtcMs);
  const endValue = evaluate(interval.endUtcMs);
  const isAscending = startValue < 0 && endValue >= 0;
  const isDescending = startValue > 0 && endValue <= 0;
  if (!isAscending && !isDescending) return null;

  // `Search` finds ascending roots only.
  const sign = isAscending ? 1 : -1;
  const root = Search(
    ({ date }) => sign * evaluate(date.getTime()),
    createEngineTime(interval.startUtcMs),
    createEngineTime(interval.endUtcMs),
    {
      init_f1: sign * startValue,
      init_f2: sign * endValue,
      dt_tolerance_seconds: ROOT_TOLERANCE_S,
      iter_limit: MAX_ITERATION_COUNT,
    },
  );
  return root && root.date.getTime();
};

/** Returns a function that is proportional to the derivative of `evaluate`. */
const createSlopeFunction =
  (evaluate: TimeFunction): TimeFunction =>
  (utcMs) =>
    evaluate(utcMs + MINUTE_MS) - evaluate(utcMs - MINUTE_MS);

/** Returns the time of the local minimum, if any. `interval` may hold one extremum at most. */
export const findMinimum = (evaluate: TimeFunction, interval: TimeInterval): number | null => {
  const evaluateSlope = createSlopeFunction(evaluate);
  return evaluateSlope(interval.startUtcMs) < 0 ? findRoot(evaluateSlope, interval) : null;
};

/** Returns the roots of an altitude in `step`: two if it only grazes zero. */
const findAltitudeRoots = (getAltitudeDeg: TimeFunction, step: TimeInterval): number[] => {
  const startDeg = getAltitudeDeg(step.startUtcMs);
  if (Math.abs(startDeg) > MAX_ALTITUDE_CHANGE_DEG) return [];

  const rootUtcMs = findRoot(getAltitudeDeg, step);
  if (rootUtcMs !== null) return [rootUtcMs];
  if (Math.abs(startDeg) > MAX_CULMINATION_CHANGE_DEG) return [];

  const extremumUtcMs = findRoot(createSlopeFunction(getAltitudeDeg), step);
  if (extremumUtcMs === null) return [];
  return splitInterval(step, [extremumUtcMs]).flatMap(
    (part) => findRoot(getAltitudeDeg, part) ?? [],
  );
};

/** Returns the parts of `interval` in which an altitude, measured from any level, is positive. */
export const findPositiveIntervals = (
  getAltitudeDeg: TimeFunction,
  interval: TimeInterval,
): TimeInterval[] => {
  const roots = listGridIntervals(interval, ALTITUDE_STEP_MS).flatMap((step) =>
    findAltitudeRoots(getAltitudeDeg, step),
  );
  return splitInterval(interval, roots).filter(
    (part) => getAltitudeDeg(getMidpointUtcMs(part)) > 0,
  );
};

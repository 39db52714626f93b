import { wrapAngleDeg } from '../frames';
import type { TimeFunction, TimeInterval } from '../timeSearch';
import { findRoot } from '../timeSearch';

/** Returns when an angle passes `targetDeg`. It must change by less than 90° in `interval`. */
export const findAngleCrossing = (
  getAngleDeg: TimeFunction,
  targetDeg: number,
  interval: TimeInterval,
): number | null => {
  const getOffsetDeg: TimeFunction = (utcMs) => wrapAngleDeg(getAngleDeg(utcMs) - targetDeg);
  // The offset also changes sign opposite the target, where it wraps around.
  return Math.abs(getOffsetDeg(interval.startUtcMs)) < 90 ? findRoot(getOffsetDeg, interval) : null;
};

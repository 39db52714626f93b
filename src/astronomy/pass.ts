import type { SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { MS_PER_DAY } from './constants';
import { findPositiveIntervals } from './timeSearch';
import type { TrackPoint } from './track';
import { createTrack } from './track';

export interface Pass {
  /** `upAllDay` and `doesNotRise` mean that no horizon crossing falls in the next 24 hours. */
  status: 'up' | 'down' | 'upAllDay' | 'doesNotRise';
  /** Null without a crossing, and if the object has been up for more than 24 hours. */
  rise: TrackPoint | null;
  /** The meridian transit. Null if the object is not up during one. */
  highestPoint: TrackPoint | null;
  /** Null without a crossing, and if the object rises and is still up 48 hours from now. */
  set: TrackPoint | null;
}

/** Returns the current pass if `object` is up at `utcMs`, and else the next one. */
export const computePass = (object: SkyObject, utcMs: number, position: GeoPosition): Pass => {
  const track = createTrack(object, position);
  const crossingLimitUtcMs = utcMs + MS_PER_DAY;
  const searchInterval = { startUtcMs: utcMs - MS_PER_DAY, endUtcMs: utcMs + 2 * MS_PER_DAY };
  const upInterval = findPositiveIntervals(track.getHorizonClearanceDeg, searchInterval).find(
    ({ endUtcMs }) => endUtcMs >= utcMs,
  );
  if (!upInterval || upInterval.startUtcMs > crossingLimitUtcMs) {
    return { status: 'doesNotRise', rise: null, highestPoint: null, set: null };
  }

  const transits = track.findTransits(upInterval).map(track.getPoint);
  const highestPoint = transits.find((point) => point.utcMs >= utcMs) ?? transits.at(-1) ?? null;
  const { startUtcMs, endUtcMs } = upInterval;
  const isUp = startUtcMs <= utcMs;
  if (isUp && endUtcMs > crossingLimitUtcMs) {
    return { status: 'upAllDay', rise: null, highestPoint, set: null };
  }

  return {
    status: isUp ? 'up' : 'down',
    rise: startUtcMs > searchInterval.startUtcMs ? track.getPoint(startUtcMs) : null,
    highestPoint,
    set: endUtcMs < searchInterval.endUtcMs ? track.getPoint(endUtcMs) : null,
  };
};

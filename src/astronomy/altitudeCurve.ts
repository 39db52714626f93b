import { MathUtils } from 'three';

import type { SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import type { TimeInterval } from './timeSearch';
import type { TrackPoint } from './track';
import { createTrack } from './track';

/** Returns `pointCount` evenly spaced points, from the start of `interval` to its end. */
export const computeAltitudeCurve = (
  object: SkyObject,
  { startUtcMs, endUtcMs }: TimeInterval,
  position: GeoPosition,
  pointCount: number,
): TrackPoint[] => {
  const track = createTrack(object, position);
  return Array.from({ length: pointCount }, (_, index) =>
    track.getPoint(Math.round(MathUtils.lerp(startUtcMs, endUtcMs, index / (pointCount - 1)))),
  );
};

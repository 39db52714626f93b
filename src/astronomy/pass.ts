import { DAY_MS } from '@/helpers/timeUnits';
import type { SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import type { TimeInterval } from './timeSearch';
import { findPositiveIntervals } from './timeSearch';
import type { TrackPoint } from './track';
import { createTrack } from './track';

export interface Pass {
  /** `upAllDay` and `doesNotRise` mean that no horizon crossing falls in the next 24 hours. */
  status: 'up' | 'down' | 'upAllDay' | 'doesNotRise';
  /** Null without a crossing, and at the end of a pass of more than 24 hours. */
  rise: TrackPoint | null;
  /** The meridian transit. Null if the object is not up during one. */
  highestPoint: TrackPoint | null;
  /** Null without a crossing, and before a pass of more than 24 hours. */
  set: TrackPoint | null;
}

/** Keeps a pass current at the instant of its set, which users can jump to. */
const SET_MARGIN_MS = 1000;

/** Returns the current pass if `object` is up at `utcMs`, and else the next one. */
export const computePass = (object: SkyObject, utcMs: number, position: GeoPosition): Pass => {
  const track = createTrack(object, position);
  const findUpIntervals = (startUtcMs: number): TimeInterval[] =>
    findPositiveIntervals(track.getHorizonClearanceDeg, {
      startUtcMs,
      endUtcMs: startUtcMs + DAY_MS,
    });
  const findHighestPoint = (interval: TimeInterval): TrackPoint | null => {
    const transits = track.findTransits(interval).map(track.getPoint);
    return transits.find((point) => point.utcMs >= utcMs) ?? transits.at(-1) ?? null;
  };

  const searchStartUtcMs = utcMs - SET_MARGIN_MS;
  const [upcoming] = findUpIntervals(searchStartUtcMs);
  if (!upcoming) return { status: 'doesNotRise', rise: null, highestPoint: null, set: null };

  const hasRisen = upcoming.startUtcMs === searchStartUtcMs;
  if (hasRisen && upcoming.endUtcMs === searchStartUtcMs + DAY_MS) {
    return { status: 'upAllDay', rise: null, highestPoint: findHighestPoint(upcoming), set: null };
  }

  // One end of the pass is known. A second search covers the 24 hours on its other side.
  const pass =
    (hasRisen
      ? findUpIntervals(upcoming.endUtcMs - DAY_MS).at(-1)
      : findUpIntervals(upcoming.startUtcMs).at(0)) ?? upcoming;
  const hasBothEnds = pass.endUtcMs - pass.startUtcMs < DAY_MS;
  return {
    status: pass.startUtcMs <= utcMs ? 'up' : 'down',
    rise: hasBothEnds || !hasRisen ? track.getPoint(pass.startUtcMs) : null,
    highestPoint: findHighestPoint(pass),
    set: hasBothEnds || hasRisen ? track.getPoint(pass.endUtcMs) : null,
  };
};

import type { TimeInterval } from '@/astronomy/timeSearch';

import { DAY_MS, HOUR_MS } from './timeUnits';
import { convertUtcToWallClock, convertWallClockToUtc } from './wallClock';

/** Each divides a day, and exceeds the hour that a clock change skips. */
const TICK_STEPS_MS = [2, 3, 4, 6, 12].map((hourCount) => hourCount * HOUR_MS);

/** Returns round local hours in `interval`, on an axis with room for `maxLabelCount` labels. */
export const listHourTicks = (
  { startUtcMs, endUtcMs }: TimeInterval,
  maxLabelCount: number,
  timeZone: string,
): number[] => {
  const labelSpanMs = (endUtcMs - startUtcMs) / maxLabelCount;
  const stepMs = TICK_STEPS_MS.find((candidateMs) => candidateMs >= labelSpanMs) ?? DAY_MS;
  // A centered label that is nearer to an end would extend beyond the axis.
  const marginMs = labelSpanMs / 4;
  const firstIndex = Math.ceil(convertUtcToWallClock(startUtcMs + marginMs, timeZone) / stepMs);
  const lastIndex = Math.floor(convertUtcToWallClock(endUtcMs - marginMs, timeZone) / stepMs);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    convertWallClockToUtc((firstIndex + offset) * stepMs, timeZone),
  );
};

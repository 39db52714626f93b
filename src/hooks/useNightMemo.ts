import { useState } from 'react';

import type { Night } from '@/astronomy/night';
import { isWithinInterval, type TimeInterval } from '@/astronomy/timeSearch';
import { HOUR_MS } from '@/helpers/timeUnits';
import type { GeoPosition } from '@/types/place';

/** The previous night ends by noon at the latest, so it has always ended this long before midnight. */
const AFTERNOON_TO_MIDNIGHT_MS = 11.5 * HOUR_MS;

interface CacheEntry<Result> {
  result: Result;
  position: GeoPosition;
  validInterval: TimeInterval;
}

/** Calls `computeResult` again only when `position` changes or `utcMs` leaves the result's night. */
export const useNightMemo = <Result extends { night: Night }>(
  computeResult: (utcMs: number, position: GeoPosition) => Result,
  utcMs: number,
  position: GeoPosition,
): Result => {
  const createEntry = (): CacheEntry<Result> => {
    const result = computeResult(utcMs, position);
    const { midnightUtcMs, span } = result.night;
    const startUtcMs = Math.min(utcMs, midnightUtcMs - AFTERNOON_TO_MIDNIGHT_MS);
    const endUtcMs = Math.max(utcMs, span.endUtcMs);
    return { result, position, validInterval: { startUtcMs, endUtcMs } };
  };

  const [entry, setEntry] = useState(createEntry);
  if (entry.position === position && isWithinInterval(utcMs, entry.validInterval))
    return entry.result;

  const nextEntry = createEntry();
  setEntry(nextEntry);
  return nextEntry.result;
};

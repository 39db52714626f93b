import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/helpers/timeUnits';
import type { GeoPosition } from '@/types/place';

import { useObserver } from './useObserver';
import { useServices } from './useServices';
import { subscribeToSkyTime } from './useSkyTime';

/** About 1 km, which moves a sunset by a few seconds. */
const POSITION_TOLERANCE_DEG = 0.01;

export interface TonightInputs {
  utcMs: number;
  position: GeoPosition;
}

const isWithinTolerance = (first: GeoPosition, second: GeoPosition): boolean =>
  Math.abs(first.latitudeDeg - second.latitudeDeg) < POSITION_TOLERANCE_DEG &&
  Math.abs(first.longitudeDeg - second.longitudeDeg) < POSITION_TOLERANCE_DEG;

/**
 * Follows the sky time and the observer only while `isVisible`, so a hidden tab computes nothing.
 * The jitter of a refreshed fix is ignored, because it would rebuild the list under the reader.
 */
export const useTonightInputs = (isVisible: boolean): TonightInputs | null => {
  const { clock } = useServices();
  const observer = useObserver();
  const [inputs, setInputs] = useState<TonightInputs | null>(null);

  useEffect(() => {
    if (!isVisible) return undefined;
    return subscribeToSkyTime(clock, MINUTE_MS, (utcMs) =>
      setInputs((previous) => ({
        utcMs,
        position:
          previous && isWithinTolerance(previous.position, observer) ? previous.position : observer,
      })),
    );
  }, [clock, observer, isVisible]);

  return inputs;
};

import { type BestView, findBestView, listVisiblePlanets } from '@/astronomy/bestViews';
import { computeMoonPhase, type MoonPhase } from '@/astronomy/moonPhase';
import { computeNight, type Night } from '@/astronomy/night';
import { getBody } from '@/catalog/bodies';
import type { GeoPosition } from '@/types/place';

export interface Tonight {
  night: Night;
  /** Null if the Moon is not up in a dark enough sky. */
  moonView: BestView | null;
  /** At the time of `moonView`, or else at midnight. */
  moonPhase: MoonPhase;
  planetViews: BestView[];
}

/** Returns the first content of the Tonight tab. The rest is computed in slices. */
export const computeTonight = (utcMs: number, position: GeoPosition): Tonight => {
  const night = computeNight(utcMs, position);
  const moonView = findBestView(getBody('moon'), night, position);
  return {
    night,
    moonView,
    moonPhase: computeMoonPhase(moonView?.utcMs ?? night.midnightUtcMs),
    planetViews: listVisiblePlanets(night, position),
  };
};

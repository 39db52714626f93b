import { computeSeparationDeg, convertHorizontalToVector } from '@/astronomy/frames';
import { computeObjectPosition } from '@/astronomy/objectPosition';
import { getBody } from '@/catalog/bodies';
import type { Catalog } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { type BrightObject, listBrightObjects } from './brightObjects';

/** Includes Polaris. */
const MAX_TARGET_MAGNITUDE = 2;
/** Lower objects are usually hidden. Near the zenith, a small aiming error is a large azimuth. */
const TARGET_ALTITUDE_RANGE_DEG = { min: 3, max: 75 };
/** Nobody is asked to sight on the Sun or beside it. */
const MIN_SUN_SEPARATION_DEG = 15;

/** Returns the objects that a user can see and aim at to correct the heading, brightest first. */
export const listAlignmentTargets = (
  catalog: Catalog,
  utcMs: number,
  position: GeoPosition,
): BrightObject[] => {
  const sun = computeObjectPosition(getBody('sun'), utcMs, position);
  const isTarget = (candidate: BrightObject): boolean =>
    candidate.object.kind !== 'deepSky' &&
    candidate.visibilityMargin > 0 &&
    candidate.altitudeDeg >= TARGET_ALTITUDE_RANGE_DEG.min &&
    candidate.altitudeDeg <= TARGET_ALTITUDE_RANGE_DEG.max &&
    computeSeparationDeg(convertHorizontalToVector(candidate), sun.direction) >=
      MIN_SUN_SEPARATION_DEG;

  return listBrightObjects(catalog, utcMs, position, MAX_TARGET_MAGNITUDE)
    .filter(isTarget)
    .sort((first, second) => first.magnitude - second.magnitude);
};

import { MathUtils, Vector3 } from 'three';

import {
  computeJ2000ToHorizontal,
  convertVectorToHorizontal,
  type HorizontalCoordinates,
} from '@/astronomy/frames';
import { computeFixedDirection, computeObjectPosition } from '@/astronomy/objectPosition';
import { applyRefraction } from '@/astronomy/refraction';
import { getBody } from '@/catalog/bodies';
import { countStarsWithin } from '@/catalog/starCount';
import type { Catalog, SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

/** People do not single out a fainter object with the naked eye. */
const MAX_MAGNITUDE = 4;

// These describe the eye in the real sky. The picture has its own, which show more stars.
const EXTINCTION_MAG_PER_AIRMASS = 0.2;
/** The naked-eye limit is −4 by day, and 0.8 magnitudes fainter per degree of twilight. */
const DAYLIGHT_LIMIT_MAG = -4;
const NIGHT_LIMIT_MAG = 6;
const LIMIT_MAG_PER_SUN_DEG = 0.8;

export interface BrightObject extends HorizontalCoordinates {
  object: SkyObject;
  magnitude: number;
  /** Magnitudes by which the object exceeds the naked-eye limit. Negative if it is too faint. */
  visibilityMargin: number;
}

/** Rozenberg's formula (1966), which stays finite at the horizon. */
const computeAirmass = (altitudeDeg: number): number => {
  const sinAltitude = Math.sin(MathUtils.degToRad(altitudeDeg));
  return 1 / (sinAltitude + 0.025 * Math.exp(-11 * sinAltitude));
};

/** Returns the bodies, stars and deep-sky objects to `maxMagnitude` that are above the horizon. */
export const listBrightObjects = (
  catalog: Catalog,
  utcMs: number,
  position: GeoPosition,
  maxMagnitude = MAX_MAGNITUDE,
): BrightObject[] => {
  const sun = computeObjectPosition(getBody('sun'), utcMs, position);
  const twilightLimitMag = DAYLIGHT_LIMIT_MAG - LIMIT_MAG_PER_SUN_DEG * sun.altitudeDeg;
  const limitMag = MathUtils.clamp(twilightLimitMag, DAYLIGHT_LIMIT_MAG, NIGHT_LIMIT_MAG);
  const brightObjects: BrightObject[] = [];

  const addObject = (
    object: SkyObject,
    magnitude: number,
    { altitudeDeg, azimuthDeg }: HorizontalCoordinates,
  ): void => {
    if (altitudeDeg <= 0) return;
    const extinctionMag = EXTINCTION_MAG_PER_AIRMASS * (computeAirmass(altitudeDeg) - 1);
    const visibilityMargin = limitMag - magnitude - extinctionMag;
    brightObjects.push({ object, magnitude, altitudeDeg, azimuthDeg, visibilityMargin });
  };

  for (const body of catalog.bodies) {
    const { magnitude, ...coordinates } = computeObjectPosition(body, utcMs, position);
    if (magnitude !== null && magnitude <= maxMagnitude) addObject(body, magnitude, coordinates);
  }

  const j2000ToHorizontal = computeJ2000ToHorizontal(utcMs, position);
  const stars = catalog.stars.slice(0, countStarsWithin(catalog.stars, maxMagnitude));
  const direction = new Vector3();
  for (const object of [...stars, ...catalog.deepSkyObjects]) {
    if (object.magnitude === null || object.magnitude > maxMagnitude) continue;
    computeFixedDirection(object, utcMs, direction).applyMatrix3(j2000ToHorizontal);
    const { altitudeDeg, azimuthDeg } = convertVectorToHorizontal(direction);
    addObject(object, object.magnitude, { altitudeDeg: applyRefraction(altitudeDeg), azimuthDeg });
  }
  return brightObjects;
};

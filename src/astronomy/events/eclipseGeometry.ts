import { MathUtils, type Vector3 } from 'three';

import type { GeoPosition } from '@/types/place';

import { computeAngularRadiusDeg, computeBodyVector } from '../bodyState';
import { KM_PER_AU } from '../constants';
import { computeSeparationDeg } from '../frames';

/** An eclipsed disc, and the disc that covers it: the Moon, or the Earth's umbra. */
export interface EclipseGeometry {
  separationDeg: number;
  eclipsedRadiusDeg: number;
  coverRadiusDeg: number;
  /** The Earth's penumbra. In a solar eclipse it equals `coverRadiusDeg`. */
  outerRadiusDeg: number;
}

const EARTH_RADIUS_KM = 6378.137;
/** Danjon's allowance for the Earth's atmosphere and flattening. */
const SHADOW_ENLARGEMENT = 1.01;

const computeParallaxDeg = (distanceAu: number): number =>
  Math.asin(EARTH_RADIUS_KM / (distanceAu * KM_PER_AU)) * MathUtils.RAD2DEG;

/** `sun` and `moon` are apparent geocentric positions, in astronomical units. */
export const computeLunarGeometry = (sun: Vector3, moon: Vector3): EclipseGeometry => {
  const sunRadiusDeg = computeAngularRadiusDeg('sun', sun.length());
  const meanShadowRadiusDeg =
    SHADOW_ENLARGEMENT * computeParallaxDeg(moon.length()) + computeParallaxDeg(sun.length());
  return {
    separationDeg: 180 - computeSeparationDeg(sun, moon),
    eclipsedRadiusDeg: computeAngularRadiusDeg('moon', moon.length()),
    coverRadiusDeg: meanShadowRadiusDeg - sunRadiusDeg,
    outerRadiusDeg: meanShadowRadiusDeg + sunRadiusDeg,
  };
};

export const computeSolarGeometry = (position: GeoPosition, utcMs: number): EclipseGeometry => {
  const sun = computeBodyVector('sun', utcMs, position);
  const moon = computeBodyVector('moon', utcMs, position);
  const moonRadiusDeg = computeAngularRadiusDeg('moon', moon.length());
  return {
    separationDeg: computeSeparationDeg(sun, moon),
    eclipsedRadiusDeg: computeAngularRadiusDeg('sun', sun.length()),
    coverRadiusDeg: moonRadiusDeg,
    outerRadiusDeg: moonRadiusDeg,
  };
};

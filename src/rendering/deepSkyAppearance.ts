import { MathUtils } from 'three';

import { isMessierObject } from '@/catalog/skyObjects';
import type { DeepSkyObject } from '@/types/catalog';

import type { SkyView } from './skyView';

export const MIN_SYMBOL_RADIUS_PT = 4.5;

/** Stands in for the magnitude of the few large objects that have none. */
const DEFAULT_MAGNITUDE = 4.5;
/** Objects outside Messier's list rank this much fainter, unless they are named and large. */
const OBSCURITY_PENALTY_MAG = 3;
const LARGE_AXIS_ARCMIN = 25;
/** Objects up to this magnitude show in the default view, and all show in the narrowest. */
const WIDE_VIEW = { fovDeg: 60, magnitude: 4.1 };
const NARROW_VIEW = { fovDeg: 24, magnitude: 10 };
const MIN_DARKNESS = 0.25;

export const getDeepSkyMagnitude = (object: DeepSkyObject): number =>
  object.magnitude ?? DEFAULT_MAGNITUDE;

/** Returns the widest field of view in which `object` is drawn. */
export const computeMaxFovDeg = (object: DeepSkyObject): number => {
  const isWellKnown =
    isMessierObject(object) ||
    (object.name !== null && (object.majorAxisArcmin ?? 0) >= LARGE_AXIS_ARCMIN);
  const magnitude = getDeepSkyMagnitude(object) + (isWellKnown ? 0 : OBSCURITY_PENALTY_MAG);
  const weight = MathUtils.inverseLerp(WIDE_VIEW.magnitude, NARROW_VIEW.magnitude, magnitude);
  return WIDE_VIEW.fovDeg * (NARROW_VIEW.fovDeg / WIDE_VIEW.fovDeg) ** Math.min(weight, 1);
};

/** Returns the major and the minor semi-axis; an object of unknown size is a point. */
export const computeSemiAxesRad = ({
  majorAxisArcmin,
  minorAxisArcmin,
}: DeepSkyObject): [number, number] => [
  MathUtils.degToRad((majorAxisArcmin ?? 0) / 2 / 60),
  MathUtils.degToRad((minorAxisArcmin ?? majorAxisArcmin ?? 0) / 2 / 60),
];

/** Returns the mean radius of the symbol of `object`. */
export const computeSymbolRadiusPt = (object: DeepSkyObject, pointsPerRadian: number): number => {
  const [majorRad, minorRad] = computeSemiAxesRad(object);
  return Math.max(((majorRad + minorRad) / 2) * pointsPerRadian, MIN_SYMBOL_RADIUS_PT);
};

/** Returns whether the symbols are bright enough to be labelled and tapped. */
export const isDeepSkyVisible = ({ state, darkness }: SkyView): boolean =>
  state.extraLayers.deepSky && darkness >= MIN_DARKNESS;

import { Euler, MathUtils, Quaternion, Vector3 } from 'three';

import {
  convertVectorToHorizontal,
  type HorizontalCoordinates,
  wrapAngleDeg,
} from '@/astronomy/frames';

/** Beyond this altitude the view direction says too little about the azimuth. */
const POLE_ALTITUDE_DEG = 89.5;

const euler = new Euler();

/** Returns the view-to-horizontal rotation that looks at `direction` with a level horizon. */
export const computeLevelView = (
  { altitudeDeg, azimuthDeg }: HorizontalCoordinates,
  target = new Quaternion(),
): Quaternion =>
  target.setFromEuler(
    euler.set(MathUtils.degToRad(90 + altitudeDeg), 0, MathUtils.degToRad(-azimuthDeg), 'ZYX'),
  );

/** Returns the direction of the view's center, in the horizontal frame. */
export const getViewDirection = (viewToHorizontal: Quaternion, target = new Vector3()): Vector3 =>
  target.set(0, 0, -1).applyQuaternion(viewToHorizontal);

/** Returns the azimuth that the top edge of the view points to. */
export const getTopEdgeAzimuthDeg = (viewToHorizontal: Quaternion): number =>
  convertVectorToHorizontal(new Vector3(0, 1, 0).applyQuaternion(viewToHorizontal)).azimuthDeg;

/** Inverts `computeLevelView`, at the zenith and the nadir too. Roll is discarded. */
export const getViewCoordinates = (viewToHorizontal: Quaternion): HorizontalCoordinates => {
  const { altitudeDeg, azimuthDeg } = convertVectorToHorizontal(getViewDirection(viewToHorizontal));
  if (Math.abs(altitudeDeg) < POLE_ALTITUDE_DEG) return { altitudeDeg, azimuthDeg };
  const offsetDeg = altitudeDeg > 0 ? 180 : 0;
  return { altitudeDeg, azimuthDeg: (getTopEdgeAzimuthDeg(viewToHorizontal) + offsetDeg) % 360 };
};

/** Returns the shorter turn from `fromDeg` to `toDeg`, from −180° to 180°. */
export const computeTurnDeg = (fromDeg: number, toDeg: number): number =>
  wrapAngleDeg(toDeg - fromDeg);

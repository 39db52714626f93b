import { MathUtils, type Vector3 } from 'three';

import { convertVectorToHorizontal, type HorizontalCoordinates } from '@/astronomy/frames';

import { computeLevelView, computeTurnDeg } from './levelView';

/**
 * Degrees of azimuth per degree of finger travel, at most. It applies within about 10° of the
 * zenith and the nadir, where following the finger exactly would spin the sky.
 */
const MAX_AZIMUTH_GAIN = 6;

/** A finger's movement, as two directions in the view frame. */
export interface DragStep {
  from: Vector3;
  to: Vector3;
}

/** Returns the angle of `viewDirection` above the view's center, about the view's x axis. */
const getPitchRad = (viewDirection: Vector3): number =>
  Math.atan2(viewDirection.y, -viewDirection.z);

/** Returns the level view in which the sky that was under `from` is under `to`. */
export const solveDrag = (
  view: HorizontalCoordinates,
  { from, to }: DragStep,
): HorizontalCoordinates => {
  const skyDirection = from.clone().applyQuaternion(computeLevelView(view));

  // skyDirection.z = hypot(to.y, to.z) · sin(altitude + pitch). The second solution of the arcsine
  // holds when the finger is beyond the zenith or the nadir.
  const arcsineRad = Math.asin(MathUtils.clamp(skyDirection.z / Math.hypot(to.y, to.z), -1, 1));
  const startRad = MathUtils.degToRad(view.altitudeDeg) + getPitchRad(from);
  const endRad = Math.cos(startRad) >= 0 ? arcsineRad : Math.sign(startRad) * Math.PI - arcsineRad;
  const altitudeDeg = MathUtils.clamp(MathUtils.radToDeg(endRad - getPitchRad(to)), -90, 90);

  const fingerDirection = to.clone().applyQuaternion(computeLevelView({ ...view, altitudeDeg }));
  const turnDeg = computeTurnDeg(
    convertVectorToHorizontal(fingerDirection).azimuthDeg,
    convertVectorToHorizontal(skyDirection).azimuthDeg,
  );
  const hasCrossedPole = Math.abs(turnDeg) > 90;
  const maxTurnDeg = hasCrossedPole ? 0 : MAX_AZIMUTH_GAIN * MathUtils.radToDeg(from.angleTo(to));
  return {
    altitudeDeg,
    azimuthDeg: view.azimuthDeg + MathUtils.clamp(turnDeg, -maxTurnDeg, maxTurnDeg),
  };
};

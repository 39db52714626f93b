import { MathUtils, type Vector2, type Vector3 } from 'three';

import type { Viewport } from './types';

/** Keeps the direction straight behind the camera at a finite distance. */
export const MIN_PROJECTION_DIVISOR = 1e-6;

/** A direction θ from the view's center is drawn tan(θ / 2) times this scale from the center. */
export const computeProjectionScalePt = (fovDeg: number, viewport: Viewport): number =>
  Math.min(viewport.widthPt, viewport.heightPt) / 2 / Math.tan((fovDeg * MathUtils.DEG2RAD) / 4);

/** Stereographic projection of the unit vector `viewDirection`, in points from the top left. */
export const projectToScreen = (
  viewDirection: Vector3,
  fovDeg: number,
  viewport: Viewport,
  target: Vector2,
): Vector2 => {
  const scalePt =
    computeProjectionScalePt(fovDeg, viewport) /
    Math.max(1 - viewDirection.z, MIN_PROJECTION_DIVISOR);
  return target.set(
    viewport.widthPt / 2 + viewDirection.x * scalePt,
    viewport.heightPt / 2 - viewDirection.y * scalePt,
  );
};

/** Inverse of `projectToScreen`: returns a unit vector in the view frame. */
export const unprojectFromScreen = (
  xPt: number,
  yPt: number,
  fovDeg: number,
  viewport: Viewport,
  target: Vector3,
): Vector3 => {
  const scalePt = computeProjectionScalePt(fovDeg, viewport);
  const x = (xPt - viewport.widthPt / 2) / scalePt;
  const y = (viewport.heightPt / 2 - yPt) / scalePt;
  const radiusSquared = x * x + y * y;
  return target.set(2 * x, 2 * y, radiusSquared - 1).divideScalar(radiusSquared + 1);
};

/** Returns whether a screen position is inside `viewport` or within `marginPt` of it. */
export const isInViewport = ({ x, y }: Vector2, viewport: Viewport, marginPt: number): boolean =>
  x >= -marginPt &&
  y >= -marginPt &&
  x <= viewport.widthPt + marginPt &&
  y <= viewport.heightPt + marginPt;

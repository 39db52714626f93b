import { MathUtils, Vector2, Vector3 } from 'three';

import { computeSeparationDeg } from '@/astronomy/frames';
import type { Camera } from '@/camera/camera';
import { projectToScreen } from '@/rendering/projection';
import type { Viewport } from '@/rendering/types';

/** An object this close to the reticle is in view, even if panels leave no sky uncovered. */
const CENTER_RADIUS_PT = 40;

const VIEW_CENTER = new Vector3(0, 0, -1);

export const ARROW_SIZE_PT = 64;

/** The part of the view that no panel covers, in points from the view's top left corner. */
export interface UncoveredArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ArrowPlacement {
  /** From the center of the uncovered area. */
  offsetXPt: number;
  offsetYPt: number;
  /** Clockwise from screen up. */
  rotationDeg: number;
  remainingDeg: number;
}

/** Returns where the arrow to a horizontal `direction` stands, or null if that is in view. */
export const computeArrowPlacement = (
  direction: Vector3,
  { viewToHorizontal, fovDeg }: Pick<Camera, 'viewToHorizontal' | 'fovDeg'>,
  viewport: Viewport,
  area: UncoveredArea,
): ArrowPlacement | null => {
  const viewDirection = direction.clone().applyQuaternion(viewToHorizontal.clone().invert());
  const point = new Vector2();
  projectToScreen(viewDirection, fovDeg, viewport, point);
  const remainingDeg = computeSeparationDeg(viewDirection, VIEW_CENTER);
  const isInArea =
    point.x >= area.x &&
    point.x <= area.x + area.width &&
    point.y >= area.y &&
    point.y <= area.y + area.height;
  const isAtCenter =
    Math.hypot(point.x - viewport.widthPt / 2, point.y - viewport.heightPt / 2) < CENTER_RADIUS_PT;
  // The projection of the point directly behind the view is undefined.
  if (remainingDeg < 179 && (isInArea || isAtCenter)) return null;

  const rotationRad = Math.atan2(viewDirection.x, viewDirection.y);
  const [unitX, unitY] = [Math.sin(rotationRad), -Math.cos(rotationRad)];
  const distancePt = Math.min(
    Math.max(1, area.width - ARROW_SIZE_PT) / 2 / Math.abs(unitX),
    Math.max(1, area.height - ARROW_SIZE_PT) / 2 / Math.abs(unitY),
  );
  return {
    offsetXPt: Math.round(unitX * distancePt),
    offsetYPt: Math.round(unitY * distancePt),
    rotationDeg: Math.round(MathUtils.radToDeg(rotationRad)),
    remainingDeg: Math.round(remainingDeg),
  };
};

import { Quaternion } from 'three';

import { computeProjectionScalePt } from '../projection';
import type { SkyFrame, Viewport } from '../types';

/** A view at rest ignores smaller displacements, which are sensor noise. */
const MOTION_THRESHOLD_PT = 0.75;
/** Two displacements within this time are motion. Smaller ones are then drawn for as long. */
const MOTION_HOLD_MS = 300;
/** The sky turns 0.16 pt in this time, at the narrowest field of view. */
const TIME_THRESHOLD_MS = 2000;

/** `drift` is the sky's own turning in live time; `move` is any other visible change. */
export type Motion = 'none' | 'drift' | 'move';

export interface MotionDetector {
  /** Compares `frame` with the last frame for which it returned a motion. */
  detectMotion(frame: SkyFrame, viewport: Viewport): Motion;
}

export const createMotionDetector = (): MotionDetector => {
  const restOrientation = new Quaternion();
  const lastOrientation = new Quaternion();
  let lastFovDeg = 0;
  let lastUtcMs = 0;
  let displacementTimeMs = -Infinity;
  let holdEndMs = -Infinity;

  return {
    detectMotion({ frameTimeMs, utcMs, viewToHorizontal, fovDeg }, viewport) {
      const pointsPerRadian = computeProjectionScalePt(fovDeg, viewport) / 2;
      const isDisplaced =
        restOrientation.angleTo(viewToHorizontal) * pointsPerRadian > MOTION_THRESHOLD_PT;
      if (isDisplaced) {
        restOrientation.copy(viewToHorizontal);
        if (frameTimeMs - displacementTimeMs < MOTION_HOLD_MS)
          holdEndMs = frameTimeMs + MOTION_HOLD_MS;
        displacementTimeMs = frameTimeMs;
      }
      const elapsedMs = Math.abs(utcMs - lastUtcMs);
      const hasMoved =
        isDisplaced ||
        (frameTimeMs <= holdEndMs && !viewToHorizontal.equals(lastOrientation)) ||
        fovDeg !== lastFovDeg ||
        elapsedMs >= 2 * TIME_THRESHOLD_MS;
      if (!hasMoved && elapsedMs < TIME_THRESHOLD_MS) return 'none';

      lastOrientation.copy(viewToHorizontal);
      lastFovDeg = fovDeg;
      lastUtcMs = utcMs;
      return hasMoved ? 'move' : 'drift';
    },
  };
};

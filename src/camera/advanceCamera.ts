import { MathUtils, Quaternion } from 'three';

import {
  type Camera,
  createStillMotion,
  type ManualMotion,
  type SlewingMotion,
  type TrackingMotion,
} from './camera';
import { computeLevelView, computeTurnDeg } from './levelView';
import { advanceOverheadChart, applyOverheadChart } from './overheadChart';

const SLEW_DURATION_S = 0.9;
const TRANSITION_DURATION_S = 0.45;
const INERTIA_DECAY_PER_S = 3.5;
const MIN_INERTIA_DEG_PER_S = 0.3;
const ZOOM_DECAY_PER_S = 6;
const MIN_ZOOM_STEP_DEG = 0.02;

const motionView = new Quaternion();

/** The part of the orientation tracker that the camera reads. */
export interface ViewTracker {
  advanceView(frameTimeMs: number, viewToHorizontal: Quaternion): boolean;
  isAtRest(): boolean;
}

export interface CameraInput {
  frameTimeMs: number;
  elapsedS: number;
  tracker: ViewTracker;
  isOverheadChartAllowed: boolean;
  /** Slews, zooms and changes of mode complete at once. */
  isMotionReduced: boolean;
}

const advanceProgress = (progress: number, durationS: number, input: CameraInput): number =>
  input.isMotionReduced ? 1 : Math.min(1, progress + input.elapsedS / durationS);

const advanceTracking = (
  { overheadChart }: TrackingMotion,
  input: CameraInput,
): Quaternion | null => {
  const { tracker, frameTimeMs, elapsedS } = input;
  if (!tracker.advanceView(frameTimeMs, motionView)) return null;
  advanceOverheadChart(overheadChart, motionView, {
    elapsedS,
    isAtRest: tracker.isAtRest(),
    isAllowed: input.isOverheadChartAllowed,
  });
  applyOverheadChart(overheadChart, motionView);
  return motionView;
};

const advanceManual = (motion: ManualMotion, { elapsedS }: CameraInput): Quaternion => {
  const { direction, altitudeRateDegPerS, azimuthRateDegPerS } = motion;
  if (Math.hypot(altitudeRateDegPerS, azimuthRateDegPerS) > MIN_INERTIA_DEG_PER_S) {
    const decay = Math.exp(-INERTIA_DECAY_PER_S * elapsedS);
    // The integral of the decay, so that the distance does not depend on the frame rate.
    const travelS = (1 - decay) / INERTIA_DECAY_PER_S;
    direction.altitudeDeg = MathUtils.clamp(
      direction.altitudeDeg + altitudeRateDegPerS * travelS,
      -90,
      90,
    );
    direction.azimuthDeg += azimuthRateDegPerS * travelS;
    motion.altitudeRateDegPerS *= decay;
    motion.azimuthRateDegPerS *= decay;
  }
  return computeLevelView(direction, motionView);
};

const advanceSlew = (camera: Camera, motion: SlewingMotion, input: CameraInput): Quaternion => {
  const { start, end } = motion;
  motion.progress = advanceProgress(motion.progress, SLEW_DURATION_S, input);
  if (motion.progress === 1) camera.motion = createStillMotion(end);
  const weight = MathUtils.smoothstep(motion.progress, 0, 1);
  const direction = {
    altitudeDeg: MathUtils.lerp(start.altitudeDeg, end.altitudeDeg, weight),
    azimuthDeg: start.azimuthDeg + computeTurnDeg(start.azimuthDeg, end.azimuthDeg) * weight,
  };
  return computeLevelView(direction, motionView);
};

/** Returns the view that the present mode asks for, or null while the sensors have given none. */
const advanceMotion = (camera: Camera, input: CameraInput): Quaternion | null => {
  const { motion } = camera;
  switch (motion.mode) {
    case 'tracking':
      return advanceTracking(motion, input);
    case 'manual':
      return advanceManual(motion, input);
    case 'slewing':
      return advanceSlew(camera, motion, input);
  }
};

const advanceZoom = (camera: Camera, { elapsedS, isMotionReduced }: CameraInput): void => {
  const { fovDeg, targetFovDeg } = camera;
  const isComplete = isMotionReduced || Math.abs(targetFovDeg - fovDeg) < MIN_ZOOM_STEP_DEG;
  camera.fovDeg = isComplete
    ? targetFovDeg
    : MathUtils.damp(fovDeg, targetFovDeg, ZOOM_DECAY_PER_S, elapsedS);
};

/** Updates `camera.viewToHorizontal` and `camera.fovDeg` for one frame. */
export const advanceCamera = (camera: Camera, input: CameraInput): void => {
  advanceZoom(camera, input);
  const { mode } = camera.motion;
  const view = advanceMotion(camera, input);
  if (!view) return;

  if (camera.displayedMode !== null && camera.displayedMode !== mode) {
    camera.transitionOffset.copy(view).invert().multiply(camera.viewToHorizontal);
    camera.transitionProgress = 0;
  }
  camera.displayedMode = mode;
  camera.transitionProgress = advanceProgress(
    camera.transitionProgress,
    TRANSITION_DURATION_S,
    input,
  );
  camera.viewToHorizontal
    .multiplyQuaternions(view, camera.transitionOffset)
    .slerp(view, MathUtils.smoothstep(camera.transitionProgress, 0, 1));
};

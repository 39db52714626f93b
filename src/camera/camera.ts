import { MathUtils, Quaternion } from 'three';

import type { HorizontalCoordinates } from '@/astronomy/frames';
import { FOV_RANGE_DEG } from '@/types/settings';

import { type DragStep, solveDrag } from './drag';
import { computeLevelView, getViewCoordinates } from './levelView';
import { createOverheadChart, type OverheadChart } from './overheadChart';

const INITIAL_DIRECTION = { altitudeDeg: 30, azimuthDeg: 180 };

export interface TrackingMotion {
  mode: 'tracking';
  overheadChart: OverheadChart;
}

export interface ManualMotion {
  mode: 'manual';
  direction: HorizontalCoordinates;
  altitudeRateDegPerS: number;
  azimuthRateDegPerS: number;
}

export interface SlewingMotion {
  mode: 'slewing';
  start: HorizontalCoordinates;
  end: HorizontalCoordinates;
  progress: number;
}

type Motion = TrackingMotion | ManualMotion | SlewingMotion;

/** Mutable per-frame state. The functions here give it orders, and `advanceCamera` moves it. */
export interface Camera {
  viewToHorizontal: Quaternion;
  fovDeg: number;
  targetFovDeg: number;
  motion: Motion;
  /** The mode that last set `viewToHorizontal`; null before the first frame. */
  displayedMode: Motion['mode'] | null;
  /** The jump that the last change of mode would have caused. It is eased out. */
  transitionOffset: Quaternion;
  transitionProgress: number;
}

export const createStillMotion = (direction: HorizontalCoordinates): ManualMotion => ({
  mode: 'manual',
  direction: { ...direction },
  altitudeRateDegPerS: 0,
  azimuthRateDegPerS: 0,
});

export const createCamera = (fovDeg: number): Camera => ({
  viewToHorizontal: computeLevelView(INITIAL_DIRECTION),
  fovDeg,
  targetFovDeg: fovDeg,
  motion: createStillMotion(INITIAL_DIRECTION),
  displayedMode: null,
  transitionOffset: new Quaternion(),
  transitionProgress: 1,
});

/** Starts following the sensors, or stops and holds the present direction. */
export const setCameraTracking = (camera: Camera, isTracking: boolean): void => {
  if (isTracking === (camera.motion.mode === 'tracking')) return;
  camera.motion = isTracking
    ? { mode: 'tracking', overheadChart: createOverheadChart() }
    : createStillMotion(getViewCoordinates(camera.viewToHorizontal));
};

/** Several drag events may arrive between two frames, so a manual direction comes first. */
const getLatestDirection = ({ motion, viewToHorizontal }: Camera): HorizontalCoordinates =>
  motion.mode === 'manual' ? motion.direction : getViewCoordinates(viewToHorizontal);

export const dragCamera = (camera: Camera, step: DragStep): void => {
  camera.motion = createStillMotion(solveDrag(getLatestDirection(camera), step));
};

/** Starts inertia, at the speed of a finger that covers `step` in `durationS`. */
export const flingCamera = (camera: Camera, step: DragStep, durationS: number): void => {
  const direction = getLatestDirection(camera);
  const { altitudeDeg, azimuthDeg } = solveDrag(direction, step);
  camera.motion = {
    mode: 'manual',
    direction,
    altitudeRateDegPerS: (altitudeDeg - direction.altitudeDeg) / durationS,
    azimuthRateDegPerS: (azimuthDeg - direction.azimuthDeg) / durationS,
  };
};

export const stopCameraInertia = (camera: Camera): void => {
  if (camera.motion.mode === 'manual') camera.motion = createStillMotion(camera.motion.direction);
};

export const slewCamera = (
  camera: Camera,
  { altitudeDeg, azimuthDeg }: HorizontalCoordinates,
): void => {
  const end = { altitudeDeg, azimuthDeg };
  camera.motion = { mode: 'slewing', start: getLatestDirection(camera), end, progress: 0 };
};

/** Magnifies the picture by `scale` at once. Stereographic scale is 1 / tan(fov / 4). */
export const pinchCamera = (camera: Camera, scale: number): void => {
  const fovRad = 4 * Math.atan(Math.tan(MathUtils.degToRad(camera.fovDeg) / 4) / scale);
  camera.fovDeg = MathUtils.clamp(MathUtils.radToDeg(fovRad), FOV_RANGE_DEG.min, FOV_RANGE_DEG.max);
  camera.targetFovDeg = camera.fovDeg;
};

/** Eases the field of view to `fovDeg`. */
export const zoomCamera = (camera: Camera, fovDeg: number): void => {
  camera.targetFovDeg = fovDeg;
};

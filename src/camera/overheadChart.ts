import { MathUtils, Quaternion, Vector3 } from 'three';

import { computeLevelView, getTopEdgeAzimuthDeg, getViewDirection } from './levelView';

const ENTER_TILT_DEG = 10;
const EXIT_TILT_DEG = 20;
const REST_DURATION_S = 1;
const EASE_DURATION_S = 0.8;

const NADIR = new Vector3(0, 0, -1);
const VIEW_X_AXIS = new Vector3(1, 0, 0);
const viewDirection = new Vector3();
const rotation = new Quaternion();

/** A phone that rests screen up shows the zenith, although its back faces the ground. */
export interface OverheadChart {
  isActive: boolean;
  restDurationS: number;
  /** 0 shows the tracked view and 1 the zenith. */
  progress: number;
  /** The direction that the user faces. It is at the bottom of the chart. */
  azimuthDeg: number;
}

interface OverheadInput {
  elapsedS: number;
  isAtRest: boolean;
  isAllowed: boolean;
}

export const createOverheadChart = (): OverheadChart => ({
  isActive: false,
  restDurationS: 0,
  progress: 0,
  azimuthDeg: 0,
});

export const advanceOverheadChart = (
  chart: OverheadChart,
  trackedView: Quaternion,
  { elapsedS, isAtRest, isAllowed }: OverheadInput,
): void => {
  const tiltDeg = MathUtils.radToDeg(getViewDirection(trackedView, viewDirection).angleTo(NADIR));
  chart.restDurationS = tiltDeg <= ENTER_TILT_DEG && isAtRest ? chart.restDurationS + elapsedS : 0;
  chart.isActive =
    isAllowed &&
    (chart.isActive ? tiltDeg <= EXIT_TILT_DEG : chart.restDurationS >= REST_DURATION_S);
  if (chart.isActive) chart.azimuthDeg = getTopEdgeAzimuthDeg(trackedView);
  const progressStep = ((chart.isActive ? 1 : -1) * elapsedS) / EASE_DURATION_S;
  chart.progress = MathUtils.clamp(chart.progress + progressStep, 0, 1);
};

/** Pitches `trackedView`, in place, from the nadir through the faced horizon to the zenith. */
export const applyOverheadChart = (chart: OverheadChart, trackedView: Quaternion): void => {
  if (chart.progress === 0) return;
  const weight = MathUtils.smoothstep(chart.progress, 0, 1);
  trackedView
    .slerp(computeLevelView({ altitudeDeg: -90, azimuthDeg: chart.azimuthDeg }, rotation), weight)
    .multiply(rotation.setFromAxisAngle(VIEW_X_AXIS, Math.PI * weight));
};

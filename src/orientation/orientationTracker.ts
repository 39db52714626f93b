import { MathUtils, Quaternion } from 'three';

import { convertVectorToHorizontal, type HorizontalCoordinates } from '@/astronomy/frames';
import type { Smoothing } from '@/types/settings';

import { DisplaySmoother } from './displaySmoother';
import { computeLowPassWeight } from './lowPass';
import type { MagneticModel } from './magneticModel';
import { rotateInDeviceFrame, rotateInHorizontalFrame, Z_AXIS } from './rotation';
import { SensorFusion } from './sensorFusion';
import { type ScreenRotationDeg, type SensorPlatform, type SensorSample } from './sensorSample';

/** Samples arrive unevenly, so a frame can be more than one interval after the latest. */
const MAX_EXTRAPOLATION_INTERVALS = 2;
/** After a longer pause between frames, the smoothed attitude is too old to continue from. */
const MAX_FRAME_INTERVAL_S = 0.5;
/** A hand that holds the phone still stays below this mean rate. */
const MAX_REST_RATE_DEG_PER_S = 5;
const REST_TIME_CONSTANT_S = 0.3;
/** Gravity gives the altitude to about 1°, so a larger difference means the wrong object. */
const MAX_ALIGNMENT_ALTITUDE_ERROR_DEG = 15;
/** The constant part of a phone compass's error, which the filter cannot observe. */
export const COMPASS_OFFSET_SIGMA_DEG = 10;

const estimate = new Quaternion();

/** Turns raw sensor samples into the attitude that each frame displays. */
export class OrientationTracker {
  private readonly fusion: SensorFusion;
  private readonly smoother = new DisplaySmoother();
  private readonly trailingAttitude = new Quaternion();
  private screenRotationDeg: ScreenRotationDeg = 0;
  private previousFrameTimeMs = -Infinity;
  /** The time of the latest frame on the sensors' clock. */
  private frameTimestampS = 0;

  constructor(platform: SensorPlatform) {
    this.fusion = new SensorFusion(platform);
  }

  /** With a null `model`, azimuths refer to magnetic north. */
  setMagneticModel(model: MagneticModel | null): void {
    this.fusion.compass.setModel(model);
  }

  setSmoothing(smoothing: Smoothing): void {
    this.smoother.smoothing = smoothing;
  }

  setScreenRotation(rotationDeg: ScreenRotationDeg): void {
    this.screenRotationDeg = rotationDeg;
  }

  addSample(sample: SensorSample): void {
    this.fusion.addSample(sample);
  }

  /** Call when the samples stop. The gyroscope bias and the compass offset are kept. */
  suspendTracking(): void {
    this.fusion.restartTracking();
    this.previousFrameTimeMs = -Infinity;
  }

  /** Writes the smoothed view attitude. Returns false, and writes nothing, until there is one. */
  advanceView(frameTimeMs: number, viewToHorizontal: Quaternion): boolean {
    const { fusion, smoother } = this;
    if (fusion.phase !== 'tracking') return false;
    const elapsedS = (frameTimeMs - this.previousFrameTimeMs) / 1000;
    this.previousFrameTimeMs = frameTimeMs;
    if (elapsedS >= 0 && elapsedS <= MAX_FRAME_INTERVAL_S) this.advanceDisplay(elapsedS);
    else this.resetDisplay();

    viewToHorizontal.copy(smoother.deviceToHorizontal);
    rotateInDeviceFrame(viewToHorizontal, Z_AXIS, -MathUtils.degToRad(this.screenRotationDeg));
    return true;
  }

  /** Whether the phone was held still or lay still during the latest frames. */
  isAtRest(): boolean {
    const lagRad = this.trailingAttitude.angleTo(this.smoother.deviceToHorizontal);
    return MathUtils.radToDeg(lagRad) / REST_TIME_CONSTANT_S < MAX_REST_RATE_DEG_PER_S;
  }

  /** The standard deviation of the displayed azimuth's error. */
  getHeadingSigmaDeg(): number {
    const filterSigmaDeg = MathUtils.radToDeg(this.fusion.filter.getHeadingSigmaRad());
    return Math.hypot(filterSigmaDeg, this.isAligned() ? 0 : COMPASS_OFFSET_SIGMA_DEG);
  }

  needsCalibration(): boolean {
    return this.fusion.calibrationMonitor.needsCalibration;
  }

  isAligned(): boolean {
    return this.fusion.compass.alignment.isAligned;
  }

  /**
   * Turns the heading so that the back of the phone has the azimuth of `target`. Returns false, and
   * changes nothing, if the phone's altitude shows that it is not aimed at `target`.
   */
  alignTo(target: HorizontalCoordinates): boolean {
    const { filter, compass, phase } = this.fusion;
    const aimDirection = Z_AXIS.clone().negate().applyQuaternion(filter.deviceToHorizontal);
    const aim = convertVectorToHorizontal(aimDirection);
    const altitudeErrorDeg = Math.abs(aim.altitudeDeg - target.altitudeDeg);
    if (phase !== 'tracking' || altitudeErrorDeg > MAX_ALIGNMENT_ALTITUDE_ERROR_DEG) return false;
    compass.alignHeading(MathUtils.degToRad(aim.azimuthDeg - target.azimuthDeg));
    return true;
  }

  clearAlignment(): void {
    this.fusion.compass.clearAlignment();
  }

  private resetDisplay(): void {
    const { filter, attitudeTimestampS } = this.fusion;
    this.frameTimestampS = attitudeTimestampS;
    this.smoother.resetAttitude(filter.deviceToHorizontal);
    this.trailingAttitude.copy(filter.deviceToHorizontal);
  }

  private advanceDisplay(elapsedS: number): void {
    const { fusion, smoother } = this;
    // The two clocks have different origins, but a frame is never earlier than a received sample.
    this.frameTimestampS = MathUtils.clamp(
      this.frameTimestampS + elapsedS,
      fusion.attitudeTimestampS,
      fusion.attitudeTimestampS + MAX_EXTRAPOLATION_INTERVALS * fusion.gyroscopeIntervalS,
    );
    fusion.extrapolateAttitude(this.frameTimestampS, estimate);
    rotateInHorizontalFrame(estimate, Z_AXIS, -fusion.compass.getPendingTurnRad());
    smoother.advanceAttitude(estimate, fusion.filter.rateRadPerS, elapsedS);
    const trailingWeight = computeLowPassWeight(elapsedS, REST_TIME_CONSTANT_S);
    this.trailingAttitude.slerp(smoother.deviceToHorizontal, trailingWeight);
  }
}

import { MathUtils, Quaternion, Vector3 } from 'three';

import { ErrorCovariance, STATE } from './errorCovariance';
import { rotateInDeviceFrame, rotateInHorizontalFrame, Z_AXIS } from './rotation';
import type { SensorPlatform } from './sensorSample';

const { DEG2RAD } = MathUtils;

const GRAVITY_M_PER_S2 = 9.81;
/** iOS delivers the raw gyroscope; Android has already removed most of the bias. */
const BIAS_PRIOR_SIGMA_DEG_PER_S: Record<SensorPlatform, number> = { ios: 3, android: 0.25 };
/** The bias drifts as the phone warms up. */
const BIAS_DRIFT_DEG_PER_S_PER_ROOT_S = 0.003;
/** Gyroscope noise and timestamp errors. */
const HEADING_DRIFT_DEG_PER_ROOT_S = 0.1;
/** Larger, so that the accelerometer's own offset is not mistaken for gyroscope bias. */
const TILT_DRIFT_DEG_PER_ROOT_S = 0.15;
/** The rate between two samples is uncertain by this fraction of their difference. */
const INTERPOLATION_ERROR_FRACTION = 0.2;
/** One accelerometer sample from a moving hand gives the vertical to about this angle. */
const INITIAL_TILT_SIGMA_DEG = 10;
const INITIAL_VELOCITY_SIGMA_M_PER_S = 0.3;
/** A hand moves back and forth, so zero is a weak measurement of its velocity. */
const VELOCITY_NOISE_M_PER_S_ROOT_S = 0.5;

const ATTITUDE_AXES = [
  { state: STATE.tiltEast, driftDegPerRootS: TILT_DRIFT_DEG_PER_ROOT_S },
  { state: STATE.tiltNorth, driftDegPerRootS: TILT_DRIFT_DEG_PER_ROOT_S },
  { state: STATE.heading, driftDegPerRootS: HEADING_DRIFT_DEG_PER_ROOT_S },
];
const BIAS_AXES = [
  { state: STATE.biasX, deviceAxis: new Vector3(1, 0, 0) },
  { state: STATE.biasY, deviceAxis: new Vector3(0, 1, 0) },
  { state: STATE.biasZ, deviceAxis: new Vector3(0, 0, 1) },
];

const vector = new Vector3();
const levelAttitude = new Quaternion();

/** An error-state Kalman filter over attitude, gyroscope bias and horizontal velocity. */
export class AttitudeFilter {
  readonly deviceToHorizontal = new Quaternion();
  readonly biasRadPerS = new Vector3();
  /** The latest gyroscope sample without its bias. */
  readonly rateRadPerS = new Vector3();

  private readonly velocityMPerS = { east: 0, north: 0 };
  private readonly covariance = new ErrorCovariance();

  constructor(platform: SensorPlatform) {
    this.addBiasUncertainty(BIAS_PRIOR_SIGMA_DEG_PER_S[platform]);
  }

  getHeadingSigmaRad(): number {
    return Math.sqrt(this.covariance.getVariance(STATE.heading));
  }

  addHeadingUncertainty(sigmaRad: number): void {
    this.covariance.addVariance(STATE.heading, sigmaRad ** 2);
  }

  private addBiasUncertainty(sigmaDegPerS: number): void {
    for (const { state } of BIAS_AXES) {
      this.covariance.addVariance(state, (sigmaDegPerS * DEG2RAD) ** 2);
    }
  }

  /** Starts again from one accelerometer sample, with an unknown heading. The bias is kept. */
  resetAttitude(accelerationG: Vector3): void {
    this.turnTowardLevel(accelerationG, 1);
    this.rateRadPerS.set(0, 0, 0);
    this.velocityMPerS.east = 0;
    this.velocityMPerS.north = 0;
    this.covariance.resetState(STATE.tiltEast, (INITIAL_TILT_SIGMA_DEG * DEG2RAD) ** 2);
    this.covariance.resetState(STATE.tiltNorth, (INITIAL_TILT_SIGMA_DEG * DEG2RAD) ** 2);
    this.covariance.resetState(STATE.velocityEast, INITIAL_VELOCITY_SIGMA_M_PER_S ** 2);
    this.covariance.resetState(STATE.velocityNorth, INITIAL_VELOCITY_SIGMA_M_PER_S ** 2);
    this.resetHeading(0, Math.PI);
  }

  /** Subtracts `errorRad` from every estimated azimuth. */
  turnHeading(errorRad: number): void {
    rotateInHorizontalFrame(this.deviceToHorizontal, Z_AXIS, errorRad);
  }

  /** Turns the heading, and discards what earlier measurements said about it. */
  resetHeading(errorRad: number, sigmaRad: number): void {
    this.turnHeading(errorRad);
    this.covariance.resetState(STATE.heading, sigmaRad ** 2);
  }

  /** Removes the fraction `weight` of the angle between `accelerationG` and the vertical. */
  turnTowardLevel(accelerationG: Vector3, weight: number): void {
    const measuredUp = vector.copy(accelerationG).applyQuaternion(this.deviceToHorizontal);
    levelAttitude.setFromUnitVectors(measuredUp.normalize(), Z_AXIS);
    levelAttitude.multiply(this.deviceToHorizontal);
    this.deviceToHorizontal.slerp(levelAttitude, weight).normalize();
  }

  /** Integrates the gyroscope over the `elapsedS` since its previous sample. */
  integrateRate(rawRateRadPerS: Vector3, elapsedS: number): void {
    const { covariance, deviceToHorizontal, rateRadPerS } = this;
    const previousRate = vector.copy(rateRadPerS);
    rateRadPerS.subVectors(rawRateRadPerS, this.biasRadPerS);
    const rateChange = previousRate.distanceTo(rateRadPerS);
    const meanRate = previousRate.lerp(rateRadPerS, 0.5);
    rotateInDeviceFrame(deviceToHorizontal, meanRate, elapsedS).normalize();

    for (const { state, deviceAxis } of BIAS_AXES) {
      const axis = vector.copy(deviceAxis).applyQuaternion(deviceToHorizontal);
      covariance.coupleStates(STATE.tiltEast, state, -axis.x * elapsedS);
      covariance.coupleStates(STATE.tiltNorth, state, -axis.y * elapsedS);
      covariance.coupleStates(STATE.heading, state, -axis.z * elapsedS);
    }
    this.addBiasUncertainty(BIAS_DRIFT_DEG_PER_S_PER_ROOT_S * Math.sqrt(elapsedS));

    const interpolationVariance = (INTERPOLATION_ERROR_FRACTION * rateChange * elapsedS) ** 2;
    for (const { state, driftDegPerRootS } of ATTITUDE_AXES) {
      const driftVariance = (driftDegPerRootS * DEG2RAD) ** 2 * elapsedS;
      covariance.addVariance(state, interpolationVariance + driftVariance);
    }
  }

  /** Corrects the tilt: an error in it leaks gravity into the velocity, which then grows. */
  observeAcceleration(accelerationG: Vector3, elapsedS: number): void {
    const { covariance, velocityMPerS } = this;
    const speedPerG = GRAVITY_M_PER_S2 * elapsedS;
    const acceleration = vector.copy(accelerationG).applyQuaternion(this.deviceToHorizontal);
    velocityMPerS.east += acceleration.x * speedPerG;
    velocityMPerS.north += acceleration.y * speedPerG;
    covariance.coupleStates(STATE.velocityEast, STATE.tiltNorth, speedPerG);
    covariance.coupleStates(STATE.velocityNorth, STATE.tiltEast, -speedPerG);

    const variance = VELOCITY_NOISE_M_PER_S_ROOT_S ** 2 / elapsedS;
    covariance.observeState(STATE.velocityEast, -velocityMPerS.east, variance);
    covariance.observeState(STATE.velocityNorth, -velocityMPerS.north, variance);
    this.applyCorrection();
  }

  /** `errorRad` is the estimated minus the true azimuth of any direction. */
  observeHeading(errorRad: number, variance: number): void {
    this.covariance.observeState(STATE.heading, errorRad, variance);
    this.applyCorrection();
  }

  private applyCorrection(): void {
    const { correction } = this.covariance;
    const attitudeError = vector.fromArray(correction, STATE.tiltEast);
    rotateInHorizontalFrame(this.deviceToHorizontal, attitudeError, 1);
    this.biasRadPerS.add(vector.fromArray(correction, STATE.biasX));
    this.velocityMPerS.east += correction[STATE.velocityEast]!;
    this.velocityMPerS.north += correction[STATE.velocityNorth]!;
    correction.fill(0);
  }
}

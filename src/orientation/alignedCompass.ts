import { MathUtils, Quaternion, Vector3 } from 'three';

import type { AttitudeFilter } from './attitudeFilter';
import { computeLowPassWeight } from './lowPass';
import { computeAzimuthRad, Z_AXIS } from './rotation';
import { NOMINAL_INTERVAL_S } from './sampleTimeline';

const { DEG2RAD } = MathUtils;

/** Averages the magnetometer's noise down to about 0.1 µT. */
const MEAN_TIME_CONSTANT_S = 0.3;
/** The heading error that this noise leaves in a captured reference. */
const REFERENCE_SIGMA_DEG = 0.3;
/** The mean has settled after five time constants. */
const SETTLING_DURATION_S = 1.5;
/** Against a valid reference, little more than the sensor's noise remains. */
const ALIGNED_NOISE_DEG_ROOT_S = 0.3;
/** Each degree per second of turning adds this noise, as the magnetometer's latency is uncertain. */
const NOISE_PER_RATE_S_ROOT_S = 0.1;
/** Noise moves the mean by less than this times the root of the sample interval: 1.3 µT at 60 Hz. */
const NOISE_TOLERANCE_UT_PER_ROOT_S = 10;
/** The magnetometer's latency is uncertain by this much, which displaces the field in a turn. */
const LATENCY_TOLERANCE_S = 0.03;
/** A compass error that depends on the pose changes by about 1° over this turn. */
const MAX_TURN_DEG = 2;

/**
 * - `holding`: the reference corrects the gyroscope's drift.
 * - `changing`: the reference follows the field, and corrects nothing.
 * - `resuming`: the reference restores the heading after a gap, and cannot become stale.
 */
type Phase = 'holding' | 'changing' | 'resuming';

/**
 * Holds the heading after an alignment, against a captured reference field instead of the model.
 * A wrong compass usually has another error in each pose. So when the field changes, the gyroscope
 * carries the heading, and a new reference is captured wherever the phone next comes to rest.
 */
export class AlignedCompass {
  isAligned = false;

  /** Both fields are in the horizontal frame. */
  private readonly referenceUt = new Vector3();
  private readonly meanUt = new Vector3();
  private readonly referenceAttitude = new Quaternion();
  private meanRateRadPerS = 0;
  /** Assumed until the field first differs from the reference. */
  private isErrorConstant = true;
  private phase: Phase = 'holding';
  private phaseAgeS = 0;

  constructor(private readonly filter: AttitudeFilter) {}

  getReferenceAzimuthRad(): number {
    return computeAzimuthRad(this.referenceUt);
  }

  /** Removes `errorRad`, the estimated minus the true azimuth, from the heading and the compass. */
  alignHeading(errorRad: number): void {
    this.filter.turnHeading(errorRad);
    this.meanUt.applyAxisAngle(Z_AXIS, errorRad);
    this.isAligned = true;
    this.isErrorConstant = true;
    this.startHolding();
  }

  restartHeading(): void {
    this.phase = 'resuming';
    this.phaseAgeS = 0;
  }

  /** Call for every sample, so that the mean is ready when the user aligns. */
  addField(fieldUt: Vector3, elapsedS: number): void {
    const weight = computeLowPassWeight(elapsedS, MEAN_TIME_CONSTANT_S);
    this.meanUt.lerp(fieldUt, weight);
    this.meanRateRadPerS += weight * (this.filter.rateRadPerS.length() - this.meanRateRadPerS);
    this.phaseAgeS += elapsedS;
  }

  /** `errorRad` is the azimuth of the latest field minus that of the reference. */
  correctHeading(errorRad: number, elapsedS: number): void {
    const isSettled = this.phaseAgeS >= SETTLING_DURATION_S;
    if (this.phase === 'resuming' && isSettled) this.startHolding();

    if (this.phase !== 'resuming' && this.isReferenceStale(elapsedS)) {
      this.isErrorConstant = false;
      this.captureReference('changing');
    } else if (this.phase !== 'changing') {
      const turnNoise = NOISE_PER_RATE_S_ROOT_S * this.filter.rateRadPerS.length();
      const noise = ALIGNED_NOISE_DEG_ROOT_S * DEG2RAD + turnNoise;
      this.filter.observeHeading(errorRad, noise ** 2 / elapsedS);
    } else if (isSettled) {
      this.startHolding();
    }
  }

  private captureReference(phase: Phase): void {
    this.referenceUt.copy(this.meanUt);
    this.referenceAttitude.copy(this.filter.deviceToHorizontal);
    this.phase = phase;
    this.phaseAgeS = 0;
  }

  private startHolding(): void {
    this.filter.resetHeading(0, REFERENCE_SIGMA_DEG * DEG2RAD);
    this.captureReference('holding');
  }

  private isReferenceStale(sampleIntervalS: number): boolean {
    const toleranceUt =
      NOISE_TOLERANCE_UT_PER_ROOT_S * Math.sqrt(Math.max(NOMINAL_INTERVAL_S, sampleIntervalS)) +
      LATENCY_TOLERANCE_S * this.meanRateRadPerS * this.referenceUt.length();
    const turnRad = this.referenceAttitude.angleTo(this.filter.deviceToHorizontal);
    return (
      this.meanUt.distanceTo(this.referenceUt) > toleranceUt ||
      (!this.isErrorConstant && turnRad > MAX_TURN_DEG * DEG2RAD)
    );
  }
}

import { MathUtils, type Vector3 } from 'three';

import { AlignedCompass } from './alignedCompass';
import type { AttitudeFilter } from './attitudeFilter';
import { FieldMonitor } from './fieldMonitor';
import { computeLowPassWeight } from './lowPass';
import type { MagneticModel } from './magneticModel';
import { computeAzimuthRad, wrapAngleRad } from './rotation';

const { DEG2RAD } = MathUtils;

/** Far above the sensor's noise, because compass errors last for seconds. */
export const HEADING_NOISE_DEG_ROOT_S = 12;
/** Compass errors change with the rate of turn. Heading noise keeps them out of the bias. */
const TURN_NOISE_ROOT_S = 0.025;
/** A plausible field that disagrees this much for this long shows that the heading is wrong. */
const RECOVERY_ANGLE_DEG = 30;
const RECOVERY_DURATION_S = 3;
/** Until then such samples are outliers, unless the heading is this uncertain anyway. */
const OUTLIER_SIGMAS = 3;
/** The longer a heading has held, the closer to the model a field must be to replace it. */
const NEW_HEADING_MAX_DEVIATION_UT = 4;
const OLD_HEADING_MAX_DEVIATION_UT = 1;
const OLD_HEADING_AGE_S = 20;
/** The view turns to a recovered heading over this time, instead of jumping. */
const RECOVERY_TURN_DURATION_S = 1.4;
/** With no gyroscope the heading follows the compass, trading noise against lag. */
const DIRECT_HEADING_TIME_CONSTANT_S = 0.25;
const DIRECT_HEADING_SIGMA_DEG = 4;

/** Corrects the filter's heading with the magnetometer, as far as the field can be trusted. */
export class Compass {
  readonly fieldMonitor = new FieldMonitor();
  readonly alignment: AlignedCompass;
  /** Time since the heading was last set from a single sample. */
  headingAgeS = 0;

  private hasHeading = false;
  private declinationRad = 0;
  private disagreementS = 0;
  private recoveryTurnRad = 0;

  constructor(private readonly filter: AttitudeFilter) {
    this.alignment = new AlignedCompass(filter);
  }

  setModel(model: MagneticModel | null): void {
    const declinationRad = (model?.declinationDeg ?? 0) * DEG2RAD;
    if (!this.alignment.isAligned) this.filter.turnHeading(this.declinationRad - declinationRad);
    this.declinationRad = declinationRad;
    this.fieldMonitor.model = model;
  }

  /** The part of the latest recovery that the filter has applied, but the view should not yet. */
  getPendingTurnRad(): number {
    const progress = MathUtils.smoothstep(this.headingAgeS, 0, RECOVERY_TURN_DURATION_S);
    return this.recoveryTurnRad * (1 - progress);
  }

  /** Makes the next field set the heading. */
  restartHeading(): void {
    this.hasHeading = false;
    this.alignment.restartHeading();
  }

  alignHeading(errorRad: number): void {
    this.alignment.alignHeading(errorRad);
    this.hasHeading = true;
  }

  clearAlignment(): void {
    this.alignment.isAligned = false;
    this.restartHeading();
  }

  /** `fieldUt` is in the estimated horizontal frame. */
  addField(fieldUt: Vector3, elapsedS: number, hasGyroscope: boolean): void {
    const { alignment, filter } = this;
    this.fieldMonitor.addField(fieldUt, this.hasHeading ? elapsedS : Infinity);
    alignment.addField(fieldUt, elapsedS);
    this.headingAgeS += elapsedS;
    const expectedAzimuthRad = alignment.isAligned
      ? alignment.getReferenceAzimuthRad()
      : this.declinationRad;
    const errorRad = wrapAngleRad(computeAzimuthRad(fieldUt) - expectedAzimuthRad);

    if (!this.hasHeading) {
      this.initializeHeading(errorRad, elapsedS);
    } else if (!hasGyroscope) {
      const weight = computeLowPassWeight(elapsedS, DIRECT_HEADING_TIME_CONSTANT_S);
      filter.resetHeading(errorRad * weight, DIRECT_HEADING_SIGMA_DEG * DEG2RAD);
    } else if (alignment.isAligned) {
      alignment.correctHeading(errorRad, elapsedS);
    } else {
      this.correctHeading(errorRad, elapsedS);
    }
  }

  private computeVariance(elapsedS: number): number {
    return (HEADING_NOISE_DEG_ROOT_S * DEG2RAD) ** 2 / (elapsedS * this.fieldMonitor.getWeight());
  }

  private isFieldPlausible(): boolean {
    const isOld = this.headingAgeS > OLD_HEADING_AGE_S;
    const maxDeviationUt = isOld ? OLD_HEADING_MAX_DEVIATION_UT : NEW_HEADING_MAX_DEVIATION_UT;
    return this.fieldMonitor.modelDeviationUt < maxDeviationUt;
  }

  private initializeHeading(errorRad: number, elapsedS: number): void {
    const sigmaRad = Math.min(Math.PI, Math.sqrt(this.computeVariance(elapsedS)));
    this.filter.resetHeading(errorRad, sigmaRad);
    this.hasHeading = true;
    this.headingAgeS = 0;
    this.disagreementS = 0;
    this.recoveryTurnRad = 0;
  }

  private correctHeading(errorRad: number, elapsedS: number): void {
    const { filter } = this;
    const turnRateRadPerS = filter.rateRadPerS.length();
    filter.addHeadingUncertainty(TURN_NOISE_ROOT_S * turnRateRadPerS * Math.sqrt(elapsedS));

    const isDisagreeing = Math.abs(errorRad) > RECOVERY_ANGLE_DEG * DEG2RAD;
    const isHeadingSuspect = isDisagreeing && this.isFieldPlausible();
    // Counting down, not resetting, keeps one noisy sample from restarting the wait.
    this.disagreementS = Math.max(
      0,
      this.disagreementS + (isHeadingSuspect ? elapsedS : -elapsedS),
    );
    if (this.disagreementS > RECOVERY_DURATION_S) {
      this.initializeHeading(errorRad, elapsedS);
      this.recoveryTurnRad = errorRad;
    } else if (
      !isDisagreeing ||
      Math.abs(errorRad) < OUTLIER_SIGMAS * filter.getHeadingSigmaRad()
    ) {
      filter.observeHeading(errorRad, this.computeVariance(elapsedS));
    }
  }
}

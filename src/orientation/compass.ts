import { MathUtils, Quaternion, Vector3 } from 'three';

import type { AttitudeFilter } from './attitudeFilter';
import { FieldMonitor } from './fieldMonitor';
import { computeLowPassWeight } from './lowPass';
import type { MagneticModel } from './magneticModel';
import { computeAzimuthRad, wrapAngleRad } from './rotation';

const { DEG2RAD } = MathUtils;

/** Far above the sensor's noise, because compass errors last for seconds. */
const HEADING_NOISE_DEG_ROOT_S = 8;
/** The disturbance at which a sample has half its weight. */
const DISTURBANCE_SCALE_UT = 3;
/** The disagreement with a settled heading at which a sample has half its weight. */
const INNOVATION_SCALE_DEG = 15;
/** A plausible field that disagrees this much for this long shows that the heading is wrong. */
const RECOVERY_ANGLE_DEG = 40;
const RECOVERY_DURATION_S = 3;
/** A change this large between two samples is a recalibration by the operating system. */
const RECALIBRATION_STEP_UT = 15;
/** Averages sensor noise out of the offset that an alignment measures. */
const MEAN_ERROR_TIME_CONSTANT_S = 0.3;
/** With no gyroscope the heading follows the compass, trading noise against lag. */
const DIRECT_HEADING_TIME_CONSTANT_S = 0.25;
const DIRECT_HEADING_SIGMA_DEG = 4;
/** How well a user aims the reticle. */
const ALIGNMENT_SIGMA_DEG = 1;

interface Alignment {
  /** True azimuth of the measured field. It replaces the model's declination. */
  fieldAzimuthRad: number;
  deviceToHorizontal: Quaternion;
}

/** Corrects the filter's heading with the magnetometer, as far as the field can be trusted. */
export class Compass {
  readonly fieldMonitor = new FieldMonitor();
  /** False until the first field after a restart. */
  hasHeading = false;

  private alignment: Alignment | null = null;
  private declinationRad = 0;
  private disagreementS = 0;
  private readonly previousFieldUt = new Vector3();
  private readonly meanFieldUt = new Vector3();

  constructor(private readonly filter: AttitudeFilter) {}

  isAligned(): boolean {
    return this.alignment !== null;
  }

  setModel(model: MagneticModel | null): void {
    const declinationRad = (model?.declinationDeg ?? 0) * DEG2RAD;
    if (Math.abs(declinationRad - this.declinationRad) > DEG2RAD && !this.alignment)
      this.hasHeading = false;
    this.declinationRad = declinationRad;
    this.fieldMonitor.model = model;
  }

  /** Removes `errorRad`, the displayed minus the true azimuth, from the heading and the compass. */
  alignHeading(errorRad: number): void {
    this.filter.resetHeading(errorRad, ALIGNMENT_SIGMA_DEG * DEG2RAD);
    this.alignment = {
      fieldAzimuthRad: computeAzimuthRad(this.meanFieldUt) - errorRad,
      deviceToHorizontal: this.filter.deviceToHorizontal.clone(),
    };
  }

  clearAlignment(): void {
    this.alignment = null;
    this.hasHeading = false;
  }

  /** `fieldUt` is in the estimated horizontal frame. */
  addField(fieldUt: Vector3, elapsedS: number, hasGyroscope: boolean): void {
    const { filter, fieldMonitor } = this;
    const errorRad = wrapAngleRad(
      computeAzimuthRad(fieldUt) - (this.alignment?.fieldAzimuthRad ?? this.declinationRad),
    );
    const isStep = fieldUt.distanceTo(this.previousFieldUt) > RECALIBRATION_STEP_UT;
    this.previousFieldUt.copy(fieldUt);
    this.meanFieldUt.lerp(fieldUt, computeLowPassWeight(elapsedS, MEAN_ERROR_TIME_CONSTANT_S));
    fieldMonitor.addField(fieldUt, this.hasHeading && !isStep ? elapsedS : Infinity);
    const isDisagreeing =
      fieldMonitor.modelDeviationUt === 0 && Math.abs(errorRad) > RECOVERY_ANGLE_DEG * DEG2RAD;
    this.disagreementS = isDisagreeing ? this.disagreementS + elapsedS : 0;
    const variance =
      ((HEADING_NOISE_DEG_ROOT_S * DEG2RAD) ** 2 / elapsedS) *
      (1 + (fieldMonitor.disturbanceUt / DISTURBANCE_SCALE_UT) ** 4);

    if (!this.hasHeading || this.disagreementS > RECOVERY_DURATION_S) {
      filter.resetHeading(errorRad, Math.min(Math.PI, Math.sqrt(variance)));
      this.hasHeading = true;
    } else if (hasGyroscope) {
      const expectedErrorSq =
        (INNOVATION_SCALE_DEG * DEG2RAD) ** 2 + 9 * filter.getHeadingSigmaRad() ** 2;
      filter.observeHeading(errorRad, variance * (1 + errorRad ** 2 / expectedErrorSq));
    } else {
      const weight = computeLowPassWeight(elapsedS, DIRECT_HEADING_TIME_CONSTANT_S);
      filter.resetHeading(errorRad * weight, DIRECT_HEADING_SIGMA_DEG * DEG2RAD);
    }
  }
}

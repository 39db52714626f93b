import { MathUtils, Vector2, Vector3 } from 'three';

import { computeLowPassWeight } from './lowPass';
import type { MagneticModel } from './magneticModel';

/** Undisturbed phones differ from the model by this much, because of their own calibration. */
const INTENSITY_TOLERANCE_FRACTION = 0.2;
const INCLINATION_TOLERANCE_DEG = 6;
/** With no position, any intensity that occurs on Earth is plausible. */
const EARTH_INTENSITY_RANGE_UT = { min: 23, max: 66 };
/** A field that stays the same for this long is the local field. */
const LOCAL_AVERAGE_TIME_CONSTANT_S = 2;
/** A disturbed field passes through plausible values, so a deviation is held after its peak. */
const DEVIATION_DECAY_TIME_CONSTANT_S = 2;
/** The disturbance at which a sample has half its weight. */
const DISTURBANCE_SCALE_UT = 4.5;
/** A change this large between two samples is a recalibration by the operating system. */
const RECALIBRATION_STEP_UT = 15;

/** Measures magnetic disturbance from the field's components that do not depend on the heading. */
export class FieldMonitor {
  /** Null while the phone's position is unknown. */
  model: MagneticModel | null = null;
  /** Difference between the latest intensity and the model's, as a fraction of the model's. */
  intensityErrorFraction = 0;
  /** Distance of the latest sample from the fields that the model allows. */
  modelDeviationUt = 0;

  /** Recent peak of `modelDeviationUt` plus the distance from the local average. */
  private disturbanceUt = 0;
  /** `x` is the horizontal intensity and `y` the downward component. */
  private readonly componentsUt = new Vector2();
  private readonly averageUt = new Vector2();
  private readonly previousFieldUt = new Vector3();

  /** Returns how far the field can be trusted, from 0 to 1. */
  getWeight(): number {
    return 1 / (1 + (this.disturbanceUt / DISTURBANCE_SCALE_UT) ** 4);
  }

  /** `fieldUt` is in the horizontal frame. An infinite `elapsedS` discards the history. */
  addField(fieldUt: Vector3, elapsedS: number): void {
    const { componentsUt, averageUt } = this;
    const isRecalibrated = fieldUt.distanceTo(this.previousFieldUt) > RECALIBRATION_STEP_UT;
    const historyAgeS = isRecalibrated ? Infinity : elapsedS;
    this.previousFieldUt.copy(fieldUt);

    componentsUt.set(Math.hypot(fieldUt.x, fieldUt.y), -fieldUt.z);
    averageUt.lerp(componentsUt, computeLowPassWeight(historyAgeS, LOCAL_AVERAGE_TIME_CONSTANT_S));
    this.compareWithModel();
    this.disturbanceUt = Math.max(
      this.modelDeviationUt + componentsUt.distanceTo(averageUt),
      this.disturbanceUt * Math.exp(-historyAgeS / DEVIATION_DECAY_TIME_CONSTANT_S),
    );
  }

  private compareWithModel(): void {
    const { componentsUt, model } = this;
    const { min, max } = EARTH_INTENSITY_RANGE_UT;
    const intensityUt = componentsUt.length();
    const expectedIntensityUt = model?.intensityUt ?? MathUtils.clamp(intensityUt, min, max);
    const inclinationDeg = MathUtils.radToDeg(Math.atan2(componentsUt.y, componentsUt.x));
    const inclinationErrorDeg = model ? Math.abs(inclinationDeg - model.inclinationDeg) : 0;

    this.intensityErrorFraction = Math.abs(intensityUt / expectedIntensityUt - 1);
    this.modelDeviationUt =
      expectedIntensityUt *
      Math.hypot(
        Math.max(0, this.intensityErrorFraction - INTENSITY_TOLERANCE_FRACTION),
        MathUtils.degToRad(Math.max(0, inclinationErrorDeg - INCLINATION_TOLERANCE_DEG)),
      );
  }
}

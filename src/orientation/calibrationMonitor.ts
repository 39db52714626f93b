import { type Compass, HEADING_NOISE_DEG_ROOT_S } from './compass';

/** Accuracy is low above either `raise` limit, and good again below both `clear` limits. */
const HEADING_SIGMA_LIMITS_DEG = { raise: 6, clear: 5 };
const INTENSITY_ERROR_LIMITS = { raise: 0.3, clear: 0.25 };
/** How long the accuracy must stay beyond a limit. */
const DELAYS_S = { raise: 3, clear: 1 };
/** Even in a clean field, a new heading has a sigma of up to twice the noise over √age. */
const SETTLING_LIMIT_DEG_ROOT_S = 2.5 * HEADING_NOISE_DEG_ROOT_S;
const MIN_HEADING_AGE_S = 1;

/** Derives "low compass accuracy", which expo-sensors does not report, with hysteresis. */
export class CalibrationMonitor {
  needsCalibration = false;

  private pendingS = 0;

  addAccuracy(compass: Compass, headingSigmaDeg: number, elapsedS: number): void {
    const transition = this.needsCalibration ? 'clear' : 'raise';
    const sigmaLimitDeg = Math.max(
      HEADING_SIGMA_LIMITS_DEG[transition],
      SETTLING_LIMIT_DEG_ROOT_S / Math.sqrt(Math.max(MIN_HEADING_AGE_S, compass.headingAgeS)),
    );
    // An aligned heading does not depend on the field matching the model.
    const isIntensityWrong =
      !compass.alignment.isAligned &&
      compass.fieldMonitor.intensityErrorFraction > INTENSITY_ERROR_LIMITS[transition];
    const isAccuracyLow = headingSigmaDeg > sigmaLimitDeg || isIntensityWrong;

    this.pendingS = isAccuracyLow === this.needsCalibration ? 0 : this.pendingS + elapsedS;
    if (this.pendingS >= DELAYS_S[transition]) {
      this.needsCalibration = isAccuracyLow;
      this.pendingS = 0;
    }
  }
}

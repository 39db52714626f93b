/** Accuracy is low above either `raise` limit, and good again below both `clear` limits. */
const HEADING_SIGMA_LIMITS_DEG = { raise: 6, clear: 5 };
const INTENSITY_ERROR_LIMITS = { raise: 0.3, clear: 0.25 };
/** How long the accuracy must stay beyond a limit. */
const DELAYS_S = { raise: 3, clear: 1 };

/** Derives "low compass accuracy", which expo-sensors does not report, with hysteresis. */
export class CalibrationMonitor {
  needsCalibration = false;

  private pendingS = 0;

  addAccuracy(headingSigmaDeg: number, intensityErrorFraction: number, elapsedS: number): void {
    const transition = this.needsCalibration ? 'clear' : 'raise';
    const isAccuracyLow =
      headingSigmaDeg > HEADING_SIGMA_LIMITS_DEG[transition] ||
      intensityErrorFraction > INTENSITY_ERROR_LIMITS[transition];
    this.pendingS = isAccuracyLow === this.needsCalibration ? 0 : this.pendingS + elapsedS;
    if (this.pendingS >= DELAYS_S[transition]) {
      this.needsCalibration = isAccuracyLow;
      this.pendingS = 0;
    }
  }
}

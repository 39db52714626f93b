/**
 * Indices of the error states: attitude about the horizontal frame's axes (rad), gyroscope bias in
 * the device frame (rad/s), and horizontal velocity (m/s).
 */
export const STATE = {
  tiltEast: 0,
  tiltNorth: 1,
  heading: 2,
  biasX: 3,
  biasY: 4,
  biasZ: 5,
  velocityEast: 6,
  velocityNorth: 7,
} as const;

export type StateIndex = (typeof STATE)[keyof typeof STATE];

const STATE_COUNT = 8;

/** The linear algebra of a Kalman filter whose measurements each observe one state. */
export class ErrorCovariance {
  /** The error that the measurements have estimated. The owner applies it and sets it to zero. */
  readonly correction = new Float64Array(STATE_COUNT);

  private readonly matrix = new Float64Array(STATE_COUNT * STATE_COUNT);
  private readonly observedRow = new Float64Array(STATE_COUNT);

  getVariance(state: StateIndex): number {
    return this.matrix[state * STATE_COUNT + state]!;
  }

  addVariance(state: StateIndex, variance: number): void {
    this.matrix[state * STATE_COUNT + state]! += variance;
  }

  /** Sets the variance of `state`, and makes it independent of the other states. */
  resetState(state: StateIndex, variance: number): void {
    for (let index = 0; index < STATE_COUNT; index++) {
      this.matrix[state * STATE_COUNT + index] = 0;
      this.matrix[index * STATE_COUNT + state] = 0;
    }
    this.addVariance(state, variance);
  }

  /** Propagates the transition `target += factor * source`. */
  coupleStates(target: StateIndex, source: StateIndex, factor: number): void {
    const { matrix } = this;
    const targetOffset = target * STATE_COUNT;
    const sourceOffset = source * STATE_COUNT;
    for (let column = 0; column < STATE_COUNT; column++) {
      matrix[targetOffset + column]! += factor * matrix[sourceOffset + column]!;
    }
    for (let rowOffset = 0; rowOffset < STATE_COUNT * STATE_COUNT; rowOffset += STATE_COUNT) {
      matrix[rowOffset + target]! += factor * matrix[rowOffset + source]!;
    }
  }

  /** Updates the covariance and `correction` with a measurement of the error of `state`. */
  observeState(state: StateIndex, measuredError: number, measurementVariance: number): void {
    const { matrix, observedRow, correction } = this;
    const innovation = measuredError - correction[state]!;
    const innovationVariance = this.getVariance(state) + measurementVariance;
    for (let column = 0; column < STATE_COUNT; column++) {
      observedRow[column] = matrix[state * STATE_COUNT + column]!;
    }
    for (let row = 0; row < STATE_COUNT; row++) {
      const gain = observedRow[row]! / innovationVariance;
      const rowOffset = row * STATE_COUNT;
      correction[row]! += gain * innovation;
      for (let column = 0; column < STATE_COUNT; column++) {
        matrix[rowOffset + column]! -= gain * observedRow[column]!;
      }
    }
  }
}

import { MAX_SAMPLE_INTERVAL_S } from './sensorSample';

/** Stands in for the interval before a sensor's first sample. */
export const NOMINAL_INTERVAL_S = 1 / 60;
/** A sample this close to the previous one is a duplicate. */
const MIN_INTERVAL_S = 1e-5;

const isRegularInterval = (intervalS: number): boolean =>
  intervalS >= MIN_INTERVAL_S && intervalS <= MAX_SAMPLE_INTERVAL_S;

/** Checks the timestamps of one sensor. */
export class SampleTimeline {
  /** Null before the first sample. */
  latestTimestampS: number | null = null;

  private jumpTimestampS: number | null = null;

  /**
   * Returns the seconds since the previous sample. A jump in either direction counts as a gap only
   * when the next sample confirms it, so a single wrong timestamp changes nothing.
   */
  addTimestamp(timestampS: number): number | 'outOfOrder' | 'gap' {
    const { latestTimestampS, jumpTimestampS } = this;
    const elapsedS = latestTimestampS === null ? NOMINAL_INTERVAL_S : timestampS - latestTimestampS;
    if (isRegularInterval(elapsedS)) {
      this.latestTimestampS = timestampS;
      this.jumpTimestampS = null;
      return elapsedS;
    }
    if (jumpTimestampS !== null && isRegularInterval(timestampS - jumpTimestampS)) {
      this.latestTimestampS = timestampS;
      return 'gap';
    }
    if (Math.abs(elapsedS) > MAX_SAMPLE_INTERVAL_S) this.jumpTimestampS = timestampS;
    return 'outOfOrder';
  }

  isActiveAt(timestampS: number): boolean {
    return timestampS - (this.latestTimestampS ?? -Infinity) <= MAX_SAMPLE_INTERVAL_S;
  }
}

const SLOW_FRAME_MS = 33;
const SLOW_PERIOD_MS = 3000;
/** One long stall, such as a texture upload, counts for no more than this. */
const MAX_COUNTED_FRAME_MS = 1000;

export interface SlowFrameMonitor {
  /**
   * Records a tick of the render loop. Returns whether consecutive drawn frames have each taken
   * over 33 ms for the last 3 s. A tick that draws nothing ends the series.
   */
  recordTick(frameTimeMs: number, isDrawn: boolean): boolean;
  reset(): void;
}

export const createSlowFrameMonitor = (): SlowFrameMonitor => {
  let lastDrawTimeMs: number | null = null;
  let slowPeriodMs = 0;

  return {
    recordTick(frameTimeMs, isDrawn) {
      const durationMs = lastDrawTimeMs === null ? 0 : frameTimeMs - lastDrawTimeMs;
      slowPeriodMs =
        durationMs > SLOW_FRAME_MS ? slowPeriodMs + Math.min(durationMs, MAX_COUNTED_FRAME_MS) : 0;
      lastDrawTimeMs = isDrawn ? frameTimeMs : null;
      return slowPeriodMs >= SLOW_PERIOD_MS;
    },
    reset() {
      lastDrawTimeMs = null;
    },
  };
};

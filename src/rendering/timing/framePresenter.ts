import type { SkyGlContext } from '../types';

const PROBE_INTERVAL_MS = 1000;
/** A shorter wait may be only the wait for the display's refresh. */
const MIN_PACED_FRAME_MS = 20;
/** A stall that the probe happens to measure cannot freeze the view. */
const MAX_PACED_FRAME_MS = 100;

/**
 * expo-gl queues GL calls without a bound and never waits for the GPU, so JavaScript cannot see
 * the GPU's load. Once a second the presenter waits for one frame, and paces frames by its time.
 */
export interface FramePresenter {
  /** Returns whether the GPU is expected to be still drawing the previous frame. */
  isGpuBusy(frameTimeMs: number): boolean;
  presentFrame(frameTimeMs: number, drawScene: () => void): void;
  reset(): void;
}

export const createFramePresenter = (
  gl: Pick<SkyGlContext, 'finish' | 'flushEXP' | 'endFrameEXP'>,
): FramePresenter => {
  let nextProbeTimeMs: number | null = null;
  let pacedFrameMs = 0;
  let busyEndMs = -Infinity;

  const waitForGpu = (): void => {
    gl.finish();
    gl.flushEXP?.();
  };

  return {
    isGpuBusy: (frameTimeMs) => frameTimeMs < busyEndMs,

    presentFrame(frameTimeMs, drawScene) {
      nextProbeTimeMs ??= frameTimeMs + PROBE_INTERVAL_MS;
      // A browser has no flushEXP and needs no probe: it delays animation frames by itself.
      const isProbeFrame = gl.flushEXP !== undefined && frameTimeMs >= nextProbeTimeMs;
      // Earlier frames leave the queue first, so that the probe times this frame alone.
      if (isProbeFrame) waitForGpu();
      drawScene();
      gl.endFrameEXP();
      if (isProbeFrame) {
        const startMs = performance.now();
        waitForGpu();
        const gpuTimeMs = performance.now() - startMs;
        pacedFrameMs = gpuTimeMs < MIN_PACED_FRAME_MS ? 0 : Math.min(gpuTimeMs, MAX_PACED_FRAME_MS);
        nextProbeTimeMs = frameTimeMs + PROBE_INTERVAL_MS;
      }
      busyEndMs = frameTimeMs + pacedFrameMs;
    },

    reset() {
      nextProbeTimeMs = null;
      pacedFrameMs = 0;
      busyEndMs = -Infinity;
    },
  };
};

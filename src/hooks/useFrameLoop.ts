import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** Skips every other tick of a 120 Hz display (8.3 ms), and none at 60 or 90 Hz (11.1 ms). */
const MIN_FRAME_INTERVAL_MS = 10;

/**
 * React Native stamps a tick when JavaScript runs it, not at the display's refresh. The interval
 * after a late tick is short, so only a moving average tells the refresh rate.
 */
const TICK_AVERAGE_WEIGHT = 0.1;

/** Calls `onFrame` for each display frame while `isRunning`. Its errors reach the error screen. */
export const useFrameLoop = (
  isRunning: boolean,
  onFrame: (frameTimeMs: number, elapsedS: number) => void,
): void => {
  const handleFrame = useEffectEvent(onFrame);
  const [failure, setFailure] = useState<Error | null>(null);
  if (failure) throw failure;

  useEffect(() => {
    if (!isRunning) return undefined;
    let previousTimeMs: number | null = null;
    let previousTickTimeMs: number | null = null;
    let meanTickIntervalMs = MIN_FRAME_INTERVAL_MS;

    const handleTick = (frameTimeMs: number): void => {
      requestId = requestAnimationFrame(handleTick);
      // React stops the loop a moment after iOS suspends GL, when a blocking call would stall.
      if (AppState.currentState !== 'active') return;
      const tickIntervalMs = frameTimeMs - (previousTickTimeMs ?? frameTimeMs);
      previousTickTimeMs = frameTimeMs;
      meanTickIntervalMs += TICK_AVERAGE_WEIGHT * (tickIntervalMs - meanTickIntervalMs);
      const elapsedMs = frameTimeMs - (previousTimeMs ?? frameTimeMs);
      const isTooEarly = Math.max(elapsedMs, meanTickIntervalMs) < MIN_FRAME_INTERVAL_MS;
      if (previousTimeMs !== null && isTooEarly) return;
      previousTimeMs = frameTimeMs;
      try {
        handleFrame(frameTimeMs, elapsedMs / 1000);
      } catch (cause) {
        setFailure(new Error(`The frame at ${frameTimeMs} ms failed: ${String(cause)}`, { cause }));
      }
    };

    let requestId = requestAnimationFrame(handleTick);
    return () => cancelAnimationFrame(requestId);
  }, [isRunning]);
};

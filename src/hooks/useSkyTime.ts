import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getSkyUtcMs } from '@/actions/time';
import { MINUTE_MS, SECOND_MS } from '@/helpers/timeUnits';
import type { Clock } from '@/services/clock';
import { useTimeStore } from '@/stores/time.store';

import { SAMPLE_INTERVAL_MS } from './useSampledValue';
import { useServices } from './useServices';

/** Truncates live time to the second, so that subscribing does not cause a second render. */
const readSkyTime = (clock: Clock): number => {
  const utcMs = getSkyUtcMs(clock);
  return useTimeStore.getState().live ? Math.floor(utcMs / SECOND_MS) * SECOND_MS : utcMs;
};

/**
 * Calls `listener` with the sky time: at once, at each multiple of `liveIntervalMs` of live time,
 * and at 5 Hz at most while manual time changes. No timer runs in the background.
 */
export const subscribeToSkyTime = (
  clock: Clock,
  liveIntervalMs: number,
  listener: (utcMs: number) => void,
): (() => void) => {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let throttledUntilMs = 0;

  const scheduleCallback = (callback: () => void, delayMs: number): void => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  };

  const publishTime = (): void => {
    clearTimeout(timeoutId);
    const { live, playback } = useTimeStore.getState();
    if (playback) scheduleCallback(publishTime, SAMPLE_INTERVAL_MS);
    if (live) scheduleCallback(publishTime, liveIntervalMs - (clock.getNowMs() % liveIntervalMs));
    listener(readSkyTime(clock));
  };

  const publishChange = (): void => {
    throttledUntilMs = performance.now() + SAMPLE_INTERVAL_MS;
    publishTime();
  };

  const unsubscribeFromStore = useTimeStore.subscribe(() => {
    const delayMs = throttledUntilMs - performance.now();
    if (delayMs > 0) scheduleCallback(publishChange, delayMs);
    else publishChange();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') publishTime();
    if (appState === 'background') clearTimeout(timeoutId);
  });
  publishTime();

  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
};

/** Returns the time that the sky is drawn for. Live time is refreshed every `liveIntervalMs`. */
export const useSkyTime = (liveIntervalMs = MINUTE_MS): number => {
  const { clock } = useServices();
  const [utcMs, setUtcMs] = useState(() => readSkyTime(clock));
  useEffect(() => subscribeToSkyTime(clock, liveIntervalMs, setUtcMs), [clock, liveIntervalMs]);
  return utcMs;
};

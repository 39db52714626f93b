import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getSkyUtcMs } from '@/actions/time';
import { MINUTE_MS } from '@/helpers/timeUnits';
import type { Clock } from '@/services/clock';
import { useTimeStore } from '@/stores/time.store';

import { useServices } from './useServices';

const MIN_UPDATE_INTERVAL_MS = 200;

/**
 * Calls `listener` with the sky time at once, on each change of the time store, on each minute of
 * live time, and at 5 Hz during playback. No timer runs in the background.
 */
export const subscribeToSkyTime = (
  clock: Clock,
  listener: (utcMs: number) => void,
): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const publishTime = (): void => {
    clearTimeout(timer);
    const utcMs = getSkyUtcMs(clock);
    const { live, playback } = useTimeStore.getState();
    if (playback) timer = setTimeout(publishTime, MIN_UPDATE_INTERVAL_MS);
    if (live) timer = setTimeout(publishTime, MINUTE_MS - (utcMs % MINUTE_MS));
    listener(utcMs);
  };

  const unsubscribeFromStore = useTimeStore.subscribe(publishTime);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') publishTime();
    if (appState === 'background') clearTimeout(timer);
  });
  publishTime();

  return () => {
    clearTimeout(timer);
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
};

/** Returns the time that the sky is drawn for. */
export const useSkyTime = (): number => {
  const { clock } = useServices();
  const [utcMs, setUtcMs] = useState(() => getSkyUtcMs(clock));
  useEffect(() => subscribeToSkyTime(clock, setUtcMs), [clock]);
  return utcMs;
};

import { router } from 'expo-router';

import { setManualTime, showObjectAtTime } from '@/actions/time';
import type { SkyObject } from '@/types/catalog';

import { useObserver } from './useObserver';

/** Returns a function that opens the Sky tab at `utcMs`, turned to `object` if one is given. */
export const useOpenSky = (): ((utcMs: number, object?: SkyObject) => void) => {
  const { timeZone } = useObserver();
  return (utcMs, object) => {
    if (object) showObjectAtTime(object, utcMs, timeZone);
    else setManualTime(utcMs, timeZone);
    router.navigate('/');
  };
};

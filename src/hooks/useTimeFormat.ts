import { useMemo } from 'react';

import { createTimeFormat, type TimeFormat } from '@/helpers/timeFormat';

import { useObserver } from './useObserver';
import { useServices } from './useServices';

/** Returns formatters for the observer's zone, in the device's locale and 12 or 24-hour clock. */
export const useTimeFormat = (): TimeFormat => {
  const { timeZone } = useObserver();
  const { locale, uses24HourClock } = useServices().clock.getPreferences();
  return useMemo(
    () => createTimeFormat(timeZone, { locale, uses24HourClock }),
    [timeZone, locale, uses24HourClock],
  );
};

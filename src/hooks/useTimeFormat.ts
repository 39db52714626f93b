import { useMemo } from 'react';

import { createTimeFormat, type TimeFormat } from '@/helpers/timeFormat';

import { useObserver } from './useObserver';
import { useServices } from './useServices';

/** Returns formatters for `timeZone`, in the device's locale and 12 or 24-hour clock. */
export const useZoneFormat = (timeZone: string): TimeFormat => {
  const { locale, uses24HourClock } = useServices().clock.getPreferences();
  return useMemo(
    () => createTimeFormat(timeZone, { locale, uses24HourClock }),
    [timeZone, locale, uses24HourClock],
  );
};

/** Returns formatters for the observer's zone. */
export const useTimeFormat = (): TimeFormat => useZoneFormat(useObserver().timeZone);

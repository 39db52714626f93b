import { useMemo } from 'react';

import { createTimeFormat, type TimeFormat } from '@/helpers/timeFormat';

import { useClockPreferences } from './useClockPreferences';
import { useObserver } from './useObserver';

/** Returns formatters for `timeZone`, in the device's locale and 12 or 24-hour clock. */
export const useZoneFormat = (timeZone: string): TimeFormat => {
  const { locale, uses24HourClock } = useClockPreferences();
  return useMemo(
    () => createTimeFormat(timeZone, { locale, uses24HourClock }),
    [timeZone, locale, uses24HourClock],
  );
};

/** Returns formatters for the observer's zone. Rows of a list should get them from their parent. */
export const useTimeFormat = (): TimeFormat => useZoneFormat(useObserver().timeZone);

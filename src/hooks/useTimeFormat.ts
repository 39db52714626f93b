import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { createTimeFormat, type TimeFormat } from '@/helpers/timeFormat';
import type { ClockPreferences } from '@/services/clock';

import { useObserver } from './useObserver';
import { useServices } from './useServices';

/** Reading them is a blocking native call, and they change only while the app is not in front. */
const useClockPreferences = (): ClockPreferences => {
  const { clock } = useServices();
  const [preferences, setPreferences] = useState(() => clock.getPreferences());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setPreferences(clock.getPreferences());
    });
    return () => subscription.remove();
  }, [clock]);
  return preferences;
};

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

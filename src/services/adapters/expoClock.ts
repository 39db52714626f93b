import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { Clock, ClockPreferences } from '../clock';

const readSystemSettings = (): { timeZone: string; preferences: ClockPreferences } => {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    timeZone: timeZone ?? 'UTC',
    preferences: {
      locale: getLocales()[0].languageTag,
      uses24HourClock: uses24hourClock ?? true,
      firstWeekdayIndex: firstWeekday === null ? undefined : firstWeekday - Weekday.SUNDAY,
    },
  };
};

// Many components get these values as they render, and each read is a blocking native call.
let systemSettings = readSystemSettings();
AppState.addEventListener('change', () => {
  systemSettings = readSystemSettings();
});

export const expoClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => systemSettings.timeZone,
  getPreferences: () => systemSettings.preferences,
};

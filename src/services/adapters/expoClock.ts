import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { Clock } from '../clock';

const readTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

// Components get the zone at every render, and reading it is a blocking native call.
let timeZone = readTimeZone();
AppState.addEventListener('change', () => {
  timeZone = readTimeZone();
});

export const expoClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => timeZone,
  getPreferences: () => {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      locale: getLocales()[0].languageTag,
      uses24HourClock: uses24hourClock ?? true,
      firstWeekdayIndex: firstWeekday === null ? undefined : firstWeekday - Weekday.SUNDAY,
    };
  },
};

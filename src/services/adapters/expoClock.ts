import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from '../clock';

export const expoClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getPreferences: () => ({
    locale: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  }),
};

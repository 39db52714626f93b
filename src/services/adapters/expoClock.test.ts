import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { expoClock } from './expoClock';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Madrid' }]),
}));

const activateApp = () => {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange('active');
};

it('returns the preferences without a native call', () => {
  getCalendars.mockClear();
  expect(expoClock.getPreferences().locale).toBe('en-US');
  expect(getCalendars).not.toHaveBeenCalled();
});

it('returns the time zone without a native call', () => {
  getCalendars.mockClear();
  expect(expoClock.getTimeZone()).toBe('Europe/Madrid');
  expect(getCalendars).not.toHaveBeenCalled();
});

it('reads the time zone again when the app returns to the front', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  activateApp();
  expect(expoClock.getTimeZone()).toBe('Asia/Tokyo');
});

it('converts the native firstWeekday 1, which is Sunday, to index 0', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);
  activateApp();
  expect(expoClock.getPreferences()).toEqual({
    locale: 'en-US',
    uses24HourClock: false,
    firstWeekdayIndex: 0,
  });
});
